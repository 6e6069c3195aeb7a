import { sql } from 'kysely';
import { quoted } from '../problems.js';
import { check, checkAgreement } from '../stage/checks.js';

const CUSTOMER = { key: ['numberKey'], subject: 'customer number' };

/** What rows of one customer or one meter have to agree on. */
const AGREEMENTS = [
  { ...CUSTOMER, columns: ['oib', 'fullName'] },
  { ...CUSTOMER, columns: ['email'], filled: 'email' },
  { ...CUSTOMER, columns: ['residentialAddress'], filled: 'residentialAddress' },
  { key: ['meterCode'], subject: 'meter code', columns: ['kind'] },
];

const cannotMove = (row, owner) =>
  `Contract ${quoted(row.contractNumber)} belongs to ${owner}, and cannot move. ` +
  'End it, and give the new contract a number of its own.';

// Any of these would show one person's bills to another.
const RULES = [
  {
    column: 'customerNumber',
    when: sql`holder.number_key <> staged.number_key`,
    reason: (row) => cannotMove(row, `customer ${quoted(row.holderNumber)}`),
  },
  {
    column: 'meterCode',
    when: sql`held.code <> staged.meter_code`,
    reason: (row) => cannotMove(row, `meter ${quoted(row.heldCode)}`),
  },
  {
    column: 'oib',
    when: sql`customers.oib <> staged.oib`,
    reason: (row) =>
      `Customer ${quoted(row.customerNumber)} is stored with another OIB. ` +
      'If that one is wrong, use `office customers correct-oib`. ' +
      'Another person needs a customer number of their own.',
  },
  {
    column: 'kind',
    when: sql`meter.kind <> staged.kind`,
    reason: (row) => `Meter ${quoted(row.meterCode)} is stored as one for ${row.kind}`,
  },
];

export async function checkContracts(ctx, staged) {
  for (const agreement of AGREEMENTS) await checkAgreement(ctx, staged, agreement);
  const withStored = ctx.db
    .selectFrom(`${staged} as staged`)
    .leftJoin('contracts', 'contracts.number', 'staged.contractNumber')
    .leftJoin('customers as holder', 'holder.id', 'contracts.customerId')
    .leftJoin('meteringPoints as held', 'held.id', 'contracts.meteringPointId')
    .leftJoin('customers', 'customers.numberKey', 'staged.numberKey')
    .leftJoin('meteringPoints as meter', 'meter.code', 'staged.meterCode')
    .select(['contractNumber', 'customerNumber', 'meterCode', 'meter.kind'])
    .select(['holder.number as holderNumber', 'held.code as heldCode']);
  await check(ctx, withStored, RULES);
}
