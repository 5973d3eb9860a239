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
  const pickers = Children.toArray(children);
  // The last two are a date range, which must share a row.
  const fillsRow = (index) => index === 0 && pickers.length % 2 === 1;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.cells}
    >
      {pickers.map((picker, index) => (
        <View key={picker.key} style={[styles.cell, { minWidth: fillsRow(index) ? '100%' : minWidth }]}>
          {picker}
        </View>
      ))}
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
