import { debtCents, nextDueBill, ownOpenBills } from '#rules/bills.js';
import { UNIT_OF_KIND } from '#rules/meters.js';
import { billSummaryColumns, showBillSummary } from '../bills/summaries.js';
import { countUnread } from '../messages/inbox.js';
import { contractFinder } from './access.js';

export const meterColumns = (ctx) => [
  ...['number', 'tariff', 'delivery', 'chosenDelivery', 'deliveryEmail', 'code', 'address'],
  ctx.db
    .selectFrom('customers')
    .select('fullName')
    .whereRef('customers.id', '=', 'contracts.customerId')
    .as('holderName'),
  ...billSummaryColumns(ctx),
];

export const meterFinder = contractFinder(meterColumns);

function showContract(contract) {
  const { id, number, tariff, startDate, state, role } = contract;
  const delivery = contract.chosenDelivery ?? contract.delivery;
  return {
    id,
    number,
    tariff,
    startDate,
    endDate: contract.transferredOn ?? contract.endDate,
    state,
    delivery,
    deliveryEmail: role === 'holder' && delivery === 'email' ? contract.deliveryEmail : null,
  };
}

function showMeter(contract, { lastBill, openBills }) {
  const { id, code, kind, registers, address, role, holderName } = contract;
  return {
    id,
    code,
    kind,
    unit: UNIT_OF_KIND[kind],
    registers,
    address,
    role,
    holderName,
    contract: showContract(contract),
    lastBill,
    openBills,
    nextDueDate: nextDueBill(openBills)?.dueDate ?? null,
  };
}

const collator = new Intl.Collator('hr', { numeric: true });

/** Own before followed, then by address, with electricity first and the newest contract first. */
const byPlace = (a, b) =>
  collator.compare(b.role, a.role) ||
  collator.compare(a.address, b.address) ||
  collator.compare(a.kind, b.kind) ||
  collator.compare(a.code, b.code) ||
  collator.compare(b.startDate, a.startDate);

/** Contracts with `meterColumns`, as the API's meters. */
export const showMeters = (contracts, today) =>
  contracts.toSorted(byPlace).map((each) => showMeter(each, showBillSummary(each, today)));

export function showOverview(contracts, unreadMessages, today) {
  const meters = showMeters(contracts, today);
  return { meters, totalDebtCents: debtCents(ownOpenBills(meters)), unreadMessages };
}

/** What Home shows. */
export async function overview(ctx, user) {
  const [contracts, unreadMessages] = await Promise.all([
    meterFinder.all(ctx, user),
    countUnread(ctx, user),
  ]);
  return showOverview(contracts, unreadMessages, ctx.clock.today());
}
