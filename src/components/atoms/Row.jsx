import { StyleSheet, View } from 'react-native';
import { spacing } from '@themes/metrics';

/** Lays its children out horizontally, centered vertically. `gap` is a key of `spacing`. */
export default function Row({ gap = 'sm', wraps, style, ...props }) {
  return <View style={[styles.row, { gap: spacing[gap] }, wraps && styles.wrapping, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
