import en from '@truckside/domain/portalTexts/en';
import es from '@truckside/domain/portalTexts/es';
import { languageDetector } from 'hono/language';
import { createInstance } from 'i18next';

const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  initAsync: false,
  // hono/html escapes every interpolated string.
  interpolation: { escapeValue: false },
});

export const detectLanguage = languageDetector({
  supportedLanguages: ['en', 'es'],
  fallbackLanguage: 'en',
  order: ['querystring', 'header'],
  caches: false,
});

function appendQuery(path, parameters) {
  const query = new URLSearchParams(Object.entries(parameters).filter(([, value]) => value));
  return query.size > 0 ? `${path}?${query}` : path;
}

/** Returns the first parameter of every view. */
export function createPageContext(honoContext) {
  const language = honoContext.get('language');
  const query = honoContext.req.query();
  const otherLanguage = language === 'en' ? 'es' : 'en';
  const t = i18n.getFixedT(language);
  return {
    t,
    language,
    otherLanguage,
    otherLanguageLink: appendQuery('', { ...query, lang: otherLanguage }),
    /** A language that the visitor chose travels in links, so the pages need no cookie. */
    buildLink: (path, parameters) => appendQuery(path, { ...parameters, lang: query.lang && language }),
    translateError: ({ code }) => t([`errors.${code}`, `page.errors.${code}`, 'page.errors.unknown']),
  };
}
