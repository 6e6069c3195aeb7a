import { randomUUID } from 'node:crypto';
import { lock } from '../db/write.js';
import { meterFinder, showMeters } from '../meters/overview.js';

// A place is one customer at one metering point, `{ customerId, meteringPointId }`: what is linked.

/** The contracts of the customers who have this user's OIB, newest first, to be narrowed. */
export const contractsInOib = ({ db }, user) =>
  db
    .selectFrom('customers')
    .innerJoin('contracts', 'contracts.customerId', 'customers.id')
    .innerJoin('meteringPoints', 'meteringPoints.id', 'contracts.meteringPointId')
    .leftJoin('links as own', (join) =>
      join.onRef('own.meteringPointId', '=', 'meteringPoints.id').on('own.userId', '=', user.id),
    )
    .select(['contracts.id', 'contracts.customerId', 'contracts.meteringPointId'])
    .select(['code', 'kind', 'address', 'endDate', 'transferredOn', 'own.id as ownLinkId'])
    .where('customers.oib', '=', user.oib)
    .orderBy('startDate', 'desc');

/** Makes changes to who holds a customer's meters take turns, and answers the customer. */
export async function lockCustomer(ctx, id) {
  await lock(ctx, `customer ${id}`);
  return ctx.db.selectFrom('customers').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Answers false if the place is linked already, by this user or another. */
export async function addLink({ db, clock }, user, { customerId, meteringPointId }) {
  const link = { id: randomUUID(), userId: user.id, customerId, meteringPointId };
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('links')
    .values({ ...link, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows > 0;
}

/** The API's meters at these places. At each, the newest contract comes first. */
export async function metersAt(ctx, user, places) {
  const points = places.map(({ meteringPointId }) => meteringPointId);
  const contracts = await meterFinder.at(ctx, user, points);
  const held = contracts.filter(({ role }) => role === 'holder');
  return showMeters(held, ctx.clock.today());
}
