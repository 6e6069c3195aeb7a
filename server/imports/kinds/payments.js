import { sql } from 'kysely';
import { identifier } from '../read/cells.js';
import { day } from '../read/dates.js';
import { money } from '../read/numbers.js';
import { applyChanges, countChanges, findChanges } from '../stage/changes.js';
import { check, checkZeros } from '../stage/checks.js';
import { UNKNOWN_BILL, withBills } from '../stage/references.js';

const TARGET = {
  table: 'payments',
  changes: 'changedPayments',
  key: ['id'],
  updated: ['billId', 'amountCents', 'paidAt'],
  noted: ['place', 'stored.billId as formerBillId'],
};

/** Adds up again each bill that gained or lost a payment, or had one corrected. */
function updatePaidCents({ db }) {
  const changes = db.selectFrom(TARGET.changes);
  const touched = changes.select('billId').union(changes.select('formerBillId'));
  const sums = db
    .selectFrom(touched.as('touched'))
    .leftJoin('payments', 'payments.billId', 'touched.billId')
    .select(['touched.billId', sql`coalesce(sum(amount_cents), 0)`.as('cents')])
    .groupBy('touched.billId');
  return db
    .updateTable('bills')
    .from(sums.as('sums'))
    .set({ paidCents: sql.ref('sums.cents') })
    .whereRef('bills.id', '=', 'sums.billId')
    .execute();
}

export const payments = {
  staged: 'stagedPayments',
  key: ['paymentId'],
  subject: 'payment',
  columns: { paymentId: identifier, billNumber: identifier, amount: money, paidAt: day },

  async plan(ctx) {
    const rows = await withBills(ctx, this);
    await check(ctx, rows.select('billNumber'), [UNKNOWN_BILL]);
    const wanted = rows.select([
      'paymentId as id',
      'named.id as billId',
      'amount as amountCents',
      'paidAt',
      'place',
    ]);
    await findChanges(ctx, TARGET, wanted);
    await checkZeros(ctx, TARGET, { column: 'paymentId', alike: ['billId'] });
    return countChanges(ctx, TARGET);
  },

  async merge(ctx) {
    await applyChanges(ctx, TARGET);
    await updatePaidCents(ctx);
  },
};
