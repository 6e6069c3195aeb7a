import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '#rules/calendar.js';
import { lock, write } from '../db/write.js';
import { countTry } from '../limits/tally.js';
import { queueMail } from '../mail/outbox.js';
import { invalidInput, tooManyTries } from '../refusal.js';

export const CODE_MINUTES = 10;
export const ABANDONED_AFTER_MS = DAY_MS;
const RESEND_AFTER_MS = MINUTE_MS;

export const attemptGone = () =>
  invalidInput(
    {
      code: {
        en: 'This request is no longer open. Please start again.',
        hr: 'Ovaj zahtjev više nije otvoren. Počnite ispočetka.',
      },
    },
    'attempt_gone',
  );

export const readAttempt = (row) => row && { ...row, details: JSON.parse(row.details) };

export const updateAttempt = (ctx, { id }, changes) =>
  write(ctx, ({ db }) => db.updateTable('attempts').set(changes).where('id', '=', id).execute());

/** Finds an open attempt, which is the caller's alone until their transaction ends. */
export async function lockAttempt(ctx, { attemptId, purposes, user }) {
  await lock(ctx, `attempt ${attemptId}`);
  const attempt = await ctx.db
    .selectFrom('attempts')
    .selectAll()
    .where('id', '=', attemptId)
    .where('purpose', 'in', purposes)
    .where('askedAt', '>', ctx.clock.now(-ABANDONED_AFTER_MS))
    .$if(Boolean(user), (query) => query.where('userId', '=', user.id))
    .executeTakeFirst();
  if (!attempt) throw attemptGone();
  return readAttempt(attempt);
}

const newRound = ({ clock }, round) => ({
  round,
  askedAt: clock.now(),
  codeHash: null,
  expiresAt: clock.now(CODE_MINUTES * MINUTE_MS),
  tries: 0,
});

async function queueCodeMail(ctx, { id, purpose, email, userId, round }, network) {
  if (purpose === 'link') await countTry(ctx, 'linkMail', { subject: email, caller: userId });
  else await countTry(ctx, 'mail', { subject: email, caller: network });
  await queueMail(ctx, `${purpose}Code`, { attemptId: id, round });
  return { attemptId: id, resendInSeconds: RESEND_AFTER_MS / 1000 };
}

/**
 * Opens an attempt, and queues the mail `<purpose>Code` to `email`. Whether the address has an
 * account is first asked when that mail is composed, so nothing in this answer can depend on it.
 */
export const startAttempt = (ctx, { purpose, email, language, userId, details = {} }, network) =>
  write(ctx, async (ctx) => {
    const attempt = {
      id: randomUUID(),
      purpose,
      email,
      language,
      userId,
      details: JSON.stringify(details),
      ...newRound(ctx, 1),
    };
    await ctx.db.insertInto('attempts').values(attempt).execute();
    return queueCodeMail(ctx, attempt, network);
  });

/** Kills the last code and sends another. A registration may correct its `email` at any time. */
export const resendCode = (ctx, { email, ...wanted }, network) =>
  write(ctx, async (ctx) => {
    const attempt = await lockAttempt(ctx, wanted);
    const address = attempt.purpose === 'register' && email ? email : attempt.email;
    const waitMs = Date.parse(attempt.askedAt) + RESEND_AFTER_MS - ctx.clock.millis();
    if (address === attempt.email && waitMs > 0) throw tooManyTries(Math.ceil(waitMs / 1000));

    const changes = { email: address, ...newRound(ctx, attempt.round + 1) };
    await updateAttempt(ctx, attempt, changes);
    return queueCodeMail(ctx, { ...attempt, ...changes }, network);
  });
