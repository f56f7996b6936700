import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { declareLanguage } from '../device/pageLanguage';
import { deviceStorage } from '../device/storage';
import { strings } from './strings';

export const LANGUAGES = ['ko', 'en'];

/** One language's half of the strings, each of which is `[Korean, English, English singular?]`. */
function translationOf(tree, language) {
  return Object.fromEntries(
    Object.entries(tree).flatMap(([key, entry]) => {
      if (!Array.isArray(entry)) return [[key, translationOf(entry, language)]];
      const [ko, en, singular = en] = entry;
      if (language === 'ko') return [[key, ko]];
      return [
        [key, en],
        [`${key}_one`, singular],
      ];
    }),
  );
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'ko',
  fallbackLng: 'ko',
  initAsync: false,
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: translationOf(strings, language) }]),
  ),
  // React already treats every value as text.
  interpolation: { escapeValue: false },
});

i18n.on('languageChanged', declareLanguage);

export async function restoreLanguage() {
  await i18n.changeLanguage((await deviceStorage.get('language')) ?? 'ko');
}

export async function chooseLanguage(language) {
  await i18n.changeLanguage(language);
  await deviceStorage.set('language', language);
}
