import { StyleSheet, View } from 'react-native';
import AppIconButton from '@components/atoms/AppIconButton';
import { spacing } from '@themes/metrics';

/** Selects or deselects all of `ids`. `selection` is the result of `useSelection`. */
export default function SelectionCheckbox({ label, ids, selection }) {
  const isChecked = selection.hasAllIds(ids);
  return (
    <View style={styles.container}>
      <AppIconButton
        role="checkbox"
        aria-checked={isChecked}
        label={label}
        icon={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'primary' : 'secondaryText'}
        onPress={() => selection.toggleIds(ids)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginRight: -spacing.md } });
