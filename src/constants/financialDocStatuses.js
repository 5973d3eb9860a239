/** The keys are the results of `getDisplayStatus`. */
export const FINANCIAL_DOC_TONES = {
  draft: 'neutral',
  undelivered: 'warning',
  sent: 'primary',
  accepted: 'success',
  declined: 'danger',
  invoiced: 'info',
  unpaid: 'primary',
  partlyPaid: 'warning',
  overdue: 'danger',
  paid: 'success',
  void: 'neutral',
};

export const PAYMENT_METHOD_ICONS = {
  cash: 'cash',
  check: 'checkbook',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
  other: 'dots-horizontal-circle-outline',
};
