import { daysBetween, daysInMonth, firstDayOf, lastDayOf } from '../calendar.js';
import { fromThousandths, toThousandths } from '../quantity.js';

export const sum = (quantities) =>
  fromThousandths(quantities.reduce((total, quantity) => total + toThousandths(quantity), 0));

export const isWhole = (entry) => entry !== undefined && entry.quality !== 'partial';

export const entriesIn = (slots) => slots.map(({ entry }) => entry).filter(Boolean);

/** The sum of the bars, partial ones too, or null when no month has the figure. */
export function totalOf(slots, figure = 'quantity') {
  const values = entriesIn(slots)
    .map((entry) => entry[figure])
    .filter((value) => value !== undefined);
  return values.length > 0 ? sum(values) : null;
}

/**
 * Like against like: only months that are whole in both years count. Null when there are none.
 * `percent` is null when the earlier figure gives nothing to take a share of.
 */
export function changeOf(slots) {
  const pairs = slots.filter(({ entry, earlier }) => isWhole(entry) && isWhole(earlier));
  if (pairs.length === 0) return null;
  const now = sum(pairs.map(({ entry }) => entry.quantity));
  const before = sum(pairs.map(({ earlier }) => earlier.quantity));
  const difference = sum([now, -before]);
  const percent = before > 0 ? (difference / before) * 100 : null;
  return { months: pairs.length, now, before, difference, percent };
}

/** Average, highest and lowest of the whole months; the latest wins a tie. Null without any. */
export function recordsOf(slots) {
  const whole = entriesIn(slots).filter(isWhole);
  if (whole.length === 0) return null;
  return {
    months: whole.length,
    average: sum(whole.map(({ quantity }) => quantity)) / whole.length,
    highest: whole.reduce((best, entry) => (entry.quantity >= best.quantity ? entry : best)),
    lowest: whole.reduce((best, entry) => (entry.quantity <= best.quantity ? entry : best)),
  };
}

export const dailyAverage = (entry) =>
  isWhole(entry) ? entry.quantity / daysInMonth(entry.month) : null;

export const isSplit = (entry) => entry?.high !== undefined && entry.low !== undefined;

/** The low tariff's share in per cent, over the months that are split by tariff. */
export function lowTariffShare(entries) {
  const split = entries.filter(isSplit);
  const total = sum(split.map(({ quantity }) => quantity));
  return total > 0 ? (sum(split.map(({ low }) => low)) / total) * 100 : null;
}

/**
 * The bill that covers most days of a month. A monthly bill wins over a half-yearly settlement
 * that covers it too. `bills` are newest first, so a reissued bill wins over the one it replaces.
 */
export function billCovering(bills, month) {
  const [first, last] = [firstDayOf(month), lastDayOf(month)];
  const daysInside = ({ periodFrom, periodTo }) =>
    daysBetween(periodFrom > first ? periodFrom : first, periodTo < last ? periodTo : last);
  const length = ({ periodFrom, periodTo }) => daysBetween(periodFrom, periodTo);
  return bills
    .filter(({ periodFrom, periodTo }) => periodFrom <= last && periodTo >= first)
    .sort((a, b) => daysInside(b) - daysInside(a) || length(a) - length(b))[0];
}
