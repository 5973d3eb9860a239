import { useNavigation } from '@react-navigation/native';
import { groupByKey } from '@truckside/domain/collections';
import { getDateInZone } from '@truckside/domain/dates';
import { sumWorkedMilliseconds } from '@truckside/domain/hours';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import { useFormatter } from '@context/FormatterContext';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useCompany, useIsAdmin } from '@hooks/useMembership';
import { useRecords } from '@hooks/useRecords';
import { useTimeEntryTitle } from '@hooks/useTimeEntryTitle';
import TimeEntryRow from '@screens/App/Clock/TimeEntryRow';
import { capitalizeFirstLetter } from '@utils/text';
import RemovalNotices from './RemovalNotices';
import TimesheetList from './TimesheetList';
import { useTimesheetWeek } from './useTimesheetWeek';

function buildRows(timeEntries, timeZone) {
  const timeEntriesByDate = groupByKey(timeEntries, (timeEntry) => getDateInZone(timeEntry.clockIn, timeZone));
  return [...timeEntriesByDate].map(([date, dayEntries]) => ({ id: date, dayEntries }));
}

function DayCard({ date, timeEntries }) {
  const { formatDate, formatDuration } = useFormatter();
  const getTimeEntryTitle = useTimeEntryTitle();
  const duration = formatDuration(sumWorkedMilliseconds(timeEntries, useCurrentTime()));
  return (
    <SectionCard title={capitalizeFirstLetter(formatDate(date))} accessory={<AppText isBold>{duration}</AppText>}>
      {timeEntries.map((timeEntry) => (
        <TimeEntryRow key={timeEntry.id} timeEntry={timeEntry} title={getTimeEntryTitle(timeEntry)} />
      ))}
    </SectionCard>
  );
}

function ReviewNotices({ memberId, week }) {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { formatDateTime } = useFormatter();
  return useRecords('timeEntryReviews')
    .filter(
      (review) =>
        review.memberId === memberId && review.status !== 'accepted' && week.containsInstant(review.startedAt),
    )
    .map(({ id, status, startedAt }) => (
      <NoticeBanner
        key={id}
        isInset
        tone={status === 'open' ? 'warning' : 'neutral'}
        icon="clock-alert-outline"
        message={t(`review.notices.${status}`, { date: formatDateTime(startedAt) })}
        onPress={isAdmin ? () => navigation.navigate('TimeEntryReview', { reviewId: id }) : undefined}
      />
    ));
}

export default function MemberTimesheet({ memberId, initialDate }) {
  const { t } = useTranslation('timesheets');
  const { timeZone } = useCompany();
  const week = useTimesheetWeek({ memberId, initialDate });
  return (
    <TimesheetList
      week={week}
      memberId={memberId}
      notices={
        <>
          <ReviewNotices memberId={memberId} week={week} />
          <RemovalNotices removals={week.removals} />
        </>
      }
      data={buildRows(week.timeEntries, timeZone)}
      emptyMessage={t('emptyWeekMessage')}
      renderItem={({ item }) => <DayCard date={item.id} timeEntries={item.dayEntries} />}
    />
  );
}
