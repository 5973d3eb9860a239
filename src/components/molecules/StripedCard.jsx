import { StyleSheet, View } from 'react-native';
import AppText from '@components/atoms/AppText';
import Fill from '@components/atoms/Fill';
import Row from '@components/atoms/Row';
import StatusBadge from '@components/atoms/StatusBadge';
import Touchable from '@components/atoms/Touchable';
import { useAppearance } from '@context/AppearanceContext';
import { useScaledFlexStyle } from '@hooks/useScaledFlexStyle';
import { useStyles } from '@hooks/useStyles';
import { minWidths, spacing } from '@themes/metrics';
import { getCardStyle } from '@themes/surfaces';
import PendingLabel from './PendingLabel';

/** A list card with a status stripe and badge. `footer` is outside the pressable area, so it can hold buttons. */
export default function StripedCard({ title, subtitle, tone, badgeLabel, isPending, footer, onPress, children }) {
  const { colors } = useAppearance();
  const styles = useStyles(buildStyles);
  const titleStyle = useScaledFlexStyle(minWidths.cardTitle);
  return (
    <View style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: colors.tones[tone].strong }]} />
      <Fill>
        <Touchable style={styles.content} onPress={onPress}>
          <Row wraps style={styles.titleRow}>
            <View style={titleStyle}>
              <AppText variant="heading" numberOfLines={3}>
                {title}
              </AppText>
            </View>
            {badgeLabel && <StatusBadge label={badgeLabel} tone={tone} />}
          </Row>
          {Boolean(subtitle) && (
            <AppText variant="label" color="secondaryText" numberOfLines={3}>
              {subtitle}
            </AppText>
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
