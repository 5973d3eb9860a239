import { addDaysToDate, getDateRangeInterval, getWeekStart } from '@truckside/domain/dates';
import { WORKING_SET_DAYS } from '@truckside/domain/limits';
import { useMemo, useState } from 'react';
import { useCompany } from '@hooks/useMembership';
import { useOlderRecords } from '@hooks/useOlderRecords';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { sortTimeEntries } from '@repositories/timeEntries';

/**
 * Holds the week that a timesheet shows, which starts as the week of `initialDate` or today. Returns its `timeEntries`
 * and `removals` in order, for `memberId` or for everyone. For an old week, `olderRecords` is the state of their fetch.
 */
export function useTimesheetWeek({ memberId, initialDate } = {}) {
  const { timeZone, weekStartsOn } = useCompany();
  const today = useToday();
  const [selectedDate, selectDate] = useState(initialDate);
  const firstDate = getWeekStart(selectedDate ?? today, weekStartsOn);
  const lastDate = addDaysToDate(firstDate, 6);
  const { start, end } = useMemo(
    () => getDateRangeInterval(firstDate, lastDate, timeZone),
    [firstDate, lastDate, timeZone],
  );
  const containsInstant = (instant) => instant >= start && instant < end;

  const isOld = firstDate <= addDaysToDate(today, -WORKING_SET_DAYS);
  const olderRecords = useOlderRecords({
    entityName: 'timeEntries',
    path: '/time-entries',
    params: { memberId, clockInFrom: start, clockInBefore: end },
    loadsAutomatically: isOld,
    loadsAllPages: true,
  });
  const isListed = (timeEntry) => containsInstant(timeEntry.clockIn) && (!memberId || timeEntry.memberId === memberId);

  return {
    firstDate,
    lastDate,
    selectDate,
    containsInstant,
    newEntryDate: lastDate < today ? firstDate : today,
    timeEntries: sortTimeEntries(useRecords('timeEntries').filter(isListed)),
    removals: sortTimeEntries(useRecords('timeEntryRemovals').filter(isListed)),
    olderRecords: isOld ? olderRecords : undefined,
  };
}
