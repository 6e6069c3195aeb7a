import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startContext } from '../testing/context.js';
import { countRows } from './stage/tables.js';
import { counted, edited, importer, problemsOf, SAMPLES, sampleRows } from './testing/files.js';

const GAS = { contract_number: 'P-2024-0088' };
const NEW = { contract_number: 'E-NEW' };
const { oib: otherOib, customer_number: otherCustomer } = sampleRows('contracts')[2];

/** For each kind, a change to the sample's first row, and the column and reason it is refused for. */
const BAD_ROWS = {
  contracts: [
    [{ oib: '05839201740' }, 'oib', /check digit/],
    [{ full_name: ' ' }, 'full_name', /empty/],
    [{ email: 'a@example.com; b@example.com' }, 'email', /not one e-mail/],
    [{ kind: 'water' }, 'kind', /not electricity or gas/],
    [{ kind: 'gas' }, 'registers', /single register/],
    [{ end_date: '2020-01-01' }, 'end_date', /ends before/],
    [{ customer_number: otherCustomer, oib: otherOib }, 'customer_number', /cannot move/],
    [{ meter_code: '700418233' }, 'meter_code', /meter "0700418233", and cannot move/],
    [{ ...NEW, oib: otherOib }, 'oib', /stored with another OIB/],
    [{ ...NEW, meter_code: '40017752' }, 'kind', /one for gas/],
  ],
  consumption: [
    [NEW, 'contract_number', /Unknown contract "E-NEW"/],
    [{ unit: 'm³' }, 'unit', /electricity, which is measured in kWh/],
    [{ ...GAS, unit: 'kWh' }, 'unit', /gas, which is measured in m3/],
    [{ ...GAS, unit: '' }, 'low', /for gas/],
    [{ unit: 'MWh' }, 'unit', /not kWh or m3/],
    [{ quantity: '-5' }, 'quantity', /negative/],
    [{ low: '84.24' }, 'quantity', /high plus low is 254.49, but quantity is 254.5/],
    [{ low: '' }, 'quantity', /high plus low/],
    [{ month: '2062-09' }, 'month', /a year ahead/],
  ],
  bills: [
    [{ ...NEW, bill_number: 'R-NEW' }, 'contract_number', /Unknown contract/],
    [GAS, 'contract_number', /another contract/],
    [{ iban: 'HR9799999981100000018' }, 'iban', /not a valid Croatian IBAN/],
    [{ reference: '102-3057-89017' }, 'reference', /HR01.*check digit/],
    [{ reference: '1-2-3-4' }, 'reference', /three groups/],
    [{ reference: '' }, 'reference', /empty/],
    [{ model: 'HR99' }, 'reference', /takes no reference/],
    [{ period_to: '2026-08-31' }, 'period_to', /ends before/],
  ],
  payments: [[{ bill_number: 'R-NEW' }, 'bill_number', /Unknown bill "R-NEW"/]],
  readings: [
    [NEW, 'contract_number', /Unknown contract/],
    [{ value_high: '10000000' }, 'value_high', /7 digits/],
    [GAS, 'value_low', /for gas/],
  ],
};

test('a bad row is reported with its line, column and reason', async (t) => {
  const { ctx } = await startContext(t);
  const { load, refuses } = importer(t, ctx);
  await load(SAMPLES);

  for (const [kind, cases] of Object.entries(BAD_ROWS)) {
    await t.test(`in ${kind}`, async () => {
      for (const [change, ...problem] of cases) {
        await refuses({ [kind]: edited(kind, change) }, [2, ...problem]);
      }
    });
  }

  await t.test('when it conflicts with another row, in any file', async () => {
    const twice = { consumption: edited('consumption', {}, {}, { cost: '1' }) };
    await refuses(twice, [4, 'cost', /conflicts with line 2, .* same contract and month/]);
    const inTwoFiles = { payments: [SAMPLES.payments, edited('payments', { amount: '1' })] };
    await refuses(inTwoFiles, [2, 'amount', /line 2 of payments.csv/]);
    const customer = { contracts: edited('contracts', {}, { ...NEW, email: 'x@example.com' }) };
    await refuses(customer, [3, 'email', /same customer number/]);
  });

  await t.test('when its identifier has lost the zeros of a stored one', async () => {
    const identifiers = {
      contracts: 'contract_number',
      bills: 'bill_number',
      payments: 'payment_id',
    };
    for (const [kind, column] of Object.entries(identifiers)) {
      const named = (identifier) => ({ [kind]: edited(kind, { [column]: identifier }) });
      await load(named('0042'));
      await refuses(named('42'), [2, column, /"42" is stored as "0042".*leading zeros/]);
      assert.deepEqual(await load(named('420')), { [kind]: counted(1, 0, 0) });
    }
  });

  await t.test('but a row that only repeats another counts once', async () => {
    const counts = await load({ readings: [SAMPLES.readings, SAMPLES.readings] });
    assert.deepEqual(counts, { readings: counted(0, 0, 3) });
  });
});

test('one bad row keeps all files out, and every problem is listed in order', async (t) => {
  const { ctx } = await startContext(t);
  const payments = edited('payments', { bill_number: 'X' }, { amount: 'x', paid_at: 'y' });
  const problems = await problemsOf(importer(t, ctx).load({ ...SAMPLES, payments }));
  assert.deepEqual(
    problems.map(({ file, line, column }) => `${file} ${line} ${column}`),
    ['payments.csv 2 bill_number', 'payments.csv 3 amount', 'payments.csv 3 paid_at'],
  );
  for (const table of ['customers', 'contracts', 'consumption', 'bills', 'readings']) {
    assert.equal(await countRows(ctx, table), 0);
  }
});

test('an unreadable contract is not reported again for each row that names it', async (t) => {
  const { ctx } = await startContext(t);
  const contracts = SAMPLES.contracts.replace('2021-06-15', 'lipanj');
  await importer(t, ctx).refuses({ ...SAMPLES, contracts }, [4, 'start_date', /not a date/]);
});

test('the list stops at a hundred problems, and says so', async (t) => {
  const { ctx } = await startContext(t);
  const payments = edited('payments', ...Array(150).fill({ amount: 'x' }));
  await assert.rejects(importer(t, ctx).load({ payments }), ({ problems, message }) => {
    assert.equal(problems.length, 100);
    return message.endsWith('Nothing was imported: these are the first 100 problems.');
  });
});
