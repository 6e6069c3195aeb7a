import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum, totalOf } from './figures.js';
import { anyTimeline, forAll, repeat, timelineFrom } from './testing/histories.js';
import { allSlots } from './timeline.js';
import { yearsOf } from './years.js';

test('a year so far is set against the same months of last year', () => {
  const [last, current] = yearsOf(timelineFrom('2025-01', repeat(19, 100)));

  assert.deepEqual([last.total, last.isComplete, last.change], [1200, true, null]);
  assert.deepEqual([current.total, current.isComplete, current.lastMonth], [700, false, '2026-07']);
  assert.deepEqual([current.change.months, current.change.percent], [7, 0]);
});

test('the years run from January to December, and add up to all of the history', () => {
  forAll(anyTimeline, (timeline) => {
    const years = yearsOf(timeline);
    for (const { year, slots } of years) {
      assert.deepEqual([slots[0].month, slots[11].month], [`${year}-01`, `${year}-12`]);
    }
    assert.equal(sum(years.map(({ total }) => total)), totalOf(allSlots(timeline)) ?? 0);
  });
});
