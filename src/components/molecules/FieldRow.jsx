import EqualWidthRow from '@components/atoms/EqualWidthRow';
import { maxFontScales, minWidths } from '@themes/metrics';

export default function FieldRow(props) {
  return <EqualWidthRow minWidth={minWidths.field} maxFontScale={maxFontScales.control} {...props} />;
}
