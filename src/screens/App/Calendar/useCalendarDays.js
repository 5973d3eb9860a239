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
  // A string, so that selecting another of the same dates does not compute them again.
  const joinedDates = listPeriodDates(selectedDate, period, weekStartsOn).join();

  return useMemo(() => {
    const dates = joinedDates.split(',');
    return selectCalendarDays({ events, workOrdersById, timeOffRequests }, { dates, timeZone, memberId });
  }, [events, workOrdersById, timeOffRequests, joinedDates, timeZone, memberId]);
}
