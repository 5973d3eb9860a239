import { addDaysToDate, getDateInZone, getDateRangeInterval } from '@truckside/domain/dates';
import { isSameJson } from '@utils/collections';

/** Returns `{ firstDate, lastDate }` for an interval that runs from midnight to midnight, and null for any other. */
export function findAllDayDates({ start, end }, timeZone) {
  const firstDate = getDateInZone(start, timeZone);
  const lastDate = addDaysToDate(getDateInZone(end, timeZone), -1);
  return isSameJson(getDateRangeInterval(firstDate, lastDate, timeZone), { start, end })
    ? { firstDate, lastDate }
    : null;
}
