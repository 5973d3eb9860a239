import { createContext, use, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { i18n, LANGUAGE_NAMES } from '@i18n/translations';
import { createJsonStorage } from '@services/storage/jsonStorage';
import { darkPalette, lightPalette } from '@themes/colors';
import { createPaperTheme } from '@themes/libraryThemes';
import { useServices } from './ServicesContext';

const PREFERENCES_KEY = 'appearance';
const DEFAULT_PREFERENCES = { language: 'system', theme: 'system' };

const AppearanceContext = createContext(null);

function applyLanguage(preferredLanguage, systemLanguage) {
  const language = [preferredLanguage, systemLanguage].find((candidate) => candidate in LANGUAGE_NAMES);
  return i18n.changeLanguage(language ?? 'en');
}

export function AppearanceProvider({ children }) {
  const { keyValueStorage, regionSettings, setNativeTheme } = useServices();
  const storage = useMemo(() => createJsonStorage(keyValueStorage, 'preferences/v1'), [keyValueStorage]);
  const [preferences, setPreferences] = useState(null);
  const systemTheme = useColorScheme();

  useEffect(() => {
    async function loadPreferences() {
      // Unreadable preferences must not keep the app from opening.
      const storedPreferences = await storage.readValue(PREFERENCES_KEY).catch(() => null);
      const loadedPreferences = { ...DEFAULT_PREFERENCES, ...storedPreferences };
      await applyLanguage(loadedPreferences.language, regionSettings.language);
      setPreferences(loadedPreferences);
    }
    loadPreferences();
  }, [storage, regionSettings]);

  const preferredTheme = preferences?.theme;
  useEffect(() => {
    if (preferredTheme) setNativeTheme(preferredTheme);
  }, [preferredTheme, setNativeTheme]);

  const appearance = useMemo(() => {
    if (!preferences) return null;
    const isDark = (preferences.theme === 'system' ? systemTheme : preferences.theme) === 'dark';

    async function updatePreferences(changes) {
      const nextPreferences = { ...preferences, ...changes };
      await storage.writeValue(PREFERENCES_KEY, nextPreferences);
      await applyLanguage(nextPreferences.language, regionSettings.language);
      setPreferences(nextPreferences);
    }

    return { preferences, updatePreferences, isDark, colors: isDark ? darkPalette : lightPalette };
  }, [preferences, systemTheme, storage, regionSettings]);

  return appearance && <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

export function useAppearance() {
  return use(AppearanceContext);
}

export function PaperThemeProvider({ children }) {
  const { colors, isDark } = useAppearance();
  const theme = useMemo(() => createPaperTheme(colors, isDark), [colors, isDark]);
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
