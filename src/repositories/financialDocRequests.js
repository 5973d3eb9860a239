// These need the server's answer, so they are not queued. Each first waits for the document's queued mutations.
import { i18n } from '@i18n/translations';
import { downloadPdf } from './pdfFiles';

/** @param {'send' | 'accept' | 'decline' | 'void' | 'mark-paid' | 'payments'} action */
export function postFinancialDocAction(workspace, financialDocId, action, request) {
  const url = `/financial-docs/${financialDocId}/${action}`;
  return workspace.sendOnlineRequest({ ...request, method: 'POST', url, recordId: financialDocId });
}

export function reversePayment(workspace, invoiceId, paymentId) {
  const url = `/financial-docs/${invoiceId}/payments/${paymentId}`;
  return workspace.sendOnlineRequest({ method: 'DELETE', url, recordId: invoiceId });
}

export async function downloadFinancialDocPdf(workspace, financialDocId) {
  const url = `/financial-docs/${financialDocId}`;
  const { type, number } = await workspace.sendOnlineRequest({ url, recordId: financialDocId });
  return downloadPdf(workspace, `${url}/pdf`, `${i18n.t(`financialDocs:${type}.name`)} ${number}`);
}
