import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import AppIcon from '@components/atoms/AppIcon';
import AppText from '@components/atoms/AppText';
import Row from '@components/atoms/Row';
import { useStyles } from '@hooks/useStyles';
import { maxFontScales, radii, spacing } from '@themes/metrics';

const ACTION_BAR_OFFSET = 100;

function ToastMessage({ icon, text, isVisible }) {
  const styles = useStyles(buildStyles);
  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(text);
  }, [isVisible, text]);

  return (
    <Row aria-hidden={!isVisible} style={styles.toast}>
      <AppIcon name={icon} size={20} color="onInverseSurface" />
      <AppText color="onInverseSurface" maxFontSizeMultiplier={maxFontScales.control} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const toastConfig = {
  success: ({ text1, isVisible }) => <ToastMessage icon="check-circle" text={text1} isVisible={isVisible} />,
  error: ({ text1, isVisible }) => <ToastMessage icon="alert-circle" text={text1} isVisible={isVisible} />,
};

/** Taps pass through a toast, so it never blocks the control under it. */
export default function ToastHost() {
  const styles = useStyles(buildStyles);
  const { bottom } = useSafeAreaInsets();
  // Toast's own `avoidKeyboard` works only on iOS.
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={styles.layer}>
      <Toast position="bottom" avoidKeyboard={false} bottomOffset={bottom + ACTION_BAR_OFFSET} config={toastConfig} />
    </KeyboardStickyView>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
    toast: {
      marginHorizontal: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.inverseSurface,
      pointerEvents: 'none',
    },
    text: { flexShrink: 1 },
  });
