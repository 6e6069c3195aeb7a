import { billStatus } from '#rules/bills.js';
import { groupBy } from '../groupBy.js';
import { newestFirst } from './summaries.js';

const RECENT_BILLS = 36;

/** For each contract id, its bills with their payments, newest first. */
export async function billsOf({ db, clock }, contractIds) {
  if (contractIds.length === 0) return new Map();
  const rows = await newestFirst(
    db
      .selectFrom('bills')
      .leftJoin('payments', 'payments.billId', 'bills.id')
      .selectAll('bills')
      .select(['payments.amountCents as paymentCents', 'paidAt'])
      .where('contractId', 'in', contractIds),
  )
    .orderBy('paidAt')
    .orderBy('payments.id')
    .execute();

  const today = clock.today();
  const bills = [...groupBy(rows, ({ id }) => id).values()].map((joined) => {
    const { contractId, pdfFileId, paymentCents, paidAt, ...bill } = joined[0];
    const payments = joined
      .filter((row) => row.paidAt)
      .map((row) => ({ amountCents: row.paymentCents, paidAt: row.paidAt }));
    return { ...bill, meterId: contractId, status: billStatus(bill, today), payments };
  });
  return groupBy(bills, ({ meterId }) => meterId);
}

/** What a phone keeps of one contract's bills: the newest ones, and every open one. */
export function recentBills(bills = []) {
  const kept = bills.filter((bill, index) => index < RECENT_BILLS || bill.status !== 'paid');
  return { bills: kept, hasOlderBills: kept.length < bills.length };
}

/** The day of the newest payment that the supplier has published for anyone. */
export async function paymentsRecordedThrough({ db, clock }) {
  const { day } = await db
    .selectFrom('payments')
    .select((eb) => eb.fn.max('paidAt').as('day'))
    .where('paidAt', '<=', clock.today())
    .executeTakeFirst();
  return day;
}
