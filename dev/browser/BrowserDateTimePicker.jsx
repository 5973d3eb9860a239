import AppDialog from '@components/molecules/AppDialog';
import { useState } from 'react';

export default function BrowserDateTimePicker({ title, mode, value, onConfirm, onDismiss }) {
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <AppDialog title={title} onConfirm={() => onConfirm(selectedValue || value)} onDismiss={onDismiss}>
      <input
        type={mode}
        value={selectedValue}
        style={{ padding: 12, fontSize: 17 }}
        onChange={(event) => setSelectedValue(event.target.value)}
      />
    </AppDialog>
  );
}
