import { StyleSheet, View } from 'react-native';
import AppText from '@components/atoms/AppText';
import Row from '@components/atoms/Row';
import { useScaledFlexStyle } from '@hooks/useScaledFlexStyle';
import { useStyles } from '@hooks/useStyles';
import { minWidths, spacing } from '@themes/metrics';
import { getCardStyle } from '@themes/surfaces';

/** `accessory` is rendered at the right of the title. */
export default function SectionCard({ title, accessory, style, children }) {
  const styles = useStyles(buildStyles);
  const titleStyle = useScaledFlexStyle(minWidths.cardTitle);
  return (
    <View style={[styles.card, style]}>
      {title && (
        <Row wraps>
          <View style={titleStyle}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          </View>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    card: { ...getCardStyle(colors), gap: spacing.sm, padding: spacing.lg },
  });
