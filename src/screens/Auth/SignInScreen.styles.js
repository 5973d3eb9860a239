import { StyleSheet } from 'react-native';
import { spacing } from '@themes/metrics';

export const buildStyles = (colors) =>
  StyleSheet.create({
    screen: { flexGrow: 1 },
    brand: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      padding: spacing.xxl,
      backgroundColor: colors.toolbar,
    },
    actions: { gap: spacing.md, padding: spacing.xxl, backgroundColor: colors.surface },
    portalPrompt: { marginTop: spacing.md },
    portalButton: { flexGrow: 1 },
  });
