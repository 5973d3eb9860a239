import { StyleSheet } from 'react-native';
import { fontSizes, spacing, targetSizes } from '@themes/metrics';

const MAX_INPUT_HEIGHT = 120;

export const buildStyles = (colors) =>
  StyleSheet.create({
    composer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
    photos: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
    inputRow: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.sm,
    },
    input: {
      flex: 1,
      minHeight: targetSizes.standard,
      maxHeight: MAX_INPUT_HEIGHT,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: targetSizes.standard / 2,
      color: colors.text,
      fontSize: fontSizes.body,
    },
  });
