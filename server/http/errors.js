import { pickLanguage } from '#rules/languages.js';
import { isUnavailable } from '../db/unavailable.js';
import { Refusal } from '../refusal.js';

export const languageOf = ({ headers }) =>
  pickLanguage(headers['accept-language']?.split(',') ?? [], 'en');

const unavailable = () =>
  new Refusal(
    503,
    'unavailable',
    {
      en: 'The service is busy. Try again in a moment.',
      hr: 'Usluga je zauzeta. Pokušajte ponovno za trenutak.',
    },
    { retryAfterSeconds: 5 },
  );

const unreadable = (status) =>
  new Refusal(status, 'unreadable', {
    en: 'The request could not be read',
    hr: 'Zahtjev nije moguće pročitati',
  });

function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (isUnavailable(error)) return unavailable();
  if (error.statusCode === 413) {
    return new Refusal(413, 'too_large', { en: 'This is too large', hr: 'Sadržaj je prevelik' });
  }
  if (error.code === 'ECONNRESET' && request.raw.aborted) return unreadable(400);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return unreadable(error.statusCode === 400 ? 422 : error.statusCode);
  }
  return new Refusal(500, 'server_error', {
    en: 'Something went wrong on our side. Try again.',
    hr: 'Došlo je do pogreške na našoj strani. Pokušajte ponovno.',
  });
}

/** Answers every failure as `{ code, message, fields? }`, in the caller's language. */
export function answerError(error, request, reply) {
  const { status, code, text, fields, details, retryAfterSeconds } = asRefusal(error, request);
  if (status >= 500) request.log.error({ err: error, req: request }, 'request failed');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);

  const language = languageOf(request);
  const inLanguage = ([name, problem]) => [name, problem[language]];
  return reply.status(status).send({
    ...details,
    code,
    message: text[language],
    fields: fields && Object.fromEntries(Object.entries(fields).map(inLanguage)),
    retryAfterSeconds,
  });
}
