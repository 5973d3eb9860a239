import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useBottomInset } from '@hooks/useBottomInset';

/** At the bottom of the screen, takes the height that the keyboard or the home bar covers. */
export default function KeyboardSpacer() {
  // `height` is a translation, so it is negative while the keyboard is open.
  const { height } = useReanimatedKeyboardAnimation();
  const bottomInset = useBottomInset();
  const style = useAnimatedStyle(() => ({ height: Math.max(-height.value, bottomInset) }));
  return <Animated.View style={style} />;
}
