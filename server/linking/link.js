import { maskEmail } from '#rules/emails.js';
import { matchKey } from '#rules/meters.js';
import { attemptGone, startAttempt } from '../accounts/attempts.js';
import { checkCode, useAttempt } from '../accounts/codes.js';
import { write } from '../db/write.js';
import { countTry, refundTry } from '../limits/tally.js';
import { offeredMeters } from './offered.js';
import { addLink, contractsInOib, lockCustomer, metersAt } from './places.js';
import { alreadyLinked, claimed, mismatch } from './refusals.js';
import { prove } from './release.js';

async function findPlace(ctx, user, { code, customerNumber }) {
  const matches = await contractsInOib(ctx, user)
    .where('numberKey', '=', matchKey(customerNumber))
    .where('codeKey', '=', matchKey(code))
    .execute();
  // A gas and an electricity code can differ in their leading zeros alone.
  return matches.find((match) => match.code === code.replace(/[\s-]/g, '')) ?? matches[0];
}

async function showLinked(ctx, user, place) {
  const [meter] = await metersAt(ctx, user, [place]);
  return { meter, offered: await offeredMeters(ctx, user) };
}

/** Links the place, or answers the attempt that must first prove the user. */
async function claim(ctx, { user, language }, place) {
  const { email, provenUserId, id, oib } = await lockCustomer(ctx, place.customerId);
  // The supplier may have corrected it since the place was found.
  if (oib !== user.oib) throw mismatch();
  const isProven = provenUserId === user.id || email === user.email;
  if (!isProven && email) {
    const { customerId, meteringPointId, code } = place;
    const details = { customerId, meteringPointId, code };
    const attempt = { purpose: 'link', email, language, userId: user.id, details };
    return { ...(await startAttempt(ctx, attempt)), sentTo: maskEmail(email) };
  }
  if (isProven) await prove(ctx, user, id);
  else if (provenUserId) throw claimed();

  if (await addLink(ctx, user, place)) return null;
  const [mine] = await metersAt(ctx, user, [place]);
  throw mine ? alreadyLinked() : claimed();
}

/** Answers `{ meter, offered }`, or `{ attemptId, sentTo }` when a code went to the customer. */
export async function linkMeter(ctx, caller, typed) {
  const { user, network } = caller;
  const tryId = await countTry(ctx, 'link', { subject: user.id, caller: network });
  const place = await findPlace(ctx, user, typed);
  if (!place) throw mismatch();
  await refundTry(ctx, tryId);
  if (place.ownLinkId) throw alreadyLinked();

  const attempt = await write(ctx, (ctx) => claim(ctx, caller, place));
  return attempt ?? showLinked(ctx, user, place);
}

export async function confirmLink(ctx, user, entered) {
  const attempt = await checkCode(ctx, 'link', entered, user);
  const place = attempt.details;
  await write(ctx, async (ctx) => {
    const customer = await lockCustomer(ctx, place.customerId);
    // The code proves nothing once the supplier has corrected its record.
    if (customer?.email !== attempt.email || customer.oib !== user.oib) throw attemptGone();
    await useAttempt(ctx, attempt);
    await prove(ctx, user, customer.id);
    await addLink(ctx, user, place);
  });
  return showLinked(ctx, user, place);
}
