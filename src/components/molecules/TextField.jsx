import { useField, useFormikContext } from 'formik';
import { useEffect, useRef } from 'react';
import OutlinedInput from './OutlinedInput';

/** An OutlinedInput bound to the Formik field `name`. An empty field shows its error only after a submit. */
export default function TextField({ name, ...props }) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
  const { status } = useFormikContext();
  const inputRef = useRef(null);

  // FormScreen sets a new status on each invalid submit. Focus scrolls the field and its error into view.
  useEffect(() => {
    if (status?.firstInvalidName === name) inputRef.current.focus();
  }, [status, name]);

  return (
    <OutlinedInput
      ref={inputRef}
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => setValue(text)}
      onBlur={() => setTouched(touched || value !== '')}
      {...props}
    />
  );
}
