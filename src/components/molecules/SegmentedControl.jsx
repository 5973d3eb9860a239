import { StyleSheet, View } from 'react-native';
import AppText from '@components/atoms/AppText';
import Touchable from '@components/atoms/Touchable';
import { useFontScale } from '@hooks/useFontScale';
import { useStyles } from '@hooks/useStyles';
import { maxFontScales, radii, spacing, targetSizes } from '@themes/metrics';

/** `options` are `{ value, label }`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(buildStyles);
  const hasLargeText = useFontScale() > 1;
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, !hasLargeText && styles.equalSegment, isSelected && styles.selectedSegment]}
            onPress={() => isSelected || onChange(option.value)}
          >
            <AppText
              isBold
              isCentered
              variant="label"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={maxFontScales.control}
            >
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
      flexWrap: 'wrap',
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    segment: { flexGrow: 1, justifyContent: 'center', minHeight: targetSizes.standard, padding: spacing.xs },
    // With large text a segment is as wide as its label needs, and the control wraps.
    equalSegment: { flexBasis: 0 },
    selectedSegment: { backgroundColor: colors.primary },
  });
