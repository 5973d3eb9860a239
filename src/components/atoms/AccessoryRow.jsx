import { StyleSheet, View } from 'react-native';
import { useScaledFlexStyle } from '@hooks/useScaledFlexStyle';
import { spacing } from '@themes/metrics';
import Row from './Row';

/** Puts `accessory` at the right of `children`, or under them when they would get less than the scaled `minWidth`. */
export default function AccessoryRow({ accessory, minWidth, style, contentStyle, children, ...props }) {
  const flexStyle = useScaledFlexStyle(minWidth);
  return (
    <Row wraps style={[styles.row, style]} {...props}>
      <View style={[flexStyle, contentStyle]}>{children}</View>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: spacing.xs } });
