const FINANCIAL_DOC_TARGET = { icon: 'file-document-outline', routeName: 'FinancialDoc', idParam: 'financialDocId' };

const TARGETS = {
  company: { icon: 'domain', routeName: 'CompanyForm' },
  estimate: FINANCIAL_DOC_TARGET,
  invoice: FINANCIAL_DOC_TARGET,
  member: { icon: 'account-outline', routeName: 'Member', idParam: 'memberId' },
  pay_adjustment: { icon: 'cash-edit', routeName: 'PayProfile', idParam: 'memberId' },
  paycheck: { icon: 'cash-multiple', routeName: 'Paycheck', idParam: 'paycheckId' },
  request: { icon: 'inbox-arrow-down-outline', routeName: 'Request', idParam: 'requestId' },
  review: { icon: 'star-outline', routeName: 'PortalSettings' },
  time_entry: { icon: 'timer-outline', routeName: 'TimeEntry', idParam: 'timeEntryId' },
  time_entry_review: { icon: 'clock-alert-outline', routeName: 'TimeEntryReview', idParam: 'reviewId' },
  work_order: { icon: 'clipboard-text-outline', routeName: 'WorkOrder', idParam: 'workOrderId' },
};

/** Returns the event's `icon`, and the `routeName` and `params` that open its record unless the event deleted it. */
export function getEventTarget({ type, targetId }) {
  const [targetType, eventName] = type.split('.');
  // A newer server may write types that this version does not list.
  const { icon, routeName, idParam } = TARGETS[targetType] ?? { icon: 'history' };
  if (eventName === 'deleted') return { icon };
  return { icon, routeName, params: idParam ? { [idParam]: targetId } : {} };
}
