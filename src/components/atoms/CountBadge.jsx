import { StyleSheet, View } from 'react-native';
import { useStyles } from '@hooks/useStyles';
import { maxFontScales, radii, spacing } from '@themes/metrics';
import AppText from './AppText';

const MAX_SHOWN_COUNT = 99;

export default function CountBadge({ count }) {
  const styles = useStyles(buildStyles);
  if (!count) return null;
  return (
    <View style={styles.badge}>
      <AppText isBold isCentered variant="caption" maxFontSizeMultiplier={maxFontScales.compact} color="onStatus">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    badge: {
      minWidth: spacing.xl,
      paddingHorizontal: spacing.xs,
      paddingVertical: 2,
      borderRadius: radii.pill,
      backgroundColor: colors.danger,
    },
  });
