import { useTranslation } from 'react-i18next';
import Row from '@components/atoms/Row';
import IconLabel from '@components/molecules/IconLabel';
import StripedCard from '@components/molecules/StripedCard';
import CrewAvatars from '@components/organisms/CrewAvatars';
import WorkOrderCard from '@components/organisms/WorkOrderCard';
import { useFormatter } from '@context/FormatterContext';
import { useCompany } from '@hooks/useMembership';
import { findAllDayDates } from './allDayDates';
import { getItemTone, useCalendarItemDisplay } from './useCalendarItemDisplay';

/** `showsDate` is for an item that started on an earlier day. */
export default function CalendarItemCard({ item, showsDate }) {
  const { t } = useTranslation('calendar');
  const { timeZone } = useCompany();
  const { formatDateRange, formatSchedule, formatTimeRange } = useFormatter();
  const { getItemTitle, openItem } = useCalendarItemDisplay();
  const { type, record } = item;
  if (type === 'workOrder') return <WorkOrderCard workOrder={record} showsDate={showsDate} />;

  function formatInterval() {
    const dates = findAllDayDates(item, timeZone);
    if (!dates) return (showsDate ? formatSchedule : formatTimeRange)(item.start, item.end);
    return dates.firstDate === dates.lastDate ? t('allDay') : formatDateRange(dates.firstDate, dates.lastDate);
  }

  return (
    <StripedCard
      title={getItemTitle(item)}
      tone={getItemTone(item)}
      isPending={record.isPending}
      onPress={() => openItem(item)}
    >
      <Row wraps>
        <IconLabel icon={type === 'timeOff' ? 'beach' : 'clock-outline'} label={formatInterval()} />
        {item.date && <IconLabel icon="repeat" label={t(`repeats.${record.repeat}`)} />}
        {item.memberIds.length > 0 && <CrewAvatars memberIds={item.memberIds} />}
      </Row>
    </StripedCard>
  );
}
