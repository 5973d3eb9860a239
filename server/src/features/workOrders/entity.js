import { defineEntity } from '../../db/entity.js';
import { hasCrewMember, hasParentWorkOrderWhere, isWorkOrderInWorkingSet } from './conditions.js';
import { workOrderNoteSchema, workOrderSchema } from './schemas.js';
import { workOrderNotes, workOrders } from './tables.js';

export const workOrderEntity = defineEntity({
  name: 'workOrders',
  table: workOrders,
  schema: workOrderSchema,
  getEmployeeCondition: hasCrewMember,
  getWorkingSetCondition: isWorkOrderInWorkingSet,
});

export const workOrderNoteEntity = defineEntity({
  name: 'workOrderNotes',
  table: workOrderNotes,
  schema: workOrderNoteSchema,
  getEmployeeCondition: (memberId) => hasParentWorkOrderWhere(workOrderNotes, hasCrewMember(memberId)),
  getWorkingSetCondition: (cutoff) => hasParentWorkOrderWhere(workOrderNotes, isWorkOrderInWorkingSet(cutoff)),
});
