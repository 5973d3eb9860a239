import { MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { addWorkOrderNote } from '@repositories/workOrders';
import { createRequiredTextSchema } from '@utils/fieldSchemas';
import { showSuccessToast } from '@utils/toasts';

const schema = object({ text: createRequiredTextSchema(MAX_TEXT_LENGTH) });

export default function WorkOrderNoteFormScreen({ navigation, route }) {
  const { t } = useTranslation('workOrders');
  const workspace = useWorkspace();
  const workOrder = useInitialRecord('workOrders', route.params.workOrderId);

  async function saveNote({ text }) {
    await addWorkOrderNote(workspace, workOrder, text);
    showSuccessToast(t('note.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('note.add')} initialValues={{ text: '' }} schema={schema} onSubmit={saveNote}>
      <SectionCard title={workOrder.title}>
        <TextField autoFocus multiline name="text" label={t('common:fields.note')} hint={t('note.hint')} />
      </SectionCard>
    </FormScreen>
  );
}
