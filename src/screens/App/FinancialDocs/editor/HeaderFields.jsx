import { canChangeClient } from '@truckside/domain/financialDocs';
import { useTranslation } from 'react-i18next';
import DetailRow from '@components/molecules/DetailRow';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import ClientAndAddressFields from '@components/organisms/ClientAndAddressFields';
import { useRecord } from '@hooks/useRecords';
import DueDateFields from './DueDateFields';

/** `financialDoc` is the document as it was when the form opened. */
export default function HeaderFields({ financialDoc }) {
  const { t } = useTranslation('financialDocs');
  const client = useRecord('clients', financialDoc.clientId);
  const request = useRecord('requests', financialDoc.requestId);

  return (
    <SectionCard>
      {canChangeClient(financialDoc) ? (
        <ClientAndAddressFields />
      ) : (
        <>
          <DetailRow icon="account-outline" label={t('clients:client')} value={client?.name} />
          <DetailRow icon="inbox-arrow-down-outline" label={t('clientRequest')} value={request?.details} />
          <TextField name="address" kind="address" label={t('common:fields.address')} />
        </>
      )}
      <TextField name="title" label={t('fields.title')} />
      {financialDoc.type === 'invoice' && <DueDateFields isDraft={financialDoc.status === 'draft'} />}
    </SectionCard>
  );
}
