import { forgetAddress } from '../../accounts/forget.js';
import { forgetDeliveryChoice } from '../../contracts/delivery.js';
import { lock } from '../../db/write.js';
import { groupBy } from '../../groupBy.js';
import { forgetTries } from '../../limits/tally.js';
import { queueMail } from '../../mail/outbox.js';
import { Refusal } from '../../refusal.js';
import { id } from '../fields.js';
import { listing } from '../listing.js';

const notAsked = () =>
  new Refusal(404, 'not_found', {
    en: 'No user with this id is waiting to be deleted',
    hr: 'Nijedan korisnik s ovim identifikatorom ne čeka brisanje',
  });

const waitingUsers = ({ db }) =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'fullName', 'language', 'deletionRequestedAt as requestedAt'])
    .where('deletionRequestedAt', 'is not', null);

async function withCustomerNumbers(users, { db }) {
  const ids = users.map(({ id }) => id);
  const links = await db
    .selectFrom('links')
    .innerJoin('customers', 'customers.id', 'links.customerId')
    .select(['userId', 'number'])
    .distinct()
    .where('userId', 'in', ids)
    .orderBy('number')
    .execute();
  const linksOf = groupBy(links, ({ userId }) => userId);
  return users.map((user) => ({
    ...user,
    customerNumbers: linksOf.get(user.id)?.map(({ number }) => number) ?? [],
  }));
}

/** Foreign keys take what belongs to the user with them. The supplier's records stay. */
async function eraseUser(ctx, { id }) {
  const { db } = ctx;
  await lock(ctx, `deletion ${id}`);
  const user = await waitingUsers(ctx).where('id', '=', id).executeTakeFirst();
  if (!user) throw notAsked();

  const links = await db.selectFrom('links').selectAll().where('userId', '=', id).execute();
  for (const link of links) await forgetDeliveryChoice(ctx, link);
  await db.deleteFrom('guests').where('inviteEmail', '=', user.email).execute();
  await forgetAddress(ctx, user.email);
  // What they tried may name other people, such as those whom they invited.
  await forgetTries(ctx, { caller: id });
  await db.deleteFrom('users').where('id', '=', id).execute();
  await queueMail(ctx, 'profileDeleted', { to: user.email, language: user.language });
  return { id, state: 'deleted' };
}

export const deletionActions = [
  ...listing({
    name: 'deletions',
    about: 'the users who asked to be deleted',
    table: 'users',
    time: 'deletionRequestedAt',
    query: waitingUsers,
    show: withCustomerNumbers,
    columns: 'id requestedAt email fullName customerNumbers',
  }),
  {
    command: 'deletions complete <id>',
    route: 'POST /deletions/:id/complete',
    summary: 'Erase a user who asked for it, keeping the billing records',
    input: { id: id("the user's id") },
    run: eraseUser,
  },
];
