import { billStatus } from '#rules/bills.js';
import { jsonList } from '../db/json.js';
import { param, prepared } from '../db/prepared.js';
import { authorize } from '../meters/access.js';
import { contractDetail } from '../meters/detail.js';
import { billsOfContract, NEWEST_FIRST } from './summaries.js';

const RECENT_BILLS = 36;

const FIELDS = [
  ...['id', 'number', 'periodFrom', 'periodTo', 'issuedAt', 'dueDate'],
  ...['amountCents', 'paidCents', 'iban', 'model', 'reference'],
];

const withBills = contractDetail((ctx) => {
  const ofBill = ctx.db.selectFrom('payments').whereRef('billId', '=', 'bills.id');
  const payments = jsonList(ctx, ofBill, ['amountCents', 'paidAt'], ['paidAt', 'id']);
  const fields = [...FIELDS, ['payments', payments]];
  return [jsonList(ctx, billsOfContract(ctx), fields, NEWEST_FIRST).as('bills')];
});

const showBills = ({ id, bills }, today) =>
  JSON.parse(bills).map((bill) =>
    Object.assign(bill, { meterId: id, status: billStatus(bill, today) }),
  );

/** For each contract id, its bills with their payments, newest first. */
export async function billsOf(ctx, contractIds) {
  const today = ctx.clock.today();
  const contracts = contractIds.map((id) => ({ id }));
  const detailed = await withBills.addTo(ctx, contracts);
  return new Map(detailed.map((contract) => [contract.id, showBills(contract, today)]));
}

export const viewBills = async (ctx, user, contractId) =>
  showBills(await authorize(ctx, user, contractId, 'view', withBills.find), ctx.clock.today());

/** What a phone keeps of one contract's bills: the newest ones, and every open one. */
export function recentBills(bills = []) {
  const kept = bills.filter((bill, index) => index < RECENT_BILLS || bill.status !== 'paid');
  return { bills: kept, hasOlderBills: kept.length < bills.length };
}

const selectNewestPayment = prepared(({ db }) =>
  db
    .selectFrom('payments')
    .select((eb) => eb.fn.max('paidAt').as('day'))
    .where('paidAt', '<=', param('today')),
);

/** The day of the newest payment that the supplier has published for anyone. */
export async function paymentsRecordedThrough(ctx) {
  const [{ day }] = await selectNewestPayment(ctx, { today: ctx.clock.today() });
  return day;
}
