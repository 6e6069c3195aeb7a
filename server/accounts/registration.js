import { isUniqueViolation, write } from '../db/write.js';
import { claimInvitations } from '../guests/claim.js';
import { checkLimit } from '../limits/tally.js';
import { plainContracts } from '../meters/access.js';
import { Refusal } from '../refusal.js';
import { startAttempt } from './attempts.js';
import { checkCode, useAttempt } from './codes.js';
import { acceptPassword } from './newPassword.js';
import { startSession } from './sessions.js';
import { createUser } from './users.js';

/** Only said to someone who has just proven that the address is theirs. */
export function refuseTakenAddress(error) {
  if (!isUniqueViolation(error)) throw error;
  throw new Refusal(409, 'address_taken', {
    en: 'This address already has an account. Sign in with it.',
    hr: 'Za ovu e-adresu već postoji korisnički račun. Prijavite se njome.',
  });
}

/** Creates no user: each registration keeps its own password until its own code is entered. */
export async function register(ctx, { password, ...person }, { language, network }) {
  const { email, fullName, oib } = person;
  // Hashing is slow by design, so a caller who is over the limit does not get that far.
  await checkLimit(ctx, 'mail', { subject: email, caller: network });
  const details = { fullName, oib, passwordHash: await acceptPassword(password, person) };
  return startAttempt(ctx, { purpose: 'register', email, language, details }, network);
}

/** Creates the user and signs them in. `isGuest` says that an invitation was waiting for them. */
export async function verify(ctx, { device, ...entered }) {
  const attempt = await checkCode(ctx, 'register', entered);
  return write(ctx, async (ctx) => {
    await useAttempt(ctx, attempt);
    const { email, language, details } = attempt;
    const user = await createUser(ctx, { ...details, email, language }).catch(refuseTakenAddress);
    await claimInvitations(ctx, user);
    const followed = await plainContracts.all(ctx, user);
    return { ...(await startSession(ctx, user, device)), isGuest: followed.length > 0 };
  });
}
