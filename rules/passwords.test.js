import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isPersonalPassword, passwordLength } from './passwords.js';

const person = { fullName: 'Ana Đurić-Horvat', email: 'ana.h56@gmail.com', oib: '12345678903' };

test('length counts what a person sees', () => {
  assert.equal(passwordLength('čćž'.normalize('NFD')), 3);
  assert.equal(passwordLength('🔥⚡'), 2);
});

test('a password made of the name, e-mail or OIB is personal, however it is dressed', () => {
  const passwords = ['AnaHorvat1956!', 'duric.ana.2027', 'Horvat1234567', 'ANA ĐURIĆ-HORVAT'];
  for (const password of [...passwords, person.email, 'lozinka12345678903', '123 456 789 03']) {
    assert.equal(isPersonalPassword(password, person), true, password);
  }
});

test('a name among other words, or inside one, is fine', () => {
  for (const password of ['banana na krovu', 'Ana voli more i sunce', 'x7#ana!93$k-Qz', '!?!?']) {
    assert.equal(isPersonalPassword(password, person), false, password);
  }
});
