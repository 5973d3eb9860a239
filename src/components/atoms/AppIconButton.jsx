import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppearance } from '@context/AppearanceContext';
import { targetSizes } from '@themes/metrics';
import AppIcon from './AppIcon';
import Touchable from './Touchable';

export default function AppIconButton({ icon, label, color = 'primary', isLoading, ...props }) {
  const { colors } = useAppearance();
  return (
    <Touchable aria-label={label} aria-busy={isLoading} style={styles.button} {...props}>
      {isLoading ? <ActivityIndicator color={colors[color]} /> : <AppIcon name={icon} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: targetSizes.standard, height: targetSizes.standard, alignItems: 'center', justifyContent: 'center' },
});
