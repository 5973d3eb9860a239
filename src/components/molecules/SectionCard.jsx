import { StyleSheet, View } from 'react-native';
import AppText from '@components/atoms/AppText';
import Fill from '@components/atoms/Fill';
import Row from '@components/atoms/Row';
import { useStyles } from '@hooks/useStyles';
import { spacing } from '@themes/metrics';
import { getCardStyle } from '@themes/surfaces';

/** `accessory` is rendered at the right of the title. */
export default function SectionCard({ title, accessory, style, children }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.card, style]}>
      {title && (
        <Row>
          <Fill>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          </Fill>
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
