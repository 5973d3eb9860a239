import { StyleSheet } from 'react-native';
import AppIcon from '@components/atoms/AppIcon';
import AppText from '@components/atoms/AppText';
import ClampedText from '@components/atoms/ClampedText';
import Fill from '@components/atoms/Fill';
import Touchable from '@components/atoms/Touchable';
import { spacing } from '@themes/metrics';

const ICONS = {
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
};

export default function OptionRow({ label, description, isMultiple, isSelected, onPress }) {
  const role = isMultiple ? 'checkbox' : 'radio';
  return (
    <Touchable role={role} aria-checked={isSelected} style={styles.row} onPress={onPress}>
      <AppIcon
        name={ICONS[role][isSelected ? 'selected' : 'unselected']}
        color={isSelected ? 'primary' : 'secondaryText'}
      />
      <Fill>
        <AppText isBold={isSelected}>{label}</AppText>
        {Boolean(description) && (
          <ClampedText variant="label" color="secondaryText">
            {description}
          </ClampedText>
        )}
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
