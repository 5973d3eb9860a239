import EqualWidthRow from '@components/atoms/EqualWidthRow';
import { minWidths } from '@themes/metrics';

export default function ButtonRow(props) {
  return <EqualWidthRow gap="md" minWidth={minWidths.buttonInRow} {...props} />;
}
