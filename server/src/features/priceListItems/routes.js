import { defineListQuery } from '../../db/listQuery.js';
import { getRecord, insertRecord, softDeleteRecord, updateRecord } from '../../db/records.js';
import { createPageSchema, deletedRecordSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { priceListItemEntity } from './entity.js';
import { createPriceListItemSchema, priceListItemSchema, updatePriceListItemSchema } from './schemas.js';

const listPriceListItems = defineListQuery({ entity: priceListItemEntity, sortField: 'name' });
const itemRoute = { path: '/price-list-items/{id}', access: 'admin', params: idParamsSchema };

export const priceListItemRoutes = [
  {
    method: 'get',
    path: '/price-list-items',
    operationId: 'listPriceListItems',
    summary: 'Lists the price list by name',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(priceListItemSchema),
    handle: (context, { query }) => listPriceListItems(context, query),
  },
  {
    method: 'post',
    path: '/price-list-items',
    operationId: 'createPriceListItem',
    summary: 'Adds a service or product to the price list',
    access: 'admin',
    body: createPriceListItemSchema,
    status: 201,
    response: priceListItemSchema,
    mutate: (context, { body }) => insertRecord(context, priceListItemEntity, body),
  },
  {
    ...itemRoute,
    method: 'get',
    operationId: 'getPriceListItem',
    summary: 'Returns a price list item',
    response: priceListItemSchema,
    handle: (context, { params }) => getRecord(context, priceListItemEntity, params.id),
  },
  {
    ...itemRoute,
    method: 'patch',
    operationId: 'updatePriceListItem',
    summary: 'Changes the given fields of a price list item; existing documents keep their lines',
    body: updatePriceListItemSchema,
    response: priceListItemSchema,
    mutate: (context, { params, body }) => updateRecord(context, priceListItemEntity, params.id, body),
  },
  {
    ...itemRoute,
    method: 'delete',
    operationId: 'deletePriceListItem',
    summary: 'Deletes a price list item',
    response: deletedRecordSchema,
    mutate: (context, { params }) => softDeleteRecord(context, priceListItemEntity, params.id),
  },
];
