import { invoiceSettingsSchema, updateInvoiceSettingsSchema } from './schemas.js';
import { getInvoiceSettings, updateInvoiceSettings } from './service.js';

export const invoiceSettingsRoutes = [
  {
    method: 'get',
    path: '/invoice-settings',
    operationId: 'getInvoiceSettings',
    summary: 'Returns the numbering, defaults and payment details of estimates and invoices',
    access: 'admin',
    response: invoiceSettingsSchema,
    handle: getInvoiceSettings,
  },
  {
    method: 'patch',
    path: '/invoice-settings',
    operationId: 'updateInvoiceSettings',
    summary: 'Changes the given invoice settings',
    access: 'admin',
    body: updateInvoiceSettingsSchema,
    response: invoiceSettingsSchema,
    mutate: (context, { body }) => updateInvoiceSettings(context, body),
  },
];
