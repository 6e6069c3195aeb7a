import { createInstance } from 'i18next';
import { useMemo } from 'react';
import { currentLanguage, useLanguage } from './language';

const i18n = createInstance();
i18n.init({ resources: {}, initAsync: false, interpolation: { escapeValue: false } });

/** Registers a folder's texts, `{ en, hr }`, when its code is first used. */
export function defineTexts(namespace, byLanguage) {
  for (const [language, entries] of Object.entries(byLanguage)) {
    i18n.addResourceBundle(language, namespace, entries);
  }
  return { namespace, byLanguage };
}

/** i18next's `t` for those texts, outside React. */
export const translator = (texts, language = currentLanguage()) =>
  i18n.getFixedT(language, texts.namespace);

export function useTexts(texts) {
  const language = useLanguage();
  return useMemo(() => translator(texts, language), [texts, language]);
}
