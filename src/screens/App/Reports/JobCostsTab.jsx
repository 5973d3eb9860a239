import { useNavigation } from '@react-navigation/native';
import { isGreaterAmount } from '@truckside/domain/money';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import IconLabel from '@components/molecules/IconLabel';
import SectionCard from '@components/molecules/SectionCard';
import StripedCard from '@components/molecules/StripedCard';
import ValueRow from '@components/molecules/ValueRow';
import ServerList from '@components/organisms/ServerList';
import { useFormatter } from '@context/FormatterContext';
import { useRecord } from '@hooks/useRecords';
import { getWorkOrderHeading } from '@repositories/workOrders';
import { joinDetails } from '@utils/text';
import PeriodFilter from './PeriodFilter';
import ReportChart from './ReportChart';

const MAX_CHARTED_JOB_COUNT = 5;

function getBadge({ margin, hasUnratedHours }) {
  if (margin === null) return { tone: 'warning', labelKey: 'financialDocs:billing.notInvoiced' };
  if (isGreaterAmount(0, margin)) return { tone: 'danger', labelKey: 'jobCosts.loss' };
  return hasUnratedHours ? { tone: 'warning', labelKey: 'jobCosts.unrated' } : { tone: 'success' };
}

function JobCostCard({ jobCost }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { formatDecimalHours, formatInstantDate, formatMoney } = useFormatter();
  const { id, clientId, start, revenue, laborHours, laborCost, margin } = jobCost;
  const { tone, labelKey } = getBadge(jobCost);
  const duration = formatDecimalHours(laborHours);
  return (
    <StripedCard
      title={getWorkOrderHeading(jobCost)}
      subtitle={useRecord('clients', clientId)?.name}
      tone={tone}
      badgeLabel={labelKey && t(labelKey)}
      onPress={() => navigation.navigate('WorkOrder', { workOrderId: id })}
    >
      <IconLabel icon="clock-outline" label={joinDetails(formatInstantDate(start), duration)} />
      {revenue && <ValueRow label={t('jobCosts.revenue')} value={formatMoney(revenue)} />}
      <ValueRow label={t('jobCosts.baseLabor')} value={formatMoney(laborCost)} />
      {margin && <ValueRow isBold color="text" label={t('jobCosts.margin')} value={formatMoney(margin)} />}
    </StripedCard>
  );
}

function JobCostChartCard({ jobCosts }) {
  const { t } = useTranslation('reports');
  if (jobCosts.length === 0) return null;
  const rows = jobCosts.filter(({ revenue }) => revenue !== null).slice(0, MAX_CHARTED_JOB_COUNT);
  const series = [
    { yKey: 'revenue', label: t('jobCosts.revenue'), tone: 'primary' },
    { yKey: 'laborCost', label: t('jobCosts.labor'), tone: 'warning' },
  ];
  return (
    <SectionCard title={rows.length > 0 && t('jobCosts.chartTitle')}>
      <ReportChart rows={rows} getLabel={({ number }) => `#${number}`} series={series} />
      <AppText variant="caption" color="secondaryText">
        {t('jobCosts.note')}
      </AppText>
    </SectionCard>
  );
}

export default function JobCostsTab() {
  const { t } = useTranslation('reports');
  return (
    <PeriodFilter initialPreset="sixMonths">
      {(period) => (
        <ServerList
          url={`/reports/job-costs?${new URLSearchParams(period)}`}
          emptyState={{ icon: 'scale-balance', title: t('jobCosts.emptyTitle'), message: t('jobCosts.emptyMessage') }}
          renderHeader={(jobCosts) => <JobCostChartCard jobCosts={jobCosts} />}
          renderItem={(jobCost) => <JobCostCard jobCost={jobCost} />}
        />
      )}
    </PeriodFilter>
  );
}
