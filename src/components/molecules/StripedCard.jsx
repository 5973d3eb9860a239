import { StyleSheet, View } from 'react-native';
import AccessoryRow from '@components/atoms/AccessoryRow';
import ClampedText from '@components/atoms/ClampedText';
import Fill from '@components/atoms/Fill';
import StatusBadge from '@components/atoms/StatusBadge';
import Touchable from '@components/atoms/Touchable';
import { useAppearance } from '@context/AppearanceContext';
import { useStyles } from '@hooks/useStyles';
import { minWidths, spacing } from '@themes/metrics';
import { getCardStyle } from '@themes/surfaces';
import PendingLabel from './PendingLabel';

/** A list card with a status stripe and badge. `footer` is outside the pressable area, so it can hold buttons. */
export default function StripedCard({ title, subtitle, tone, badgeLabel, isPending, footer, onPress, children }) {
  const { colors } = useAppearance();
  const styles = useStyles(buildStyles);
  const badge = badgeLabel && <StatusBadge label={badgeLabel} tone={tone} />;
  return (
    <View style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: colors.tones[tone].strong }]} />
      <Fill>
        <Touchable style={styles.content} onPress={onPress}>
          <AccessoryRow minWidth={minWidths.cardTitle} accessory={badge} style={styles.titleRow}>
            <ClampedText variant="heading">{title}</ClampedText>
          </AccessoryRow>
          {Boolean(subtitle) && (
            <ClampedText variant="label" color="secondaryText">
              {subtitle}
            </ClampedText>
          )}
          {children}
          {isPending && <PendingLabel />}
        </Touchable>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Fill>
    </View>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    card: { ...getCardStyle(colors), flexDirection: 'row', overflow: 'hidden' },
    stripe: { width: 6 },
    content: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    titleRow: { alignItems: 'flex-start' },
    footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  });
