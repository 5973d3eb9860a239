export const OPERATION_ICONS = {
  pause: 'pause-circle-outline',
  resume: 'play-circle-outline',
  end: 'stop-circle-outline',
};
