import { useNavigation } from '@react-navigation/native';
import { getClockState } from '@truckside/domain/clock';
import { getWorkedMilliseconds, sumWorkedMilliseconds } from '@truckside/domain/hours';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import ListRow from '@components/molecules/ListRow';
import PendingLabel from '@components/molecules/PendingLabel';
import SectionCard from '@components/molecules/SectionCard';
import TimeEntryFlags from '@components/molecules/TimeEntryFlags';
import { useFormatter } from '@context/FormatterContext';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useRecordsById } from '@hooks/useRecords';
import { joinDetails } from '@utils/text';

export default function TimeEntriesCard({ timeEntries }) {
  const { t } = useTranslation('clock');
  const navigation = useNavigation();
  const { formatDuration, formatRecentTime, formatSchedule } = useFormatter();
  const membersById = useRecordsById('members');
  const now = useCurrentTime();

  function describeTimes(timeEntry) {
    if (timeEntry.clockOut) return formatSchedule(timeEntry.clockIn, timeEntry.clockOut);
    return joinDetails(
      t(`states.${getClockState(timeEntry)}`),
      t('since', { time: formatRecentTime(timeEntry.clockIn) }),
    );
  }

  const totalText = t('total', { duration: formatDuration(sumWorkedMilliseconds(timeEntries, now)) });
  return (
    <SectionCard title={t('hours')} accessory={<AppText color="secondaryText">{totalText}</AppText>}>
      {timeEntries.map((timeEntry) => (
        <ListRow
          key={timeEntry.id}
          title={joinDetails(
            membersById.get(timeEntry.memberId)?.name,
            formatDuration(getWorkedMilliseconds(timeEntry, now)),
          )}
          subtitle={describeTimes(timeEntry)}
          onPress={() => navigation.navigate('TimeEntry', { timeEntryId: timeEntry.id })}
        >
          <TimeEntryFlags flags={timeEntry.flags} />
          {timeEntry.isPending && <PendingLabel />}
        </ListRow>
      ))}
    </SectionCard>
  );
}
