import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '#rules/calendar.js';
import { CODE_LENGTH } from '#rules/schemas/accounts.js';
import { write } from '../db/write.js';
import { countTry, refundTry } from '../limits/tally.js';
import { invalidInput } from '../refusal.js';
import { attemptGone, CODE_MINUTES, lockAttempt, readAttempt, updateAttempt } from './attempts.js';
import { hashPassword, isPassword } from './passwords.js';

const TRIES = 5;

const PROBLEMS = {
  wrong_code: {
    en: 'This code is wrong. Use the one in the newest e-mail.',
    hr: 'Kod nije točan. Upišite onaj iz najnovije e-poruke.',
  },
  code_expired: {
    en: 'This code has expired. Ask for a new one.',
    hr: 'Kod je istekao. Zatražite novi.',
  },
  code_spent: {
    en: 'A wrong code was entered too many times. Ask for a new one.',
    hr: 'Previše je puta upisan pogrešan kod. Zatražite novi.',
  },
};

const refusal = (reason) => invalidInput({ code: PROBLEMS[reason] }, reason);

/** A fast hash of a few digits is undone by trying them all, so codes are hashed as passwords. */
export async function newCode(length) {
  const code = String(randomInt(10 ** length)).padStart(length, '0');
  return { code, codeHash: await hashPassword(code) };
}

/**
 * For a composer: makes the code as its mail leaves, so that its minutes start then. Answers
 * `{ attempt, code }`, or nothing if the attempt has ended or has asked for a newer code.
 */
export async function issueCode(ctx, { attemptId, round }) {
  const { code, codeHash } = await newCode(CODE_LENGTH);
  const attempt = await write(ctx, ({ db, clock }) =>
    db
      .updateTable('attempts')
      .set({ codeHash, expiresAt: clock.now(CODE_MINUTES * MINUTE_MS) })
      .where('id', '=', attemptId)
      .where('round', '=', round)
      .returningAll()
      .executeTakeFirst(),
  );
  return attempt && { attempt: readAttempt(attempt), code };
}

async function takeTry(ctx, wanted) {
  const attempt = await lockAttempt(ctx, wanted);
  const { purpose, email, userId, tries, expiresAt } = attempt;
  if (tries >= TRIES) throw refusal('code_spent');
  if (expiresAt <= ctx.clock.now()) throw refusal('code_expired');
  const tryId = await (purpose === 'link'
    ? countTry(ctx, 'linkCode', { subject: email, caller: userId })
    : countTry(ctx, 'code', { subject: email }));
  await updateAttempt(ctx, attempt, { tries: tries + 1 });
  return { attempt, tryId };
}

/**
 * Answers the attempt whose code this is, and leaves it open for `useAttempt`. Call it outside a
 * transaction, or a refusal would undo the count of wrong guesses.
 */
export async function checkCode(ctx, purpose, { attemptId, code }, user) {
  const wanted = { attemptId, purposes: [purpose], user };
  const { attempt, tryId } = await write(ctx, (ctx) => takeTry(ctx, wanted));
  if (!(await isPassword(attempt.codeHash, code))) {
    throw refusal(attempt.tries + 1 < TRIES ? 'wrong_code' : 'code_spent');
  }
  await write(ctx, async (ctx) => {
    await updateAttempt(ctx, attempt, { tries: attempt.tries });
    await refundTry(ctx, tryId);
  });
  return attempt;
}

/** Ends a checked attempt, in the transaction that acts on it. Of several callers one succeeds. */
export async function useAttempt({ db }, { id, codeHash }) {
  const { numDeletedRows } = await db
    .deleteFrom('attempts')
    .where('id', '=', id)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  if (!numDeletedRows) throw attemptGone();
}
