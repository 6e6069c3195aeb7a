import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dialText, parseMeterValue } from './meterValue.js';

const electricity = (previous) => ({ kind: 'electricity', previous });
const gas = (previous) => ({ kind: 'gas', previous });

function assertReads(cases) {
  for (const [input, expected, register] of cases) {
    const wanted = typeof expected === 'number' ? { value: expected } : { fault: expected };
    assert.deepEqual(parseMeterValue(input, register), wanted, `${input}`);
  }
}

test('thousands may be set apart with a dot, a space or a comma', () =>
  assertReads([
    ['12.345', 12345],
    ['12.345', 12345, gas(12000)],
    ['12.345', 12345, electricity(5)],
    [' 12 345 ', 12345],
    ['12\u00a0345', 12345],
    ['11,900', 11900, electricity(12000)],
    ['1.234.567', 1234567],
    ['0012345', 12345],
    ['0', 0],
  ]));

test('a decimal mark is never lost', () =>
  assertReads([
    ['1234,5', 1234.5],
    ['1234.567', 1234.567, gas(1200)],
    ['01234,567', 1234.567],
    ['012.345', 12.345],
    ['0.123', 0.123],
    ['12.345,6', 12345.6],
    ['12,345.6', 12345.6],
    ['12 345,678', 12345.678],
    [12.345, 12.345],
  ]));

test('three digits after a mark are decimals on a meter that has not reached a thousand', () =>
  assertReads([
    ['987.654', 987.654, gas(950)],
    ['987,654', 987.654, electricity(950)],
    ['949.123', 949.123, gas(950)],
    ['1.020', 1020, gas(950)],
  ]));

test('what cannot be read for certain is refused, with its cause', () =>
  assertReads([
    ['12,345', 'ambiguous'],
    ['1234 567', 'ambiguous'],
    ['1234 5', 'ambiguous'],
    ['1.2.3', 'ambiguous'],
    ['-5', 'notANumber'],
    ['1e5', 'notANumber'],
    [true, 'notANumber'],
    ['12345678', 'tooLong'],
    [10_000_000, 'tooLong'],
    ['1234,5678', 'tooPrecise'],
  ]));

test('dial text reads back as the same value on any meter', () => {
  const thousandths = fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: 9_999_999_999 }));
  const register = fc.record({
    kind: fc.constantFrom('gas', 'electricity'),
    previous: fc.option(fc.nat(20_000), { nil: undefined }),
  });
  const readsBack = (count, meter) =>
    parseMeterValue(dialText(count / 1000), meter).value === count / 1000;
  fc.assert(fc.property(thousandths, register, readsBack), { seed: 1 });
});
