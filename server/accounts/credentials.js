import { write } from '../db/write.js';
import { claimInvitations } from '../guests/claim.js';
import { countTry, forgetTries, refundTry } from '../limits/tally.js';
import { queueMail } from '../mail/outbox.js';
import { invalidInput } from '../refusal.js';
import { attemptGone, startAttempt } from './attempts.js';
import { checkCode, useAttempt } from './codes.js';
import { acceptPassword } from './newPassword.js';
import { isPassword } from './passwords.js';
import { refuseTakenAddress } from './registration.js';
import { endOtherSessions } from './sessions.js';
import { lockCredentials, updateUser } from './users.js';

// A 422, since a 401 would sign the profile out.
const wrongPassword = (field) =>
  invalidInput(
    { [field]: { en: 'This is not your current password', hr: 'To nije Vaša trenutačna lozinka' } },
    'wrong_password',
  );

async function checkOwnPassword(ctx, { user, sessionId }, password, field) {
  const tryId = await countTry(ctx, 'password', { subject: user.email, caller: sessionId });
  if (!(await isPassword(user.passwordHash, password))) throw wrongPassword(field);
  await refundTry(ctx, tryId);
}

/** Whatever was mailed or begun under the old password or address stops working. */
async function cancelPending({ db }, user) {
  await db.deleteFrom('resetLinks').where('userId', '=', user.id).execute();
  await db.deleteFrom('attempts').where('userId', '=', user.id).execute();
  await db
    .updateTable('attempts')
    .set({ codeHash: null })
    .where('email', '=', user.email)
    .where('purpose', '=', 'reset')
    .execute();
}

/** Call it in a transaction that has `lockCredentials`. Every session but `keptSessionId` ends. */
export async function replacePassword(ctx, user, passwordHash, keptSessionId) {
  await updateUser(ctx, user, { passwordHash });
  await cancelPending(ctx, user);
  await endOtherSessions(ctx, user, keptSessionId);
  await forgetTries(ctx, { name: 'password', subject: user.email });
  const { email: to, language } = user;
  await queueMail(ctx, 'passwordChanged', { to, language }, { userId: user.id });
}

export async function changePassword(ctx, caller, { currentPassword, password }) {
  const { user, sessionId } = caller;
  await checkOwnPassword(ctx, caller, currentPassword, 'currentPassword');
  const passwordHash = await acceptPassword(password, user);
  await write(ctx, async (ctx) => {
    if (!(await lockCredentials(ctx, user))) throw wrongPassword('currentPassword');
    await replacePassword(ctx, user, passwordHash, sessionId);
  });
}

export async function startEmailChange(ctx, caller, { email, password }) {
  const { user, language, network } = caller;
  if (email === user.email) {
    throw invalidInput({ email: { en: 'This is your address now', hr: 'To je već Vaša adresa' } });
  }
  await checkOwnPassword(ctx, caller, password, 'password');
  return write(ctx, async (ctx) => {
    if (!(await lockCredentials(ctx, user))) throw wrongPassword('password');
    return startAttempt(ctx, { purpose: 'email', email, language, userId: user.id }, network);
  });
}

export async function confirmEmailChange(ctx, user, entered) {
  const attempt = await checkCode(ctx, 'email', entered, user);
  return write(ctx, async (ctx) => {
    if (!(await lockCredentials(ctx, user))) throw attemptGone();
    await useAttempt(ctx, attempt);
    const changed = await updateUser(ctx, user, { email: attempt.email }).catch(refuseTakenAddress);
    await cancelPending(ctx, user);
    await claimInvitations(ctx, changed);
    const notice = { to: user.email, language: user.language, newEmail: changed.email };
    await queueMail(ctx, 'emailChanged', notice, { userId: user.id });
    return changed;
  });
}
