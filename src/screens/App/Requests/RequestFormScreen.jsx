import { MAX_ADDRESS_LENGTH, MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import ClientAndAddressFields from '@components/organisms/ClientAndAddressFields';
import FormScreen from '@components/organisms/FormScreen';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { createRequest, updateRequest } from '@repositories/requests';
import { createChoiceSchema, createRequiredTextSchema, createTextSchema } from '@utils/fieldSchemas';
import { showSuccessToast } from '@utils/toasts';
import RequestClientFields from './RequestClientFields';

const requestSchema = object({
  clientId: createChoiceSchema(),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  details: createRequiredTextSchema(MAX_TEXT_LENGTH),
});

export default function RequestFormScreen({ navigation, route }) {
  const { t } = useTranslation('requests');
  const workspace = useWorkspace();
  const request = useInitialRecord('requests', route.params?.requestId);
  const { clientId = '', address = '', details = '' } = request ?? {};

  async function saveRequest(fields, changedFields) {
    if (request) {
      await updateRequest(workspace, request, changedFields);
      navigation.goBack();
    } else {
      navigation.replace('Request', { requestId: await createRequest(workspace, fields) });
    }
    showSuccessToast(t('saved'));
  }

  return (
    <FormScreen
      title={request ? t('edit') : t('new')}
      initialValues={{ clientId, address, details }}
      schema={requestSchema}
      onSubmit={saveRequest}
    >
      <SectionCard>
        {request ? <RequestClientFields request={request} /> : <ClientAndAddressFields />}
        <TextField multiline name="details" label={t('details')} />
      </SectionCard>
    </FormScreen>
  );
}
