import { useWindowDimensions } from 'react-native';
import { maxFontScales } from '@themes/metrics';

/** Returns the scale of text whose `maxFontSizeMultiplier` is `maxFontScale`. */
export function useFontScale(maxFontScale = maxFontScales.standard) {
  return Math.min(useWindowDimensions().fontScale, maxFontScale);
}
