export const deviceLanguages = () => navigator.languages;

export function declareLanguage(language) {
  document.documentElement.lang = language;
}
