import { pickLanguage } from '@utility-account/rules/languages.js';
import { create } from 'zustand';
import { declareLanguage, deviceLanguages } from '../device/locale';
import { readStored, writeStored } from '../device/storage';

const KEY = 'language';

const stateFor = (choice) => ({
  choice,
  language: pickLanguage([choice ?? '', ...deviceLanguages()], 'en'),
});

const useLanguageStore = create(() => stateFor(null));

function apply(choice) {
  useLanguageStore.setState(stateFor(choice));
  declareLanguage(currentLanguage());
}

export const currentLanguage = () => useLanguageStore.getState().language;

export const useLanguage = () => useLanguageStore(({ language }) => language);

/** 'hr', 'en', or null while the app follows the phone. */
export const useLanguageChoice = () => useLanguageStore(({ choice }) => choice);

export const watchLanguage = (listener) =>
  useLanguageStore.subscribe((now, before) => now.language !== before.language && listener());

export const loadLanguage = async () => apply(await readStored(KEY));

export async function chooseLanguage(choice) {
  apply(choice);
  await writeStored(KEY, choice).catch(() => {});
}
