import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { billPayload } from './hub3.js';
import { encodePdf417 } from './pdf417.js';

const BILL = {
  number: '481/1/26',
  amountCents: 6910,
  paidCents: 0,
  iban: 'HR9799999981100000019',
  model: 'HR01',
  reference: '102-3057-89016',
};
const METER = { holderName: 'Đurđica Šimić', address: 'Čakovečka 7, 42000 Varaždin', kind: 'gas' };
const SUPPLIER = { name: 'Plin & struja d.o.o.', street: 'Žitnjak 2', place: '10000 Zagreb' };

const fields = ({ bill, meter, supplier = SUPPLIER }) =>
  billPayload({ ...BILL, ...bill }, { ...METER, ...meter }, supplier).split('\n');

test('a bill gives fourteen lines of plain ASCII, each ended by a line feed', () => {
  assert.deepEqual(fields({}), [
    'HRVHUB30',
    'EUR',
    '000000000006910',
    'Durdica Simic',
    'Cakovecka 7',
    '42000 Varazdin',
    'Plin + struja d.o.o.',
    'Zitnjak 2',
    '10000 Zagreb',
    'HR9799999981100000019',
    'HR01',
    '102-3057-89016',
    'GASB',
    'Racun 481/1/26',
    '',
  ]);
});

test('the amount is what remains, and a settled bill has no payload', () => {
  assert.equal(fields({ bill: { amountCents: 8000, paidCents: 3000 } })[2], '000000000005000');
  for (const bill of [{ paidCents: 6910 }, { paidCents: 7000 }, { amountCents: -100 }]) {
    assert.throws(() => fields({ bill }), RangeError);
  }
});

test('an empty reference keeps its line', () => {
  const bill = { model: 'HR99', reference: '' };

  assert.deepEqual(fields({ bill, meter: { kind: 'electricity' } }).slice(10, 13), [
    'HR99',
    '',
    'ELEC',
  ]);
});

test('an address is split at its postcode, or is all street', () => {
  const lines = (address) => fields({ meter: { address } }).slice(4, 6);

  assert.deepEqual(lines('Ilica 10, stan 3, 10000 Zagreb'), ['Ilica 10, stan 3', '10000 Zagreb']);
  assert.deepEqual(lines('Ilica 110 10 000 Zagreb'), ['Ilica 110', '10 000 Zagreb']);
  assert.deepEqual(lines('Ilica 10, Zagreb'), ['Ilica 10, Zagreb', '']);
});

test('no text can add a line, outgrow its field or the symbol, or cut the reference', () => {
  const limits = [8, 3, 15, 30, 27, 27, 25, 25, 27, 21, 4, 22, 4, 35, 0];
  const reference = '1234567890-12345678901';
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom('Ž', 'ß', 'ǆ', '\n', '\r', 'a'), minLength: 40 }),
  );
  const property = fc.property(text, text, (one, other) => {
    const lines = fields({
      bill: { number: one, reference },
      meter: { holderName: other, address: `${one}, 10000 Z${other}` },
      supplier: { name: one, street: other, place: one },
    });

    assert.equal(lines.length, limits.length);
    lines.forEach((line, index) => {
      assert.match(line, new RegExp(`^[A-Za-z\\d ,.:+?'/()-]{0,${limits[index]}}$`));
    });
    assert.equal(lines[11], reference);
    assert.ok(encodePdf417(lines.join('\n')).length <= 31);
  });
  fc.assert(property, { seed: 417 });
});
