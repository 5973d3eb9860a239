import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { useAppearance } from '@context/AppearanceContext';
import { useBottomInset } from '@hooks/useBottomInset';
import { spacing } from '@themes/metrics';

export default function FloatingAddButton({ label, icon = 'plus', onPress }) {
  const { colors } = useAppearance();
  const style = [styles.button, { backgroundColor: colors.accent, bottom: useBottomInset() + spacing.lg }];
  return <FAB icon={icon} accessibilityLabel={label} color={colors.onAccent} style={style} onPress={onPress} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.lg, borderRadius: spacing.lg },
});
