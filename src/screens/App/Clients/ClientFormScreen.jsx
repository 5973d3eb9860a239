import { CommonActions } from '@react-navigation/native';
import { MAX_ADDRESS_LENGTH, MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useCompany } from '@hooks/useMembership';
import { createClient, updateClient } from '@repositories/clients';
import { createEmailSchema, createPhoneSchema, createRequiredTextSchema, createTextSchema } from '@utils/fieldSchemas';
import { showSuccessToast } from '@utils/toasts';
import ClientAddressFields from './ClientAddressFields';

function createSchema(country) {
  return object({
    name: createRequiredTextSchema(),
    phone: createPhoneSchema(country),
    email: createEmailSchema(),
    address: createTextSchema(MAX_ADDRESS_LENGTH),
    additionalAddresses: array(createTextSchema(MAX_ADDRESS_LENGTH)),
    notes: createTextSchema(MAX_TEXT_LENGTH),
  });
}

// The schema keeps empty rows, so that the index of an error matches its field.
function removeEmptyAddresses(fields) {
  return fields.additionalAddresses
    ? { ...fields, additionalAddresses: fields.additionalAddresses.filter(Boolean) }
    : fields;
}

/**
 * With the parameter `callerRouteKey`, that route gets the new client's id as `createdClientId`.
 * With `requestId`, the form starts with that request's name, phone and address.
 */
export default function ClientFormScreen({ navigation, route }) {
  const { t } = useTranslation('clients');
  const workspace = useWorkspace();
  const { country } = useCompany();
  const { formatPhone } = useFormatter();
  const { clientId, requestId, callerRouteKey } = route.params ?? {};
  const client = useInitialRecord('clients', clientId);
  const request = useInitialRecord('requests', requestId);
  const { name = '', phone, address = '' } = client ?? request ?? {};

  const initialValues = {
    name,
    phone: formatPhone(phone),
    email: client?.email ?? '',
    address,
    additionalAddresses: client?.additionalAddresses ?? [],
    notes: client?.notes ?? '',
  };

  async function saveNewClient(fields) {
    const createdClientId = await createClient(workspace, removeEmptyAddresses(fields));
    showSuccessToast(t('saved'));
    if (callerRouteKey) {
      navigation.dispatch({ ...CommonActions.setParams({ createdClientId }), source: callerRouteKey });
      navigation.goBack();
    } else {
      navigation.replace('Client', { clientId: createdClientId });
    }
  }

  async function saveChanges(fields, changedFields) {
    await updateClient(workspace, client, removeEmptyAddresses(changedFields));
    showSuccessToast(t('saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={client ? t('edit') : t('new')}
      initialValues={initialValues}
      schema={createSchema(country)}
      onSubmit={client ? saveChanges : saveNewClient}
    >
      <SectionCard>
        <TextField name="name" kind="name" label={t('common:fields.name')} autoFocus={!client} />
        <TextField name="phone" kind="phone" label={t('common:fields.phone')} />
        <TextField name="email" kind="email" label={t('common:fields.email')} />
      </SectionCard>
      <ClientAddressFields />
      <SectionCard>
        <TextField multiline name="notes" label={t('common:fields.notes')} hint={t('notesHint')} />
      </SectionCard>
    </FormScreen>
  );
}
