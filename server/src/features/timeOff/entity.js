import { eq, or, sql } from 'drizzle-orm';
import { defineEntity, isRestrictedMember } from '../../db/entity.js';
import { timeOffRequestSchema } from './schemas.js';
import { timeOffRequests } from './tables.js';

const { end, memberId, status } = timeOffRequests;

export const timeOffRequestEntity = defineEntity({
  name: 'timeOffRequests',
  table: timeOffRequests,
  schema: timeOffRequestSchema,
  getEmployeeCondition: (viewerId) => or(eq(memberId, viewerId), eq(status, 'approved')),
  getWorkingSetCondition: (cutoff) => or(eq(status, 'pending'), sql`${end} >= ${cutoff}::date`),
  toRecord: (row, viewingMember) => {
    if (!isRestrictedMember(viewingMember) || viewingMember.id === row.memberId) return row;
    const { reason, ...sharedFields } = row;
    return sharedFields;
  },
});
