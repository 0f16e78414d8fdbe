// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { resources } from '../locales';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
