import { useAppearance } from '@context/AppearanceContext';
import { memoizeByReference } from '@utils/collections';

// The outer cache is keyed by `buildStyles`, and each inner one by `colors`.
const getMemoizedFactory = memoizeByReference(memoizeByReference);

/** Returns `buildStyles(colors)`, built once per theme and shared by every instance of a component. */
export function useStyles(buildStyles) {
  return getMemoizedFactory(buildStyles)(useAppearance().colors);
}
