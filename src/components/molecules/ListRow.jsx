import { StyleSheet, View } from 'react-native';
import AccessoryRow from '@components/atoms/AccessoryRow';
import AppIcon from '@components/atoms/AppIcon';
import AppText from '@components/atoms/AppText';
import ClampedText from '@components/atoms/ClampedText';
import Fill from '@components/atoms/Fill';
import Touchable from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { minWidths, spacing, targetSizes } from '@themes/metrics';
import { getCardStyle } from '@themes/surfaces';

/** A row inside a card, or with `isCard` a card of its own. `children` go under the subtitle. */
export default function ListRow({
  icon,
  leading,
  title,
  subtitle,
  trailing,
  isCard,
  isBold = isCard,
  onPress,
  children,
}) {
  const styles = useStyles(buildStyles);
  const Container = onPress ? Touchable : View;
  const Title = isCard ? ClampedText : AppText;
  return (
    <Container style={[styles.row, isCard && styles.card]} onPress={onPress}>
      {icon ? <AppIcon name={icon} /> : leading}
      <Fill>
        <AccessoryRow minWidth={minWidths.rowTitle} accessory={trailing}>
          <Title isBold={isBold}>{title}</Title>
          {Boolean(subtitle) && (
            <ClampedText variant="label" color="secondaryText">
              {subtitle}
            </ClampedText>
          )}
        </AccessoryRow>
        {children}
      </Fill>
      {onPress && <AppIcon name="chevron-right" color="primary" />}
    </Container>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: targetSizes.standard,
      paddingVertical: spacing.xs,
    },
    card: { ...getCardStyle(colors), paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  });
