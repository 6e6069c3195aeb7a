import { sql } from 'kysely';
import { contractState } from '#rules/meters.js';
import { isAmong, param, prepared } from '../db/prepared.js';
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

/**
 * A subquery on `contracts`: the rows of `table` for that contract and for the same customer's
 * earlier ones there, which are called `earlier`. Only a holder may be shown the earlier ones.
 */
export const historyUpToContract = ({ db }, table) =>
  db
    .selectFrom('contracts as earlier')
    .innerJoin(table, `${table}.contractId`, 'earlier.id')
    .whereRef('earlier.customerId', '=', 'contracts.customerId')
    .whereRef('earlier.meteringPointId', '=', 'contracts.meteringPointId')
    .whereRef('earlier.startDate', '<=', 'contracts.startDate');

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

const grantedContracts = (db) =>
  db
    .selectFrom(grants(db, param('userId')))
    .innerJoin('contracts', 'contracts.id', 'grants.contractId')
    .innerJoin('meteringPoints', 'meteringPoints.id', 'contracts.meteringPointId')
    .select([
      'contracts.id',
      'role',
      'linkId',
      'customerId',
      'meteringPointId',
      'kind',
      'registers',
    ])
    .select(['startDate', 'endDate', 'transferredOn']);

/** Drops what a guest may no longer see, and a guest's view of a contract that they hold. */
function inForce(rows, today) {
  const held = new Set(rows.filter(({ role }) => role === 'holder').map(({ id }) => id));
  return rows
    .map((row) => Object.assign(row, { state: contractState(row, today) }))
    .filter(({ id, role, state }) => role === 'holder' || (state === 'active' && !held.has(id)));
}

/**
 * Finds the contracts that a user holds or follows, each with the user's `role` and its `state`
 * today: `all` of them, `one` by its id, or those `at` some metering points. Each of `details` is
 * `(ctx) => columns`, of `contracts` and `meteringPoints` or subqueries on them, such as for the
 * bills, which then come in the same one trip to the database.
 */
export function contractFinder(...details) {
  function finder(narrow) {
    const select = prepared((ctx) =>
      narrow(grantedContracts(ctx.db).select(details.flatMap((columns) => columns(ctx))), ctx),
    );
    return async (ctx, user, wanted) =>
      inForce(await select(ctx, { userId: user.id, wanted }), ctx.clock.today());
  }
  return {
    all: finder((query) => query),
    one: finder((query) => query.where('grants.contractId', '=', param('wanted'))),
    at: finder((query, ctx) => query.where(isAmong(ctx, 'contracts.meteringPointId', 'wanted'))),
  };
}

export const plainContracts = contractFinder();

/**
 * The one place that decides what a user may do with a contract, which it answers.
 * - `view`: the holder or a guest
 * - `viewAsHolder`: the holder, for what guests never see
 * - `change`: the holder, while the contract is active
 */
export async function authorize(ctx, user, contractId, action, finder = plainContracts) {
  const [contract] = contractId ? await finder.one(ctx, user, contractId) : [];
  if (!contract) throw notFound();
  if (action !== 'view' && contract.role !== 'holder') throw readOnly();
  if (action === 'change' && contract.state !== 'active') throw inactive();
  return contract;
}
