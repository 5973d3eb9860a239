import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import DetailRow from '@components/molecules/DetailRow';
import TextField from '@components/molecules/TextField';
import { useRecord } from '@hooks/useRecords';

/** Replaces ClientAndAddressFields when `clientId` is read-only. `children` go between the client and the address. */
export default function FixedClientFields({ children }) {
  const { t } = useTranslation();
  const client = useRecord('clients', useFormikContext().values.clientId);
  return (
    <>
      <DetailRow icon="account-outline" label={t('clients:client')} value={client?.name} />
      {children}
      <TextField name="address" kind="address" label={t('fields.address')} />
    </>
  );
}
