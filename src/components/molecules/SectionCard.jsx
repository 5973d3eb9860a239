import { StyleSheet, View } from 'react-native';
import AccessoryRow from '@components/atoms/AccessoryRow';
import AppText from '@components/atoms/AppText';
import { useStyles } from '@hooks/useStyles';
import { minWidths, spacing } from '@themes/metrics';
import { getCardStyle } from '@themes/surfaces';

/** `accessory` is rendered at the right of the title. */
export default function SectionCard({ title, accessory, style, children }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.card, style]}>
      {title && (
        <AccessoryRow
          minWidth={minWidths.cardTitle}
          accessory={accessory}
          style={styles.titleRow}
          contentStyle={styles.title}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        </AccessoryRow>
      )}
      {children}
    </View>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    card: { ...getCardStyle(colors), gap: spacing.sm, padding: spacing.lg },
    titleRow: { alignItems: 'flex-start' },
    title: { alignSelf: 'center' },
  });
