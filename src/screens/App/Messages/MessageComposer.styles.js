import { StyleSheet } from 'react-native';
import { fontSizes, spacing, targetSizes } from '@themes/metrics';

const MAX_INPUT_HEIGHT = 120;

export const buildStyles = (colors) =>
  StyleSheet.create({
    // Above a keyboard on a small screen, the photos and a long draft shrink so that Send stays visible.
    composer: { flexShrink: 1, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
    photoScrollView: { flexGrow: 0 },
    photos: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
    inputRow: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'flex-end',
      minHeight: targetSizes.standard + 2 * spacing.sm,
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.sm,
    },
    input: {
      flex: 1,
      alignSelf: 'stretch',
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
