import { StyleSheet, View } from 'react-native';
import AppIcon from '@components/atoms/AppIcon';
import AppText from '@components/atoms/AppText';
import { useAppearance } from '@context/AppearanceContext';
import { radii, spacing } from '@themes/metrics';

/** Shows a check mark on a complete tab, and `text` on any other. */
export default function TabProgressBadge({ isComplete, text }) {
  const tone = useAppearance().colors.tones[isComplete ? 'success' : 'neutral'];
  return (
    <View style={[styles.badge, { backgroundColor: tone.background }]}>
      {isComplete ? (
        <AppIcon name="check-bold" size={12} color={tone.text} />
      ) : (
        <AppText isBold variant="caption" color={tone.text}>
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
    minWidth: 18,
    minHeight: 18,
    margin: spacing.xs,
    paddingHorizontal: 3,
    borderRadius: radii.pill,
  },
});
