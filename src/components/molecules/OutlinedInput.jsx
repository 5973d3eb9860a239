import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useHasFloatingLabel } from '@hooks/useHasFloatingLabel';
import { maxFontScales } from '@themes/metrics';
import FieldLabel from './FieldLabel';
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
  const hasFloatingLabel = useHasFloatingLabel();
  return (
    <View>
      {!hasFloatingLabel && <FieldLabel label={label} error={error} />}
      <TextInput
        mode="outlined"
        label={hasFloatingLabel ? label : undefined}
        aria-label={label}
        maxFontSizeMultiplier={maxFontScales.control}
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
