import { DEFAULT_INVOICE_SETTINGS } from '@truckside/domain/financialDocs';

/** A company has no settings record until it changes a setting or creates a document. */
export function getInvoiceSettings(view) {
  const [settings = DEFAULT_INVOICE_SETTINGS] = view.listRecords('invoiceSettings');
  return settings;
}

export function updateInvoiceSettings(workspace, data) {
  return workspace.sendOnlineRequest({ method: 'PATCH', url: '/invoice-settings', data });
}
