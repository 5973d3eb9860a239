import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import ActionBar from '@components/molecules/ActionBar';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { reopenTimeEntryReview } from '@repositories/timeEntryReviews';

export default function ReopenReviewAction({ reviewId }) {
  const { t } = useTranslation('timesheets');
  const workspace = useWorkspace();
  const [submitReopen, isSubmitting] = useAsyncAction(() => reopenTimeEntryReview(workspace, reviewId));
  return (
    <ActionBar>
      <AppButton label={t('review.reopen')} isLoading={isSubmitting} onPress={submitReopen} />
    </ActionBar>
  );
}
