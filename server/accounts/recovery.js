import { HOUR_MS } from '#rules/calendar.js';
import { write } from '../db/write.js';
import { Refusal } from '../refusal.js';
import { hashSecret, newSecret } from '../secrets.js';
import { attemptGone, startAttempt } from './attempts.js';
import { checkCode, useAttempt } from './codes.js';
import { replacePassword } from './credentials.js';
import { acceptPassword } from './newPassword.js';
import { startSession } from './sessions.js';
import { findUserByEmail, lockCredentials } from './users.js';

// Longer than the mail limit's hour: while that is spent, the mails that spent it still work.
export const LINK_HOURS = 2;

const linkGone = () =>
  new Refusal(422, 'link_gone', {
    en: 'This link has expired or was already used. Ask for a new one.',
    hr: 'Poveznica je istekla ili je već iskorištena. Zatražite novu.',
  });

export const forgot = (ctx, email, { language, network }) =>
  startAttempt(ctx, { purpose: 'reset', email, language }, network);

/** The secret is the link's fragment, which a browser sends to no server or proxy. */
export async function issueResetLink(ctx, user) {
  const secret = newSecret();
  const expiresAt = ctx.clock.now(LINK_HOURS * HOUR_MS);
  const link = { secretHash: hashSecret(secret), userId: user.id, expiresAt };
  await write(ctx, async (ctx) => {
    if (!(await lockCredentials(ctx, user))) throw new Error('The account changed meanwhile');
    await ctx.db.insertInto('resetLinks').values(link).execute();
  });
  return `${ctx.config.publicUrl}/reset-password#secret=${secret}`;
}

async function finishReset(ctx, user, passwordHash, device) {
  await replacePassword(ctx, user, passwordHash);
  return startSession(ctx, user, device);
}

/** The password is judged only after the code, since the reason would tell a stranger the name. */
export async function resetByCode(ctx, { password, device, ...entered }) {
  const attempt = await checkCode(ctx, 'reset', entered);
  const user = await findUserByEmail(ctx, attempt.email);
  if (!user) throw attemptGone();
  const passwordHash = await acceptPassword(password, user);
  return write(ctx, async (ctx) => {
    if (!(await lockCredentials(ctx, user))) throw attemptGone();
    await useAttempt(ctx, attempt);
    return finishReset(ctx, user, passwordHash, device);
  });
}

/** No limit stands before this, so it is the way in that a stranger cannot close. */
export async function resetByLink(ctx, { secret, password, device }) {
  const user = await ctx.db
    .selectFrom('resetLinks')
    .innerJoin('users', 'users.id', 'resetLinks.userId')
    .selectAll('users')
    .where('secretHash', '=', hashSecret(secret))
    .where('expiresAt', '>', ctx.clock.now())
    .executeTakeFirst();
  if (!user) throw linkGone();
  const passwordHash = await acceptPassword(password, user);
  return write(ctx, async (ctx) => {
    // A second use finds the password that the first one set.
    if (!(await lockCredentials(ctx, user))) throw linkGone();
    return finishReset(ctx, user, passwordHash, device);
  });
}
