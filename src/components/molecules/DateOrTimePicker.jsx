import { useState } from 'react';
import { useFormatter } from '@context/FormatterContext';
import { useServices } from '@context/ServicesContext';
import PickerButton from './PickerButton';

const ICONS_BY_MODE = { date: 'calendar-blank-outline', time: 'clock-outline' };

/** A field that opens the system picker. `value` is YYYY-MM-DD when `mode` is "date", and HH:mm when it is "time". */
export default function DateOrTimePicker({ mode, icon = ICONS_BY_MODE[mode], label, value, error, hint, onChange }) {
  const { DateTimePicker } = useServices();
  const { formatDate, formatWallTime } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(selectedValue) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  const text = mode === 'date' ? formatDate(value) : formatWallTime(value);
  return (
    <>
      <PickerButton label={label} text={text} icon={icon} error={error} hint={hint} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker
          title={label}
          mode={mode}
          value={value}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
