import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Fault } from '../problems.js';
import { identifier, oib, paymentModel, text } from './cells.js';
import { day, endDay, moment, month } from './dates.js';
import { createHabits, Unsettled } from './habits.js';
import { money, quantity } from './numbers.js';

const read = (column, cell, options) => column.read(cell, createHabits({}, options));

function readsAs(column, value, cells) {
  for (const cell of cells) assert.deepEqual(read(column, cell), value, cell);
}

function refuses(column, reason, cells) {
  const isExpected = (fault) => fault instanceof Fault && reason.test(fault.reason);
  for (const cell of cells) assert.throws(() => read(column, cell), isExpected, cell);
}

test('money is read as offices write it', () => {
  readsAs(money, 105472, ['1054.72', '1054,72', '1.054,72', '1,054.72', '1\u00a0054,72']);
  readsAs(money, 105472, ['1.054,72 €', '€1054.72', '1054,72 EUR', '+1054.7200', '1.05472E+03']);
  readsAs(money, -1240, ['-12,40', '−12.4', '(12,40)', '12,40-', '-12,40 €']);
  readsAs(money, 0, ['0', '-0,00']);
  readsAs(money, 123456700, ['1.234.567', '1,234,567', '1 234 567']);
});

test('what is not an amount is refused, never guessed', () => {
  refuses(money, /not a number/, ['n/a', 'NaN', '1,2,3', '1.23.4', '12,34.5', '1 2', '--1', '€']);
  refuses(money, /not a number/, ['12 kn', '0x10', '1.234.5', '.', '1.234,567.8', '1€2']);
  refuses(money, /whole number of cents/, ['0.005', '1054,721']);
  refuses(money, /too large/, ['1000000000', '1e99']);
});

test('every amount comes back as the same cents in both notations', () => {
  const formats = ['hr', 'en'].flatMap((language) =>
    [true, false].map(
      (useGrouping) => new Intl.NumberFormat(language, { minimumFractionDigits: 2, useGrouping }),
    ),
  );
  const cents = fc.integer({ min: -99_999_999_999, max: 99_999_999_999 });
  const property = fc.property(cents, fc.constantFrom(...formats), (value, format) =>
    assert.equal(read(money, format.format(value / 100)), value),
  );
  fc.assert(property, { seed: 8, numRuns: 2000 });
});

test('a quantity is kept to the nearest thousandth, and is never negative', () => {
  readsAs(quantity, 12300, ['12,3', '12.300000000000001', '12.29999999', '123e-1']);
  readsAs(quantity, 234, ['0.234', '0,234']);
  refuses(quantity, /negative/, ['-1', '(0,5)']);
});

test('1.234 is read only once the decimal mark is known', () => {
  for (const cell of ['1.234', '1,234', '999.000']) {
    assert.throws(() => read(quantity, cell), Unsettled);
  }
  assert.equal(read(quantity, '1.234', { decimal: 'point' }), 1234);
  assert.equal(read(quantity, '1.234', { decimal: 'comma' }), 1_234_000);
  assert.equal(read(quantity, '1,234', { decimal: 'comma' }), 1234);
});

test('days and months are read in Croatian and ISO forms', () => {
  readsAs(day, '2026-11-25', ['2026-11-25', '25.11.2026.', '25. 11. 2026', '2026/11/25']);
  readsAs(day, '2026-11-25', ['25/11/2026', '11/25/2026', '25.11.2026. 0:00:00']);
  readsAs(day, '2026-01-05', ['5.1.2026.', '05.01.2026']);
  readsAs(month, '2026-03', ['2026-03', '03/2026', '3/2026', '3.2026.', '01.03.2026.', '2026/3']);
  readsAs(endDay, '', ['9999-12-31', '31.12.9999.']);
  refuses(day, /not a date/, ['31.02.2026.', '25.11.26', '2026-11-25 25:00', '13/13/2026']);
  refuses(day, /Format the column as dates/, ['46351']);
  refuses(day, /unlikely year/, ['25.11.0226.']);
  refuses(day, /--date-order/, ['01/02/2026']);
  refuses(month, /not a month/, ['2026-13', '15.03.2026.', '03/26', '2026']);
});

test("a time is Zagreb's unless it names a zone, and so is its day", () => {
  const expected = { day: '2026-07-01', instant: '2026-06-30T22:30:00.000Z' };
  readsAs(moment, expected, ['1.7.2026. 0:30', '2026-06-30T22:30:00Z', '2026-07-01 00:30:00+02']);
  readsAs(moment, { day: '2026-01-10', instant: '2026-01-09T23:00:00.000Z' }, ['2026-01-10']);
});

test('identifiers keep every digit, and one that a spreadsheet spoiled is refused', () => {
  readsAs(identifier, '0012345', ['0012345', '="0012345"', "'0012345", '\u200b0012345']);
  refuses(identifier, /Format the column as text/, ['1,23457E+11', '7.00418E+08']);
  refuses(identifier, /spreadsheet's error/, ['#N/A', '#REF!']);
  refuses(oib, /leading zero/, ['5839201745']);
  readsAs(paymentModel, 'HR01', ['HR01', 'hr 01', '01', '1']);
});

test('text becomes one clean line of a stated length', () => {
  readsAs(text(20), 'Ana Šimić', ['Ana\nŠimić', 'Ana\u00a0 Šimić\0', 'Ana Šimić'.normalize('NFD')]);
  refuses(text(5), /longer than 5/, ['Ana Šimić']);
});
