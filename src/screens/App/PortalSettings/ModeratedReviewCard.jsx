import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import StatusBadge from '@components/atoms/StatusBadge';
import PendingLabel from '@components/molecules/PendingLabel';
import ReviewCard from '@components/organisms/ReviewCard';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { setReviewHidden } from '@repositories/reviews';

export default function ModeratedReviewCard({ review }) {
  const { t } = useTranslation('portalSettings');
  const workspace = useWorkspace();
  const [runAction] = useConfirmedAction();
  const { hidden } = review;

  const toggleHidden = () =>
    runAction({
      confirmation: !hidden && {
        title: t('reviews.hideTitle'),
        message: t('reviews.hideMessage'),
        confirmLabel: t('reviews.hide'),
      },
      action: () => setReviewHidden(workspace, review, !hidden),
    });

  return (
    <ReviewCard review={review} accessory={hidden && <StatusBadge label={t('reviews.hidden')} />}>
      {review.isPending && <PendingLabel />}
      <AppButton
        variant="text"
        icon={hidden ? 'eye-outline' : 'eye-off-outline'}
        label={hidden ? t('reviews.show') : t('reviews.hide')}
        onPress={toggleHidden}
      />
    </ReviewCard>
  );
}
