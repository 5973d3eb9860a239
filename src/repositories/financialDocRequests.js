// These need the server's answer, so they are not queued. Each first waits for the document's queued mutations.
import { PDF_MIME_TYPE } from '@truckside/domain/media';
import { i18n } from '@i18n/translations';

/** @param {'send' | 'accept' | 'decline' | 'void' | 'mark-paid' | 'payments'} action */
export function postFinancialDocAction(workspace, financialDocId, action, request) {
  const url = `/financial-docs/${financialDocId}/${action}`;
  return workspace.sendOnlineRequest({ ...request, method: 'POST', url, recordId: financialDocId });
}

export function reversePayment(workspace, invoiceId, paymentId) {
  const url = `/financial-docs/${invoiceId}/payments/${paymentId}`;
  return workspace.sendOnlineRequest({ method: 'DELETE', url, recordId: invoiceId });
}

/** @returns {Promise<import('./media').LocalFile>} */
export async function downloadFinancialDocPdf(workspace, financialDocId) {
  const url = `/financial-docs/${financialDocId}`;
  const { type, number } = await workspace.sendOnlineRequest({ url, recordId: financialDocId });
  const uri = await workspace.mediaFiles.downloadTemporaryFile(`${url}/pdf?language=${i18n.language}`, {
    id: workspace.services.createId(),
    mime: PDF_MIME_TYPE,
  });
  return { uri, mime: PDF_MIME_TYPE, name: `${i18n.t(`financialDocs:${type}.name`)} ${number}.pdf` };
}
