import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inventOib } from '../demo/household.js';
import { DEMO_IBAN } from '../demo/supplier.js';
import { inboxOf, startOffice } from '../testing/office.js';
import { formOf, PDF } from '../testing/uploads.js';

const csv = (...lines) => [Buffer.from(lines.join('\n'))];

const BILLS = csv(
  'bill_number;contract_number;period_from;period_to;issued_at;due_date;amount;iban;model;reference',
  `R-1;E-1;1.10.2026.;31.10.2026.;5.11.2026.;25.11.2026.;80,00;${DEMO_IBAN};HR00;1`,
);
const payments = (bill) =>
  csv('payment_id,bill_number,amount,paid_at', `1,${bill},30.00,2026-11-09`);

const contracts = (...rows) =>
  csv(
    'contract_number,customer_number,oib,full_name,email,start_date,residential_address,meter_code,kind,registers,address,tariff,delivery',
    ...rows.map((row) => `${row},Ilica 10,0100123456,electricity,single,Ilica 10,Plavi,post`),
  );

async function start(t) {
  const api = await startOffice(t);
  const meters = [{ contractNumber: 'E-1', code: '0100123456', bills: 0 }];
  const ana = await api.household({ customerNumber: '001', meters });
  const publish = (files, query = '') => api.office.post(`/imports${query}`, formOf(files));
  const debt = async () => (await ana.get('/meters')).body.totalDebtCents;
  return { ...api, ana, publish, debt };
}

test('uploaded files are published together, announced and recorded', async (t) => {
  const { office, ana, publish, debt } = await start(t);
  const files = { payments: payments('R-1'), bills: BILLS };
  const added = { added: 1, changed: 0, unchanged: 0 };

  assert.deepEqual((await publish(files, '?dryRun=true')).body, { bills: added, payments: added });
  assert.equal(await debt(), 0);
  await publish(files);
  assert.deepEqual([await debt(), (await inboxOf(ana)).length], [5000, 1]);
  const imports = (await office.get('/audit')).body.items.filter((row) => row.action === 'import');
  assert.deepEqual(
    imports.map(({ actor }) => actor),
    ['token:billing'],
  );
});

test('a bad row, an unknown kind or a misplaced option publishes nothing', async (t) => {
  const { office, publish, debt } = await start(t);
  const { status, body } = await publish({ bills: BILLS, payments: payments('R-2') });
  assert.deepEqual(
    [status, body.problems[0].line, body.problems[0].column],
    [422, 2, 'bill_number'],
  );

  const cutOff = { headers: { 'content-type': 'multipart/form-data; boundary=x' } };
  const partial = `--x\r\ncontent-disposition: form-data; name="bills"; filename="a"\r\n\r\n${BILLS[0]}`;
  const answers = [
    await publish({ bills: BILLS, invoices: BILLS }),
    await publish({ bills: BILLS, dryRun: 'true' }),
    await publish({ bills: BILLS }, '?dry-run=true'),
    await office.post('/imports', {}),
    await office.post('/imports', partial, cutOff),
  ];
  assert.deepEqual(
    answers.map(({ body }) => body.code),
    ['import_refused', 'no_files', 'invalid', 'no_files', 'unreadable'],
  );
  assert.equal(await debt(), 0);
});

test("the next import undoes no completed request, and brings the buyer's contract", async (t) => {
  const { office, household, ana, publish } = await start(t);
  const buyer = await household({ meters: [] });
  const meterId = ana.meters[0].id;
  const requests = [
    { type: 'addressChange', street: 'Riva', houseNumber: 1, postcode: 21000, city: 'Split' },
    {
      type: 'ownershipTransfer',
      meterId,
      newOwnerName: 'Ivo Perić',
      newOwnerOib: inventOib(),
      transferDate: '2026-11-09',
      valueHigh: 5,
    },
  ];
  for (const fields of requests) {
    const { request } = (await ana.post('/requests', formOf({ ...fields, attachments: [PDF] })))
      .body;
    await office.post(`/requests/${request.id}/complete`);
  }

  await publish({
    contracts: contracts(
      `E-1,001,${ana.oib},Ana Horvat,${ana.email},2023-11-01`,
      `E-2,002,${buyer.oib},Ivo Perić,${buyer.email},2026-11-10`,
    ),
  });
  assert.equal((await ana.get('/requests')).body.currentAddress, 'Riva 1, 21000 Split');
  assert.equal((await ana.get('/meters')).body.meters[0].contract.state, 'inactive');
  const { meter } = (
    await buyer.post('/meters/link', { code: '0100123456', customerNumber: '002' })
  ).body;
  assert.deepEqual([meter.contract.number, meter.contract.state], ['E-2', 'active']);
  assert.equal((await buyer.get(`/meters/${meterId}/readings`)).status, 404);
});
