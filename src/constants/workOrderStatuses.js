export const WORK_ORDER_STATUS_STYLES = {
  scheduled: { tone: 'primary', icon: 'calendar-check-outline' },
  in_progress: { tone: 'success', icon: 'play-circle-outline' },
  done: { tone: 'info', icon: 'check-circle-outline' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
};
