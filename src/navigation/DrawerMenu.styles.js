import { StyleSheet } from 'react-native';
import { radii, spacing, targetSizes } from '@themes/metrics';

export const buildStyles = (colors) =>
  StyleSheet.create({
    header: { padding: spacing.lg, backgroundColor: colors.toolbar },
    list: { padding: spacing.sm },
    section: { marginTop: spacing.sm, marginBottom: spacing.xs, marginHorizontal: spacing.md },
    item: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      minHeight: targetSizes.standard,
      paddingHorizontal: spacing.md,
      borderRadius: radii.control,
    },
    activeItem: { backgroundColor: colors.selection },
  });
