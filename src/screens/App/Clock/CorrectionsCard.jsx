import { getWorkedMilliseconds } from '@truckside/domain/hours';
import { useTranslation } from 'react-i18next';
import DetailRow from '@components/molecules/DetailRow';
import SectionCard from '@components/molecules/SectionCard';
import { useFormatter } from '@context/FormatterContext';
import { useRecordsById } from '@hooks/useRecords';
import { useTimeEntryTitle } from '@hooks/useTimeEntryTitle';
import { joinDetails } from '@utils/text';

export default function CorrectionsCard({ corrections }) {
  const { t } = useTranslation('clock');
  const { formatDateTime, formatDuration, formatSchedule } = useFormatter();
  const membersById = useRecordsById('members');
  const getTimeEntryTitle = useTimeEntryTitle();

  function describePrevious(previous) {
    const { clockIn, clockOut } = previous;
    const times = clockOut
      ? [formatSchedule(clockIn, clockOut), formatDuration(getWorkedMilliseconds(previous))]
      : [t('since', { time: formatDateTime(clockIn) })];
    return t('timesheets:previousValues', { values: joinDetails(getTimeEntryTitle(previous), ...times) });
  }

  return (
    <SectionCard title={t('corrections')}>
      {corrections.map(({ correctedAt, correctedBy, reason, previous }, index) => (
        <DetailRow
          key={index}
          icon="pencil-outline"
          label={joinDetails(membersById.get(correctedBy)?.name, formatDateTime(correctedAt))}
          value={reason || t('timesheets:review.statuses.accepted')}
          description={previous && describePrevious(previous)}
        />
      ))}
    </SectionCard>
  );
}
