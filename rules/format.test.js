import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatAddress, formatDay, formatMoney, formatMonth, formatQuantity } from './format.js';

const inBoth = (format) =>
  ['hr', 'en'].map((language) => format(language).replaceAll('\u00a0', ' '));

test('money, quantities and dates are written as each language writes them', () => {
  assert.deepEqual(
    inBoth((l) => formatMoney(105472, l)),
    ['1.054,72 €', '1,054.72 €'],
  );
  assert.deepEqual(
    inBoth((l) => formatQuantity(12000, 'm3', l)),
    ['12.000 m³', '12,000 m³'],
  );
  assert.deepEqual(
    inBoth((l) => formatDay('2026-11-05', l)),
    ['05.11.2026.', '5 Nov 2026'],
  );
  assert.deepEqual(
    inBoth((l) => formatMonth('2026-03', l)),
    ['ožujak 2026.', 'March 2026'],
  );
});

test('a postcode stays with its town, and the rest of an address is left as it is', () => {
  assert.equal(
    formatAddress('Ilica 10, 10410 Velika Gorica'),
    'Ilica 10, 10410\u00a0Velika Gorica',
  );
  assert.equal(formatAddress('Put 12345 bb, Zadar'), 'Put 12345 bb, Zadar');
});
