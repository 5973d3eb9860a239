import { lightColors } from '@themes/colors';
import { fontSizes, radii, spacing } from '@themes/metrics';
import { createObservable } from '@utils/observable';
import { useSyncExternalStore } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

const TEST_LOGINS = [
  { name: 'Maya Ortiz', description: 'Demo owner', getEmail: () => 'maya.ortiz@example.com' },
  { name: 'Luis Reyes', description: 'Crew lead', getEmail: () => 'luis.reyes@example.com' },
  { name: 'Dana Cole', description: 'Crew helper', getEmail: () => 'dana.cole@example.com' },
  { name: 'Alex Kim', description: 'New user, the same each time', getEmail: () => 'alex.kim@example.com' },
  { name: 'Sam Baker', description: 'New user, the same each time', getEmail: () => 'sam.baker@example.com' },
  {
    name: 'Robin Lee',
    description: 'New user, different each time',
    getEmail: () => `robin.lee@${Date.now()}.example`,
  },
];

// Holds the `resolve` function of the sign-in that is waiting for a choice, or null.
const pendingRequest = createObservable(null);

/** The stand-in for Google sign-in. */
export const testLoginService = {
  requestIdToken: () => new Promise((resolve) => pendingRequest.setValue(resolve)),
  signOut: async () => {},
};

export default function TestLoginSheet() {
  const resolveRequest = useSyncExternalStore(pendingRequest.subscribe, pendingRequest.getValue);

  function finishRequest(idToken) {
    resolveRequest?.(idToken);
    pendingRequest.setValue(null);
  }

  return (
    <Modal transparent visible={resolveRequest !== null} onRequestClose={() => finishRequest(null)}>
      <Pressable aria-label="Cancel" style={styles.backdrop} onPress={() => finishRequest(null)} />
      <View style={styles.sheet}>
        <Text style={styles.title}>Choose a test login</Text>
        {TEST_LOGINS.map(({ name, description, getEmail }) => (
          <Pressable key={name} role="button" style={styles.option} onPress={() => finishRequest(`dev:${getEmail()}`)}>
            <Text style={styles.name}>{name}</Text>
            <Text style={styles.description}>{description}</Text>
          </Pressable>
        ))}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: lightColors.backdrop },
  sheet: {
    padding: spacing.xl,
    paddingBottom: spacing.xxxl,
    backgroundColor: lightColors.surface,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  title: { marginBottom: spacing.sm, fontSize: fontSizes.title, fontWeight: '700', color: lightColors.text },
  option: { paddingVertical: spacing.sm },
  name: { fontSize: fontSizes.heading, color: lightColors.text },
  description: { fontSize: fontSizes.label, color: lightColors.secondaryText },
});
