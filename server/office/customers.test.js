import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inventOib } from '../demo/household.js';
import { edited, importer, sampleRows } from '../imports/testing/files.js';
import { inboxOf, startOffice } from '../testing/office.js';
import { formOf, PDF } from '../testing/uploads.js';

const NOTICE = { kind: 'notice', title: 'Radovi', body: 'Prvi red\r\nDrugi red' };

test('a message reaches one customer, or everyone until it is withdrawn', async (t) => {
  const { office, household, advance } = await startOffice(t);
  const [ana, ivo] = [await household({ customerNumber: '00123456' }), await household()];
  await office.post('/messages', { ...NOTICE, to: '123456' });
  advance(1000);
  await office.post('/messages', { ...NOTICE, to: 'all', kind: 'offer', titleEn: 'Works' });

  const body = 'Prvi red\nDrugi red';
  const [toAll, toAna] = [
    { title: 'Works', body },
    { title: 'Radovi', body },
  ];
  assert.deepEqual([await inboxOf(ana), await inboxOf(ivo)], [[toAll, toAna], [toAll]]);
  const [sent] = (await office.get('/messages')).body.items;
  await office.delete(`/messages/${sent.id}`);
  assert.deepEqual([await inboxOf(ana), await inboxOf(ivo)], [[toAna], []]);
});

test('a message that names nobody, or a customer with no proven profile, is refused', async (t) => {
  const { office, household } = await startOffice(t);
  const [ana, ivo] = [await household(), await household({ registered: false })];
  const tenant = await household({ emailOnFile: null });
  const codeFor = async (to) => (await office.post('/messages', { ...NOTICE, to })).body.code;

  assert.deepEqual(
    [await codeFor(undefined), await codeFor('404'), await codeFor(ivo.customer.number)],
    ['invalid', 'not_found', 'not_linked'],
  );
  assert.equal(await codeFor(tenant.customer.number), 'not_linked');
  assert.deepEqual([await inboxOf(ana), await inboxOf(tenant)], [[], []]);
});

test('milestones, notes and documents reach the solar project', async (t) => {
  const { office, household } = await startOffice(t);
  const [ana, ivo] = [await household(), await household()];
  const solar = `/customers/${ana.customer.number}/solar`;
  await office.put(`${solar}/milestones/design`, { state: 'inProgress' });
  await office.put(`${solar}/milestones/design`, { state: 'done', date: '2026-11-02' });
  await office.put(`${solar}/notes`, { notes: '5 kW' });
  await office.post(`${solar}/documents`, formOf({ title: 'Glavni projekt', file: [PDF] }));

  const [{ milestones, notes, documents }] = (await ana.get('/solar')).body.projects;
  const design = { key: 'design', state: 'done', date: '2026-11-02' };
  const [{ id, name }] = documents;
  assert.deepEqual([milestones[1], notes, name], [design, '5 kW', 'Glavni projekt.pdf']);
  assert.deepEqual((await office.get(solar)).body, {
    notes,
    milestones: [design],
    documents: [{ id, name }],
  });

  const asIvos = `/customers/${ivo.customer.number}/solar/documents/${id}`;
  assert.equal((await office.delete(asIvos)).status, 404);
  assert.deepEqual((await office.delete(`${solar}/documents/${id}`)).body.documents, []);
  assert.equal((await office.get(`/files/${id}`)).status, 404);
});

test('a refused change to a solar project does not start one', async (t) => {
  const { office, household } = await startOffice(t);
  const ana = await household();
  const solar = `/customers/${ana.customer.number}/solar`;
  const answers = [
    await office.put(`${solar}/milestones/roof`, { state: 'done' }),
    await office.put(`${solar}/milestones/design`, { state: 'done', date: '2026-02-30' }),
    await office.post(`${solar}/documents`, formOf({ title: 'A', file: [Buffer.from('<svg/>')] })),
    await office.post(`${solar}/documents`, { title: 'A', file: 'package.json' }),
  ];
  assert.deepEqual(
    answers.map(({ body }) => Object.keys(body.fields)),
    [['milestone'], ['date'], ['file'], ['file']],
  );
  assert.deepEqual((await ana.get('/solar')).body.projects, []);
});

test('a link code proves its holder, and a released link takes the meter away', async (t) => {
  const { office, household } = await startOffice(t);
  const customer = await household({ registered: false, emailOnFile: null });
  const ana = await household({ oib: customer.oib, meters: [] });
  const path = `/customers/${customer.customer.number}`;

  const { code } = (await office.post(`${path}/link-code`)).body;
  assert.equal((await ana.post('/meters/link/code', { linkCode: code })).status, 201);
  const [link] = (await office.get(path)).body.links;
  assert.deepEqual([link.email, link.isProven], [ana.email, true]);

  await office.delete(`/links/${link.id}`);
  assert.deepEqual((await ana.get('/meters')).body.meters, []);
  assert.ok(!(await office.get('/audit.csv')).bytes.includes(code));
});

test('a corrected OIB takes everything from the old one, and lets its owner link', async (t) => {
  const { ctx, office, household, sendMails } = await startOffice(t);
  const [row] = sampleRows('contracts');
  const wrong = await household({
    customerNumber: row.customer_number,
    meters: [{ code: row.meter_code, contractNumber: row.contract_number }, {}],
  });
  const [{ id: meterId }] = wrong.meters;
  const guest = await household({ meters: [], follows: [meterId] });
  const owner = await household({ oib: row.oib, email: row.email, meters: [] });
  const path = `/customers/${row.customer_number}`;
  const { code: linkCode } = (await office.post(`${path}/link-code`)).body;
  await wrong.put(`/contracts/${meterId}/delivery`, {
    delivery: 'email',
    deliveryEmail: wrong.email,
  });
  await ctx.db.updateTable('customers').set({ changedAddress: 'Tuđa 1' }).execute();
  const { load, refuses } = importer(t, ctx);
  const contracts = edited('contracts', {});
  await refuses({ contracts }, [2, 'oib', /correct-oib/]);

  const { body } = await office.post(`${path}/correct-oib`, { oldOib: wrong.oib, newOib: row.oib });

  assert.deepEqual(body, { number: row.customer_number, oib: row.oib, droppedAddress: 'Tuđa 1' });
  for (const who of [wrong, guest]) assert.deepEqual((await who.get('/meters')).body.meters, []);
  assert.deepEqual(
    (await sendMails()).map(({ to }) => to),
    [wrong.email],
  );
  assert.deepEqual((await office.get('/deliveries')).body.items, []);
  assert.equal(
    (await office.post('/messages', { ...NOTICE, to: row.customer_number })).status,
    409,
  );
  const numbers = { code: row.meter_code, customerNumber: row.customer_number };
  assert.equal((await wrong.post('/meters/link', numbers)).status, 422);
  assert.equal((await owner.post('/meters/link/code', { linkCode })).status, 422);
  assert.doesNotMatch(String((await office.get('/audit.csv')).bytes), /\d{11}/);

  await load({ contracts });
  assert.equal((await owner.post('/meters/link', numbers)).status, 201);
  assert.equal((await owner.get('/requests')).body.currentAddress, row.residential_address);
});

test("an OIB is corrected only to another valid one, and only given the customer's", async (t) => {
  const { office, household } = await startOffice(t);
  const [ana, ivo] = [await household(), await household()];
  for (const [oldOib, newOib, field] of [
    [ivo.oib, inventOib(), 'oldOib'],
    [ana.oib, ana.oib, 'newOib'],
    [ana.oib, '05839201740', 'newOib'],
  ]) {
    const path = `/customers/${ana.customer.number}/correct-oib`;
    const { status, body } = await office.post(path, { oldOib, newOib });
    assert.deepEqual([status, Object.keys(body.fields)], [422, [field]]);
  }
  assert.equal((await ana.get('/meters')).body.meters.length, 1);
});
