import AppIconButton from '@components/atoms/AppIconButton';

/** Selects or deselects all of `ids`. `selection` is the result of `useSelection`. */
export default function SelectionCheckbox({ label, ids, selection }) {
  const isChecked = selection.hasAllIds(ids);
  return (
    <AppIconButton
      role="checkbox"
      aria-checked={isChecked}
      label={label}
      icon={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={isChecked ? 'primary' : 'secondaryText'}
      onPress={() => selection.toggleIds(ids)}
    />
  );
}
