// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './locales/en';
import * as es from './locales/es';

export const LANGUAGE_NAMES = { en: 'English', es: 'Español' };

const namespaces = Object.keys(en);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { ...en }, es: { ...es } },
  lng: 'en',
  fallbackLng: 'en',
  ns: namespaces,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

/** Returns the user's text for an error code. Each namespace keeps its own codes under `errors`. */
export function translateError({ code, fields }) {
  return i18n.t([`errors.${code}`, 'errors.unknown'], { ns: namespaces, replace: fields });
}
