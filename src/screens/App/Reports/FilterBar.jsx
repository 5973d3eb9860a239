import { Children } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFontScale } from '@hooks/useFontScale';
import { useStyles } from '@hooks/useStyles';
import { maxFontScales, spacing } from '@themes/metrics';

const MIN_CELL_WIDTH = 116;

/** Lays out pickers above a list, two to a row. With large text they stack and scroll, which leaves the list room. */
export default function FilterBar({ children }) {
  const styles = useStyles(buildStyles);
  const minWidth = MIN_CELL_WIDTH * useFontScale(maxFontScales.control);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.cells}
    >
      {Children.map(children, (child) => child && <View style={[styles.cell, { minWidth }]}>{child}</View>)}
    </ScrollView>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    bar: {
      flexGrow: 0,
      flexShrink: 0,
      maxHeight: '40%',
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    cells: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    cell: { flexBasis: '40%', flexGrow: 1 },
  });
