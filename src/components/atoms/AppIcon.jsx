import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useAppearance } from '@context/AppearanceContext';

/** A decorative icon. `color` is the name of a theme color, or a value taken from the theme. */
export default function AppIcon({ name, size = 24, color = 'secondaryText' }) {
  const { colors } = useAppearance();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color] ?? color} />;
}
