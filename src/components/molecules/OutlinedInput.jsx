import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import FieldMessage from './FieldMessage';

const INPUT_PROPS_BY_KIND = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  address: { autoCapitalize: 'words', autoComplete: 'street-address', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  decimal: { inputMode: 'decimal' },
  code: { autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: false },
};

/** `kind` selects the keyboard and autofill. */
export default function OutlinedInput({ label, kind = 'text', error, hint, multiline, ...props }) {
  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        multiline={multiline}
        contentStyle={multiline && styles.multiline}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...props}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 96 } });
