import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toThousandths } from '../quantity.js';
import {
  billCovering,
  changeOf,
  dailyAverage,
  entriesIn,
  lowTariffShare,
  recordsOf,
  totalOf,
} from './figures.js';
import {
  ACTIVE,
  anyEntries,
  anyTimeline,
  entriesFrom,
  forAll,
  repeat,
  timelineFrom,
  TODAY,
} from './testing/histories.js';
import { lastSlots, timelineOf } from './timeline.js';

const chart = (firstMonth, values) => lastSlots(timelineFrom(firstMonth, values), 24);
const partial = (quantity) => ({ quantity, quality: 'partial' });

test('an absent month has no data, and does not lower the average', () => {
  const slots = chart('2026-01', [300, null, 100]);

  assert.equal(slots.find(({ month }) => month === '2026-02').entry, undefined);
  assert.equal(recordsOf(slots).average, 200);
  assert.equal(recordsOf(slots).lowest.month, '2026-03');
});

test('a month of 0 is a figure, and no entries are none', () => {
  assert.equal(totalOf(chart('2026-10', [0])), 0);
  assert.equal(recordsOf(chart('2026-10', [0])).average, 0);
  assert.equal(totalOf(chart('2026-10', [])), null);
  assert.equal(recordsOf(chart('2026-10', [])), null);
});

test('7 months of 100 against 12 of 100 is no change, over 7 months', () => {
  assert.deepEqual(changeOf(chart('2025-01', repeat(19, 100))), {
    months: 7,
    now: 700,
    before: 700,
    difference: 0,
    percent: 0,
  });
});

test('a partial month is in the total, but not in percentages, averages or records', () => {
  const slots = chart('2025-09', [100, 100, ...repeat(10, null), 110, partial(5)]);

  assert.equal(totalOf(slots), 315);
  assert.deepEqual([changeOf(slots).months, changeOf(slots).percent], [1, 10]);
  assert.deepEqual([recordsOf(slots).months, recordsOf(slots).lowest.quantity], [3, 100]);
  assert.equal(dailyAverage(slots.at(-1).entry), null);
});

test('a partial month a year earlier is no partner either', () => {
  assert.equal(changeOf(chart('2025-10', [partial(5), ...repeat(11, null), 100])), null);
});

test('an estimated month counts like any other', () => {
  const slots = chart('2025-10', [
    100,
    ...repeat(11, null),
    { quantity: 50, quality: 'estimated' },
  ]);

  assert.equal(changeOf(slots).percent, -50);
});

test('0 last year and 40 now is +40, with no percentage', () => {
  const { difference, percent } = changeOf(chart('2025-10', [0, ...repeat(11, null), 40]));

  assert.deepEqual([difference, percent], [40, null]);
});

test('0.1 and 0.2 make 0.3', () => {
  assert.equal(totalOf(chart('2026-01', [0.1, 0.2])), 0.3);
  assert.equal(changeOf(chart('2025-01', [0.1, ...repeat(11, null), 0.3])).difference, 0.2);
});

test("the daily average knows a leap year's February", () => {
  assert.equal(dailyAverage({ month: '2024-02', quantity: 290, quality: 'actual' }), 10);
});

test("the low tariff's share is of the months that are split", () => {
  const entries = entriesFrom('2026-01', [{ quantity: 400, high: 300, low: 100 }, 600]);

  assert.equal(lowTariffShare(entries), 25);
  assert.equal(lowTariffShare(entries.slice(1)), null);
});

test('a month leads to the bill that covers most of it, and the shortest such bill', () => {
  const bill = (id, periodFrom, periodTo) => ({ id, periodFrom, periodTo });
  const bills = [
    bill('late', '2026-07-25', '2026-08-24'),
    bill('settlement', '2026-01-01', '2026-06-30'),
    bill('early', '2026-06-25', '2026-07-24'),
    bill('march', '2026-03-01', '2026-03-31'),
  ];

  assert.deepEqual(
    ['2026-02', '2026-03', '2026-07', '2026-09'].map((month) => billCovering(bills, month)?.id),
    ['settlement', 'march', 'early', undefined],
  );
});

test('every total equals the sum of its bars, to the thousandth', () => {
  forAll(anyTimeline, (timeline) => {
    const slots = lastSlots(timeline, 24);
    const bars = entriesIn(slots).reduce((all, { quantity }) => all + toThousandths(quantity), 0);
    assert.equal(totalOf(slots) ?? 0, bars / 1000);
  });
});

test('taking out the partial months changes no comparison and no record', () => {
  const figures = (entries) => {
    const slots = lastSlots(timelineOf(ACTIVE, entries, TODAY), 24);
    return [changeOf(slots), recordsOf(slots)];
  };
  forAll(anyEntries, (entries) => {
    const whole = entries.filter(({ quality }) => quality !== 'partial');
    assert.deepEqual(figures(entries), figures(whole));
  });
});

test('a home that repeats itself every year shows no change, whichever months are missing', () => {
  forAll(anyEntries, (entries) => {
    const seasonal = entries.map((e) => ({ ...e, quantity: Number(e.month.slice(5)) * 10.1 }));
    const change = changeOf(lastSlots(timelineOf(ACTIVE, seasonal, TODAY), 12));
    assert.equal(change?.difference ?? 0, 0);
  });
});

test('the average lies between the lowest and the highest month', () => {
  forAll(anyTimeline, (timeline) => {
    const records = recordsOf(lastSlots(timeline, 24));
    if (!records) return;
    const [lowest, average, highest] = [
      records.lowest.quantity,
      records.average,
      records.highest.quantity,
    ].map(toThousandths);
    assert.ok(lowest <= average && average <= highest);
  });
});
