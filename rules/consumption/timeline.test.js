import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMonths, zagrebDay } from '../calendar.js';
import {
  ACTIVE,
  anyTimeline,
  entriesFrom,
  forAll,
  repeat,
  timelineFrom,
  TODAY,
} from './testing/histories.js';
import { allSlots, CHART_MONTHS, inEuros, lastSlots, timelineOf } from './timeline.js';

const qualities = ({ entries }) => [...entries.values()].map(({ quality }) => quality);
const ended = (endDate) => ({ ...ACTIVE, state: 'inactive', endDate });

test('the chart ends with last month, even when that has no entry yet', () => {
  assert.equal(timelineFrom('2026-01', [100]).lastMonth, '2026-10');
});

test('the chart ends with this month when it has an entry, which is partial', () => {
  const timeline = timelineFrom('2026-10', [100, 30]);

  assert.equal(timeline.lastMonth, '2026-11');
  assert.deepEqual(qualities(timeline), ['actual', 'partial']);
});

test("an inactive contract's chart ends with its final month, and has nothing after it", () => {
  const timeline = timelineOf(ended('2024-05-31'), entriesFrom('2024-04', [1, 2, 3]), TODAY);

  assert.equal(timeline.lastMonth, '2024-05');
  assert.deepEqual(qualities(timeline), ['actual', 'actual']);
});

test('a month in which the supply began or ended midway is partial', () => {
  const contract = { ...ended('2024-06-12'), startDate: '2024-04-20' };

  const timeline = timelineOf(contract, entriesFrom('2024-04', [1, 2, 3]), TODAY);

  assert.deepEqual(qualities(timeline), ['partial', 'actual', 'partial']);
});

test('a month that two successive contracts share is whole', () => {
  const contract = { ...ACTIVE, startDate: '2024-05-20' };

  const timeline = timelineOf(contract, entriesFrom('2024-04', [1, 2]), TODAY);

  assert.deepEqual(qualities(timeline), ['actual', 'actual']);
});

test('22:30 UTC on 31 March 2026 is April, in any time zone', (t) => {
  const { TZ } = process.env;
  t.after(() => (TZ ? (process.env.TZ = TZ) : delete process.env.TZ));

  for (const zone of ['UTC', 'America/Los_Angeles', 'Europe/Zagreb', 'Pacific/Kiritimati']) {
    process.env.TZ = zone;
    const today = zagrebDay(Date.parse('2026-03-31T22:30:00Z'));
    assert.equal(timelineFrom('2026-01', [1], today).lastMonth, '2026-03');
  }
});

test('the partner of January 2026 is January 2025', () => {
  const slots = lastSlots(timelineFrom('2025-01', [7, ...repeat(11, 1), 9]), CHART_MONTHS);

  const { entry, earlierMonth, earlier } = slots.find(({ month }) => month === '2026-01');

  assert.deepEqual([entry.quantity, earlierMonth, earlier.quantity], [9, '2025-01', 7]);
});

test("when last year's data starts in June, January to May have no partner", () => {
  const slots = lastSlots(timelineFrom('2025-06', repeat(17, 100)), 10);

  assert.deepEqual(
    slots.map(({ earlier }) => earlier?.month),
    [...repeat(5, undefined), '2025-06', '2025-07', '2025-08', '2025-09', '2025-10'],
  );
});

test('euros are the published cost, and a month without one has no data', () => {
  const timeline = timelineFrom('2026-09', [
    { quantity: 300, high: 200, low: 100, costCents: 5335 },
    250,
  ]);

  assert.deepEqual(
    lastSlots(inEuros(timeline), 2).map(({ entry }) => entry),
    [{ month: '2026-09', quality: 'actual', quantity: 53.35 }, undefined],
  );
});

test('the chart is 24 consecutive months, each paired with the one 12 before', () => {
  forAll(anyTimeline, (timeline) => {
    const slots = lastSlots(timeline, CHART_MONTHS);
    assert.equal(slots.length, 24);
    slots.forEach(({ month, entry, earlierMonth, earlier }, index) => {
      assert.equal(month, addMonths('2024-11', index));
      assert.equal(earlierMonth, addMonths(month, -12));
      assert.equal(entry?.month ?? month, month);
      assert.equal(earlier?.month ?? earlierMonth, earlierMonth);
    });
  });
});

test('the table holds every entry once', () => {
  forAll(anyTimeline, (timeline) => {
    const listed = allSlots(timeline).flatMap(({ entry }) => entry ?? []);
    assert.deepEqual(listed, [...timeline.entries.values()]);
  });
});
