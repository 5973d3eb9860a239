import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import SectionCard from '@components/molecules/SectionCard';
import ReviewCard from '@components/organisms/ReviewCard';
import { useAsyncAction } from '@hooks/useAsyncAction';
import ReviewButton from './ReviewButton';
import { usePortalApi } from './usePortalApi';

/** One page of reviews, followed by the next page or the button that fetches it. */
function ReviewPage({ profile: { slug, reviews, nextCursor } }) {
  return (
    <>
      {reviews.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {nextCursor && <OlderReviews key={nextCursor} slug={slug} cursor={nextCursor} />}
    </>
  );
}

function OlderReviews({ slug, cursor }) {
  const { t } = useTranslation('portal');
  const api = usePortalApi();
  const [profile, setProfile] = useState(null);
  const [loadPage, isLoading] = useAsyncAction(async () => {
    setProfile(await api.sendRequest({ url: `/portal/companies/${slug}`, params: { cursor } }));
  });
  if (profile) return <ReviewPage profile={profile} />;
  return (
    <AppButton variant="text" icon="history" label={t('reviews.older')} isLoading={isLoading} onPress={loadPage} />
  );
}

export default function CompanyReviews({ profile }) {
  const { t } = useTranslation('portal');
  return (
    <>
      <SectionCard title={t('reviews.title')}>
        {profile.hiddenReviewCount > 0 && (
          <AppText variant="label" color="secondaryText">
            {t('reviews.hiddenCount', { count: profile.hiddenReviewCount })}
          </AppText>
        )}
        <ReviewButton slug={profile.slug} />
      </SectionCard>
      <ReviewPage profile={profile} />
    </>
  );
}
