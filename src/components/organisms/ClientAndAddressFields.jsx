import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import TextField from '@components/molecules/TextField';
import { useRecord } from '@hooks/useRecords';
import { getClientAddresses } from '@repositories/clients';
import ClientSelectField from './ClientSelectField';
import SelectField from './SelectField';

/** The Formik fields `clientId` and `address`. Choosing a client fills in the address, unless one was typed. */
export default function ClientAndAddressFields() {
  const { t } = useTranslation('workOrders');
  const { values, setValues } = useFormikContext();
  const client = useRecord('clients', values.clientId);
  const savedAddresses = client ? getClientAddresses(client) : [];
  const addressOptions = savedAddresses.map((address) => ({ value: address, label: address }));

  function selectClient(selectedClient) {
    const isAddressTyped = values.address !== '' && !savedAddresses.includes(values.address);
    const address = isAddressTyped ? values.address : (getClientAddresses(selectedClient)[0] ?? '');
    setValues({ ...values, clientId: selectedClient.id, address });
  }

  return (
    <>
      <ClientSelectField onSelect={selectClient} />
      {addressOptions.length > 1 && <SelectField name="address" label={t('savedAddresses')} options={addressOptions} />}
      <TextField name="address" kind="address" label={t('common:fields.address')} />
    </>
  );
}
