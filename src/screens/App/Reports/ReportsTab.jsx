import { isPositiveAmount } from '@truckside/domain/money';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import EmptyState from '@components/molecules/EmptyState';
import LoadState from '@components/molecules/LoadState';
import SectionCard from '@components/molecules/SectionCard';
import ValueRow from '@components/molecules/ValueRow';
import ScrollContent from '@components/organisms/ScrollContent';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useApiResource } from '@hooks/useApiResource';
import { useRefreshControl } from '@hooks/useRefreshControl';
import PeriodFilter from './PeriodFilter';
import ReportChart from './ReportChart';
import RevenueReport from './RevenueReport';

function AgingReport({ buckets, total }) {
  const { t } = useTranslation('reports');
  const { formatMoney } = useFormatter();
  return (
    <>
      <ValueRow isBold color="text" label={t('aging.total')} value={formatMoney(total)} />
      <ReportChart
        isHorizontal
        rows={buckets}
        getLabel={({ name }) => t(`aging.axis.${name}`)}
        series={[{ yKey: 'balance', tone: 'warning' }]}
      />
      {buckets.map(({ name, invoiceCount, balance }) => (
        <ValueRow key={name} label={`${t(`aging.buckets.${name}`)} (${invoiceCount})`} value={formatMoney(balance)} />
      ))}
    </>
  );
}

function HoursReport({ total, byMember }) {
  const { t } = useTranslation('reports');
  const { formatDecimalHours } = useFormatter();
  return (
    <>
      <ValueRow isBold color="text" label={t('hours.total')} value={formatDecimalHours(total)} />
      <ReportChart
        isHorizontal
        unit="hours"
        rows={byMember}
        getLabel={({ name }) => name.split(' ')[0]}
        series={[{ yKey: 'hours', tone: 'success' }]}
      />
      {byMember.map(({ name, hours }, index) => (
        <ValueRow key={index} label={name} value={formatDecimalHours(hours)} />
      ))}
      <AppText variant="caption" color="secondaryText">
        {t('hours.note')}
      </AppText>
    </>
  );
}

function ReportCards({ revenue, aging, hours }) {
  const { t } = useTranslation('reports');
  if (![revenue.totals.invoiced, revenue.totals.collected, aging.total, hours.total].some(isPositiveAmount)) {
    return <EmptyState icon="chart-bar" title={t('empty.title')} message={t('empty.message')} />;
  }
  return (
    <>
      <SectionCard title={t('revenue.title')}>
        <RevenueReport {...revenue} />
      </SectionCard>
      <SectionCard title={t('aging.title')}>
        <AgingReport {...aging} />
      </SectionCard>
      <SectionCard title={t('hours.title')}>
        <HoursReport {...hours} />
      </SectionCard>
    </>
  );
}

function PeriodReports({ periodQuery }) {
  const { api } = useWorkspace();
  const resources = [
    useApiResource(api, `/reports/revenue?${periodQuery}`),
    useApiResource(api, '/reports/aging'),
    useApiResource(api, `/reports/hours?${periodQuery}`),
  ];
  const reloadReports = () => Promise.all(resources.map((resource) => resource.reload()));
  const [revenue, aging, hours] = resources.map((resource) => resource.data);
  const error = resources.find((resource) => resource.error)?.error;
  return (
    <ScrollContent refreshControl={useRefreshControl(reloadReports)}>
      {revenue && aging && hours && !error ? (
        <ReportCards revenue={revenue} aging={aging} hours={hours} />
      ) : (
        <LoadState error={error} onRetry={reloadReports} />
      )}
    </ScrollContent>
  );
}

export default function ReportsTab() {
  function renderReports(period) {
    const periodQuery = new URLSearchParams(period).toString();
    return <PeriodReports key={periodQuery} periodQuery={periodQuery} />;
  }
  return <PeriodFilter initialPreset="sixMonths">{renderReports}</PeriodFilter>;
}
