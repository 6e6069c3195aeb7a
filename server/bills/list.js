import { sql } from 'kysely';
import { billStatus } from '#rules/bills.js';
import { packRows, unpackRows } from '../db/packed.js';
import { authorize, contractFinder } from '../meters/access.js';
import { oldestFirst } from './payments.js';
import { billsNewestFirst } from './summaries.js';

const RECENT_BILLS = 36;

const FIELDS = [
  ...['number', 'periodFrom', 'periodTo', 'issuedAt', 'dueDate'],
  ...['paidCents', 'iban', 'model', 'reference', 'paidAt'],
  ['id', sql.ref('bills.id')],
  ['amountCents', sql.ref('bills.amountCents')],
  ['paymentCents', sql.ref('payments.amountCents')],
];

/** A row for each payment, and one for a bill that has none. */
export function billColumns(ctx) {
  const rows = billsNewestFirst(ctx).leftJoin('payments', 'payments.billId', 'bills.id');
  return [packRows(ctx, rows, FIELDS).as('bills')];
}

const showBill = (row, meterId, today) => ({
  id: row.id,
  meterId,
  number: row.number,
  periodFrom: row.periodFrom,
  periodTo: row.periodTo,
  issuedAt: row.issuedAt,
  dueDate: row.dueDate,
  amountCents: row.amountCents,
  paidCents: row.paidCents,
  status: billStatus(row, today),
  iban: row.iban,
  model: row.model,
  reference: row.reference,
  payments: [],
});

/** The bills of a contract with `billColumns`, newest first. */
function showBills(contract, today) {
  const bills = [];
  for (const row of unpackRows(contract.bills)) {
    if (row.id !== bills.at(-1)?.id) bills.push(showBill(row, contract.id, today));
    const { paymentCents: amountCents, paidAt } = row;
    if (paidAt) bills.at(-1).payments.push({ amountCents, paidAt });
  }
  for (const { payments } of bills) payments.sort(oldestFirst);
  return bills;
}

const withBills = contractFinder(billColumns);

export const viewBills = async (ctx, user, contractId) =>
  showBills(await authorize(ctx, user, contractId, 'view', withBills), ctx.clock.today());

/** What a phone keeps of a contract's bills: the newest ones, and every open one. */
export function recentBills(contract, today) {
  const bills = showBills(contract, today);
  const kept = bills.filter((bill, index) => index < RECENT_BILLS || bill.status !== 'paid');
  return { bills: kept, hasOlderBills: kept.length < bills.length };
}
