import { useNavigation } from '@react-navigation/native';
import { getWorkedMilliseconds } from '@truckside/domain/hours';
import { buildProposedEntry } from '@truckside/domain/timeEntries';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import RecordScreen from '@components/organisms/RecordScreen';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useFormatter } from '@context/FormatterContext';
import { useRecord } from '@hooks/useRecords';
import { useRefreshControl } from '@hooks/useRefreshControl';
import { getRejectionCode } from '@repositories/timeEntryReviews';
import ClockEventsCard from '@screens/App/Clock/ClockEventsCard';
import TimeEntrySummaryCard from '@screens/App/Clock/TimeEntrySummaryCard';
import ReopenReviewAction from './ReopenReviewAction';
import TimeEntryReviewActions from './TimeEntryReviewActions';

function ReviewNotices({ review, storedEntry, timeEntry }) {
  const { t } = useTranslation('timesheets');
  const { formatDuration, formatTimeRange } = useFormatter();
  if (review.status !== 'open') {
    return <NoticeBanner isInset tone="neutral" icon="check" message={t(`review.statuses.${review.status}`)} />;
  }

  function describeOutcome() {
    if (storedEntry?.clockOut) {
      const times = formatTimeRange(storedEntry.clockIn, storedEntry.clockOut);
      const duration = formatDuration(getWorkedMilliseconds(storedEntry));
      return t(storedEntry.paycheckId ? 'review.outcomes.paid' : 'review.outcomes.amends', { times, duration });
    }
    if (!timeEntry.clockIn) return t('review.outcomes.noClockIn');
    return timeEntry.clockOut ? t('review.outcomes.complete') : t('review.outcomes.noClockOut');
  }

  const cause = t([`review.causes.${getRejectionCode(review)}`, 'review.causes.other']);
  return <NoticeBanner isInset icon="clock-alert-outline" message={`${cause} ${describeOutcome()}`} />;
}

function ReviewDetails({ review }) {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  const storedEntry = useRecord('timeEntries', review.id);
  const member = useRecord('members', review.memberId);
  const timeEntry = buildProposedEntry(review, storedEntry);
  const isOpen = review.status === 'open';
  const correctAction = {
    icon: 'pencil-outline',
    label: t('form.correctTitle'),
    onPress: () => navigation.navigate('TimeEntryForm', { reviewId: review.id }),
  };
  const footersByStatus = {
    open: <TimeEntryReviewActions review={review} timeEntry={timeEntry} />,
    dismissed: <ReopenReviewAction reviewId={review.id} />,
  };

  return (
    <WorkspaceScreen
      needsConnection
      title={t('review.title')}
      actions={[isOpen && !timeEntry.paycheckId && correctAction]}
    >
      <ScrollContent refreshControl={useRefreshControl()} footer={footersByStatus[review.status]}>
        <ReviewNotices review={review} storedEntry={storedEntry} timeEntry={timeEntry} />
        {timeEntry.clockIn && <TimeEntrySummaryCard timeEntry={timeEntry} />}
        <ClockEventsCard
          showsDates
          title={t('review.actions', { name: member?.name })}
          events={review.actions.filter((action) => action.type !== 'set_note')}
        />
        {timeEntry.note !== '' && (
          <SectionCard title={t('common:fields.note')}>
            <AppText selectable>{timeEntry.note}</AppText>
          </SectionCard>
        )}
      </ScrollContent>
    </WorkspaceScreen>
  );
}

export default function TimeEntryReviewScreen({ route }) {
  const { t } = useTranslation('timesheets');
  return (
    <RecordScreen
      entityName="timeEntryReviews"
      path="/time-entry-reviews"
      id={route.params.reviewId}
      title={t('review.title')}
    >
      {(review) => <ReviewDetails review={review} />}
    </RecordScreen>
  );
}
