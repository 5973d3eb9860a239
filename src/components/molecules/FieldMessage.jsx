import { StyleSheet } from 'react-native';
import AppText from '@components/atoms/AppText';
import { maxFontScales, spacing } from '@themes/metrics';

/** The line under a field: its error, or else its hint. */
export default function FieldMessage({ error, hint }) {
  if (!error && !hint) return null;
  return (
    <AppText
      accessibilityLiveRegion="polite"
      variant="caption"
      color={error ? 'danger' : 'secondaryText'}
      maxFontSizeMultiplier={maxFontScales.control}
      style={styles.message}
    >
      {error || hint}
    </AppText>
  );
}

const styles = StyleSheet.create({ message: { marginVertical: spacing.xs, marginHorizontal: spacing.lg } });
