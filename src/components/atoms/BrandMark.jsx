import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppearance } from '@context/AppearanceContext';
import brandMark from '@themes/brandMark.json';

export default function BrandMark({ size }) {
  const { colors } = useAppearance();
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor: colors.accent }]}
    >
      <Svg width={size * 0.7} height={size * 0.7} viewBox={brandMark.viewBox}>
        <Path d={brandMark.path} fill={colors.toolbar} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
