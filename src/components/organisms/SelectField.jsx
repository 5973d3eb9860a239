import { useField } from 'formik';
import { useState } from 'react';
import PickerButton from '@components/molecules/PickerButton';
import OptionPicker from './OptionPicker';

/** Picks the value of the Formik field `name`; an array with `isMultiple`. `onChange` replaces setting the field. */
export default function SelectField({ name, label, hint, options, isMultiple, createAction, onChange }) {
  const [{ value }, { touched, error }, { setValue }] = useField(name);
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = isMultiple ? value : [value];
  const selectedLabels = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label);

  function getNextValue(optionValue) {
    if (!isMultiple) return optionValue;
    return value.includes(optionValue) ? value.filter((item) => item !== optionValue) : [...value, optionValue];
  }

  return (
    <>
      <PickerButton
        label={label}
        text={selectedLabels.join(', ')}
        error={touched ? error : undefined}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={label}
          options={options}
          selectedValues={selectedValues}
          isMultiple={isMultiple}
          createAction={createAction}
          onSelect={(optionValue) => (onChange ?? setValue)(getNextValue(optionValue))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
