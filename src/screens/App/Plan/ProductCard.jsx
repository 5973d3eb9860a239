import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import IconLabel from '@components/molecules/IconLabel';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import { translateError } from '@i18n/translations';

/** `purchases` is the result of `usePurchases`. A product with no `priceText` is shown, but cannot be bought. */
export default function ProductCard({ productId, priceText, features, purchases }) {
  const { t } = useTranslation('plan');
  const attempt = purchases.attempt?.productId === productId ? purchases.attempt : null;
  const error = attempt?.error;
  return (
    <SectionCard
      title={t(`products.${productId}.title`)}
      accessory={priceText && <AppText isBold>{t(`products.${productId}.price`, { price: priceText })}</AppText>}
    >
      {features.map((feature) => (
        <IconLabel key={feature} icon="check" variant="body" label={feature} />
      ))}
      {error && <NoticeBanner isInset tone="danger" icon="alert-circle-outline" message={translateError(error)} />}
      {priceText && (
        <AppButton
          label={error ? t('common:retry') : t(`products.${productId}.action`)}
          isLoading={attempt !== null && !error}
          disabled={purchases.isBusy}
          onPress={() => purchases.startPurchase(productId)}
        />
      )}
    </SectionCard>
  );
}
