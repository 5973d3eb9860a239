import { canChangeRequestClient } from '@truckside/domain/requests';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import TextField from '@components/molecules/TextField';
import ClientSelectField from '@components/organisms/ClientSelectField';
import FixedClientFields from '@components/organisms/FixedClientFields';
import { useRecords } from '@hooks/useRecords';

/** The Formik fields `clientId` and `address` of an existing request. Choosing a client keeps the address as typed. */
export default function RequestClientFields({ request }) {
  const { t } = useTranslation('requests');
  const { setFieldValue } = useFormikContext();
  const work = { workOrders: useRecords('workOrders'), financialDocs: useRecords('financialDocs') };

  if (!canChangeRequestClient(request, work)) {
    return (
      <FixedClientFields>
        <AppText variant="label" color="secondaryText">
          {t('errors.request_client_locked')}
        </AppText>
      </FixedClientFields>
    );
  }
  return (
    <>
      <ClientSelectField requestId={request.id} onSelect={(client) => setFieldValue('clientId', client.id)} />
      <TextField name="address" kind="address" label={t('common:fields.address')} />
    </>
  );
}
