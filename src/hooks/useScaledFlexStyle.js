import { useWindowDimensions } from 'react-native';

/**
 * Returns the style of a growing child of a wrapping row. `minWidth` applies at font scale 1 and scales with the text,
 * so large text wraps the row instead of breaking words.
 */
export function useScaledFlexStyle(minWidth) {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };
}
