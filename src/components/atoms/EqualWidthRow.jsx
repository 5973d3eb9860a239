import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScaledFlexStyle } from '@hooks/useScaledFlexStyle';
import Row from './Row';

/** Lays its children out in equal widths, and stacks them when each would get less than the scaled `minWidth`. */
export default function EqualWidthRow({ minWidth, maxFontScale, style, children, ...props }) {
  const cellStyle = useScaledFlexStyle(minWidth, maxFontScale);
  return (
    <Row wraps style={[styles.row, style]} {...props}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
