import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { radii } from './metrics';

// The font of AppText. React Navigation's defaults name a different family on each platform.
const NAVIGATION_FONTS = {
  regular: { fontFamily: 'System', fontWeight: '400' },
  medium: { fontFamily: 'System', fontWeight: '500' },
  bold: { fontFamily: 'System', fontWeight: '600' },
  heavy: { fontFamily: 'System', fontWeight: '700' },
};

export function createPaperTheme(colors, isDark) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const fonts = Object.entries(baseTheme.fonts).map(([variant, font]) => [variant, { ...font, letterSpacing: 0 }]);
  const raisedLevels = [1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.raisedSurface]);
  return {
    ...baseTheme,
    roundness: radii.control,
    fonts: Object.fromEntries(fonts),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.selection,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.selection,
      onSecondaryContainer: colors.primary,
      background: colors.surface,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.border,
      onSurfaceVariant: colors.secondaryText,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.danger,
      onError: colors.onStatus,
      backdrop: colors.backdrop,
      elevation: { level0: 'transparent', ...Object.fromEntries(raisedLevels) },
    },
  };
}

export function createNavigationTheme(colors, isDark) {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    fonts: NAVIGATION_FONTS,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
