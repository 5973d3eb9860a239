import { PDF_MIME_TYPE } from '@truckside/domain/media';
import { i18n } from '@i18n/translations';
import { AppError } from '@utils/errors';

const REPORTED_ENTITY_NAMES = ['checklistItems', 'materials', 'media', 'signatures'];

function hasUnsentContent(view, workOrderId) {
  const isUnsent = (record) => record.isPending && (record.workOrderId ?? record.ownerId) === workOrderId;
  return REPORTED_ENTITY_NAMES.some((entityName) => [...view.getRecords(entityName).values()].some(isUnsent));
}

/** @returns {Promise<import('./media').LocalFile>} */
export async function downloadJobReport(workspace, workOrderId) {
  const url = `/work-orders/${workOrderId}`;
  const { number } = await workspace.sendOnlineRequest({ url, recordId: workOrderId });
  if (hasUnsentContent(workspace.view, workOrderId)) {
    throw new AppError('unsent_changes', `The report of workOrderId ${workOrderId} would omit unsent records`);
  }
  const uri = await workspace.mediaFiles.downloadTemporaryFile(`${url}/report?language=${i18n.language}`, {
    id: workspace.services.createId(),
    mime: PDF_MIME_TYPE,
  });
  return { uri, mime: PDF_MIME_TYPE, name: `${i18n.t('checklists:report.title')} ${number}.pdf` };
}
