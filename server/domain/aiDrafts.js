import { addDaysToDate } from './dates.js';
import { FINANCIAL_DOC_TYPES } from './financialDocs.js';
import { isAdmin } from './members.js';

export const AI_DOC_TYPES = [...FINANCIAL_DOC_TYPES, 'report', 'client_letter', 'office_note'];
export const AI_TIMEOUT_MILLISECONDS = 90_000;
export const MAX_PROMPT_LENGTH = 4_000;

const DEFAULT_REPORT_DAY_COUNT = 7;
const EMPLOYEE_DOC_TYPES = ['report', 'office_note'];

export function getAllowedDocTypes(member) {
  return isAdmin(member) ? AI_DOC_TYPES : EMPLOYEE_DOC_TYPES;
}

export function isFinancialDocType(docType) {
  return FINANCIAL_DOC_TYPES.includes(docType);
}

/** A prompt is optional when the facts alone describe the document. */
export function isPromptRequired({ docType, requestId, workOrderId }) {
  return docType !== 'report' && !requestId && !workOrderId;
}

export function getDefaultReportPeriod(today) {
  return { firstDate: addDaysToDate(today, 1 - DEFAULT_REPORT_DAY_COUNT), lastDate: today };
}
