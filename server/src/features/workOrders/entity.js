import { sql } from 'drizzle-orm';
import { defineEntity, isRestrictedMember } from '../../db/entity.js';
import { hasCrewMember, hasParentWorkOrderWhere, isWorkOrderInWorkingSet } from './conditions.js';
import { workOrderNoteSchema, workOrderSchema } from './schemas.js';
import { workOrderNotes, workOrders } from './tables.js';

const omitPrice = ({ price, ...sharedFields }) => sharedFields;

export const workOrderEntity = defineEntity({
  name: 'workOrders',
  table: workOrders,
  schema: workOrderSchema,
  syncSchema: workOrderSchema.omit({ lat: true, lng: true }),
  getEmployeeCondition: hasCrewMember,
  getWorkingSetCondition: isWorkOrderInWorkingSet,
  toRecord: (row, member) => (isRestrictedMember(member) ? omitPrice(row) : row),
});

/** Defines an entity whose records are visible and cached whenever the work order in their `workOrderId` is. */
export function defineWorkOrderChildEntity({ name, table, schema }) {
  return defineEntity({
    name,
    table,
    schema,
    getEmployeeCondition: (memberId, companyId) => hasParentWorkOrderWhere(table, hasCrewMember(memberId), companyId),
    // With `is true`, PostgreSQL hashes the few matching work orders instead of joining each row of the history.
    getWorkingSetCondition: (cutoff, companyId) =>
      sql`${hasParentWorkOrderWhere(table, isWorkOrderInWorkingSet(cutoff), companyId)} is true`,
  });
}

export const workOrderNoteEntity = defineWorkOrderChildEntity({
  name: 'workOrderNotes',
  table: workOrderNotes,
  schema: workOrderNoteSchema,
});
