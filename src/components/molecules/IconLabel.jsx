import { StyleSheet } from 'react-native';
import AppIcon from '@components/atoms/AppIcon';
import AppText from '@components/atoms/AppText';
import Row from '@components/atoms/Row';

export default function IconLabel({ icon, label, color = 'secondaryText', variant = 'label' }) {
  return (
    <Row gap="xs" style={styles.shrinking}>
      <AppIcon name={icon} size={variant === 'caption' ? 14 : 18} color={color} />
      <AppText variant={variant} color={color} style={styles.shrinking}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
