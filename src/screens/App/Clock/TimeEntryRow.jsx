import { useNavigation } from '@react-navigation/native';
import { getClockState } from '@truckside/domain/clock';
import { getWorkedMilliseconds } from '@truckside/domain/hours';
import { useTranslation } from 'react-i18next';
import ListRow from '@components/molecules/ListRow';
import PendingLabel from '@components/molecules/PendingLabel';
import TimeEntryFlags from '@components/molecules/TimeEntryFlags';
import { useFormatter } from '@context/FormatterContext';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { joinDetails } from '@utils/text';

export default function TimeEntryRow({ timeEntry, title, showsDate }) {
  const { t } = useTranslation('clock');
  const navigation = useNavigation();
  const { formatDuration, formatRecentTime, formatSchedule, formatTimeRange } = useFormatter();
  const duration = formatDuration(getWorkedMilliseconds(timeEntry, useCurrentTime()));

  function describeTimes({ clockIn, clockOut }) {
    if (clockOut) return showsDate ? formatSchedule(clockIn, clockOut) : formatTimeRange(clockIn, clockOut);
    return joinDetails(t(`states.${getClockState(timeEntry)}`), t('since', { time: formatRecentTime(clockIn) }));
  }

  return (
    <ListRow
      title={joinDetails(title, duration)}
      subtitle={joinDetails(describeTimes(timeEntry), timeEntry.paycheckId && t('timesheets:paid'))}
      onPress={() => navigation.navigate('TimeEntry', { timeEntryId: timeEntry.id })}
    >
      <TimeEntryFlags flags={timeEntry.flags} />
      {timeEntry.isPending && <PendingLabel />}
    </ListRow>
  );
}
