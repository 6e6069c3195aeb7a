import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { isUnavailable } from '../db/unavailable.js';
import { startApi } from '../testing/api.js';
import { startContext } from '../testing/context.js';
import { WITHOUT_POSTGRES } from '../testing/installation.js';
import { countRows } from './stage/tables.js';
import { counted, edited, importer, SAMPLES, sampleRows } from './testing/files.js';

const CONTRACT = sampleRows('contracts')[0];

/** The samples' first customer, signed in and linked to their electricity meter. */
async function withCustomer(t) {
  const api = await startApi(t);
  const { contract_number: contractNumber, meter_code: code, start_date: startDate } = CONTRACT;
  const user = await api.household({
    oib: CONTRACT.oib,
    customerNumber: CONTRACT.customer_number,
    email: CONTRACT.email,
    meters: [{ contractNumber, code, startDate, consumption: [], bills: 0 }],
  });
  const { id } = user.meters[0];
  const get = async (what) => (await user.get(`/meters/${id}/${what}`)).body;
  const meter = async () => (await user.get('/meters')).body.meters.find((each) => each.id === id);
  return { api, user, id, get, meter, ...importer(t, api.ctx) };
}

test('the samples reach the customer, and importing them again changes nothing', async (t) => {
  const { load, get, meter } = await withCustomer(t);
  const first = await load(SAMPLES);
  assert.deepEqual(first.contracts, counted(2, 1, 0));
  assert.deepEqual(first.consumption, counted(5, 0, 0));

  const { registers, holderName, contract } = await meter();
  assert.deepEqual([registers, holderName, contract.delivery], ['dual', 'Đurđica Šimić', 'email']);
  assert.deepEqual((await get('consumption')).entries[1], {
    month: '2026-10',
    quantity: 1054.72,
    high: 700,
    low: 354.72,
    exported: 86,
    costCents: 17882,
    quality: 'actual',
  });
  assert.deepEqual(
    (await get('bills')).bills.map((bill) => [bill.amountCents, bill.paidCents, bill.status]),
    [
      [117882, 103000, 'partial'],
      [4583, 4583, 'paid'],
    ],
  );
  const [{ day, valueHigh, valueLow, state }] = (await get('readings')).readings;
  assert.deepEqual([day, valueHigh, valueLow, state], ['2026-10-31', 13180, 6569.72, 'accepted']);

  for (const [kind, counts] of Object.entries(await load(SAMPLES))) {
    assert.deepEqual(counts, counted(0, 0, sampleRows(kind).length));
  }
});

test('a dry run gives the same counts and stores nothing', async (t) => {
  const { ctx } = await startContext(t);
  const { load } = importer(t, ctx);
  const counts = await load(SAMPLES, { dryRun: true });
  assert.equal(await countRows(ctx, 'customers'), 0);
  assert.deepEqual(await load(SAMPLES), counts);
});

test('a failure at the last moment leaves nothing behind', async (t) => {
  const { api, load } = await withCustomer(t);
  const beforeCommit = () => Promise.reject(new Error('late'));
  await assert.rejects(load(SAMPLES, { beforeCommit }), /late/);
  for (const table of ['consumption', 'bills', 'payments', 'messages']) {
    assert.equal(await countRows(api.ctx, table), 0);
  }
  assert.deepEqual((await load(SAMPLES)).bills, counted(4, 0, 0));
});

test('what a bill has been paid follows its payments, corrected, moved or reversed', async (t) => {
  const { load, get } = await withCustomer(t);
  await load(SAMPLES);
  const paidAfter = async (change) => {
    await load({ payments: edited('payments', change) });
    return (await get('bills')).bills.map(({ paidCents }) => paidCents);
  };
  assert.deepEqual(await paidAfter({ amount: '40' }), [103000, 4000]);
  assert.deepEqual(await paidAfter({ payment_id: 'S-1', amount: '-10' }), [103000, 3000]);
  assert.deepEqual(await paidAfter({ bill_number: 'R-2026-10-0417' }), [107583, -1000]);
  await load({ bills: edited('bills', { amount: '50' }) });
  assert.equal((await get('bills')).bills[1].paidCents, -1000);
});

test('a new bill is announced and mailed once, and history never', async (t) => {
  const { api, user, load } = await withCustomer(t);
  const bills = (amount) =>
    edited(
      'bills',
      { bill_number: 'R-60-days', issued_at: '2026-09-11', amount },
      { bill_number: 'R-61-days', issued_at: '2026-09-10', amount },
    );
  await load({ contracts: SAMPLES.contracts, bills: bills('10') });
  assert.deepEqual(await load({ bills: bills('11') }), { bills: counted(0, 2, 0) });

  const { messages } = (await user.get('/messages')).body;
  assert.deepEqual(
    messages.map(({ kind }) => kind),
    ['invoice'],
  );
  const mails = await api.sendMails();
  assert.deepEqual(
    mails.map(({ to }) => to),
    [CONTRACT.email],
  );
  assert.match(JSON.stringify([mails[0].subject, mails[0].text]), /R-60-days/);
});

test('every one of many new bills is announced', async (t) => {
  const { api, load } = await withCustomer(t);
  const numbers = Array.from({ length: 1001 }, (_, n) => ({ bill_number: `R-${n}` }));
  await load({ bills: edited('bills', ...numbers) });
  assert.equal(await countRows(api.ctx, 'messages'), 1001);
});

test('a nightly import never undoes what the app changed', async (t) => {
  const { api, user, id, load, get, meter } = await withCustomer(t);
  const { db } = api.ctx;
  await load(SAMPLES);
  await user.put(`/contracts/${id}/delivery`, { delivery: 'post' });
  await user.post('/readings', { meterId: id, valueHigh: 13300, valueLow: 6600 });
  await db.updateTable('customers').set({ changedAddress: 'Nova 1' }).execute();
  await db.updateTable('contracts').set({ transferredOn: '2026-11-09' }).execute();

  await load({
    contracts: edited('contracts', { tariff: 'Crveni', residential_address: 'Stara 2' }),
    readings: edited('readings', { read_at: '2026-11-10', value_high: '13299' }),
  });
  const { tariff, delivery, state, endDate } = (await meter()).contract;
  assert.deepEqual(
    [tariff, delivery, state, endDate],
    ['Crveni', 'post', 'inactive', '2026-11-09'],
  );
  const today = (await get('readings')).readings.filter(({ day }) => day === '2026-11-10');
  assert.deepEqual(
    today.map(({ valueHigh }) => valueHigh),
    [13300, 13299],
  );
  const kept = db.selectFrom('customers').selectAll().where('id', '=', user.customer.id);
  const { changedAddress, provenUserId } = await kept.executeTakeFirst();
  assert.deepEqual([changedAddress, provenUserId], ['Nova 1', user.user.id]);
});

test("a missing column keeps a contract's stored value, and an empty cell clears it", async (t) => {
  const { ctx } = await startContext(t);
  const { load } = importer(t, ctx);
  const storedAfter = async (...changes) => {
    await load({ contracts: edited('contracts', ...changes) });
    return ctx.db
      .selectFrom('contracts')
      .innerJoin('customers', 'customers.id', 'customerId')
      .select(['email', 'endDate', 'delivery'])
      .where('contracts.number', '=', CONTRACT.contract_number)
      .executeTakeFirst();
  };
  const all = (value) => ({ email: value, end_date: value, delivery: value });
  const filled = { email: CONTRACT.email, endDate: '2027-01-31', delivery: 'email' };
  assert.deepEqual(await storedAfter({ end_date: '2027-01-31' }), filled);
  assert.deepEqual(await storedAfter(all(undefined)), filled);
  assert.deepEqual(await storedAfter(all('')), { email: null, endDate: null, delivery: 'post' });
  // Another row of the customer, whose number lost its zeros, still has the address.
  const other = { contract_number: 'E-2', customer_number: '471120' };
  assert.equal((await storedAfter(all(''), other)).email, CONTRACT.email);
});

test('a metering point is as its newest contract describes it', async (t) => {
  const { load, meter } = await withCustomer(t);
  const older = { contract_number: 'E-OLD', start_date: '2015-01-01', registers: 'single' };
  await load({ contracts: edited('contracts', {}, older) });
  assert.deepEqual(await load({ contracts: edited('contracts', older) }), {
    contracts: counted(0, 0, 1),
  });
  assert.equal((await meter()).registers, 'dual');
});

const ON_POSTGRES = { skip: WITHOUT_POSTGRES };

test('a customer changes a contract while its new bills are merged', ON_POSTGRES, async (t) => {
  const { user, id, load, meter } = await withCustomer(t);
  await load({ contracts: SAMPLES.contracts });
  const beforeCommit = async () => {
    const { status } = await user.put(`/contracts/${id}/delivery`, { delivery: 'post' });
    assert.deepEqual([status, (await meter()).lastBill], [200, null]);
  };
  await load(SAMPLES, { beforeCommit });
  assert.equal((await meter()).lastBill.amountCents, 117882);
});

test('an import that loses its connection says so, at any step', ON_POSTGRES, async (t) => {
  const { ctx } = await startContext(t);
  const { load } = importer(t, ctx);
  const disconnect = () =>
    sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and application_name like '% import'`.execute(ctx.db);
  const contracts = SAMPLES.contracts + SAMPLES.contracts.split('\n')[1].concat('\n').repeat(5000);
  for (const when of ['reading', 'checking']) {
    let ending;
    const onProgress = ({ step }) => step === when && (ending ??= disconnect());
    await assert.rejects(
      load({ contracts }, { onProgress, beforeCommit: () => ending }),
      isUnavailable,
    );
  }
  await assert.rejects(load({ contracts }, { beforeCommit: disconnect }), isUnavailable);
  assert.equal(await countRows(ctx, 'contracts'), 0);
});
