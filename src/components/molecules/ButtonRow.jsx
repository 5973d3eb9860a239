import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScaledFlexStyle } from '@hooks/useScaledFlexStyle';
import { minWidths, spacing } from '@themes/metrics';

/** Lays buttons out in equal widths, and stacks them when large text does not fit side by side. */
export default function ButtonRow({ children }) {
  const cellStyle = useScaledFlexStyle(minWidths.button);
  return (
    <View style={styles.row}>{Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}</View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md } });
