import { sql } from 'kysely';
import { billStatus } from '#rules/bills.js';
import { packRows, unpackRows } from '../db/packed.js';

export const isOpen = (eb) => eb('paidCents', '<', eb.ref('amountCents'));

const billsOfContract = ({ db }) =>
  db.selectFrom('bills').whereRef('contractId', '=', 'contracts.id');

/** A subquery, for a query on `contracts`. */
export const billsNewestFirst = (ctx) =>
  billsOfContract(ctx).orderBy('issuedAt', 'desc').orderBy('bills.number', 'desc');

const FIELDS = ['id', 'amountCents', 'paidCents', 'dueDate'];

export function billSummaryColumns(ctx) {
  const last = billsNewestFirst(ctx).limit(sql.lit(1));
  const open = billsOfContract(ctx).where(isOpen).orderBy('dueDate').orderBy('id');
  return [packRows(ctx, last, FIELDS).as('lastBill'), packRows(ctx, open, FIELDS).as('openBills')];
}

/** All that Home and reminders need of the bills of a contract with `billSummaryColumns`. */
export function showBillSummary({ lastBill, openBills }, today) {
  const show = (bills) =>
    unpackRows(bills).map((bill) => Object.assign(bill, { status: billStatus(bill, today) }));
  return { lastBill: show(lastBill)[0] ?? null, openBills: show(openBills) };
}
