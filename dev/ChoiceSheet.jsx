import { lightPalette } from '@themes/colors';
import { fontSizes, radii, spacing } from '@themes/metrics';
import { createObservable } from '@utils/observable';
import { useSyncExternalStore } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

const pendingRequest = createObservable(null);

/** Resolves with the chosen one of the `{ name, description }` options, or with null when the sheet is dismissed. */
export function requestChoice(title, options) {
  return new Promise((resolve) => pendingRequest.setValue({ title, options, resolve }));
}

export default function ChoiceSheet() {
  const request = useSyncExternalStore(pendingRequest.subscribe, pendingRequest.getValue);
  if (!request) return null;

  function finishRequest(option) {
    request.resolve(option);
    pendingRequest.setValue(null);
  }

  return (
    <Modal transparent onRequestClose={() => finishRequest(null)}>
      <Pressable aria-label="Cancel" style={styles.backdrop} onPress={() => finishRequest(null)} />
      <View style={styles.sheet}>
        <Text style={styles.title}>{request.title}</Text>
        {request.options.map((option) => (
          <Pressable key={option.name} role="button" style={styles.option} onPress={() => finishRequest(option)}>
            <Text style={styles.name}>{option.name}</Text>
            <Text style={styles.description}>{option.description}</Text>
          </Pressable>
        ))}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: lightPalette.backdrop },
  sheet: {
    padding: spacing.xl,
    paddingBottom: spacing.xxxl,
    backgroundColor: lightPalette.surface,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  title: { marginBottom: spacing.sm, fontSize: fontSizes.title, fontWeight: '700', color: lightPalette.text },
  option: { paddingVertical: spacing.sm },
  name: { fontSize: fontSizes.heading, color: lightPalette.text },
  description: { fontSize: fontSizes.label, color: lightPalette.secondaryText },
});
