import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { addDays } from '#rules/calendar.js';
import { startOffice } from '../testing/office.js';
import { formOf, PDF } from '../testing/uploads.js';

const sentOn = (day, valueHigh) => ({ day, valueHigh, source: 'app', state: 'rejected' });

test('pages and the export hold every row once, also where many share an instant', async (t) => {
  const { office, household } = await startOffice(t);
  const readings = Array.from({ length: 1200 }, (_, at) =>
    sentOn(addDays('2026-10-01', at % 3), at),
  );
  await household({ meters: [{ readings }] });

  const listed = [];
  for (let after = ''; after !== null;) {
    const { items, next } = (await office.get(`/readings?limit=300${after}`)).body;
    listed.push(...items.map(({ valueHigh }) => valueHigh));
    after = next && `&after=${next}`;
  }
  assert.deepEqual([listed.length, new Set(listed).size], [1200, 1200]);
  const exported = parse((await office.get('/readings.csv')).bytes, { columns: true, bom: true });
  assert.deepEqual(
    exported.map((row) => Number(row.value_high)),
    listed,
  );
});

test('a period is in Zagreb days, both included, and bad paging names its field', async (t) => {
  const { office, household } = await startOffice(t);
  await household({ meters: [{ readings: [1, 2, 3, 4].map((n) => sentOn(`2026-10-0${n}`, n)) }] });
  const { items } = (await office.get('/readings?from=2026-10-02&to=2026-10-03')).body;
  assert.deepEqual(
    items.map(({ valueHigh }) => valueHigh),
    [2, 3],
  );

  for (const query of [
    'limit=1001',
    'limit=x',
    'after=x',
    'from=2.10.',
    'to=9999-12-31',
    'state=new',
    'status=accepted',
  ]) {
    const { status, body } = await office.get(`/readings?${query}`);
    assert.deepEqual([status, Object.keys(body.fields)], [422, [query.split('=')[0]]]);
  }
});

test('no exported cell is a formula, whichever separator the spreadsheet expects', async (t) => {
  const { office } = await startOffice(t);
  for (const body of [
    '=1+1',
    '+1',
    '-1',
    '@SUM(A1)',
    'a;=1+1',
    'a\t-1',
    'a\n=1',
    'a;"=1"',
    'a,=1',
  ]) {
    await office.post('/messages', { to: 'all', kind: 'notice', title: 'Čćđšž', body });
  }
  const { bytes } = await office.get('/messages.csv');

  const rows = parse(bytes, { bom: true });
  assert.deepEqual([rows.length, rows[1][3]], [10, 'Čćđšž']);
  const cells = [...rows.flat(), ...String(bytes).split(/[;\t\n]/)];
  assert.deepEqual(
    cells.filter((cell) => /^"*[=+\-@]/.test(cell)),
    [],
  );
});

test('what a customer typed is not exported as a date or a shorter number', async (t) => {
  const { office, household, advance } = await startOffice(t);
  const ana = await household();
  const address = { type: 'addressChange', street: 'Ilica', postcode: '10000', city: 'Zagreb' };
  for (const houseNumber of ['12/3', '1E5', '07', '12', 'bb']) {
    await ana.post('/requests', formOf({ ...address, houseNumber, attachments: [PDF] }));
    advance(1000);
  }
  const rows = parse((await office.get('/requests.csv')).bytes, { columns: true, bom: true });
  assert.deepEqual(
    rows.map((row) => row.house_number),
    ["'12/3", "'1E5", "'07", '12', 'bb'],
  );
  assert.equal(rows[0].customer_number, ana.customer.number);
});

test('delivery choices are exported, and an empty export still has its header', async (t) => {
  const { office, household } = await startOffice(t);
  const csv = async () => String((await office.get('/deliveries.csv')).bytes);
  const header = '\ufeffcustomer_number,contract_number,delivery,delivery_email,chosen_at\r\n';
  const ana = await household({ customerNumber: '007', meters: [{ contractNumber: 'E-1' }, {}] });
  assert.equal(await csv(), header);

  await ana.put(`/contracts/${ana.meters[0].id}/delivery`, { delivery: 'post' });
  assert.equal(await csv(), `${header}007,E-1,post,,2026-11-10T10:00:00.000Z\r\n`);
});
