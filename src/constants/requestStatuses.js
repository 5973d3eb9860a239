export const REQUEST_STATUS_STYLES = {
  new: { tone: 'warning', icon: 'inbox-arrow-down-outline' },
  reviewing: { tone: 'info', icon: 'eye-outline' },
  estimated: { tone: 'info', icon: 'file-document-outline' },
  scheduled: { tone: 'primary', icon: 'calendar-check-outline' },
  completed: { tone: 'success', icon: 'check-circle-outline' },
  declined: { tone: 'neutral', icon: 'cancel' },
};
