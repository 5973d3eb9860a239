import { useState } from 'react';
import PickerButton from '@components/molecules/PickerButton';
import OptionPicker from '@components/organisms/OptionPicker';

export default function FilterPicker({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerButton label={label} text={selectedOption.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionPicker
          title={label}
          options={options}
          selectedValues={[value]}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
