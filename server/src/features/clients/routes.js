import { getRecord } from '../../db/records.js';
import { createPageSchema, deletedRecordSchema, idParamsSchema } from '../../http/schemas.js';
import { clientEntity } from './entity.js';
import { clientQuerySchema, clientSchema, createClientSchema, updateClientSchema } from './schemas.js';
import { createClient, deleteClient, listClients, updateClient } from './service.js';

export const clientRoutes = [
  {
    method: 'get',
    path: '/clients',
    operationId: 'listClients',
    summary: 'Lists clients by name; an employee gets those of their work orders',
    access: 'member',
    query: clientQuerySchema,
    response: createPageSchema(clientSchema),
    handle: (context, { query }) => listClients(context, query),
  },
  {
    method: 'post',
    path: '/clients',
    operationId: 'createClient',
    summary: 'Creates a client',
    access: 'admin',
    body: createClientSchema,
    status: 201,
    response: clientSchema,
    mutate: (context, { body }) => createClient(context, body),
  },
  {
    method: 'get',
    path: '/clients/{id}',
    operationId: 'getClient',
    summary: 'Returns a client',
    access: 'member',
    params: idParamsSchema,
    response: clientSchema,
    handle: (context, { params }) => getRecord(context, clientEntity, params.id),
  },
  {
    method: 'patch',
    path: '/clients/{id}',
    operationId: 'updateClient',
    summary: 'Changes the given fields of a client',
    access: 'admin',
    params: idParamsSchema,
    body: updateClientSchema,
    response: clientSchema,
    mutate: (context, { params, body }) => updateClient(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/clients/{id}',
    operationId: 'deleteClient',
    summary: 'Deletes a client that no other record references',
    access: 'admin',
    params: idParamsSchema,
    response: deletedRecordSchema,
    mutate: (context, { params }) => deleteClient(context, params.id),
  },
];
