import { DAY_MS } from '#rules/calendar.js';
import { LINK_CODE_LENGTH } from '#rules/schemas/linking.js';
import { newCode } from '../accounts/codes.js';
import { isPassword } from '../accounts/passwords.js';
import { write } from '../db/write.js';
import { countTry, refundTry } from '../limits/tally.js';
import { notFound } from '../refusal.js';
import { addLink, contractsInOib, lockCustomer, metersAt } from './places.js';
import { wrongLinkCode } from './refusals.js';
import { prove } from './release.js';

// Long enough to come by post.
const LIFE_MS = 30 * DAY_MS;

/** For the back office. The code is shown this once, and replaces the customer's last one. */
export async function issueLinkCode(ctx, customerId) {
  const { code, codeHash } = await newCode(LINK_CODE_LENGTH);
  const stored = { codeHash, expiresAt: ctx.clock.now(LIFE_MS) };
  await write(ctx, async (ctx) => {
    if (!(await lockCustomer(ctx, customerId))) throw notFound();
    await ctx.db
      .insertInto('linkCodes')
      .values({ customerId, ...stored })
      .onConflict((conflict) => conflict.column('customerId').doUpdateSet(stored))
      .execute();
  });
  return { code: code.match(/\d{4}/g).join(' '), expiresAt: stored.expiresAt };
}

async function findLinkCode({ db, clock }, user, typed) {
  const issued = await db
    .selectFrom('linkCodes')
    .innerJoin('customers', 'customers.id', 'linkCodes.customerId')
    .select(['customerId', 'codeHash'])
    .where('oib', '=', user.oib)
    .where('expiresAt', '>', clock.now())
    .execute();
  for (const each of issued) if (await isPassword(each.codeHash, typed)) return each;
  return undefined;
}

/** Proves the user to be the code's customer, and links all of that customer's meters. */
export async function redeemLinkCode(ctx, { user, network }, typed) {
  const tryId = await countTry(ctx, 'link', { subject: user.id, caller: network });
  const linkCode = await findLinkCode(ctx, user, typed);
  if (!linkCode) throw wrongLinkCode();

  const { customerId } = linkCode;
  const linked = await write(ctx, async (ctx) => {
    await lockCustomer(ctx, customerId);
    const { numDeletedRows } = await ctx.db
      .deleteFrom('linkCodes')
      .where((eb) => eb.and(linkCode))
      .executeTakeFirst();
    if (!numDeletedRows) throw wrongLinkCode();
    await refundTry(ctx, tryId);
    await prove(ctx, user, customerId);
    const places = await contractsInOib(ctx, user).where('customers.id', '=', customerId).execute();
    for (const place of places) await addLink(ctx, user, place);
    return places;
  });
  return metersAt(ctx, user, linked);
}
