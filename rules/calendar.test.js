import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  addMonths,
  daysBetween,
  daysInMonth,
  isDay,
  zagrebDay,
  zagrebInstant,
  zagrebTime,
} from './calendar.js';

test('the day turns at midnight in Zagreb, in winter and in summer', () => {
  assert.equal(zagrebDay('2026-11-25T22:59:59Z'), '2026-11-25');
  assert.equal(zagrebDay('2026-11-25T23:00:00Z'), '2026-11-26');
  assert.equal(zagrebDay('2026-03-31T22:30:00Z'), '2026-04-01');
});

test('an hour of any day is that hour in Zagreb, across clock changes', () => {
  const day = fc.nat(3650).map((count) => addDays('2024-01-01', count));
  const holds = (each, hour) => {
    const instant = zagrebInstant(each, hour);
    assert.deepEqual([zagrebDay(instant), zagrebTime(instant)], [each, `0${hour}:00`]);
  };
  const examples = ['2026-03-29', '2026-10-25'].flatMap((each) => [
    [each, 0],
    [each, 9],
  ]);
  fc.assert(fc.property(day, fc.constantFrom(0, 9), holds), { seed: 1, examples });
});

test('days and months are counted by the calendar', () => {
  assert.equal(addDays('2028-02-28', 2), '2028-03-01');
  assert.equal(daysBetween('2026-03-28', '2026-03-30'), 2);
  assert.equal(addMonths('2026-01', -13), '2024-12');
  assert.deepEqual(['2026-02', '2028-02'].map(daysInMonth), [28, 29]);
  assert.deepEqual(['2026-02-28', '2026-02-30', '2026-13-01', '1.2.2026'].map(isDay), [
    true,
    false,
    false,
    false,
  ]);
});
