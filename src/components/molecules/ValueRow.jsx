import { StyleSheet } from 'react-native';
import AccessoryRow from '@components/atoms/AccessoryRow';
import AppText from '@components/atoms/AppText';
import { useFontScale } from '@hooks/useFontScale';

const MIN_LABEL_WIDTH = 80;
const MAX_VALUE_PERCENT = 60;

/** A label at the left and its value at the right, both with `textProps`. */
export default function ValueRow({ label, value, ...textProps }) {
  const maxWidth = `${Math.min(100, MAX_VALUE_PERCENT * useFontScale())}%`;
  const valueText = (
    <AppText variant="label" color="secondaryText" style={[styles.value, { maxWidth }]} {...textProps}>
      {value}
    </AppText>
  );
  return (
    <AccessoryRow accessible minWidth={MIN_LABEL_WIDTH} accessory={valueText} style={styles.row}>
      <AppText variant="label" color="secondaryText" {...textProps}>
        {label}
      </AppText>
    </AccessoryRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', justifyContent: 'flex-end' },
  value: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
