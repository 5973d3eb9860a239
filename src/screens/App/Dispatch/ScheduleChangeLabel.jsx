import { useTranslation } from 'react-i18next';
import IconLabel from '@components/molecules/IconLabel';
import { useFormatter } from '@context/FormatterContext';
import { useRecord } from '@hooks/useRecords';

export default function ScheduleChangeLabel({ change: { type, entry } }) {
  const { t } = useTranslation('dispatch');
  const { formatSchedule } = useFormatter();
  const { start, end } = useRecord('workOrders', entry.id) ?? entry;
  const label = t(`changes.types.${type}`, { when: formatSchedule(start, end) });
  return <IconLabel icon="bell-ring-outline" color="warning" label={label} />;
}
