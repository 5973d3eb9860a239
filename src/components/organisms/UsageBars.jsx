import { useTranslation } from 'react-i18next';
import UsageBar from '@components/molecules/UsageBar';
import ValueRow from '@components/molecules/ValueRow';
import { useFormatter } from '@context/FormatterContext';
import { useCompany } from '@hooks/useMembership';

/** The company's AI and storage usage, as rows for a SectionCard. */
export default function UsageBars() {
  const { t } = useTranslation('plan');
  const { formatDecimal, formatFileSize } = useFormatter();
  const { aiUsedThisMonth, aiQuotaMonthly, aiTopupBalance, storageUsedBytes, storageQuotaBytes } = useCompany();
  return (
    <>
      <UsageBar
        label={t('usage.aiMessages')}
        used={aiUsedThisMonth}
        limit={aiQuotaMonthly}
        formatValue={formatDecimal}
      />
      <UsageBar
        label={t('usage.storage')}
        used={storageUsedBytes}
        limit={storageQuotaBytes}
        formatValue={formatFileSize}
      />
      {aiTopupBalance > 0 && <ValueRow label={t('usage.topups')} value={formatDecimal(aiTopupBalance)} />}
    </>
  );
}
