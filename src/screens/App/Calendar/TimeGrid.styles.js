import { StyleSheet } from 'react-native';
import { spacing, targetSizes } from '@themes/metrics';

export const HOUR_HEIGHT = 60;
export const HOUR_LABEL_WIDTH = 52;

export function getMinuteOffset(minute) {
  return (minute / 60) * HOUR_HEIGHT;
}

export const buildStyles = (colors) =>
  StyleSheet.create({
    grid: { flex: 1, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    row: { flexDirection: 'row' },
    hours: { flex: 1 },
    header: { overflow: 'hidden', borderBottomWidth: 1, borderColor: colors.border },
    allDayRow: { flexGrow: 0, maxHeight: 120 },
    dateLabel: { paddingVertical: spacing.xs },
    labelColumn: { zIndex: 1, width: HOUR_LABEL_WIDTH, backgroundColor: colors.surface },
    hourLabel: { height: HOUR_HEIGHT, paddingRight: spacing.xs, textAlign: 'right' },
    hourLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
    dayColumn: { borderLeftWidth: 1, borderColor: colors.border },
    currentTimeLine: {
      position: 'absolute',
      left: 0,
      right: 0,
      height: 2,
      opacity: 0.5,
      backgroundColor: colors.danger,
      pointerEvents: 'none',
    },
    timedBlock: { position: 'absolute' },
    allDayBlock: { minHeight: targetSizes.standard },
    block: {
      flexGrow: 1,
      flexShrink: 1,
      overflow: 'hidden',
      margin: 1,
      padding: spacing.xs,
      borderLeftWidth: 3,
      borderRadius: spacing.xs,
    },
  });
