/** A "no" that a person can read. `text` and each of `fields` are `{ en, hr }`. */
export class Refusal extends Error {
  constructor(status, code, text, { fields, details, retryAfterSeconds } = {}) {
    super(text.en);
    Object.assign(this, { status, code, text, fields, details, retryAfterSeconds });
  }
}

export const invalidInput = (fields, code = 'invalid') =>
  new Refusal(422, code, Object.values(fields)[0], { fields });

export const notFound = () =>
  new Refusal(404, 'not_found', { en: 'This was not found', hr: 'Traženo nije pronađeno' });

export const sessionExpired = () =>
  new Refusal(401, 'session_expired', { en: 'Sign in again', hr: 'Prijavite se ponovno' });

export function tooManyTries(retryAfterSeconds) {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const long = minutes < 120 ? `${minutes} min` : `${Math.ceil(minutes / 60)} h`;
  const wait = retryAfterSeconds < 90 ? `${retryAfterSeconds} s` : long;
  const text = {
    en: `Too many tries. Try again in ${wait}.`,
    hr: `Previše pokušaja. Pokušajte ponovno za ${wait}.`,
  };
  return new Refusal(429, 'too_many_tries', text, { retryAfterSeconds });
}
