import { sumWorkedMilliseconds } from '@truckside/domain/hours';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import SectionCard from '@components/molecules/SectionCard';
import { useFormatter } from '@context/FormatterContext';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useRecordsById } from '@hooks/useRecords';
import { joinDetails } from '@utils/text';
import TimeEntryRow from './TimeEntryRow';

export default function TimeEntriesCard({ timeEntries }) {
  const { t } = useTranslation('clock');
  const { formatDuration } = useFormatter();
  const membersById = useRecordsById('members');
  const now = useCurrentTime();

  function getTitle({ memberId, entryType }) {
    return joinDetails(membersById.get(memberId)?.name, entryType === 'travel' && t('entryTypes.travel'));
  }

  const totalText = t('total', { duration: formatDuration(sumWorkedMilliseconds(timeEntries, now)) });
  return (
    <SectionCard title={t('hours')} accessory={<AppText color="secondaryText">{totalText}</AppText>}>
      {timeEntries.map((timeEntry) => (
        <TimeEntryRow key={timeEntry.id} showsDate timeEntry={timeEntry} title={getTitle(timeEntry)} />
      ))}
    </SectionCard>
  );
}
