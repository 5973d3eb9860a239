import { ScrollView, StyleSheet } from 'react-native';
import { useStyles } from '@hooks/useStyles';
import { spacing } from '@themes/metrics';

/** Holds rows of pickers above a list. With large text they scroll, which leaves the list room. */
export default function FilterBar({ children }) {
  const styles = useStyles(buildStyles);
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.bar} contentContainerStyle={styles.content}>
      {children}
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
    content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  });
