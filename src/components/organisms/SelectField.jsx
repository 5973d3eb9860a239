import { useField } from 'formik';
import SelectInput from './SelectInput';

/** A SelectInput bound to the Formik field `name`. `onChange` replaces setting the field. */
export default function SelectField({ name, onChange, ...props }) {
  const [{ value }, { touched, error }, { setValue }] = useField(name);
  return <SelectInput value={value} error={touched ? error : undefined} onChange={onChange ?? setValue} {...props} />;
}
