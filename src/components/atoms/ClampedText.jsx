import { useFontScale } from '@hooks/useFontScale';
import AppText from './AppText';

const LINE_COUNT = 3;

/** An AppText that ends in an ellipsis after a few lines. Large text gets more lines, so it shows as many words. */
export default function ClampedText(props) {
  return <AppText numberOfLines={Math.ceil(LINE_COUNT * useFontScale())} {...props} />;
}
