import { yearOf } from '../calendar.js';
import { changeOf, isWhole, sum } from './figures.js';
import { monthsOfYear, slotsOf, yearBefore } from './timeline.js';

/** The same month's latest whole quantity. In January, last December may not be published yet. */
function usualQuantity({ entries }, month) {
  const earlier = [yearBefore(month), yearBefore(yearBefore(month))];
  return earlier.map((each) => entries.get(each)).find(isWhole)?.quantity;
}

/**
 * An estimate of this year's total: the whole months so far, plus the usual quantity of each other
 * month. Those are scaled by the year's change so far, taken as a share of the whole usual year,
 * so that a few small summer months of gas cannot swing the winter.
 *
 * Null when the contract ends before the year does, or a month to estimate has no history.
 */
export function forecastOf(contract, timeline, today) {
  const year = yearOf(today);
  const endsEarly = contract.endDate && contract.endDate < `${year}-12-31`;
  if (contract.state === 'inactive' || endsEarly) return null;

  const slots = slotsOf(timeline, monthsOfYear(year));
  const known = slots.filter(({ entry }) => isWhole(entry));
  const open = slots.filter(({ entry }) => !isWhole(entry));
  const usual = open.map(({ month }) => usualQuantity(timeline, month));
  if (usual.includes(undefined)) return null;

  const { before, difference } = changeOf(known) ?? { before: 0, difference: 0 };
  const usualYear = before + sum(usual);
  const scale = usualYear > 0 ? 1 + difference / usualYear : 1;
  const expected = open.map(({ entry }, i) => Math.max(entry?.quantity ?? 0, usual[i] * scale));
  const soFar = sum(known.map(({ entry }) => entry.quantity));
  return { year, total: sum([soFar, ...expected]), soFar, knownMonths: known.length };
}
