import { SIGNATURE_BOX } from '@truckside/domain/proofOfWork';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppearance } from '@context/AppearanceContext';

const { width, height, strokeWidth } = SIGNATURE_BOX;

/** Fills its parent, and passes touches to it. */
export default function SignatureImage({ path }) {
  const { colors } = useAppearance();
  return (
    <View style={[StyleSheet.absoluteFill, styles.image]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={path}
          fill="none"
          stroke={colors.text}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ image: { pointerEvents: 'none' } });
