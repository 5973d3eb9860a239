import { StyleSheet, View } from 'react-native';
import AppIcon from '@components/atoms/AppIcon';
import AppText from '@components/atoms/AppText';
import Fill from '@components/atoms/Fill';
import Touchable from '@components/atoms/Touchable';
import { useAppearance } from '@context/AppearanceContext';
import { maxFontScales, radii, spacing, targetSizes } from '@themes/metrics';

/** A full-width strip, or with `isInset` a rounded notice among cards. */
export default function NoticeBanner({ tone = 'warning', icon, message, trailing, isInset, onPress }) {
  const { background, text } = useAppearance().colors.tones[tone];
  const Container = onPress ? Touchable : View;
  const maxFontScale = isInset ? maxFontScales.standard : maxFontScales.compact;
  return (
    <Container style={[styles.banner, isInset && styles.inset, { backgroundColor: background }]} onPress={onPress}>
      <AppIcon name={icon} size={20} color={text} />
      <Fill>
        <AppText accessibilityLiveRegion="polite" variant="label" color={text} maxFontSizeMultiplier={maxFontScale}>
          {message}
        </AppText>
      </Fill>
      {trailing}
      {onPress && <AppIcon name="chevron-right" size={20} color={text} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSizes.standard,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  inset: { borderRadius: radii.control },
});
