import { hasSignatureStroke } from '@truckside/domain/proofOfWork';
import { isWorkOrderOpen } from '@truckside/domain/workOrders';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import AppText from '@components/atoms/AppText';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useWorkOrderCompletion } from '@hooks/useWorkOrderCompletion';
import { addSignature } from '@repositories/signatures';
import { createRequiredTextSchema, deferTranslation } from '@utils/fieldSchemas';
import { showSuccessToast } from '@utils/toasts';
import SignatureField from './SignatureField';

const schema = object({
  signerName: createRequiredTextSchema(),
  path: string().test('hasStroke', deferTranslation('signatures:required'), hasSignatureStroke),
});

export default function SignatureFormScreen({ navigation, route }) {
  const { t } = useTranslation('signatures');
  const workspace = useWorkspace();
  const workOrder = useInitialRecord('workOrders', route.params.workOrderId);
  const client = useInitialRecord('clients', workOrder.clientId);
  const { completeWorkOrder, checklistWarning } = useWorkOrderCompletion(workOrder);

  async function saveSignature(fields) {
    await addSignature(workspace, workOrder, fields);
    showSuccessToast(t('saved'));
    navigation.goBack();
  }

  async function saveAndComplete(fields) {
    await addSignature(workspace, workOrder, fields);
    await completeWorkOrder();
    navigation.goBack();
  }

  const submitProps = isWorkOrderOpen(workOrder)
    ? {
        submitLabel: t('saveAndComplete'),
        onSubmit: saveAndComplete,
        secondarySubmit: { label: t('common:save'), onSubmit: saveSignature },
      }
    : { onSubmit: saveSignature };

  return (
    <FormScreen
      title={t('title')}
      initialValues={{ signerName: client?.name ?? '', path: '' }}
      schema={schema}
      {...submitProps}
    >
      {checklistWarning && <NoticeBanner isInset icon="format-list-checks" message={checklistWarning} />}
      <SectionCard title={workOrder.title}>
        <AppText color="secondaryText">{t('statement')}</AppText>
        <SignatureField name="path" />
        <TextField name="signerName" autoCapitalize="words" label={t('signerName')} />
      </SectionCard>
    </FormScreen>
  );
}
