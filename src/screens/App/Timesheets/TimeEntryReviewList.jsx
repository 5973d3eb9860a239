import { useNavigation } from '@react-navigation/native';
import { getWorkedMilliseconds } from '@truckside/domain/hours';
import { buildProposedEntry } from '@truckside/domain/timeEntries';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@components/atoms/AppText';
import IconLabel from '@components/molecules/IconLabel';
import StripedCard from '@components/molecules/StripedCard';
import RecordList from '@components/organisms/RecordList';
import { useFormatter } from '@context/FormatterContext';
import { useRecord, useRecords } from '@hooks/useRecords';
import { useTimeEntryTitle } from '@hooks/useTimeEntryTitle';
import { selectTimeEntryReviews } from '@repositories/timeEntryReviews';
import { spacing } from '@themes/metrics';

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
      tone={review.status === 'open' ? 'warning' : 'neutral'}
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

function DismissedReviews({ reviews }) {
  const { t } = useTranslation('timesheets');
  if (reviews.length === 0) return null;
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {t('review.statuses.dismissed')}
      </AppText>
      {reviews.map((review) => (
        <TimeEntryReviewCard key={review.id} review={review} />
      ))}
    </View>
  );
}

export default function TimeEntryReviewList() {
  const { t } = useTranslation('timesheets');
  const reviews = useRecords('timeEntryReviews');
  return (
    <RecordList
      data={selectTimeEntryReviews(reviews, 'open')}
      ListFooterComponent={<DismissedReviews reviews={selectTimeEntryReviews(reviews, 'dismissed')} />}
      emptyState={{ icon: 'clock-check-outline', title: t('review.emptyTitle'), message: t('review.emptyMessage') }}
      renderItem={({ item }) => <TimeEntryReviewCard review={item} />}
    />
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
