import { StyleSheet } from 'react-native';
import AppText from '@components/atoms/AppText';
import { maxFontScales, spacing } from '@themes/metrics';

/** The label above a field whose own label does not float. Screen readers get the label from the field. */
export default function FieldLabel({ label, error }) {
  return (
    <AppText
      aria-hidden
      variant="label"
      color={error ? 'danger' : 'secondaryText'}
      maxFontSizeMultiplier={maxFontScales.control}
      style={styles.label}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginBottom: spacing.xs } });
