import { yearOf } from '../calendar.js';
import { changeOf, entriesIn, isWhole, totalOf } from './figures.js';
import { monthsOfYear, slotsOf } from './timeline.js';

/** The calendar years that have an entry, oldest first, each from January to December. */
export function yearsOf(timeline) {
  const years = new Set([...timeline.entries.keys()].map(yearOf));
  return [...years].map((year) => {
    const slots = slotsOf(timeline, monthsOfYear(year));
    const entries = entriesIn(slots);
    return {
      year,
      slots,
      total: totalOf(slots),
      change: changeOf(slots),
      firstMonth: entries[0].month,
      lastMonth: entries.at(-1).month,
      months: entries.length,
      isComplete: slots.every(({ entry }) => isWhole(entry)),
    };
  });
}
