import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jumpedRegisters, lastAccepted, lowerRegisters } from './readings.js';

const reading = (day, valueHigh, valueLow, state = 'accepted') => ({
  day,
  valueHigh,
  valueLow,
  state,
});

const history = [
  reading('2026-11-05', 99999, 99999, 'submitted'),
  reading('2026-11-01', 88888, 88888, 'rejected'),
  reading('2026-10-10', 12000, null),
  reading('2026-09-10', 11800, 6000),
];

test('each register is compared with its own last accepted value', () => {
  const previous = lastAccepted(history);
  assert.deepEqual(lowerRegisters({ valueHigh: 12000, valueLow: 6000 }, previous), []);
  assert.deepEqual(lowerRegisters({ valueHigh: 12100, valueLow: 5999 }, previous), ['valueLow']);
  assert.deepEqual(lowerRegisters({ valueHigh: 11900, valueLow: null }, previous), ['valueHigh']);
  assert.deepEqual(lowerRegisters({ valueHigh: 0 }, lastAccepted([])), []);
});

test('a reading for an earlier day is compared with what was accepted by then', () => {
  assert.equal(lastAccepted(history, '2026-10-09').valueHigh.valueHigh, 11800);
});

test("a jump is judged by the meter's own use and the time since it was read", () => {
  const jumps = (valueHigh, day, highestMonth) =>
    jumpedRegisters({ valueHigh }, lastAccepted(history), {
      kind: 'electricity',
      entries: [{ quantity: highestMonth }],
      day,
    });
  assert.deepEqual(jumps(12400, '2026-10-11', 300), []);
  assert.deepEqual(jumps(123_456, '2026-11-10', 300), ['valueHigh']);
  assert.deepEqual(jumps(16000, '2026-11-10', 300), ['valueHigh']);
  assert.deepEqual(jumps(16000, '2026-11-10', 2500), []);
  assert.deepEqual(jumps(16000, '2027-10-10', 300), []);
});
