import { deletedRecordSchema, idParamsSchema } from '../../http/schemas.js';
import { defineChildListRoute } from '../workOrders/childListRoute.js';
import { materialEntity } from './entity.js';
import { createMaterialSchema, materialSchema, updateMaterialSchema } from './schemas.js';
import { createMaterial, deleteMaterial, updateMaterial } from './service.js';

const materialRoute = { path: '/materials/{id}', access: 'member', params: idParamsSchema };

export const materialRoutes = [
  defineChildListRoute({
    path: '/materials',
    operationId: 'listMaterials',
    summary: 'Lists the materials used on a work order, by name',
    entity: materialEntity,
    sortField: 'name',
  }),
  {
    method: 'post',
    path: '/materials',
    operationId: 'createMaterial',
    summary: 'Records that a price list item was used on a work order',
    access: 'member',
    body: createMaterialSchema,
    status: 201,
    response: materialSchema,
    mutate: (context, { body }) => createMaterial(context, body),
  },
  {
    ...materialRoute,
    method: 'patch',
    operationId: 'updateMaterial',
    summary: 'Changes the quantity of a material',
    body: updateMaterialSchema,
    response: materialSchema,
    mutate: (context, { params, body }) => updateMaterial(context, params.id, body),
  },
  {
    ...materialRoute,
    method: 'delete',
    operationId: 'deleteMaterial',
    summary: 'Removes a material from its work order',
    response: deletedRecordSchema,
    mutate: (context, { params }) => deleteMaterial(context, params.id),
  },
];
