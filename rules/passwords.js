import { plainLowerCase } from './letters.js';

export const PASSWORD_LENGTH = { min: 12, max: 128 };

/** So that a password typed on another keyboard, with č as c and a mark, is the same one. */
export const normalizePassword = (password) => password.normalize('NFKC');

/** In characters as a person counts them, where an emoji is one and not two. */
export const passwordLength = (password) => [...normalizePassword(password)].length;

const PUNCTUATION = /[\s!-/:-@[-`{-~\u2010-\u201f]+/;
const SHORTEST_PART = 3;

const wordsOf = (text) => plainLowerCase(text).split(PUNCTUATION);

/**
 * Whether half or more of a password is the person's own name, e-mail or OIB. A year or other run
 * of digits adds little to a name, so it weighs as two characters.
 */
export function isPersonalPassword(password, { fullName = '', email = '', oib = '' }) {
  const parts = wordsOf(`${fullName} ${email} ${oib}`)
    .filter((part) => part.length >= SHORTEST_PART)
    .sort((a, b) => b.length - a.length);
  const whole = wordsOf(password).join('');
  const rest = parts.reduce((text, part) => text.split(part).join(''), whole);
  const personal = whole.length - rest.length;
  return personal > 0 && personal >= rest.replace(/\d{3,}/g, '00').length;
}
