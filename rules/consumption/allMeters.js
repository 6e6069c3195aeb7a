import { UNIT_OF_KIND } from '../meters.js';
import { changeOf, totalOf } from './figures.js';
import { monthsEndingWith, slotsOfEach, timelineOf, YEAR_MONTHS } from './timeline.js';

/** A holder's newest contract at a metering point carries the entries of their earlier ones. */
function withoutRepeats(meters) {
  const newest = new Map();
  for (const meter of meters) {
    const key = meter.role === 'holder' ? meter.code : meter.id;
    const other = newest.get(key);
    if (!other || other.contract.startDate < meter.contract.startDate) newest.set(key, meter);
  }
  return [...newest.values()];
}

function addedUp(rows, months) {
  return months.map((month, index) => {
    const slots = rows.map((row) => row.slots[index]);
    const quantity = totalOf(slots);
    const isPartial = slots.some(({ entry }) => entry?.quality === 'partial');
    const entry = { month, quantity, quality: isPartial ? 'partial' : 'actual' };
    return { month, entry: quantity === null ? undefined : entry };
  });
}

function kindTotal(kind, meters, timelineFor) {
  const timelines = meters.map(timelineFor);
  const holdsAny = meters.some(({ role }) => role === 'holder');
  const counts = meters.map(({ role }) => role === 'holder' || !holdsAny);
  const lastMonths = timelines.filter((_, index) => counts[index]).map((each) => each.lastMonth);
  const months = monthsEndingWith(lastMonths.sort().at(-1), YEAR_MONTHS);

  const rows = slotsOfEach(timelines, months).map((slots, index) => {
    const figures = { total: totalOf(slots), change: changeOf(slots) };
    return { meter: meters[index], slots, isCounted: counts[index], ...figures };
  });
  const counted = rows.filter(({ isCounted }) => isCounted);
  const slots = addedUp(counted, months);
  return {
    kind,
    unit: UNIT_OF_KIND[kind],
    rows,
    slots,
    total: totalOf(slots),
    // Each meter is set against itself, so that a new meter does not read as a rise.
    change: changeOf(counted.flatMap((row) => row.slots)),
  };
}

/**
 * The last 12 months of each kind of energy, with a row for each meter. Followed meters are listed,
 * but count only where the user holds none of that kind. `entriesOf` gives a meter's entries.
 */
export function totalsByKind(meters, entriesOf, today) {
  const timelineFor = (meter) => timelineOf(meter.contract, entriesOf(meter), today);
  const distinct = withoutRepeats(meters);
  return Object.keys(UNIT_OF_KIND).flatMap((kind) => {
    const ofKind = distinct.filter((meter) => meter.kind === kind);
    return ofKind.length > 0 ? kindTotal(kind, ofKind, timelineFor) : [];
  });
}

/** Every meter's bills as `{ bill, meter }`, newest first. `billsOf` gives a meter's bills. */
export const allBills = (meters, billsOf) =>
  meters
    .flatMap((meter) =>
      billsOf(meter).map((bill) => ({ bill, meter, issued: Date.parse(bill.issuedAt) })),
    )
    .sort((a, b) => b.issued - a.issued);
