import { StyleSheet, View } from 'react-native';

/** Takes the space that its siblings leave. */
export default function Fill({ style, ...props }) {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
