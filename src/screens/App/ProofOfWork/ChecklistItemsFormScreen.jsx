import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { addChecklistItems } from '@repositories/checklists';
import { showSuccessToast } from '@utils/toasts';
import { itemTextsSchema } from './itemTextsSchema';

const schema = object({ itemTexts: itemTextsSchema });

export default function ChecklistItemsFormScreen({ navigation, route }) {
  const { t } = useTranslation('checklists');
  const workspace = useWorkspace();
  const workOrder = useInitialRecord('workOrders', route.params.workOrderId);

  async function saveItems({ itemTexts }) {
    await addChecklistItems(workspace, workOrder, itemTexts);
    showSuccessToast(t('added', { count: itemTexts.length }));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('addItems')} initialValues={{ itemTexts: '' }} schema={schema} onSubmit={saveItems}>
      <SectionCard title={workOrder.title}>
        <TextField autoFocus multiline name="itemTexts" label={t('items')} hint={t('itemsHint')} />
      </SectionCard>
    </FormScreen>
  );
}
