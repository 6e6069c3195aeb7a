import { contractState } from '#rules/meters.js';
import { write } from '../db/write.js';
import { notFound } from '../refusal.js';
import { addLink, contractsInOib, lockCustomer, metersAt } from './places.js';

/** The newest contract at each place that is the proven user's, and that they have not linked. */
async function unlinkedPlaces(ctx, user) {
  const contracts = await contractsInOib(ctx, user)
    .where('provenUserId', '=', user.id)
    .where('own.id', 'is', null)
    .execute();
  const newest = new Map(contracts.toReversed().map((each) => [each.meteringPointId, each]));
  return [...newest.values()];
}

export async function offeredMeters(ctx, user) {
  const today = ctx.clock.today();
  return (await unlinkedPlaces(ctx, user)).map((contract) => {
    const { id, code, kind, address } = contract;
    return { id, code, kind, address, state: contractState(contract, today) };
  });
}

export async function linkOffered(ctx, user, ids) {
  const wanted = new Set(ids);
  const linked = await write(ctx, async (ctx) => {
    const places = (await unlinkedPlaces(ctx, user)).filter(({ id }) => wanted.has(id));
    if (places.length < wanted.size) throw notFound();
    for (const customerId of [...new Set(places.map((place) => place.customerId))].sort()) {
      const { provenUserId } = await lockCustomer(ctx, customerId);
      if (provenUserId !== user.id) throw notFound();
    }
    for (const place of places) await addLink(ctx, user, place);
    return places;
  });
  return metersAt(ctx, user, linked);
}
