import { StyleSheet } from 'react-native';
import { targetSizes } from '@themes/metrics';
import AppIcon from './AppIcon';
import Touchable from './Touchable';

export default function AppIconButton({ icon, label, color = 'primary', ...props }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <AppIcon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: targetSizes.standard, height: targetSizes.standard, alignItems: 'center', justifyContent: 'center' },
});
