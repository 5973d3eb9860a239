import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import ActionBar from '@components/molecules/ActionBar';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { resolveTimeEntryReview } from '@repositories/timeEntryReviews';

/** The buttons of an open review. `timeEntry` is its proposed entry. */
export default function TimeEntryReviewActions({ review, timeEntry }) {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [runAction, isRunning] = useConfirmedAction();

  function submitResolution(resolution, options) {
    async function resolveAndLeave() {
      await resolveTimeEntryReview(workspace, review, resolution);
      navigation.goBack();
    }
    return runAction({ ...options, action: resolveAndLeave });
  }

  function dismissReview() {
    const confirmation = {
      title: t('review.dismissTitle'),
      message: t('review.dismissMessage'),
      confirmLabel: t('review.dismiss'),
      isDestructive: true,
    };
    return submitResolution('dismiss', { confirmation, successMessage: t('review.statuses.dismissed') });
  }

  function getMainAction() {
    if (timeEntry.paycheckId) {
      return {
        label: t('payroll:adjustment.add'),
        onPress: () => navigation.navigate('PayAdjustmentForm', { memberId: review.memberId }),
      };
    }
    if (!timeEntry.clockIn) {
      return {
        label: t('review.addClockIn'),
        onPress: () => navigation.navigate('TimeEntryForm', { reviewId: review.id }),
      };
    }
    return {
      label: t('review.accept'),
      onPress: () => submitResolution('accept', { successMessage: t('review.statuses.accepted') }),
    };
  }

  return (
    <ActionBar>
      <AppButton variant="dangerText" label={t('review.dismiss')} disabled={isRunning} onPress={dismissReview} />
      <AppButton disabled={isRunning} {...getMainAction()} />
    </ActionBar>
  );
}
