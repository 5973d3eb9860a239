import { StyleSheet, View } from 'react-native';
import { spacing } from '@themes/metrics';
import UnreadBadge from './UnreadBadge';

export default function ChatTabBadge({ workOrder }) {
  return (
    <View style={styles.container}>
      <UnreadBadge threadId={workOrder.id} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { margin: spacing.xs } });
