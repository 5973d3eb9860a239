import { StyleSheet, View } from 'react-native';
import AppText from '@components/atoms/AppText';
import Touchable from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { radii, spacing, targetSizes } from '@themes/metrics';

/** `options` are `{ value, label }`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(buildStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selectedSegment]}
            onPress={() => isSelected || onChange(option.value)}
          >
            <AppText isBold isCentered variant="label" color={isSelected ? 'onPrimary' : 'text'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    control: {
      flexDirection: 'row',
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    segment: { flex: 1, justifyContent: 'center', minHeight: targetSizes.standard, padding: spacing.xs },
    selectedSegment: { backgroundColor: colors.primary },
  });
