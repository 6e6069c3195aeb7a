import { createInstance } from 'i18next';
import { currentLanguage, useLanguage } from './language';

const i18n = createInstance();
i18n.init({ resources: {}, initAsync: false, interpolation: { escapeValue: false } });

/** Registers a folder's texts, `{ en, hr }`, when its code is first used. */
export function defineTexts(namespace, byLanguage) {
  for (const [language, entries] of Object.entries(byLanguage)) {
    i18n.addResourceBundle(language, namespace, entries);
  }
  return { namespace, byLanguage, translators: {} };
}

/** Most texts have no blanks, and lists ask for the same few on every row. */
function remembering(t) {
  const known = {};
  return (key, blanks) => (blanks ? t(key, blanks) : (known[key] ??= t(key)));
}

/** i18next's `t` for those texts, outside React. */
export const translator = (texts, language = currentLanguage()) =>
  (texts.translators[language] ??= remembering(i18n.getFixedT(language, texts.namespace)));

export const useTexts = (texts) => translator(texts, useLanguage());
