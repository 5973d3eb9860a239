import { millisecondsInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import ValueRow from '@components/molecules/ValueRow';
import ScrollContent from '@components/organisms/ScrollContent';
import { useFormatter } from '@context/FormatterContext';
import PeriodFilter from './PeriodFilter';
import ReportCard from './ReportCard';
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
  const { formatDuration } = useFormatter();
  const formatHours = (hours) => formatDuration(hours * millisecondsInHour);
  return (
    <>
      <ValueRow isBold color="text" label={t('hours.total')} value={formatHours(total)} />
      <ReportChart
        isHorizontal
        unit="hours"
        rows={byMember}
        getLabel={({ name }) => name.split(' ')[0]}
        series={[{ yKey: 'hours', tone: 'success' }]}
      />
      {byMember.map(({ name, hours }, index) => (
        <ValueRow key={index} label={name} value={formatHours(hours)} />
      ))}
      <AppText variant="caption" color="secondaryText">
        {t('hours.note')}
      </AppText>
    </>
  );
}

export default function ReportsTab() {
  const { t } = useTranslation('reports');
  return (
    <PeriodFilter initialPreset="sixMonths">
      {(period) => (
        <ScrollContent>
          <ReportCard title={t('revenue.title')} url={`/reports/revenue?${new URLSearchParams(period)}`}>
            {(report) => <RevenueReport {...report} />}
          </ReportCard>
          <ReportCard title={t('aging.title')} url="/reports/aging">
            {(report) => <AgingReport {...report} />}
          </ReportCard>
          <ReportCard title={t('hours.title')} url={`/reports/hours?${new URLSearchParams(period)}`}>
            {(report) => <HoursReport {...report} />}
          </ReportCard>
        </ScrollContent>
      )}
    </PeriodFilter>
  );
}
