import { useMemo } from 'react';
import { useCompany } from '@hooks/useMembership';
import { useRecords, useRecordsById } from '@hooks/useRecords';
import { selectCalendarDays } from '@repositories/calendarItems';
import { listPeriodDates } from './calendarPeriods';

/** Returns the days of the `period` that holds `selectedDate`, each with its items. */
export function useCalendarDays({ period, selectedDate, memberId }) {
  const { timeZone, weekStartsOn } = useCompany();
  const events = useRecords('calendarEvents');
  const workOrdersById = useRecordsById('workOrders');
  const timeOffRequests = useRecords('timeOffRequests');
  // Selecting another day of the same month must not compute the month again.
  const anchorDate = period === 'month' ? `${selectedDate.slice(0, 7)}-01` : selectedDate;

  return useMemo(() => {
    const dates = listPeriodDates(anchorDate, period, weekStartsOn);
    return selectCalendarDays({ events, workOrdersById, timeOffRequests }, { dates, timeZone, memberId });
  }, [events, workOrdersById, timeOffRequests, anchorDate, period, weekStartsOn, timeZone, memberId]);
}
