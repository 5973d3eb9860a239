import { StyleSheet } from 'react-native';
import AppText from '@components/atoms/AppText';
import Row from '@components/atoms/Row';

/** A label at the left and its value at the right, both with `textProps`. */
export default function ValueRow({ label, value, ...textProps }) {
  return (
    <Row accessible style={styles.row}>
      <AppText variant="label" color="secondaryText" style={styles.label} {...textProps}>
        {label}
      </AppText>
      <AppText variant="label" color="secondaryText" style={styles.value} {...textProps}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flex: 1 },
  value: { maxWidth: '60%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
