import assert from 'node:assert/strict';
import { test } from 'node:test';
import { maskEmail, plusAddress, suggestEmail } from './emails.js';

test("a slip in a well-known provider's name gets a suggestion", () => {
  for (const slip of ['gmial.com', 'gmai.com', 'gmail.con', 'gmaill.com', 'gmail.co', 'gmail.hr']) {
    assert.equal(suggestEmail(`ana@${slip}`), 'ana@gmail.com', slip);
  }
  assert.equal(suggestEmail('ana@hotmailcom'), 'ana@hotmail.com');
  assert.equal(suggestEmail('ana@email.tcom.hr'), 'ana@email.t-com.hr');
});

test('real and unfinished addresses get none', () => {
  for (const domain of ['gmail.com', 'mail.com', 'ymail.com', 'inet.hr', 'hep.hr', 'gm', '']) {
    assert.equal(suggestEmail(`ana@${domain}`), null, domain);
  }
  assert.equal(suggestEmail('gmial.com'), null);
});

test('a masked address keeps only its first letters and its ending', () => {
  assert.equal(maskEmail('ana.horvat@zg.t-com.hr'), 'a•••@z•••.hr');
});

test('a plus address is tagged with the first name, and is never one already taken', () => {
  assert.equal(plusAddress('ana@net.hr', 'Đurđica Šimić', []), 'ana+durdica@net.hr');
  assert.equal(plusAddress('ana+iva@net.hr', 'Iva', ['ana+iva@net.hr']), 'ana+iva2@net.hr');
  assert.equal(plusAddress('ana@net.hr', '', []), 'ana+2@net.hr');
});
