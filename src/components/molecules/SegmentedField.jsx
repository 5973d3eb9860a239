import { useField } from 'formik';
import SegmentedControl from './SegmentedControl';

/** A SegmentedControl bound to the Formik field `name`. */
export default function SegmentedField({ name, ...props }) {
  const [{ value }, , { setValue }] = useField(name);
  return <SegmentedControl value={value} onChange={setValue} {...props} />;
}
