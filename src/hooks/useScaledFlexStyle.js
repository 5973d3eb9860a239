import { useFontScale } from './useFontScale';

/**
 * Returns the style of a growing child of a wrapping row. `minWidth` applies at font scale 1 and scales with the text,
 * up to an optional `maxFontScale`, so large text wraps the row instead of breaking words.
 */
export function useScaledFlexStyle(minWidth, maxFontScale) {
  // With flexShrink instead of maxWidth, Yoga ignores the flexBasis of a row's only flexible child, and does not wrap.
  return { flexGrow: 1, flexBasis: minWidth * useFontScale(maxFontScale), maxWidth: '100%' };
}
