import { sql } from 'kysely';
import { billStatus } from '#rules/bills.js';
import { jsonList, jsonObject } from '../db/json.js';
import { contractDetail } from '../meters/detail.js';

export const NEWEST_FIRST = ['issuedAt', 'number'].map((column) => sql`${sql.ref(column)} desc`);

export const isOpen = (eb) => eb('paidCents', '<', eb.ref('amountCents'));

/** A subquery, for a query on `contracts`. */
export const billsOfContract = ({ db }) =>
  db.selectFrom('bills').whereRef('contractId', '=', 'contracts.id');

const FIELDS = ['id', 'amountCents', 'paidCents', 'dueDate'];

export const withBillSummary = contractDetail((ctx) => {
  const last = billsOfContract(ctx)
    .select(jsonObject(ctx, FIELDS).as('bill'))
    .orderBy(sql.join(NEWEST_FIRST))
    .limit(sql.lit(1));
  const open = jsonList(ctx, billsOfContract(ctx).where(isOpen), FIELDS, ['dueDate', 'id']);
  return [last.as('lastBill'), open.as('openBills')];
});

/** All that Home and reminders need of the bills of a contract from `withBillSummary`. */
export function showBillSummary({ lastBill, openBills }, today) {
  const show = (bill) => Object.assign(bill, { status: billStatus(bill, today) });
  return {
    lastBill: lastBill && show(JSON.parse(lastBill)),
    openBills: JSON.parse(openBills).map(show),
  };
}
