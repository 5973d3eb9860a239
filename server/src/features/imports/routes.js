import { MAX_IMPORT_FILE_BYTES } from '@truckside/domain/imports';
import { dryRunQuerySchema } from '../../http/schemas.js';
import { clientEntity } from '../clients/entity.js';
import { updateClientSchema } from '../clients/schemas.js';
import { priceListItemEntity } from '../priceListItems/entity.js';
import { updatePriceListItemSchema } from '../priceListItems/schemas.js';
import { createImportFormSchema, createImportReportSchema } from './schemas.js';
import { importFile } from './service.js';

function defineImportRoute({ importType, entity, fieldsSchema, ...route }) {
  return {
    ...route,
    method: 'post',
    path: `/imports/${importType}`,
    access: 'admin',
    query: dryRunQuerySchema,
    multipart: { fileField: 'file', maxFileBytes: MAX_IMPORT_FILE_BYTES },
    body: createImportFormSchema(importType),
    response: createImportReportSchema(importType, fieldsSchema),
    async handle(context, { query, body, files: [file] }) {
      const bytes = await file.readBytes();
      return importFile(context, { ...body, importType, entity, bytes, isDryRun: query.dryRun === 'true' });
    },
  };
}

export const importRoutes = [
  defineImportRoute({
    importType: 'clients',
    operationId: 'importClients',
    summary: 'Adds the new clients of a CSV or XLSX file; a dry run only reports',
    entity: clientEntity,
    fieldsSchema: updateClientSchema,
  }),
  defineImportRoute({
    importType: 'price-list-items',
    operationId: 'importPriceListItems',
    summary: 'Adds the new price list items of a CSV or XLSX file; a dry run only reports',
    entity: priceListItemEntity,
    fieldsSchema: updatePriceListItemSchema,
  }),
];
