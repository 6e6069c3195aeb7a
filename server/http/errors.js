import { isBusy } from '../db/write.js';
import { Refusal } from '../refusal.js';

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

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (isBusy(error)) return unavailable();
  if (error.statusCode === 413) {
    return new Refusal(413, 'too_large', { en: 'This is too large', hr: 'Sadržaj je prevelik' });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode === 400 ? 422 : error.statusCode, 'unreadable', {
      en: 'The request could not be read',
      hr: 'Zahtjev nije moguće pročitati',
    });
  }
  return new Refusal(500, 'server_error', {
    en: 'Something went wrong on our side. Try again.',
    hr: 'Došlo je do pogreške na našoj strani. Pokušajte ponovno.',
  });
}

/** Answers every failure as `{ code, message, fields? }`, in the caller's language. */
export function answerError(error, request, reply) {
  const { status, code, text, fields, details, retryAfterSeconds } = asRefusal(error);
  if (status >= 500) request.log.error({ err: error, req: request }, 'request failed');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);

  const { language } = request;
  const inLanguage = ([name, problem]) => [name, problem[language]];
  return reply.status(status).send({
    ...details,
    code,
    message: text[language],
    fields: fields && Object.fromEntries(Object.entries(fields).map(inLanguage)),
    retryAfterSeconds,
  });
}
