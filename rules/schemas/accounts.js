import { object, string } from 'yup';
import { isPersonalPassword, PASSWORD_LENGTH, passwordLength } from '../passwords.js';
import { REQUIRED } from './check.js';
import { cleaned, digits, email, line, oib, uuid } from './fields.js';

export const CODE_LENGTH = 6;

export const PASSWORD_PROBLEMS = {
  tooShort: {
    en: `Use at least ${PASSWORD_LENGTH.min} characters`,
    hr: `Upišite najmanje ${PASSWORD_LENGTH.min} znakova`,
  },
  tooLong: {
    en: `Use at most ${PASSWORD_LENGTH.max} characters`,
    hr: `Upišite najviše ${PASSWORD_LENGTH.max} znakova`,
  },
  personal: {
    en: 'This is mostly your name, e-mail or OIB, which others know. Choose something else.',
    hr: 'Ovo je uglavnom Vaše ime, e-adresa ili OIB, a njih znaju i drugi. Odaberite nešto drugo.',
  },
  common: {
    en: 'This password is too common, so it is easy to guess. Try a few unrelated words.',
    hr: 'Ova je lozinka prečesta pa ju je lako pogoditi. Pokušajte s nekoliko nepovezanih riječi.',
  },
};

/** What the phone can tell of a new password. Only the server knows the common ones. */
export function passwordProblem(password, person) {
  const length = passwordLength(password);
  if (length < PASSWORD_LENGTH.min) return PASSWORD_PROBLEMS.tooShort;
  if (length > PASSWORD_LENGTH.max) return PASSWORD_PROBLEMS.tooLong;
  return isPersonalPassword(password, person) ? PASSWORD_PROBLEMS.personal : null;
}

const password = () => string().required(REQUIRED).max(1024, PASSWORD_PROBLEMS.tooLong);

const newPassword = () =>
  password().test('password', (value, { parent, createError }) => {
    const message = value && passwordProblem(value, parent);
    return message ? createError({ message }) : true;
  });

/** What the list of devices calls a session. An odd name is no reason to refuse signing in. */
const device = () => cleaned((value) => value.trim().slice(0, 80)).nullable();

export const signInSchema = object({ email: email(), password: password(), device: device() });

export const registerSchema = object({
  fullName: line(120).required(REQUIRED),
  oib: oib(),
  email: email(),
  password: newPassword(),
});

export const emailSchema = object({ email: email() });

export const codeSchema = object({ attemptId: uuid(), code: digits(CODE_LENGTH) });

export const verifySchema = codeSchema.shape({ device: device() });

export const resendSchema = object({ attemptId: uuid(), email: email().optional() });

export const resetSchema = verifySchema.shape({ password: newPassword() });

export const resetByLinkSchema = object({
  secret: string().required(REQUIRED),
  password: newPassword(),
  device: device(),
});

export const changePasswordSchema = object({
  currentPassword: password(),
  password: newPassword(),
});

export const changeEmailSchema = object({ email: email(), password: password() });
