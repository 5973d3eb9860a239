import { Keyboard, StyleSheet, View } from 'react-native';
import AppIcon from '@components/atoms/AppIcon';
import AppText from '@components/atoms/AppText';
import Touchable from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { maxFontScales, radii, spacing } from '@themes/metrics';
import FieldMessage from './FieldMessage';

/** Looks like an OutlinedInput, and opens a picker. */
export default function PickerButton({ label, text, icon = 'chevron-down', error, hint, onPress }) {
  const styles = useStyles(buildStyles);
  const labelColor = error ? 'danger' : 'secondaryText';

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        style={[styles.field, error && styles.invalidField]}
        onPress={openPicker}
      >
        {Boolean(text) && (
          <AppText
            variant="caption"
            color={labelColor}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.compact}
            style={styles.floatingLabel}
          >
            {label}
          </AppText>
        )}
        <AppText color={text ? 'text' : labelColor} style={styles.text}>
          {text || label}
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
      marginTop: 6,
      paddingLeft: spacing.lg - 1,
      paddingRight: spacing.md,
      paddingVertical: spacing.md,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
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
