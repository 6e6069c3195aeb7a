import { debtCents, nextDueBill, ownOpenBills } from '#rules/bills.js';
import { UNIT_OF_KIND } from '#rules/meters.js';
import { showBillSummary, withBillSummary } from '../bills/summaries.js';
import { countUnread } from '../messages/inbox.js';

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

function asMeters({ clock }, summarized) {
  const today = clock.today();
  return summarized.toSorted(byPlace).map((each) => showMeter(each, showBillSummary(each, today)));
}

/** Contracts from `contractsOf`, as the API's meters. */
export const showMeters = async (ctx, contracts) =>
  asMeters(ctx, await withBillSummary.addTo(ctx, contracts));

/** What Home shows. A caller that has the user's `contracts` already passes them. */
export async function overview(ctx, user, contracts) {
  const [summarized, unreadMessages] = await Promise.all([
    contracts ? withBillSummary.addTo(ctx, contracts) : withBillSummary.find(ctx, user.id),
    countUnread(ctx, user),
  ]);
  const meters = asMeters(ctx, summarized);
  return { meters, totalDebtCents: debtCents(ownOpenBills(meters)), unreadMessages };
}
