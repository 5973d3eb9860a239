import { StyleSheet } from 'react-native';
import { spacing } from '@themes/metrics';

export const buildStyles = (colors) =>
  StyleSheet.create({
    row: { alignItems: 'flex-start', gap: spacing.xs, paddingVertical: spacing.xs },
    ownRow: { alignItems: 'flex-end' },
    dayHeading: { alignSelf: 'center', paddingVertical: spacing.xs },
    unreadDivider: { alignSelf: 'stretch', paddingVertical: spacing.xs },
    unreadLine: { flex: 1, height: 1, backgroundColor: colors.primary },
  });
