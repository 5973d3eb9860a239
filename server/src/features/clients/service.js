import { eq } from 'drizzle-orm';
import { matchesSearchQuery } from '../../db/conditions.js';
import { defineListQuery } from '../../db/listQuery.js';
import { hasRows, insertRecord, softDeleteRecord, softDeleteRows, updateRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { normalizePhoneField } from '../companies/phoneField.js';
import { financialDocs } from '../financialDocs/tables.js';
import { deleteClientRequests } from '../requests/service.js';
import { workOrders } from '../workOrders/tables.js';
import { workOrderSeries } from '../workOrderSeries/tables.js';
import { clientEntity } from './entity.js';
import { clients } from './tables.js';

export const listClients = defineListQuery({
  entity: clientEntity,
  sortField: 'name',
  filters: { query: (query) => matchesSearchQuery(clients.searchText, query) },
});

export function createClient(context, fields) {
  return insertRecord(context, clientEntity, { ...fields, phone: normalizePhoneField(fields.phone, context.country) });
}

export function updateClient(context, clientId, changes) {
  const phone = normalizePhoneField(changes.phone, context.country);
  return updateRecord(context, clientEntity, clientId, { ...changes, phone });
}

export async function deleteClient(context, clientId) {
  for (const [tableName, table] of Object.entries({ financialDocs, workOrders })) {
    if (await hasRows(context, table, eq(table.clientId, clientId))) {
      throw new ApiError(409, 'client_in_use', `clientId ${clientId} is referenced by ${tableName}`);
    }
  }
  await deleteClientRequests(context, clientId);
  await softDeleteRows(context, workOrderSeries, eq(workOrderSeries.clientId, clientId));
  return softDeleteRecord(context, clientEntity, clientId);
}
