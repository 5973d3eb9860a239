import { useWindowDimensions } from 'react-native';

/** Returns the width of a window that holds as much text at font scale 1 as this window does at the current scale. */
export function useScaledWindowWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
