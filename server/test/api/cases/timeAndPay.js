import { SITE_LOCATION } from '../../fixtures.js';
import { SECOND_PERIOD } from '../../payrollFixtures.js';
import { ADMINS, CREW, HELPER, HELPER_AND_ADMINS, MEMBERS } from '../callers.js';
import { NEW_ID } from '../operations.js';

function buildTimeCases({ sessions, workOrder, timeEntry, timeEntryReview, dismissedReview }) {
  const memberId = sessions.helper.member.id;
  const workOrderId = workOrder.id;
  const hours = {
    reason: 'Paper timesheet',
    workOrderId,
    clockIn: '2027-03-01T13:00:00Z',
    clockOut: '2027-03-01T15:00:00Z',
    breaks: [{ start: '2027-03-01T14:00:00Z', end: '2027-03-01T14:10:00Z' }],
  };
  const occurredAt = hours.clockIn;
  const clockLogTables = ['companies', 'mutations', 'clock_actions'];
  return {
    submitClockAction: [
      {
        callers: CREW,
        body: { type: 'clock_in', timeEntryId: NEW_ID, workOrderId, occurredAt, location: SITE_LOCATION },
        refusalTables: [...clockLogTables, 'time_entry_reviews'],
      },
      {
        callers: HELPER,
        body: { type: 'set_note', timeEntryId: timeEntry.id, occurredAt, note: 'Valve replaced' },
        refusalCodes: ['entry_not_started'],
        refusalTables: clockLogTables,
      },
    ],
    listTimeEntries: { callers: HELPER_AND_ADMINS, query: { memberId, workOrderId } },
    createTimeEntry: { callers: ADMINS, body: { ...hours, memberId } },
    getTimeEntry: { callers: HELPER_AND_ADMINS, params: timeEntry },
    correctTimeEntry: { callers: ADMINS, params: timeEntry, body: hours },
    removeTimeEntry: { callers: ADMINS, params: timeEntry, body: { reason: 'Entered twice' } },
    listTimeEntryReviews: { callers: ADMINS },
    getTimeEntryReview: { callers: ADMINS, params: timeEntryReview },
    acceptTimeEntryReview: { callers: ADMINS, params: timeEntryReview, body: hours },
    dismissTimeEntryReview: { callers: ADMINS, params: timeEntryReview },
    reopenTimeEntryReview: { callers: ADMINS, params: dismissedReview },
  };
}

function buildTimeOffCases({ sessions, timeOffRequest, approvedTimeOff }) {
  return {
    listTimeOffRequests: {
      callers: HELPER_AND_ADMINS,
      query: { memberId: sessions.helper.member.id, status: 'pending' },
    },
    createTimeOffRequest: { callers: MEMBERS, body: { start: '2027-04-05', end: '2027-04-06' } },
    getTimeOffRequest: { callers: HELPER_AND_ADMINS, params: timeOffRequest },
    updateTimeOffRequest: { callers: HELPER, params: timeOffRequest, body: { end: '2027-03-03' } },
    deleteTimeOffRequest: { callers: HELPER, params: timeOffRequest },
    approveTimeOffRequest: { callers: ADMINS, params: timeOffRequest },
    rejectTimeOffRequest: { callers: ADMINS, params: timeOffRequest },
    reopenTimeOffRequest: { callers: ADMINS, params: approvedTimeOff },
  };
}

function buildPayCases({ sessions, paycheck, payAdjustment }) {
  const { member } = sessions.helper;
  const payProfile = {
    rates: [{ effectiveFrom: '2027-01-01', hourlyRate: '25.00' }],
    deductions: [{ name: 'Retirement', type: 'percent', value: '3' }],
    openingBalance: { year: 2027, gross: '900.00', net: '800.00' },
  };
  return {
    listPayAdjustments: { callers: HELPER_AND_ADMINS, query: { memberId: member.id } },
    createPayAdjustment: { callers: ADMINS, body: { memberId: member.id, amount: '25.00', reason: 'Bonus' } },
    deletePayAdjustment: { callers: ADMINS, params: payAdjustment },
    listPaychecks: { callers: HELPER_AND_ADMINS, query: { memberId: member.id } },
    getPaycheck: { callers: HELPER_AND_ADMINS, params: paycheck },
    downloadPayStubPdf: { callers: HELPER_AND_ADMINS, params: paycheck },
    voidPaycheck: { callers: ADMINS, params: paycheck },
    getPayProfile: { callers: ADMINS, params: member },
    updatePayProfile: { callers: ADMINS, params: member, body: payProfile },
    createPayrollRun: { callers: ADMINS, body: SECOND_PERIOD },
    getPayrollSettings: { callers: ADMINS },
    updatePayrollSettings: { callers: ADMINS, body: { overtimeEnabled: false } },
  };
}

export function buildTimeAndPayCases(seed) {
  return { ...buildTimeCases(seed), ...buildTimeOffCases(seed), ...buildPayCases(seed) };
}
