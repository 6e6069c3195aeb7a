import { forgetDeliveryChoice } from '../contracts/delivery.js';
import { write } from '../db/write.js';
import { queueMail } from '../mail/outbox.js';
import { sendMessages } from '../messages/send.js';
import { notFound } from '../refusal.js';
import { lockCustomer } from './places.js';
import { unlinkedNotice } from './texts.js';

const linksWithCode = ({ db }) =>
  db
    .selectFrom('links')
    .innerJoin('meteringPoints', 'meteringPoints.id', 'links.meteringPointId')
    .selectAll('links')
    .select('code');

const setProvenUser = ({ db }, customerId, provenUserId) =>
  db.updateTable('customers').set({ provenUserId }).where('id', '=', customerId).execute();

/** Ends links, with their guests and e-invoices, and tells each user in the app and by mail. */
async function endLinks(ctx, links, reason) {
  for (const link of links) {
    await forgetDeliveryChoice(ctx, link);
    await ctx.db.deleteFrom('links').where('id', '=', link.id).execute();
  }
  for (const userId of new Set(links.map((link) => link.userId))) {
    const codes = links.filter((link) => link.userId === userId).map(({ code }) => code);
    await sendMessages(ctx, [{ userId, kind: 'notice', ...unlinkedNotice(codes, reason) }]);
    await queueMail(ctx, 'unlinked', { userId, codes, reason }, { userId });
  }
}

/** Makes `user` the customer, in place of anyone else. Call it after `lockCustomer`. */
export async function prove(ctx, user, customerId) {
  const others = await linksWithCode(ctx)
    .where('customerId', '=', customerId)
    .where('userId', '!=', user.id)
    .execute();
  await endLinks(ctx, others, 'replaced');
  await setProvenUser(ctx, customerId, user.id);
}

/** For the back office. The user's proof goes too, or one tap would bring the meter back. */
export const releaseLink = (ctx, linkId) =>
  write(ctx, async (ctx) => {
    const link = await linksWithCode(ctx).where('links.id', '=', linkId).executeTakeFirst();
    if (!link) throw notFound();
    const customer = await lockCustomer(ctx, link.customerId);
    await endLinks(ctx, [link], 'released');
    if (customer.provenUserId === link.userId) await setProvenUser(ctx, customer.id, null);
    return link;
  });

/** Ends everything that rested on the customer's OIB. Call it after `lockCustomer`. */
export async function unlinkCustomer(ctx, customerId) {
  const links = await linksWithCode(ctx).where('customerId', '=', customerId).execute();
  await endLinks(ctx, links, 'released');
  await setProvenUser(ctx, customerId, null);
  await ctx.db.deleteFrom('linkCodes').where('customerId', '=', customerId).execute();
}
