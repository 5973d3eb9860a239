import { PLAN_LIMITS, TEAM_PRODUCT_ID, TOPUP_MESSAGE_COUNT, TOPUP_PRODUCT_ID } from '@truckside/domain/plans';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import LoadState from '@components/molecules/LoadState';
import NoticeBanner from '@components/molecules/NoticeBanner';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useFormatter } from '@context/FormatterContext';
import { useCompany } from '@hooks/useMembership';
import { useRefreshControl } from '@hooks/useRefreshControl';
import CurrentPlanCard from './CurrentPlanCard';
import ProductCard from './ProductCard';
import { usePurchases } from './usePurchases';
import { useStoreProducts } from './useStoreProducts';

export default function PlanScreen() {
  const { t } = useTranslation('plan');
  const { formatDecimal, formatFileSize } = useFormatter();
  const { planTier, purchasesEnabled, slug } = useCompany();
  const { products, error, reloadProducts } = useStoreProducts();
  const purchases = usePurchases();
  const productsOnSale = purchasesEnabled ? products : [];

  const teamFeatures = [
    t('features.seats', { limit: PLAN_LIMITS.team.seatLimit }),
    t('features.aiMessages', { limit: formatDecimal(PLAN_LIMITS.team.aiQuotaMonthly) }),
    t('features.storage', { limit: formatFileSize(PLAN_LIMITS.team.storageQuotaBytes) }),
  ];
  const topupFeatures = [t('features.topupMessages', { messageCount: TOPUP_MESSAGE_COUNT }), t('features.topupExpiry')];

  function renderProduct(productId, features) {
    const priceText = productsOnSale?.find((product) => product.productId === productId)?.priceText;
    return <ProductCard productId={productId} priceText={priceText} features={features} purchases={purchases} />;
  }

  return (
    <WorkspaceScreen needsConnection title={t('title')}>
      <ScrollContent refreshControl={useRefreshControl()}>
        <CurrentPlanCard />
        {!productsOnSale && <LoadState error={error} onRetry={reloadProducts} />}
        {productsOnSale?.length === 0 && (
          <NoticeBanner isInset tone="neutral" icon="information-outline" message={t('noStore', { slug })} />
        )}
        {planTier === 'free' && renderProduct(TEAM_PRODUCT_ID, teamFeatures)}
        {renderProduct(TOPUP_PRODUCT_ID, topupFeatures)}
        {productsOnSale?.length > 0 && (
          <AppButton
            variant="text"
            label={t('restore')}
            isLoading={purchases.isRestoring}
            disabled={purchases.isBusy}
            onPress={purchases.startRestore}
          />
        )}
      </ScrollContent>
    </WorkspaceScreen>
  );
}
