import { StyleSheet, Text } from 'react-native';
import { useAppearance } from '@context/AppearanceContext';
import { fontSizes, maxFontScales } from '@themes/metrics';

const LINE_HEIGHTS = { caption: 16, label: 20, body: 22, heading: 24, title: 28, headline: 32, display: 44 };

/** `color` is the name of a theme color, or a value taken from the theme. */
export default function AppText({ variant = 'body', color = 'text', isBold, isCentered, style, ...props }) {
  const { colors } = useAppearance();
  const textStyle = [
    styles[variant],
    // iOS does not shrink a lineHeight. In a frame that is rounded below it, no font size fits and the text gets 4 pt.
    !props.adjustsFontSizeToFit && { lineHeight: LINE_HEIGHTS[variant] },
    { color: colors[color] ?? color },
    isBold && styles.bold,
    isCentered && styles.centered,
  ];
  return <Text maxFontSizeMultiplier={maxFontScales.standard} style={[textStyle, style]} {...props} />;
}

const styles = StyleSheet.create({
  caption: { fontSize: fontSizes.caption },
  label: { fontSize: fontSizes.label },
  body: { fontSize: fontSizes.body },
  heading: { fontSize: fontSizes.heading, fontWeight: '600' },
  title: { fontSize: fontSizes.title, fontWeight: '700' },
  headline: { fontSize: fontSizes.headline, fontWeight: '700' },
  display: { fontSize: 36, fontWeight: '700', fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
