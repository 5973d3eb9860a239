import { addDaysToDate, getWeekStart } from '@truckside/domain/dates';
import { getNextPayPeriod } from '@truckside/domain/payPeriods';
import { i18n } from '@i18n/translations';
import { sortByKey } from '@utils/collections';
import { downloadPdf } from './pdfFiles';

/** @typedef {import('@services/api/apiClient').ApiSchemas['Paycheck']} Paycheck */

/** @param {Paycheck[]} paychecks */
export function selectIssuedPaychecks(paychecks) {
  return paychecks.filter((paycheck) => paycheck.status === 'issued');
}

export function canVoidPaycheck({ status, memberId, sequenceNumber }, paychecks) {
  const isLater = (paycheck) => paycheck.memberId === memberId && paycheck.sequenceNumber > sequenceNumber;
  return status === 'issued' && !selectIssuedPaychecks(paychecks).some(isLater);
}

/** Returns the period after the latest one paid, or last week if none was. */
export function getDefaultPayPeriod(paychecks, today, weekStartsOn) {
  const latestPaycheck = sortByKey(selectIssuedPaychecks(paychecks), (paycheck) => paycheck.periodEnd).at(-1);
  if (latestPaycheck) {
    const payDate = latestPaycheck.payDate > today ? latestPaycheck.payDate : today;
    return { ...getNextPayPeriod(latestPaycheck), payDate };
  }
  const weekStart = getWeekStart(today, weekStartsOn);
  return { periodStart: addDaysToDate(weekStart, -7), periodEnd: addDaysToDate(weekStart, -1), payDate: today };
}

/** @returns {Promise<import('@services/api/apiClient').ApiSchemas['PayrollRun']>} */
export function fetchPayrollPreview({ api }, period, signal) {
  return api.sendRequest({ method: 'POST', url: '/payroll-runs', params: { dryRun: true }, data: period, signal });
}

export function createPayrollRun(workspace, period, preview) {
  const data = { ...period, expectedChecksum: preview.checksum };
  return workspace.sendOnlineRequest({ method: 'POST', url: '/payroll-runs', data });
}

export function voidPaycheck(workspace, paycheckId) {
  return workspace.sendOnlineRequest({ method: 'POST', url: `/paychecks/${paycheckId}/void` });
}

export function downloadPayStub(workspace, { id, payDate }) {
  return downloadPdf(workspace, `/paychecks/${id}/pdf`, `${i18n.t('payroll:paycheck.stubName')} ${payDate}`);
}

export function updatePayProfile(workspace, memberId, data) {
  return workspace.sendOnlineRequest({ method: 'PATCH', url: `/pay-profiles/${memberId}`, data });
}

export function updatePayrollSettings(workspace, data) {
  return workspace.sendOnlineRequest({ method: 'PATCH', url: '/payroll-settings', data });
}

export function createPayAdjustment(workspace, data) {
  return workspace.sendOnlineRequest({ method: 'POST', url: '/pay-adjustments', data });
}

export function deletePayAdjustment(workspace, adjustmentId) {
  return workspace.sendOnlineRequest({ method: 'DELETE', url: `/pay-adjustments/${adjustmentId}` });
}
