import { StyleSheet } from 'react-native';
import { fontSizes, spacing } from '@themes/metrics';

export const buildStyles = (colors) =>
  StyleSheet.create({
    tabBar: { backgroundColor: colors.tabStrip },
    tab: { minHeight: 58, paddingHorizontal: 0, paddingVertical: spacing.xs },
    label: { margin: 0, fontSize: fontSizes.caption },
    indicator: { height: 3, backgroundColor: colors.accent },
  });
