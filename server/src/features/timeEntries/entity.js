import { convertToHours, getWorkedMilliseconds } from '@truckside/domain/hours';
import { eq, gte, isNull, or } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { definePhotoIdsColumn } from '../media/ownerColumns.js';
import { hasParentWorkOrderWhere, isWorkOrderInWorkingSet } from '../workOrders/conditions.js';
import { timeEntrySchema } from './schemas.js';
import { timeEntries } from './tables.js';

// Five decimals are about a meter. The other ten that GPS reports are noise, and a third of an entry's compressed size.
const COORDINATE_SCALE = 1e5;

const roundCoordinate = (degrees) => Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;

function roundLocation(location) {
  return location && { ...location, lat: roundCoordinate(location.lat), lng: roundCoordinate(location.lng) };
}

function roundBreakLocations(entryBreak) {
  return { ...entryBreak, startLoc: roundLocation(entryBreak.startLoc), endLoc: roundLocation(entryBreak.endLoc) };
}

export const timeEntryEntity = defineEntity({
  name: 'timeEntries',
  table: timeEntries,
  schema: timeEntrySchema,
  computedColumns: { photoIds: definePhotoIdsColumn('timeEntry', timeEntries) },
  getEmployeeCondition: (memberId) => eq(timeEntries.memberId, memberId),
  getWorkingSetCondition: (cutoff, companyId) =>
    or(
      isNull(timeEntries.clockOut),
      gte(timeEntries.clockOut, cutoff),
      hasParentWorkOrderWhere(timeEntries, isWorkOrderInWorkingSet(cutoff), companyId),
    ),
  toRecord: (row) => ({
    ...row,
    clockInLoc: roundLocation(row.clockInLoc),
    clockOutLoc: roundLocation(row.clockOutLoc),
    breaks: row.breaks.map(roundBreakLocations),
    workedHours: row.clockOut ? convertToHours(getWorkedMilliseconds(row)) : null,
  }),
});
