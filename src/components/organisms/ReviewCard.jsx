import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import Row from '@components/atoms/Row';
import StatusBadge from '@components/atoms/StatusBadge';
import SectionCard from '@components/molecules/SectionCard';
import StarRating from '@components/molecules/StarRating';
import { useFormatter } from '@context/FormatterContext';

export default function ReviewCard({ review, accessory, children }) {
  const { t } = useTranslation('portal');
  const { formatInstantDate } = useFormatter();
  return (
    <SectionCard title={review.authorName} accessory={accessory}>
      <Row wraps>
        <StarRating stars={review.stars} />
        <AppText variant="label" color="secondaryText">
          {formatInstantDate(review.createdAt)}
        </AppText>
        {review.verified && <StatusBadge tone="success" label={t('reviews.verified')} />}
      </Row>
      <AppText>{review.text}</AppText>
      {children}
    </SectionCard>
  );
}
