import { StyleSheet, View } from 'react-native';
import AppIcon from '@components/atoms/AppIcon';
import AppText from '@components/atoms/AppText';
import { lightPalette } from '@themes/colors';
import { maxFontScales, radii, spacing } from '@themes/metrics';

/** Shows a check mark on a complete tab, and `text` on any other. */
export default function TabProgressBadge({ isComplete, text }) {
  // The tab strip is dark in both themes, and the dark tones have no contrast with it.
  const tone = lightPalette.tones[isComplete ? 'success' : 'neutral'];
  return (
    <View style={[styles.badge, { backgroundColor: tone.background }]}>
      {isComplete ? (
        <AppIcon name="check-bold" size={12} color={tone.text} />
      ) : (
        <AppText isBold variant="caption" maxFontSizeMultiplier={maxFontScales.compact} color={tone.text}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    margin: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
