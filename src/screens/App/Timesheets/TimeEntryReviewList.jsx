import { useNavigation } from '@react-navigation/native';
import { getWorkedMilliseconds } from '@truckside/domain/hours';
import { buildProposedEntry } from '@truckside/domain/timeEntries';
import { useTranslation } from 'react-i18next';
import IconLabel from '@components/molecules/IconLabel';
import StripedCard from '@components/molecules/StripedCard';
import RecordList from '@components/organisms/RecordList';
import { useFormatter } from '@context/FormatterContext';
import { useRecord, useRecords } from '@hooks/useRecords';
import { useTimeEntryTitle } from '@hooks/useTimeEntryTitle';
import { selectOpenReviews } from '@repositories/timeEntryReviews';

function TimeEntryReviewCard({ review }) {
  const navigation = useNavigation();
  const { formatDateTime, formatDuration, formatSchedule } = useFormatter();
  const getTimeEntryTitle = useTimeEntryTitle();
  const member = useRecord('members', review.memberId);
  const timeEntry = buildProposedEntry(review, useRecord('timeEntries', review.id));
  const { clockIn, clockOut } = timeEntry;
  const isComplete = Boolean(clockIn && clockOut);
  return (
    <StripedCard
      tone="warning"
      title={member?.name}
      subtitle={getTimeEntryTitle(timeEntry)}
      badgeLabel={isComplete && formatDuration(getWorkedMilliseconds(timeEntry))}
      onPress={() => navigation.navigate('TimeEntryReview', { reviewId: review.id })}
    >
      <IconLabel
        icon="clock-outline"
        label={isComplete ? formatSchedule(clockIn, clockOut) : formatDateTime(review.startedAt)}
      />
    </StripedCard>
  );
}

export default function TimeEntryReviewList() {
  const { t } = useTranslation('timesheets');
  return (
    <RecordList
      data={selectOpenReviews(useRecords('timeEntryReviews'))}
      emptyState={{ icon: 'clock-check-outline', title: t('review.emptyTitle'), message: t('review.emptyMessage') }}
      renderItem={({ item }) => <TimeEntryReviewCard review={item} />}
    />
  );
}
