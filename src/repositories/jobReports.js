import { i18n } from '@i18n/translations';
import { AppError } from '@utils/errors';
import { downloadPdf } from './pdfFiles';

const REPORTED_ENTITY_NAMES = ['checklistItems', 'materials', 'media', 'signatures'];

function hasUnsentContent(view, workOrderId) {
  const isUnsent = (record) => record.isPending && (record.workOrderId ?? record.ownerId) === workOrderId;
  return REPORTED_ENTITY_NAMES.some((entityName) => view.listRecords(entityName).some(isUnsent));
}

export async function downloadJobReport(workspace, workOrderId) {
  const url = `/work-orders/${workOrderId}`;
  const { number } = await workspace.sendOnlineRequest({ url, recordId: workOrderId });
  if (hasUnsentContent(workspace.view, workOrderId)) {
    throw new AppError('unsent_changes', `The report of workOrderId ${workOrderId} would omit unsent records`);
  }
  return downloadPdf(workspace, `${url}/report`, `${i18n.t('checklists:report.title')} ${number}`);
}
