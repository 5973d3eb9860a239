import { StyleSheet, View } from 'react-native';
import AppText from '@components/atoms/AppText';
import { useStyles } from '@hooks/useStyles';
import { radii } from '@themes/metrics';

export default function DayNumber({ date, isFilled, isOutlined, color = 'text' }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.circle, isOutlined && styles.outlined, isFilled && styles.filled]}>
      <AppText isBold={isFilled || isOutlined} color={isFilled ? 'onPrimary' : color} maxFontSizeMultiplier={1.3}>
        {Number(date.slice(8))}
      </AppText>
    </View>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 32,
      height: 32,
      borderWidth: 1.5,
      borderColor: 'transparent',
      borderRadius: radii.pill,
    },
    outlined: { borderColor: colors.primary },
    filled: { backgroundColor: colors.primary },
  });
