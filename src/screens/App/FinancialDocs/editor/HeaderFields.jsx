import { canChangeClient } from '@truckside/domain/financialDocs';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import DetailRow from '@components/molecules/DetailRow';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import ClientSelectField from '@components/organisms/ClientSelectField';
import { useRecord } from '@hooks/useRecords';
import DueDateFields from './DueDateFields';

/** `financialDoc` is the document as it was when the form opened. */
export default function HeaderFields({ financialDoc }) {
  const { t } = useTranslation('financialDocs');
  const { values, setValues } = useFormikContext();
  const client = useRecord('clients', values.clientId);
  const request = useRecord('requests', financialDoc.requestId);

  function selectClient({ id, address }) {
    const isAddressTyped = !['', client?.address].includes(values.address);
    setValues({ ...values, clientId: id, address: isAddressTyped ? values.address : address });
  }

  return (
    <SectionCard>
      {canChangeClient(financialDoc) ? (
        <ClientSelectField onSelect={selectClient} />
      ) : (
        <DetailRow icon="account-outline" label={t('clients:client')} value={client?.name} />
      )}
      <DetailRow icon="inbox-arrow-down-outline" label={t('clientRequest')} value={request?.details} />
      <TextField name="title" label={t('fields.title')} />
      <TextField name="address" kind="address" label={t('fields.address')} />
      {financialDoc.type === 'invoice' && <DueDateFields isDraft={financialDoc.status === 'draft'} />}
    </SectionCard>
  );
}
