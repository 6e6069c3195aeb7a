import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from '../testing/api.js';

const choose = (who, meter, choice) => who.put(`/contracts/${meter.id}/delivery`, choice);

async function deliverySeenBy(who) {
  const [{ contract }] = (await who.get('/meters')).body.meters;
  return [contract.delivery, contract.deliveryEmail];
}

test('the holder chooses e-invoice, whose address no guest sees, and then post', async (t) => {
  const api = await startApi(t);
  const ana = await api.household();
  const [meter] = ana.meters;
  const guest = await api.household({ meters: [], follows: [meter.id] });

  const answer = await choose(ana, meter, { delivery: 'email', deliveryEmail: ' Ana@Example.com' });
  assert.equal(answer.status, 200);
  assert.deepEqual(await deliverySeenBy(ana), ['email', 'ana@example.com']);
  assert.deepEqual(await deliverySeenBy(guest), ['email', null]);

  for (const deliveryEmail of ['half typed', '', null]) {
    const { body } = await choose(ana, meter, { delivery: 'post', deliveryEmail });
    assert.deepEqual(body, { delivery: 'post', deliveryEmail: null });
  }
  assert.deepEqual(await deliverySeenBy(ana), ['post', null]);
});

test('a choice that cannot be followed names its field and changes nothing', async (t) => {
  const api = await startApi(t);
  const ana = await api.household();
  const cases = [
    [{}, 'delivery'],
    [{ delivery: 'pigeon' }, 'delivery'],
    [{ delivery: 'email' }, 'deliveryEmail'],
    [{ delivery: 'email', deliveryEmail: 'ana@example' }, 'deliveryEmail'],
    [{ delivery: 'email', deliveryEmail: 'a@example.com, b@example.com' }, 'deliveryEmail'],
  ];

  for (const [choice, field] of cases) {
    const { status, body } = await choose(ana, ana.meters[0], choice);
    assert.deepEqual([status, Object.keys(body.fields)], [422, [field]]);
  }
  assert.deepEqual(await deliverySeenBy(ana), ['post', null]);
});

test('guests, strangers and the holder of an ended contract cannot change delivery', async (t) => {
  const api = await startApi(t);
  const ana = await api.household({ meters: [{}, { endDate: '2026-05-31' }] });
  const [active, ended] = ana.meters;
  const guest = await api.household({ meters: [], follows: [active.id] });
  const stranger = await api.household();
  const refusal = async (who, meter) => (await choose(who, meter, { delivery: 'post' })).body.code;

  assert.equal(await refusal(guest, active), 'guest_read_only');
  assert.equal(await refusal(stranger, active), 'not_found');
  assert.equal(await refusal(ana, ended), 'contract_inactive');
});
