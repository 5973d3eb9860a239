import { useNavigation } from '@react-navigation/native';
import { getLastActionTime, isFutureInstant } from '@truckside/domain/clock';
import { groupByKey } from '@truckside/domain/collections';
import { sumWorkedMilliseconds } from '@truckside/domain/hours';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import ListRow from '@components/molecules/ListRow';
import NoticeBanner from '@components/molecules/NoticeBanner';
import TimeEntryFlags from '@components/molecules/TimeEntryFlags';
import { useFormatter } from '@context/FormatterContext';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useRecords, useRecordsById } from '@hooks/useRecords';
import { sortMembers } from '@repositories/members';
import { joinDetails } from '@utils/text';
import TimesheetList from './TimesheetList';
import { useTimesheetWeek } from './useTimesheetWeek';

function MemberHoursRow({ member, timeEntries, onPress }) {
  const { t } = useTranslation('timesheets');
  const { formatDuration } = useFormatter();
  const duration = formatDuration(sumWorkedMilliseconds(timeEntries, useCurrentTime()));
  const isOnClock = timeEntries.some((timeEntry) => !timeEntry.clockOut);
  return (
    <ListRow
      isCard
      title={member.name}
      subtitle={joinDetails(t('entryCount', { count: timeEntries.length }), isOnClock && t('clock:states.working'))}
      trailing={<AppText isBold>{duration}</AppText>}
      onPress={onPress}
    >
      <TimeEntryFlags flags={timeEntries.flatMap((timeEntry) => timeEntry.flags)} />
    </ListRow>
  );
}

// A future-dated entry may be years past the selected week, and it sends its member's clock-ins to review.
function FutureEntryNotices() {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  const membersById = useRecordsById('members');
  const now = useCurrentTime();
  return useRecords('timeEntries')
    .filter((timeEntry) => isFutureInstant(getLastActionTime(timeEntry), now))
    .map(({ id, memberId }) => (
      <NoticeBanner
        key={id}
        isInset
        icon="clock-alert-outline"
        message={t('futureEntry', { name: membersById.get(memberId)?.name })}
        onPress={() => navigation.navigate('TimeEntry', { timeEntryId: id })}
      />
    ));
}

export default function TeamTimesheet() {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  const week = useTimesheetWeek();
  const timeEntriesByMember = groupByKey(week.timeEntries, (timeEntry) => timeEntry.memberId);
  const memberIds = new Set([...week.timeEntries, ...week.removals].map((record) => record.memberId));
  const members = sortMembers(useRecords('members').filter((member) => memberIds.has(member.id)));

  return (
    <TimesheetList
      week={week}
      notices={<FutureEntryNotices />}
      data={members}
      emptyMessage={t('clock:empty.office')}
      renderItem={({ item: member }) => (
        <MemberHoursRow
          member={member}
          timeEntries={timeEntriesByMember.get(member.id) ?? []}
          onPress={() => navigation.navigate('MemberTimesheet', { memberId: member.id, date: week.firstDate })}
        />
      )}
    />
  );
}
