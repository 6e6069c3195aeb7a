import { string } from 'yup';
import { normalizeOib, oibFault } from '../oib.js';
import { INVALID, REQUIRED } from './check.js';

export const tooLong = (max) => ({
  en: `Use at most ${max} characters`,
  hr: `Najviše ${max} znakova`,
});

/** A string that is cleaned before it is checked. */
export const cleaned = (clean) =>
  string().transform((value) => (typeof value === 'string' ? clean(value) : value));

/** One line of text. */
export const line = (max) =>
  cleaned((value) => value.normalize('NFC').replace(/\s+/g, ' ').trim()).max(max, tooLong(max));

export const normalizeEmail = (text) => text.trim().toLowerCase();

const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@(?:[a-z\d-]+\.)+[a-z\d-]{2,}$/;
const MAX_EMAIL_LENGTH = 254;

export const isEmail = (text) => text.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text);

export const email = () =>
  cleaned(normalizeEmail)
    .required(REQUIRED)
    .test(
      'email',
      { en: 'Enter an address such as ana@example.com', hr: 'Upišite adresu poput ana@primjer.hr' },
      (value) => !value || isEmail(value),
    );

const OIB_PROBLEMS = {
  notDigits: { en: 'An OIB has only digits', hr: 'OIB sadrži samo znamenke' },
  tooShort: { en: 'Too short: an OIB has 11 digits', hr: 'Prekratko: OIB ima 11 znamenki' },
  tooLong: { en: 'Too long: an OIB has 11 digits', hr: 'Predugo: OIB ima 11 znamenki' },
  checkDigit: {
    en: 'The check digit is wrong. Look for a mistyped digit.',
    hr: 'Kontrolna znamenka nije točna. Provjerite svaku znamenku.',
  },
};

export const oib = () =>
  cleaned(normalizeOib)
    .required(REQUIRED)
    .test('oib', (value, { createError }) => {
      const fault = value && oibFault(value);
      return fault ? createError({ message: OIB_PROBLEMS[fault] }) : true;
    });

/** A code of so many digits, however it was spaced. */
export const digits = (count) =>
  cleaned((value) => value.replace(/[\s-]/g, ''))
    .required(REQUIRED)
    .matches(new RegExp(`^\\d{${count}}$`), {
      message: { en: `Enter all ${count} digits`, hr: `Upišite svih ${count} znamenki` },
      excludeEmptyString: true,
    });

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export const isUuid = (text) => UUID.test(text);

export const uuid = () => string().required(REQUIRED).matches(UUID, { message: INVALID });
