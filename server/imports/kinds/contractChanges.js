import { sql } from 'kysely';
import { findChanges, insertNew, updateChanged } from '../stage/changes.js';
import { checkZeros } from '../stage/checks.js';

const keptIfMissing = (column) =>
  sql`nullif(coalesce(${sql.ref(`wanted.${column}`)}, ${sql.ref(`stored.${column}`)}), '')`;

const CUSTOMERS = {
  table: 'customers',
  changes: 'changedCustomers',
  key: ['numberKey'],
  inserted: ['id', 'number', 'oib'],
  updated: ['fullName', 'email', 'residentialAddress'],
  merged: {
    email: keptIfMissing('email'),
    residentialAddress: keptIfMissing('residentialAddress'),
  },
};

const POINTS = {
  table: 'meteringPoints',
  changes: 'changedPoints',
  key: ['code'],
  inserted: ['id', 'codeKey', 'kind'],
  updated: ['registers', 'address'],
};

const CONTRACTS = {
  table: 'contracts',
  changes: 'changedContracts',
  key: ['number'],
  inserted: ['id', 'customerId', 'meteringPointId'],
  updated: ['tariff', 'startDate', 'endDate', 'delivery'],
  merged: {
    endDate: keptIfMissing('endDate'),
    delivery: sql`coalesce(wanted.delivery, stored.delivery, 'post')`,
  },
  noted: ['place', 'kind'],
};

/** Each customer once, with whatever any of their rows fills in. */
function wantedCustomers(db, staged) {
  const ofAnyRow = (column) =>
    sql`max(${sql.ref(column)}) over (partition by number_key)`.as(column);
  const rows = db
    .selectFrom(staged)
    .select(['numberKey', 'customerId as id', 'customerNumber as number', 'oib', 'fullName'])
    .select([ofAnyRow('email'), ofAnyRow('residentialAddress')])
    .select(sql`row_number() over (partition by number_key order by place)`.as('rank'));
  return db
    .selectFrom(rows.as('ranked'))
    .selectAll()
    .where(sql`rank = 1`);
}

/** Each metering point once, as its newest contract describes it. That may be a stored one. */
function wantedPoints(db, staged) {
  const newestFirst = sql`order by start_date desc, contract_number desc`;
  const rows = db
    .selectFrom(staged)
    .select(['meterCode as code', 'pointId as id', 'codeKey', 'kind', 'registers', 'address'])
    .select(['contractNumber', 'startDate'])
    .select(sql`row_number() over (partition by meter_code ${newestFirst})`.as('rank'));
  const newerContracts = db
    .selectFrom('meteringPoints')
    .innerJoin('contracts', 'contracts.meteringPointId', 'meteringPoints.id')
    .select('contracts.id')
    .whereRef('meteringPoints.code', '=', 'ranked.code')
    .whereRef('contracts.number', '<>', 'ranked.contractNumber')
    .whereRef('contracts.startDate', '>', 'ranked.startDate');
  return db
    .selectFrom(rows.as('ranked'))
    .selectAll()
    .where(sql`rank = 1`)
    .where((eb) => eb.not(eb.exists(newerContracts)));
}

const withChangedOwners = (db, staged) =>
  db
    .selectFrom(`${staged} as staged`)
    .leftJoin(CUSTOMERS.changes, 'changedCustomers.numberKey', 'staged.numberKey')
    .leftJoin(POINTS.changes, 'changedPoints.code', 'staged.meterCode');

const wantedContracts = (db, staged) =>
  withChangedOwners(db, staged)
    .leftJoin('customers', 'customers.numberKey', 'staged.numberKey')
    .leftJoin('meteringPoints', 'meteringPoints.code', 'staged.meterCode')
    .select(['contractNumber as number', 'staged.id', 'staged.kind', 'place', ...CONTRACTS.updated])
    .select(db.fn.coalesce('customers.id', 'changedCustomers.id').as('customerId'))
    .select(db.fn.coalesce('meteringPoints.id', 'changedPoints.id').as('meteringPointId'));

/** A row counts as changed when its contract, its customer or its metering point does. */
export async function planContracts(ctx, staged) {
  const { db } = ctx;
  await findChanges(ctx, CUSTOMERS, wantedCustomers(db, staged));
  await findChanges(ctx, POINTS, wantedPoints(db, staged));
  await findChanges(ctx, CONTRACTS, wantedContracts(db, staged));
  await checkZeros(ctx, CONTRACTS, { column: 'contractNumber', alike: ['customerId'] });

  const anyChange = db.fn.coalesce(
    'changedContracts.id',
    'changedCustomers.id',
    'changedPoints.id',
  );
  const [{ all, added }] = await withChangedOwners(db, staged)
    .leftJoin(CONTRACTS.changes, 'changedContracts.number', 'staged.contractNumber')
    .select(db.fn.count(anyChange).as('all'))
    .select(db.fn.countAll().filterWhere(sql.ref('changedContracts.isNew')).as('added'))
    .execute();
  return { added, changed: all - added };
}

const TARGETS = [CUSTOMERS, POINTS, CONTRACTS];

export async function addContracts(ctx) {
  for (const target of TARGETS) await insertNew(ctx, target);
}

export async function updateContracts(ctx) {
  for (const target of TARGETS) await updateChanged(ctx, target);
}
