import { StyleSheet } from 'react-native';
import AppIcon from '@components/atoms/AppIcon';
import AppText from '@components/atoms/AppText';
import Row from '@components/atoms/Row';
import Touchable from '@components/atoms/Touchable';
import { useAppearance } from '@context/AppearanceContext';
import { useFontScale } from '@hooks/useFontScale';
import { radii, spacing } from '@themes/metrics';

const MIN_WIDTH = 104;
// The value lengths that fit beside the icon on a screen 320 dp wide.
const MAX_HEADLINE_LENGTH = 6;
const MAX_TITLE_LENGTH = 7;

/** `color` is a key of the theme's `tiles`. */
export default function DashboardTile({ color, icon, value, label, detail, onPress }) {
  const backgroundColor = useAppearance().colors.tiles[color];
  const minWidth = MIN_WIDTH * useFontScale();
  const valueLength = String(value).length;
  const variant = valueLength > MAX_HEADLINE_LENGTH ? 'title' : 'headline';
  return (
    <Touchable
      aria-label={`${label}: ${value}. ${detail}`}
      style={[styles.tile, { backgroundColor, minWidth }]}
      onPress={onPress}
    >
      <Row gap="xs" style={styles.valueRow}>
        <AppText adjustsFontSizeToFit numberOfLines={1} variant={variant} color="onTile" style={styles.value}>
          {value}
        </AppText>
        {valueLength <= MAX_TITLE_LENGTH && <AppIcon name={icon} color="onTile" />}
      </Row>
      <AppText isBold color="onTile">
        {label}
      </AppText>
      <AppText variant="caption" color="onTile">
        {detail}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, padding: spacing.md, borderRadius: radii.card },
  valueRow: { minHeight: spacing.xxxl },
  value: { flex: 1 },
});
