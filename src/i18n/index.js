import { createInstance } from 'i18next';

import { english } from './english';
import { spanish } from './spanish';

const DEFAULT_LANGUAGE = 'en';

export const LANGUAGE_NAMES = { en: 'English', es: 'Español' };

/** Returns `chosenLanguage`, or else the first of the phone's languages that the app speaks. */
export function resolveLanguage(chosenLanguage, phoneLanguages) {
  const supportedLanguage = [chosenLanguage, ...phoneLanguages].find(
    (code) => LANGUAGE_NAMES[code],
  );
  return supportedLanguage ?? DEFAULT_LANGUAGE;
}

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    resources: { en: { translation: english }, es: { translation: spanish } },
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
