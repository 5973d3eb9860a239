import { convertToHours, getWorkedMilliseconds } from '@truckside/domain/hours';
import { eq, gte, isNull, or } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { photoIdsColumn } from '../media/ownerColumns.js';
import { hasParentWorkOrderWhere, isWorkOrderInWorkingSet } from '../workOrders/conditions.js';
import { timeEntrySchema } from './schemas.js';
import { timeEntries } from './tables.js';

export const timeEntryEntity = defineEntity({
  name: 'timeEntries',
  table: timeEntries,
  schema: timeEntrySchema,
  computedColumns: { photoIds: photoIdsColumn('timeEntry', timeEntries) },
  getEmployeeCondition: (memberId) => eq(timeEntries.memberId, memberId),
  getWorkingSetCondition: (cutoff, companyId) =>
    or(
      isNull(timeEntries.clockOut),
      gte(timeEntries.clockOut, cutoff),
      hasParentWorkOrderWhere(timeEntries, isWorkOrderInWorkingSet(cutoff), companyId),
    ),
  toRecord: (row) => ({ ...row, workedHours: row.clockOut ? convertToHours(getWorkedMilliseconds(row)) : null }),
});
