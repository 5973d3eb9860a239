import { getIntervalMilliseconds } from '@truckside/domain/hours';
import { useTranslation } from 'react-i18next';
import PendingLabel from '@components/molecules/PendingLabel';
import SectionCard from '@components/molecules/SectionCard';
import ValueRow from '@components/molecules/ValueRow';
import { useFormatter } from '@context/FormatterContext';

export default function ShiftCard({ timeEntry }) {
  const { t } = useTranslation('clock');
  const { formatDuration, formatRecentTime, formatTimeRange } = useFormatter();

  function getBreakRow({ start, end }) {
    if (!end) return { label: t('events.start_break'), value: formatRecentTime(start) };
    const duration = formatDuration(getIntervalMilliseconds({ start, end }));
    return { label: t('breakWithDuration', { duration }), value: formatTimeRange(start, end) };
  }

  return (
    <SectionCard title={t('thisShift')} accessory={timeEntry.isPending && <PendingLabel />}>
      <ValueRow label={t('events.clock_in')} value={formatRecentTime(timeEntry.clockIn)} />
      {timeEntry.breaks.map((interval, index) => (
        <ValueRow key={index} {...getBreakRow(interval)} />
      ))}
    </SectionCard>
  );
}
