import { useTranslation } from 'react-i18next';
import DetailRow from '@components/molecules/DetailRow';
import SectionCard from '@components/molecules/SectionCard';
import { useFormatter } from '@context/FormatterContext';
import { useRecordsById } from '@hooks/useRecords';
import { joinDetails } from '@utils/text';

export default function CorrectionsCard({ corrections }) {
  const { t } = useTranslation('clock');
  const { formatDateTime } = useFormatter();
  const membersById = useRecordsById('members');
  return (
    <SectionCard title={t('corrections')}>
      {corrections.map(({ correctedAt, correctedBy, reason }, index) => (
        <DetailRow
          key={index}
          icon="pencil-outline"
          label={joinDetails(membersById.get(correctedBy)?.name, formatDateTime(correctedAt))}
          value={reason}
        />
      ))}
    </SectionCard>
  );
}
