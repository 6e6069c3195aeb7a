import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isCroatianIban, isValidReference } from './payment.js';

test('an IBAN must be Croatian and pass its check', () => {
  const ibans = ['HR9799999981100000019', 'HR9799999981100000018', 'DE9799999981100000019'];
  assert.deepEqual(ibans.map(isCroatianIban), [true, false, false]);
});

test('a reference must fit its model', () => {
  assert.equal(isValidReference('HR01', '102-3057-89016'), true);
  assert.equal(isValidReference('HR01', '102-3057-89017'), false);
  assert.equal(isValidReference('HR00', '102-3057-89017'), true);
  assert.equal(isValidReference('HR00', '1-2-3-4'), false);
  assert.equal(isValidReference('HR99', ''), true);
});
