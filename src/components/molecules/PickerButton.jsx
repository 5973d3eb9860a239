import { Keyboard, StyleSheet, View } from 'react-native';
import AppIcon from '@components/atoms/AppIcon';
import AppText from '@components/atoms/AppText';
import Touchable from '@components/atoms/Touchable';
import { useHasFloatingLabel } from '@hooks/useHasFloatingLabel';
import { useStyles } from '@hooks/useStyles';
import { maxFontScales, radii, spacing } from '@themes/metrics';
import FieldLabel from './FieldLabel';
import FieldMessage from './FieldMessage';

/** Looks like an OutlinedInput, and opens a picker. */
export default function PickerButton({ label, text, icon = 'chevron-down', error, hint, onPress }) {
  const styles = useStyles(buildStyles);
  const hasFloatingLabel = useHasFloatingLabel();
  const labelColor = error ? 'danger' : 'secondaryText';

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View>
      {!hasFloatingLabel && <FieldLabel label={label} error={error} />}
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        style={[styles.field, hasFloatingLabel && styles.fieldWithLabel, error && styles.invalidField]}
        onPress={openPicker}
      >
        {hasFloatingLabel && Boolean(text) && (
          <AppText variant="caption" color={labelColor} numberOfLines={1} style={styles.floatingLabel}>
            {label}
          </AppText>
        )}
        <AppText color={text ? 'text' : labelColor} maxFontSizeMultiplier={maxFontScales.control} style={styles.text}>
          {hasFloatingLabel ? text || label : text}
        </AppText>
        {icon && <AppIcon name={icon} />}
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

// The sizes match Paper's outlined text input.
const buildStyles = (colors) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 50,
      paddingLeft: spacing.lg - 1,
      paddingRight: spacing.md,
      paddingVertical: spacing.md,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    fieldWithLabel: { marginTop: 6 },
    invalidField: { borderWidth: 2, borderColor: colors.danger },
    floatingLabel: {
      position: 'absolute',
      top: -9,
      left: spacing.sm,
      paddingHorizontal: 6,
      backgroundColor: colors.surface,
    },
    text: { flex: 1, minWidth: 0, fontSize: 16 },
  });
