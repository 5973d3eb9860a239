import { useFontScale } from './useFontScale';

/**
 * Returns the style of a growing child of a wrapping row. `minWidth` applies at font scale 1 and scales with the text,
 * up to an optional `maxFontScale`, so large text wraps the row instead of breaking words.
 */
export function useScaledFlexStyle(minWidth, maxFontScale) {
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useFontScale(maxFontScale) };
}
