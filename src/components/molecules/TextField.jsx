import { useField } from 'formik';
import OutlinedInput from './OutlinedInput';

/** An OutlinedInput bound to the Formik field `name`. An empty field shows its error only after a submit. */
export default function TextField({ name, ...props }) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
  return (
    <OutlinedInput
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => setValue(text)}
      onBlur={() => setTouched(touched || value !== '')}
      {...props}
    />
  );
}
