import { sortChecklistItems } from '@truckside/domain/proofOfWork';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormDeleteButton from '@components/organisms/FormDeleteButton';
import FormScreen from '@components/organisms/FormScreen';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useWorkOrderRecords } from '@hooks/useWorkOrderRecords';
import { createChecklistTemplate, deleteChecklistTemplate, updateChecklistTemplate } from '@repositories/checklists';
import { createRequiredTextSchema } from '@utils/fieldSchemas';
import { showSuccessToast } from '@utils/toasts';
import { itemTextsSchema } from './itemTextsSchema';

const schema = object({ name: createRequiredTextSchema(), itemTexts: itemTextsSchema });

/** Edits `templateId`, or starts a new template, from the checklist of `workOrderId` if the route names one. */
export default function ChecklistTemplateFormScreen({ navigation, route }) {
  const { t } = useTranslation('checklists');
  const workspace = useWorkspace();
  const { templateId, workOrderId } = route.params ?? {};
  const template = useInitialRecord('checklistTemplates', templateId);
  const workOrder = useInitialRecord('workOrders', workOrderId);
  const items = sortChecklistItems(useWorkOrderRecords('checklistItems', workOrderId));
  const { name, itemTexts } = template ?? { name: workOrder?.title ?? '', itemTexts: items.map((item) => item.text) };

  async function saveTemplate(fields, changedFields) {
    if (template) await updateChecklistTemplate(workspace, template, changedFields);
    else await createChecklistTemplate(workspace, fields);
    showSuccessToast(t('common:saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(template ? 'edit' : 'templates.new')}
      initialValues={{ name, itemTexts: itemTexts.join('\n') }}
      schema={schema}
      onSubmit={saveTemplate}
    >
      <SectionCard>
        <TextField name="name" label={t('common:fields.name')} autoFocus={name === ''} />
        <TextField multiline name="itemTexts" label={t('items')} hint={t('itemsHint')} />
      </SectionCard>
      {template && <FormDeleteButton name={name} onDelete={() => deleteChecklistTemplate(workspace, template)} />}
    </FormScreen>
  );
}
