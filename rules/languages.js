export const LANGUAGES = ['hr', 'en'];

/** The first of someone's languages ('hr-HR', 'en', …) that we speak. */
export function pickLanguage(tags, fallback) {
  const codes = tags.map((tag) => tag.trim().slice(0, 2).toLowerCase());
  return codes.find((code) => LANGUAGES.includes(code)) ?? fallback;
}
