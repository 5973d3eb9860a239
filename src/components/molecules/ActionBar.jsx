import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Fill from '@components/atoms/Fill';
import { useBottomInset } from '@hooks/useBottomInset';
import { useStyles } from '@hooks/useStyles';
import { spacing } from '@themes/metrics';

/** Holds a screen's main buttons at the bottom, in equal widths. */
export default function ActionBar({ children }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.bar, { paddingBottom: useBottomInset() + spacing.md }]}>
      {Children.map(children, (child) => child && <Fill>{child}</Fill>)}
    </View>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
