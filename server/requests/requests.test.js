import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inventOib } from '../demo/household.js';
import { startApi } from '../testing/api.js';
import { formOf, PDF, storedFiles } from '../testing/uploads.js';

const ADDRESS = { street: 'Vukovarska', houseNumber: '12a', postcode: '21000', city: 'Split' };
const TRANSFER = {
  newOwnerName: 'Đurđica Šimić',
  newOwnerOib: inventOib(),
  transferDate: '2026-11-09',
  valueHigh: 12345,
};

function sender(who, meterId) {
  const send = (fields) => who.post('/requests', formOf({ attachments: [PDF], ...fields }));
  return {
    move: (fields) => send({ type: 'addressChange', ...ADDRESS, ...fields }),
    transfer: (fields) => send({ type: 'ownershipTransfer', meterId, ...TRANSFER, ...fields }),
    list: async () => (await who.get('/requests')).body,
  };
}

async function start(t) {
  const api = await startApi(t);
  const readings = [{ day: '2026-10-10', valueHigh: 12000 }];
  const ana = await api.household({ meters: [{ readings, startDate: '2024-01-01' }] });
  return { api, ana, ...sender(ana, ana.meters[0].id) };
}

test('an address change is listed with the current address, to its sender alone', async (t) => {
  const { api, move, list } = await start(t);
  const { status, body } = await move({ street: ' Vukovarska ', postcode: 'HR-21 000' });

  assert.deepEqual([status, body.request.state, body.request.payload], [201, 'submitted', ADDRESS]);
  assert.deepEqual(await list(), {
    requests: [body.request],
    currentAddress: 'Ilica 10, 10000 Zagreb',
    needsLinkCode: false,
  });
  assert.deepEqual((await sender(await api.household()).list()).requests, []);
});

test('an address change needs an ID copy and a whole address', async (t) => {
  const { move, list } = await start(t);
  const { status, body } = await move({ attachments: [] });
  assert.deepEqual([status, body.message], [422, 'Attach an ID copy']);

  const { fields } = (await move({ postcode: '61000', city: ' ' })).body;
  assert.deepEqual(Object.keys(fields).sort(), ['city', 'postcode']);
  assert.deepEqual((await list()).requests, []);
});

test("a guest without a meter is asked to link one, and never sees the holder's address", async (t) => {
  const { api, ana } = await start(t);
  const meterId = ana.meters[0].id;
  const guest = sender(await api.household({ meters: [], follows: [meterId] }), meterId);

  assert.deepEqual(await guest.list(), {
    requests: [],
    currentAddress: null,
    needsLinkCode: false,
  });
  assert.equal((await guest.move()).body.code, 'link_first');
  assert.equal((await guest.transfer()).body.code, 'guest_read_only');
});

test('a retry makes no second request, even while the first is under way', async (t) => {
  const { api, move, transfer, list } = await start(t);
  for (const [submissionKey, send] of Object.entries({ move, transfer })) {
    const answers = await Promise.all([send({ submissionKey }), send({ submissionKey })]);
    answers.push(await send({ submissionKey }));
    assert.equal(new Set(answers.map(({ body }) => body.request.id)).size, 1);
  }
  assert.equal((await list()).requests.length, 2);
  assert.equal((await storedFiles(api.ctx)).length, 2);
});

test('at most five address changes wait at a time', async (t) => {
  const { move } = await start(t);
  const answers = await Promise.all(Array.from({ length: 6 }, () => move()));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 201, 201, 201, 201, 409]);
});

test("a transfer needs a date, a reading, a document and someone else's valid OIB", async (t) => {
  const { ana, transfer, list } = await start(t);
  const faults = [
    { newOwnerOib: `HR ${ana.oib}` },
    { newOwnerOib: '12345678901' },
    { newOwnerName: '' },
    { transferDate: '' },
    { transferDate: '2026-11-31' },
    { transferDate: '2023-12-31' },
    { transferDate: '2062-11-09' },
    { valueHigh: '' },
    { meterId: '' },
    { attachments: [] },
  ];
  for (const fault of faults) {
    const { status, body } = await transfer(fault);
    assert.deepEqual([status, Object.keys(body.fields)], [422, Object.keys(fault)]);
  }
  assert.deepEqual((await list()).requests, []);
  assert.deepEqual((await transfer()).body.request.payload, { ...TRANSFER, valueLow: null });
});

test('a final reading is compared with what was accepted by the transfer date', async (t) => {
  const { transfer } = await start(t);
  assert.equal((await transfer({ valueHigh: 11900 })).body.code, 'lower_than_previous');
  assert.equal((await transfer({ valueHigh: 11900, transferDate: '2026-10-01' })).status, 201);
});

test('a contract has one open transfer, and can have another once that is closed', async (t) => {
  const { api, transfer, list } = await start(t);
  const answers = await Promise.all([transfer(), transfer()]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
  assert.equal((await storedFiles(api.ctx)).length, 1);

  const rejection = { state: 'rejected', note: 'Unsigned', closedAt: api.ctx.clock.now() };
  await api.ctx.db.updateTable('requests').set(rejection).execute();
  api.advance(1000);
  await transfer();
  assert.deepEqual(
    (await list()).requests.map(({ state, note }) => [state, note]),
    [
      ['submitted', null],
      ['rejected', 'Unsigned'],
    ],
  );
});

test('a snapshot tells the sender alone of a transfer, for as long as it is open', async (t) => {
  const { api, ana, move, transfer } = await start(t);
  const [{ id }] = ana.meters;
  const guest = await api.household({ meters: [], follows: [id] });
  const isOpenFor = async (who) => (await who.get('/snapshot')).body.details[id].hasOpenTransfer;

  await move();
  assert.equal(await isOpenFor(ana), false);
  await transfer();
  assert.deepEqual([await isOpenFor(ana), await isOpenFor(guest)], [true, false]);

  const rejection = { state: 'rejected', closedAt: api.ctx.clock.now() };
  await api.ctx.db.updateTable('requests').set(rejection).execute();
  assert.equal(await isOpenFor(ana), false);
});
