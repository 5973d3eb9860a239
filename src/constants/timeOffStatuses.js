export const TIME_OFF_STATUS_STYLES = {
  pending: { tone: 'warning', icon: 'timer-sand' },
  approved: { tone: 'success', icon: 'check-circle-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
};
