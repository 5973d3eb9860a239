import { defineListQuery } from '../../db/listQuery.js';
import { insertRecord, softDeleteRecord, updateRecord } from '../../db/records.js';
import { createPageSchema, deletedRecordSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { defineChildListRoute } from '../workOrders/childListRoute.js';
import { checklistItemEntity, checklistTemplateEntity } from './entity.js';
import {
  addChecklistItemsSchema,
  addedChecklistItemsSchema,
  checklistItemSchema,
  checklistTemplateSchema,
  createChecklistTemplateSchema,
  updateChecklistItemSchema,
  updateChecklistTemplateSchema,
} from './schemas.js';
import { addChecklistItems, deleteChecklistItem, updateChecklistItem } from './service.js';

const listTemplates = defineListQuery({ entity: checklistTemplateEntity, sortField: 'name' });
const itemRoute = { path: '/checklist-items/{id}', access: 'member', params: idParamsSchema };
const templateRoute = { path: '/checklist-templates/{id}', access: 'admin', params: idParamsSchema };

export const checklistRoutes = [
  defineChildListRoute({
    path: '/checklist-items',
    operationId: 'listChecklistItems',
    summary: "Lists a work order's checklist, in order",
    entity: checklistItemEntity,
    sortField: 'position',
  }),
  {
    method: 'post',
    path: '/checklist-items',
    operationId: 'addChecklistItems',
    summary: "Appends items to a work order's checklist; for its lead or an admin",
    access: 'member',
    body: addChecklistItemsSchema,
    status: 201,
    response: addedChecklistItemsSchema,
    mutate: (context, { body }) => addChecklistItems(context, body),
  },
  {
    ...itemRoute,
    method: 'patch',
    operationId: 'updateChecklistItem',
    summary: 'Checks an item, or unchecks it when checkedAt is null',
    body: updateChecklistItemSchema,
    response: checklistItemSchema,
    mutate: (context, { params, body }) => updateChecklistItem(context, params.id, body),
  },
  {
    ...itemRoute,
    method: 'delete',
    operationId: 'deleteChecklistItem',
    summary: "Deletes a checklist item; for the work order's lead or an admin",
    response: deletedRecordSchema,
    mutate: (context, { params }) => deleteChecklistItem(context, params.id),
  },
  {
    method: 'get',
    path: '/checklist-templates',
    operationId: 'listChecklistTemplates',
    summary: 'Lists the reusable checklists by name',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(checklistTemplateSchema),
    handle: (context, { query }) => listTemplates(context, query),
  },
  {
    method: 'post',
    path: '/checklist-templates',
    operationId: 'createChecklistTemplate',
    summary: 'Creates a reusable checklist',
    access: 'admin',
    body: createChecklistTemplateSchema,
    status: 201,
    response: checklistTemplateSchema,
    mutate: (context, { body }) => insertRecord(context, checklistTemplateEntity, body),
  },
  {
    ...templateRoute,
    method: 'patch',
    operationId: 'updateChecklistTemplate',
    summary: 'Changes the given fields of a reusable checklist; work orders keep their items',
    body: updateChecklistTemplateSchema,
    response: checklistTemplateSchema,
    mutate: (context, { params, body }) => updateRecord(context, checklistTemplateEntity, params.id, body),
  },
  {
    ...templateRoute,
    method: 'delete',
    operationId: 'deleteChecklistTemplate',
    summary: 'Deletes a reusable checklist',
    response: deletedRecordSchema,
    mutate: (context, { params }) => softDeleteRecord(context, checklistTemplateEntity, params.id),
  },
];
