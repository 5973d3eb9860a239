import { sumAmounts } from '@truckside/domain/money';
import { i18n } from '@i18n/translations';

/** @returns {Promise<import('@services/api/apiClient').ApiSchemas['InvoiceBatchPreview']>} */
export function fetchInvoiceBatchPreview({ api }, period, signal) {
  return api.sendRequest({ url: '/invoice-batches/preview', params: period, signal });
}

/** `invoices` are items of a batch's preview. */
export function summarizeInvoiceBatch(invoices) {
  return {
    workOrderIds: invoices.flatMap((invoice) => invoice.workOrderIds),
    total: sumAmounts(invoices.map((invoice) => invoice.total)),
  };
}

export function createInvoiceBatch(workspace, invoices) {
  const { workOrderIds, total } = summarizeInvoiceBatch(invoices);
  const data = { workOrderIds, expectedTotal: total, language: i18n.language };
  return workspace.sendOnlineRequest({ method: 'POST', url: '/invoice-batches', data });
}
