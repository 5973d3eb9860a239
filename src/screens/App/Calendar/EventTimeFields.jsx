import { getDateInZone, getDateRangeInterval, getDayInterval } from '@truckside/domain/dates';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import DateRangePicker from '@components/molecules/DateRangePicker';
import InstantRangeFields from '@components/molecules/InstantRangeFields';
import SwitchRow from '@components/molecules/SwitchRow';
import { useCompany } from '@hooks/useMembership';
import { getDefaultInterval } from '@utils/defaultInterval';
import { findAllDayDates } from './allDayDates';

/** Edits the Formik fields `start` and `end`, as times or as whole days. */
export default function EventTimeFields() {
  const { t } = useTranslation('calendar');
  const { timeZone } = useCompany();
  const { values, setValues } = useFormikContext();
  const allDayDates = findAllDayDates(values, timeZone);

  function setIsAllDay(isAllDay) {
    const date = getDateInZone(values.start, timeZone);
    const interval = isAllDay
      ? getDayInterval(date, timeZone)
      : getDefaultInterval({ date, durationHours: 1, timeZone });
    setValues({ ...values, ...interval });
  }

  const setDates = (firstDate, lastDate) =>
    setValues({ ...values, ...getDateRangeInterval(firstDate, lastDate, timeZone) });

  return (
    <>
      <SwitchRow label={t('allDay')} value={allDayDates !== null} onChange={setIsAllDay} />
      {allDayDates ? <DateRangePicker {...allDayDates} onChange={setDates} /> : <InstantRangeFields />}
    </>
  );
}
