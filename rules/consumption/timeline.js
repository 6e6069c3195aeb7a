import { addMonths, firstDayOf, lastDayOf, monthOf, yearOf } from '../calendar.js';

// A timeline is `{ lastMonth, entries }`: where a meter's chart ends, and its entries by month.
// A slot is one month of it beside the same month a year earlier. Figures are made from slots.

export const CHART_MONTHS = 24;
export const YEAR_MONTHS = 12;

function lastMonthOf(contract, entries, thisMonth) {
  if (contract.state === 'inactive') {
    const finalMonth = monthOf(contract.endDate);
    return finalMonth < thisMonth ? finalMonth : thisMonth;
  }
  return entries.some(({ month }) => month === thisMonth) ? thisMonth : addMonths(thisMonth, -1);
}

/** Months that cannot be whole, whatever the supplier calls them. */
function cutShort({ startDate, endDate, state }, entries, thisMonth) {
  const months = [thisMonth];
  const firstMonth = monthOf(startDate);
  // With earlier entries, the holder's previous contract covers the rest of the first month.
  if (entries[0]?.month === firstMonth && startDate > firstDayOf(firstMonth)) {
    months.push(firstMonth);
  }
  if (state === 'inactive' && endDate < lastDayOf(monthOf(endDate))) months.push(monthOf(endDate));
  return months;
}

/** `entries` are the API's, oldest first; `today` is the day in Zagreb. */
export function timelineOf(contract, entries, today) {
  const lastMonth = lastMonthOf(contract, entries, monthOf(today));
  const partial = cutShort(contract, entries, monthOf(today));
  const shown = new Map();
  for (const entry of entries) {
    if (entry.month > lastMonth) continue;
    shown.set(
      entry.month,
      partial.includes(entry.month) ? { ...entry, quality: 'partial' } : entry,
    );
  }
  return { lastMonth, entries: shown };
}

/** The timeline with the supplier's published cost, in euros, in place of each quantity. */
export function inEuros({ lastMonth, entries }) {
  const priced = [...entries.values()]
    .filter(({ costCents }) => costCents !== undefined)
    .map(({ month, quality, costCents }) => [month, { month, quality, quantity: costCents / 100 }]);
  return { lastMonth, entries: new Map(priced) };
}

export const monthsEndingWith = (lastMonth, count) =>
  Array.from({ length: count }, (_, index) => addMonths(lastMonth, index + 1 - count));

export const monthsOfYear = (year) => monthsEndingWith(`${year}-12`, YEAR_MONTHS);

export const yearBefore = (month) => `${yearOf(month) - 1}${month.slice(4)}`;

/** Each timeline's slots. `entry` and `earlier` are undefined where there is no data. */
export function slotsOfEach(timelines, months) {
  const earlierMonths = months.map(yearBefore);
  return timelines.map(({ entries }) =>
    months.map((month, index) => {
      const earlierMonth = earlierMonths[index];
      return { month, entry: entries.get(month), earlierMonth, earlier: entries.get(earlierMonth) };
    }),
  );
}

export const slotsOf = (timeline, months) => slotsOfEach([timeline], months)[0];

export const lastSlots = (timeline, count) =>
  slotsOf(timeline, monthsEndingWith(timeline.lastMonth, count));

/** Every month from the first entry on, gaps included. */
export function allSlots(timeline) {
  const [firstMonth] = timeline.entries.keys();
  const months = [];
  for (let month = firstMonth; month <= timeline.lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return slotsOf(timeline, months);
}
