import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { maskOib, normalizeOib, oibCheckDigit, oibFault } from './oib.js';

const validOib = fc.stringMatching(/^\d{10}$/).map((start) => start + oibCheckDigit(start));

test('each kind of fault has its own name', () => {
  const typed = ['6943515153', '694351515300', '6943515153O', '69435151531', '69435151530'];
  assert.deepEqual(typed.map(oibFault), ['tooShort', 'tooLong', 'notDigits', 'checkDigit', null]);
});

test('pasted spaces, hyphens and HR are dropped, and a leading zero stays', () => {
  assert.equal(normalizeOib(' hr 012-345\u00a0678\u201396 '), '01234567896');
});

test('any one mistyped digit is caught', () => {
  const holds = (oib, place, shift) => {
    const digits = [...oib];
    digits[place] = (Number(digits[place]) + shift) % 10;
    assert.deepEqual([oibFault(oib), oibFault(digits.join(''))], [null, 'checkDigit']);
  };
  fc.assert(fc.property(validOib, fc.nat(10), fc.integer({ min: 1, max: 9 }), holds), { seed: 1 });
});

test('a masked OIB shows its last four digits', () => {
  assert.equal(maskOib('69435151530'), '•••••••1530');
});

const { REFERENCE_DATA } = process.env;

test('public check values agree', { skip: !REFERENCE_DATA && 'REFERENCE_DATA is not set' }, () => {
  for (const { input, valid } of JSON.parse(readFileSync(`${REFERENCE_DATA}/oib.json`))) {
    assert.equal(oibFault(input) === null, valid, input);
  }
});
