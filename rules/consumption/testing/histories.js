import fc from 'fast-check';
import { addMonths } from '../../calendar.js';
import { timelineOf } from '../timeline.js';

export const TODAY = '2026-11-10';

export const ACTIVE = { state: 'active', startDate: '2000-01-01', endDate: null };

export const repeat = (count, value) => Array(count).fill(value);

/** Entries from `firstMonth` on. Each is a quantity, an entry's fields, or null for a gap. */
export const entriesFrom = (firstMonth, values) =>
  values.flatMap((value, index) => {
    if (value === null) return [];
    const fields = typeof value === 'number' ? { quantity: value } : value;
    return { month: addMonths(firstMonth, index), quality: 'actual', ...fields };
  });

export const timelineFrom = (firstMonth, values, today = TODAY) =>
  timelineOf(ACTIVE, entriesFrom(firstMonth, values), today);

const anyEntry = fc.record({
  quantity: fc.nat(5_000_000).map((thousandths) => thousandths / 1000),
  quality: fc.constantFrom('actual', 'actual', 'actual', 'estimated', 'partial'),
});

/** Up to 60 months that end in October 2026, with gaps, estimates and partial months. */
export const anyEntries = fc
  .array(fc.option(anyEntry), { maxLength: 60, size: 'max' })
  .map((values) => entriesFrom(addMonths('2026-11', -values.length), values));

export const anyTimeline = anyEntries.map((entries) => timelineOf(ACTIVE, entries, TODAY));

export const forAll = (...args) => fc.assert(fc.property(...args), { seed: 24, numRuns: 100 });
