import { countRemainingAiMessages } from '@truckside/domain/plans';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import NoticeBanner from '@components/molecules/NoticeBanner';
import { useAppearance } from '@context/AppearanceContext';
import { useCompany } from '@hooks/useMembership';
import { maxFontScales } from '@themes/metrics';

export default function AiDraftBanner() {
  const { t } = useTranslation('assistant');
  const count = countRemainingAiMessages(useCompany());
  const textProps = {
    variant: 'label',
    color: useAppearance().colors.tones.warning.text,
    maxFontSizeMultiplier: maxFontScales.compact,
  };
  const message = (
    <>
      <AppText isBold {...textProps}>
        {t('review.title')}
      </AppText>{' '}
      {t('review.message')}
    </>
  );
  const balance = <AppText {...textProps}>{t('review.balance', { count })}</AppText>;
  return <NoticeBanner icon="creation-outline" message={message} trailing={balance} />;
}
