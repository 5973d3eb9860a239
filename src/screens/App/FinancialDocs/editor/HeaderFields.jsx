import { canChangeClient } from '@truckside/domain/financialDocs';
import { useTranslation } from 'react-i18next';
import DetailRow from '@components/molecules/DetailRow';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import ClientAndAddressFields from '@components/organisms/ClientAndAddressFields';
import FixedClientFields from '@components/organisms/FixedClientFields';
import { useRecord } from '@hooks/useRecords';
import DueDateFields from './DueDateFields';

/** `financialDoc` is the document as it was when the form opened. */
export default function HeaderFields({ financialDoc }) {
  const { t } = useTranslation('financialDocs');
  const request = useRecord('requests', financialDoc.requestId);

  return (
    <SectionCard>
      {canChangeClient(financialDoc) ? (
        <ClientAndAddressFields />
      ) : (
        <FixedClientFields>
          <DetailRow icon="inbox-arrow-down-outline" label={t('clientRequest')} value={request?.details} />
        </FixedClientFields>
      )}
      <TextField name="title" label={t('fields.title')} />
      {financialDoc.type === 'invoice' && <DueDateFields isDraft={financialDoc.status === 'draft'} />}
    </SectionCard>
  );
}
