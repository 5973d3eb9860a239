import { StyleSheet, Text } from 'react-native';
import { useAppearance } from '@context/AppearanceContext';
import { fontSizes, maxFontScales } from '@themes/metrics';

/** `color` is the name of a theme color, or a value taken from the theme. */
export default function AppText({ variant = 'body', color = 'text', isBold, isCentered, style, ...props }) {
  const { colors } = useAppearance();
  const textStyle = [
    styles[variant],
    { color: colors[color] ?? color },
    isBold && styles.bold,
    isCentered && styles.centered,
  ];
  return <Text maxFontSizeMultiplier={maxFontScales.standard} style={[textStyle, style]} {...props} />;
}

const styles = StyleSheet.create({
  caption: { fontSize: fontSizes.caption, lineHeight: 16 },
  label: { fontSize: fontSizes.label, lineHeight: 20 },
  body: { fontSize: fontSizes.body, lineHeight: 22 },
  heading: { fontSize: fontSizes.heading, lineHeight: 24, fontWeight: '600' },
  title: { fontSize: fontSizes.title, lineHeight: 28, fontWeight: '700' },
  headline: { fontSize: fontSizes.headline, lineHeight: 32, fontWeight: '700' },
  display: { fontSize: 36, lineHeight: 44, fontWeight: '700', fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
