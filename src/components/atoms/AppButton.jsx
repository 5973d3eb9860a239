import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppearance } from '@context/AppearanceContext';
import { minWidths, radii, spacing, targetSizes } from '@themes/metrics';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

// The values are names of theme colors.
const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  success: { background: 'success', content: 'onStatus' },
  danger: { background: 'danger', content: 'onStatus' },
  outlined: { border: 'primary', content: 'primary' },
  text: { content: 'primary' },
  dangerText: { content: 'danger' },
};

export default function AppButton({ label, icon, variant = 'primary', isLarge, isLoading, disabled, style, ...props }) {
  const { colors } = useAppearance();
  const { background, border, content } = VARIANTS[variant];
  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border] ?? 'transparent' };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, isLarge && styles.large, colorStyle, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {!isLoading && icon && <AppIcon name={icon} size={isLarge ? 24 : 20} color={content} />}
      <AppText isBold isCentered variant={isLarge ? 'heading' : 'body'} color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: targetSizes.standard,
    minWidth: minWidths.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  large: { minHeight: targetSizes.large },
  label: { flexShrink: 1 },
});
