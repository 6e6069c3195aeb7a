// Hermes has no Intl.PluralRules, without which Croatian plurals would silently go wrong.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';

export const deviceLanguages = () => getLocales().map(({ languageTag }) => languageTag);

/** A phone's screen reader picks its voice itself. */
export function declareLanguage() {}
