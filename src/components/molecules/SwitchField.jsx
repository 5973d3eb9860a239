import { useField } from 'formik';
import SwitchRow from './SwitchRow';

/** A SwitchRow bound to the Formik field `name`. */
export default function SwitchField({ name, label }) {
  const [{ value }, , { setValue }] = useField(name);
  return <SwitchRow label={label} value={value} onChange={setValue} />;
}
