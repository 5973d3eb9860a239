import { useTranslation } from 'react-i18next';
import DateOrTimePicker from './DateOrTimePicker';

/** Edits an inclusive range of dates. A first day after the last one moves the last one with it. */
export default function DateRangePicker({ firstDate, lastDate, error, hint, onChange }) {
  const { t } = useTranslation('calendar');
  return (
    <>
      <DateOrTimePicker
        mode="date"
        label={t('dateRange.first')}
        value={firstDate}
        onChange={(date) => onChange(date, date > lastDate ? date : lastDate)}
      />
      <DateOrTimePicker
        mode="date"
        label={t('dateRange.last')}
        value={lastDate}
        error={lastDate < firstDate ? t('dateRange.order') : error}
        hint={hint}
        onChange={(date) => onChange(firstDate, date)}
      />
    </>
  );
}
