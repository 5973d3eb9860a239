import { defineEntity, isRestrictedMember } from '../../db/entity.js';
import { hasCrewMember, hasParentWorkOrderWhere, isWorkOrderInWorkingSet } from './conditions.js';
import { workOrderNoteSchema, workOrderSchema } from './schemas.js';
import { workOrderNotes, workOrders } from './tables.js';

export const workOrderEntity = defineEntity({
  name: 'workOrders',
  table: workOrders,
  schema: workOrderSchema,
  getEmployeeCondition: hasCrewMember,
  getWorkingSetCondition: isWorkOrderInWorkingSet,
  toRecord: ({ price, ...sharedFields }, member) =>
    isRestrictedMember(member) ? sharedFields : { ...sharedFields, price },
});

/** Defines an entity whose records are visible and cached whenever the work order in their `workOrderId` is. */
export function defineWorkOrderChildEntity({ name, table, schema }) {
  return defineEntity({
    name,
    table,
    schema,
    getEmployeeCondition: (memberId) => hasParentWorkOrderWhere(table, hasCrewMember(memberId)),
    getWorkingSetCondition: (cutoff) => hasParentWorkOrderWhere(table, isWorkOrderInWorkingSet(cutoff)),
  });
}

export const workOrderNoteEntity = defineWorkOrderChildEntity({
  name: 'workOrderNotes',
  table: workOrderNotes,
  schema: workOrderNoteSchema,
});
