import { darkPalette, lightPalette } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[\dA-F]{2}/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries({ lightPalette, darkPalette }))('text in %s has a contrast of 4.5 or more', (name, colors) => {
  const statusColors = [colors.success, colors.warning, colors.danger];
  const textColors = [colors.text, colors.secondaryText, colors.primary, ...statusColors];
  const colorPairs = [
    ...[colors.background, colors.surface, colors.raisedSurface].flatMap((surface) =>
      textColors.map((text) => [text, surface]),
    ),
    ...statusColors.map((statusColor) => [colors.onStatus, statusColor]),
    ...Object.values(colors.tones).map((tone) => [tone.text, tone.background]),
    [colors.onPrimary, colors.primary],
    [colors.primary, colors.selection],
    [colors.accent, colors.tabStrip],
    [colors.onAvatar, colors.avatar],
  ];

  expect(colorPairs.filter((colorPair) => getContrastRatio(colorPair) < 4.5)).toEqual([]);
});
