import { useWindowDimensions } from 'react-native';

// Above this scale, Paper clips the top of a floating label, accents included.
const MAX_FLOATING_LABEL_SCALE = 1.2;

/** Tells whether a field's label floats on its outline. Otherwise the field shows a FieldLabel. */
export function useHasFloatingLabel() {
  return useWindowDimensions().fontScale <= MAX_FLOATING_LABEL_SCALE;
}
