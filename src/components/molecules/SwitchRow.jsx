import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import AppText from '@components/atoms/AppText';
import Fill from '@components/atoms/Fill';
import Touchable from '@components/atoms/Touchable';
import { spacing, targetSizes } from '@themes/metrics';

/** The whole row is the target, since a switch alone is too small for gloves. */
export default function SwitchRow({ label, value, onChange }) {
  return (
    <Touchable role="switch" aria-checked={value} style={styles.row} onPress={() => onChange(!value)}>
      <Fill>
        <AppText>{label}</AppText>
      </Fill>
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: targetSizes.standard },
  indicator: { pointerEvents: 'none' },
});
