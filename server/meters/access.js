import { sql } from 'kysely';
import { contractState } from '#rules/meters.js';
import { notFound, Refusal } from '../refusal.js';

const readOnly = () =>
  new Refusal(403, 'guest_read_only', {
    en: 'Guests can only view this contract',
    hr: 'Gosti mogu samo pregledavati ovaj ugovor',
  });

const inactive = () =>
  new Refusal(403, 'contract_inactive', {
    en: 'This contract has ended, so nothing on it can be changed',
    hr: 'Ovaj je ugovor završio pa se na njemu ništa ne može mijenjati',
  });

/** Joins `links` to the contracts that they give. */
export const linkGivesContract = (join) =>
  join
    .onRef('contracts.customerId', '=', 'links.customerId')
    .onRef('contracts.meteringPointId', '=', 'links.meteringPointId');

function grants(db, userId) {
  const held = db
    .selectFrom('links')
    .innerJoin('contracts', linkGivesContract)
    .select(['contracts.id as contractId', 'links.id as linkId', sql.lit('holder').as('role')])
    .where('links.userId', '=', userId);
  const followed = db
    .selectFrom('guests')
    .select(['contractId', 'linkId', sql.lit('guest').as('role')])
    .where('guestUserId', '=', userId)
    .where('state', '=', 'active');
  return held.unionAll(followed).as('grants');
}

/**
 * The contracts that a user holds or follows, each with its metering point, the user's `role`
 * and its `state` today. Pass `contractId` to ask about one.
 */
export async function contractsOf({ db, clock }, userId, contractId) {
  const rows = await db
    .selectFrom(grants(db, userId))
    .innerJoin('contracts', 'contracts.id', 'grants.contractId')
    .innerJoin('meteringPoints', 'meteringPoints.id', 'contracts.meteringPointId')
    .innerJoin('customers', 'customers.id', 'contracts.customerId')
    .selectAll('contracts')
    .select(['role', 'linkId', 'code', 'kind', 'registers', 'address', 'fullName as holderName'])
    .select('customers.email as customerEmail')
    .$if(Boolean(contractId), (query) => query.where('grants.contractId', '=', contractId))
    .execute();

  const today = clock.today();
  const held = new Set(rows.filter(({ role }) => role === 'holder').map(({ id }) => id));
  return rows
    .map((row) => ({ ...row, state: contractState(row, today) }))
    .filter(({ id, role, state }) => role === 'holder' || (state === 'active' && !held.has(id)));
}

/**
 * The one place that decides what a user may do with a contract, which it answers.
 * - `view`: the holder or a guest
 * - `viewAsHolder`: the holder, for what guests never see
 * - `change`: the holder, while the contract is active
 */
export async function authorize(ctx, user, contractId, action) {
  const [contract] = contractId ? await contractsOf(ctx, user.id, contractId) : [];
  if (!contract) throw notFound();
  if (action !== 'view' && contract.role !== 'holder') throw readOnly();
  if (action === 'change' && contract.state !== 'active') throw inactive();
  return contract;
}
