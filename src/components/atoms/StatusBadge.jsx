import { StyleSheet, View } from 'react-native';
import { useAppearance } from '@context/AppearanceContext';
import { radii, spacing } from '@themes/metrics';
import AppText from './AppText';

export default function StatusBadge({ label, tone = 'neutral' }) {
  const { background, text } = useAppearance().colors.tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <AppText isBold variant="caption" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.card },
});
