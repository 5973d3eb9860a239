import { useState } from 'react';
import PickerButton from '@components/molecules/PickerButton';
import OptionPicker from './OptionPicker';

/** A field that opens an OptionPicker. With `isMultiple`, `value` is an array. */
export default function SelectInput({ label, options, value, isMultiple, error, hint, onChange, ...pickerProps }) {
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
        error={error}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          {...pickerProps}
          title={label}
          options={options}
          selectedValues={selectedValues}
          isMultiple={isMultiple}
          onSelect={(optionValue) => onChange(getNextValue(optionValue))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
