import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ProgressBar from 'react-native-progress/Bar';
import { useAppearance } from '@context/AppearanceContext';
import { spacing } from '@themes/metrics';
import ValueRow from './ValueRow';

const WARNING_FRACTION = 0.8;

function getColorName(fraction) {
  if (fraction >= 1) return 'danger';
  return fraction > WARNING_FRACTION ? 'warning' : 'primary';
}

export default function UsageBar({ label, used, limit, formatValue }) {
  const { t } = useTranslation('plan');
  const { colors } = useAppearance();
  const fraction = used / limit;
  return (
    <View style={styles.container}>
      <ValueRow label={label} value={t('usage.value', { used: formatValue(used), limit: formatValue(limit) })} />
      <ProgressBar
        aria-hidden
        animated={false}
        progress={fraction}
        width={null}
        height={spacing.sm}
        borderWidth={0}
        color={colors[getColorName(fraction)]}
        unfilledColor={colors.border}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
