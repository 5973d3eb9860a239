import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '@hooks/useBottomInset';
import { useStyles } from '@hooks/useStyles';
import { spacing } from '@themes/metrics';
import ButtonRow from './ButtonRow';

/** Holds a screen's main buttons at the bottom, in equal widths, under an optional `summary`. */
export default function ActionBar({ summary, children }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.bar, { paddingBottom: useBottomInset() + spacing.md }]}>
      {summary}
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    bar: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
