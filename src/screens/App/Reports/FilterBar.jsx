import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '@hooks/useStyles';
import { spacing } from '@themes/metrics';

/** Lays out pickers above a list, two to a row. */
export default function FilterBar({ children }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.bar}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    cell: { flexBasis: '40%', flexGrow: 1 },
  });
