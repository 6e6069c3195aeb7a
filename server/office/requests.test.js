import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '#rules/calendar.js';
import { inventOib } from '../demo/household.js';
import { inboxOf, startOffice } from '../testing/office.js';
import { formOf, PDF, storedFiles } from '../testing/uploads.js';
import { eraseIdCopies } from './jobs.js';

const ADDRESS = { street: 'Riva', houseNumber: '12a', postcode: '21000', city: 'Split' };
const TRANSFER = { newOwnerName: 'Ivo Perić', transferDate: '2026-11-09', valueHigh: 12345 };

async function start(t) {
  const api = await startOffice(t);
  const ana = await api.household({ meters: [{ registers: 'dual' }] });
  const meterId = ana.meters[0].id;
  async function send(fields) {
    api.advance(1000);
    return (await ana.post('/requests', formOf({ attachments: [PDF], ...fields }))).body.request.id;
  }
  function act(id, verb, body) {
    api.advance(1000);
    return api.office.post(`/requests/${id}/${verb}`, body);
  }
  const transfer = { ...TRANSFER, meterId, newOwnerOib: inventOib(), valueLow: 678 };
  return {
    ...api,
    ana,
    meterId,
    act,
    move: (fields) => send({ type: 'addressChange', ...ADDRESS, ...fields }),
    transfer: () => send({ type: 'ownershipTransfer', ...transfer }),
    seen: async () => (await ana.get('/requests')).body,
  };
}

test('requests are listed with what was asked, who asked and their attachments', async (t) => {
  const { office, ana, move, transfer } = await start(t);
  await move({ attachments: [PDF, PDF] });
  await transfer();

  const [first, second] = (await office.get('/requests?state=submitted')).body.items;
  assert.deepEqual(
    [first.customerNumber, first.senderIsProven, first.street, first.fileIds.length],
    [ana.customer.number, true, 'Riva', 2],
  );
  assert.deepEqual([second.meterCode, second.valueLow], [ana.meters[0].code, 678]);
  assert.deepEqual((await office.get('/requests?type=ownershipTransfer')).body.items, [second]);
  assert.deepEqual((await office.get(`/files/${second.fileIds[0]}`)).bytes, PDF);
});

test('each move shows its note and tells the customer once, and a closed request stays closed', async (t) => {
  const { ana, act, move, seen } = await start(t);
  const id = await move();
  await act(id, 'review', { note: 'Checking' });
  await act(id, 'review', { note: 'Checking' });
  assert.equal((await act(id, 'reject')).status, 422);
  await act(id, 'reject', { note: 'The ID has expired' });

  for (const verb of ['review', 'complete']) {
    assert.equal((await act(id, verb)).body.code, 'already_closed');
  }
  const { requests, currentAddress } = await seen();
  assert.deepEqual(
    [requests[0].state, requests[0].note, currentAddress],
    ['rejected', 'The ID has expired', 'Ilica 10, 10000 Zagreb'],
  );
  const inbox = await inboxOf(ana);
  assert.deepEqual(
    inbox.map(({ title }) => title),
    ['Address change rejected', 'Address change in review'],
  );
  assert.match(inbox[0].body, /The ID has expired$/);
});

test("an address change moves the person, not the meter, and an older one can't undo it", async (t) => {
  const { ana, act, move, seen } = await start(t);
  const older = await move({ street: 'Obala' });
  await act(await move(), 'complete');

  assert.equal((await act(older, 'complete')).body.code, 'superseded');
  assert.equal((await seen()).currentAddress, 'Riva 12a, 21000 Split');
  assert.equal((await ana.get('/meters')).body.meters[0].address, 'Ilica 10, 10000 Zagreb');
});

test("a new address holds under each of a person's numbers, until the office resets it", async (t) => {
  const { office, household, ana, act, move } = await start(t);
  const second = await household({ registered: false, oib: ana.oib, email: ana.email });
  const [{ code }] = second.meters;
  await ana.post('/meters/link', { code, customerNumber: second.customer.number });
  await act(await move(), 'complete');
  await office.post(`/customers/${ana.customer.number}/reset-address`);

  const addressOf = async ({ customer }) =>
    (await office.get(`/customers/${customer.number}`)).body.residentialAddress;
  assert.deepEqual(
    [await addressOf(ana), await addressOf(second)],
    ['Ilica 10, 10000 Zagreb', 'Riva 12a, 21000 Split'],
  );
});

test('a transfer ends the contract, stores one final reading and ends guest access', async (t) => {
  const { office, ana, meterId, household, transfer } = await start(t);
  const guest = await household({ meters: [], follows: [meterId] });
  const id = await transfer();
  const answers = await Promise.all([1, 2].map(() => office.post(`/requests/${id}/complete`)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);

  const { state, endDate } = (await ana.get('/meters')).body.meters[0].contract;
  assert.deepEqual([state, endDate], ['inactive', '2026-11-09']);
  const { readings } = (await ana.get(`/meters/${meterId}/readings`)).body;
  assert.deepEqual(
    readings.map((each) => [each.day, each.valueHigh, each.valueLow, each.state]),
    [['2026-11-09', 12345, 678, 'accepted']],
  );
  assert.deepEqual((await guest.get('/meters')).body.meters, []);
  assert.deepEqual((await ana.get(`/contracts/${meterId}/guests`)).body.guests, []);
});

test('nothing is carried out for a sender whose link has been released', async (t) => {
  const { office, ana, act, move, transfer } = await start(t);
  const ids = [await move(), await transfer()];
  const path = `/customers/${ana.customer.number}`;
  await office.delete(`/links/${(await office.get(path)).body.links[0].id}`);

  for (const id of ids) assert.equal((await act(id, 'complete')).body.code, 'sender_unlinked');
  const { residentialAddress, contracts } = (await office.get(path)).body;
  assert.deepEqual([residentialAddress, contracts[0].state], ['Ilica 10, 10000 Zagreb', 'active']);
});

test('ID copies are erased 30 days after their request closes, and nothing else is', async (t) => {
  const { ctx, advance, act, move, transfer } = await start(t);
  await act(await move(), 'complete');
  await act(await move(), 'reject', { note: 'Blurred' });
  await act(await move(), 'review');
  await act(await transfer(), 'complete');
  async function keptAfter(ms) {
    advance(ms);
    await eraseIdCopies(ctx);
    return (await storedFiles(ctx)).map(({ name }) => name);
  }

  assert.equal((await keptAfter(30 * DAY_MS - HOUR_MS)).length, 4);
  assert.deepEqual(await keptAfter(HOUR_MS), ['document-1.pdf', 'id-copy-1.pdf']);
});
