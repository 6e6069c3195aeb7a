import assert from 'node:assert/strict';
import { truncateSync } from 'node:fs';
import { test } from 'node:test';
import { startContext } from '../../testing/context.js';
import { importFiles } from '../importFiles.js';
import { MAX_FILE_BYTES } from '../limits.js';
import {
  counted,
  csv,
  edited,
  importer,
  problemsOf,
  SAMPLES,
  sampleRows,
  saved,
} from '../testing/files.js';

const mapCells = (rows, change) =>
  rows.map((row) => Object.fromEntries(Object.entries(row).map(([k, v]) => change(k, v))));

const inCroatian = (cell) =>
  cell
    .replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3.$2.$1.')
    .replace(/^(\d{4})-(\d\d)$/, '$2/$1')
    .replace(/^-?\d+\.\d+$/, (number) => Number(number).toLocaleString('hr'))
    .replace('m3', 'm³');

const WAYS_TO_SAVE = {
  'Croatian Excel, with a title and rows of bare separators': (rows) =>
    `\ufeffIzvoz, studeni;;\r\n;;\r\n${csv(
      mapCells(rows, (name, cell) => [name.replace('_', ' ').toUpperCase(), inCroatian(cell)]),
      { delimiter: ';', record_delimiter: '\r\n' },
    )};;;\r\n`,
  'tabs, old Mac line ends, and the columns reversed with one more': (rows) =>
    csv(
      rows.map((row) => ({ ...row, napomena: 'a\tb "c"' })),
      {
        delimiter: '\t',
        record_delimiter: '\r',
        columns: ['napomena', ...Object.keys(rows[0]).reverse()],
      },
    ),
  'quotes and spaces around everything, and empty lines between': (rows) =>
    csv(rows, { quoted: true, delimiter: ' , ', record_delimiter: '\n  \r\n\n' }).trimEnd(),
};

const usage = (...lines) => ({
  consumption: ['contract_number;month;quantity', ...lines.map((l) => `E-2024-0417;${l}`)].join(
    '\n',
  ),
});

test('files as an office saves them', async (t) => {
  const { ctx } = await startContext(t);
  const { load, refuses, folder } = importer(t, ctx);
  const clean = await load(SAMPLES);
  const stored = async (month) => {
    const query = ctx.db.selectFrom('consumption').select('quantity').where('month', '=', month);
    return (await query.executeTakeFirst()).quantity;
  };

  for (const [way, save] of Object.entries(WAYS_TO_SAVE)) {
    await t.test(`give the clean file's result: ${way}`, async () => {
      const kinds = Object.keys(SAMPLES);
      const counts = await load(Object.fromEntries(kinds.map((k) => [k, save(sampleRows(k))])));
      for (const kind of kinds) assert.deepEqual(counts[kind], counted(0, 0, clean[kind].added));
    });
  }

  await t.test('that are not UTF-8 are refused until the encoding is named', async () => {
    const bytes = { Đ: 0xd0, đ: 0xf0, Š: 0x8a, š: 0x9a, Ž: 0x8e, ž: 0x9e, ć: 0xe6 };
    const windows = Buffer.from([...SAMPLES.contracts].map((c) => bytes[c] ?? c.charCodeAt(0)));
    const unicode = Buffer.from(`\ufeff${SAMPLES.contracts}`, 'utf16le');
    await refuses({ contracts: windows }, [2, null, /not UTF-8.*--encoding windows-1250/]);
    await refuses({ contracts: unicode }, [1, null, /--encoding utf-16le/]);
    for (const [encoding, contracts] of [
      ['windows-1250', windows],
      ['utf-16le', unicode],
    ]) {
      assert.deepEqual(await load({ contracts }, { encoding }), { contracts: counted(0, 0, 3) });
    }
    await refuses({ contracts: windows }, [null, null, /not an encoding/], { encoding: 'hr' });
    const { contracts } = SAMPLES;
    await refuses({ contracts }, [null, null, /is UTF-8/], { encoding: 'windows-1250' });
  });

  await t.test('have 1.234 settled by another number, however far below', async () => {
    const filler = Array(5000).fill('2025-02;7');
    await load(usage('2025-01;1.234', ...filler, '2025-03;2,5'));
    assert.equal(await stored('2025-01'), 1_234_000);
    await load(usage('2025-03;2.5', '2025-01;1.234'));
    assert.equal(await stored('2025-01'), 1234);
  });

  await t.test('that leave 1.234 open are refused until --decimal settles it', async () => {
    const open = usage('2025-02;7', '2025-01;1.234');
    await refuses(open, [3, 'quantity', /"1.234" is ambiguous.*nothing else.*--decimal comma/]);
    const mixed = usage('2025-02;7.5', '2025-01;1.234', '2025-03;2,5');
    await refuses(mixed, [3, 'quantity', /the file has both/]);
    await load(open, { decimal: 'comma' });
    assert.equal(await stored('2025-01'), 1_234_000);
  });

  await t.test('have 01/02/2026 settled by another date or by --date-order', async () => {
    const paidAt = (...days) => ({
      payments: edited('payments', ...days.map((day, id) => ({ payment_id: id, paid_at: day }))),
    });
    await refuses(paidAt('01/02/2026'), [2, 'paid_at', /--date-order day-first/]);
    await load(paidAt('2026-02-01', '2026-02-25'));
    assert.deepEqual((await load(paidAt('01/02/2026', '25/02/2026'))).payments, counted(0, 0, 2));
    const named = await load(paidAt('02/01/2026'), { dateOrder: 'month-first' });
    assert.deepEqual(named.payments, counted(0, 0, 1));
  });

  await t.test('have their lines counted as an editor shows them', async () => {
    const lines = ['Naslov', '', 'contract_number;month;quantity;note', 'E-2024-0417;2025-01;1;"a'];
    const consumption = [...lines, 'b"', '', 'E-2024-0417;2025-02;x;"c', 'd"'].join('\r\n');
    await refuses({ consumption }, [7, 'quantity', /not a number/]);
  });

  await t.test('are refused when their shape is wrong', async () => {
    const header = 'contract_number,month,quantity,exported';
    const cases = [
      ['', null, null, /empty/],
      ['a,b\n1,2', null, null, /No header.*contract_number, month, quantity/],
      ['contract_number,month\n', 1, 'quantity', /header lacks quantity/],
      [`${header},Quantity\n`, 1, 'quantity', /twice/],
      [`${header},high (MWh)\n`, 1, 'high', /Name the column high/],
      [`${header}\nE-2024-0417,2025-01,12,5,3`, 2, null, /5 cells.*quotation marks/],
      [`${header}\nE-2024-0417,2025-01,12,5,`, 2, null, /5 cells/],
      [`${header}\nE-2024-0417,2025-01`, 2, 'quantity', /empty/],
      [`${header}\n\nE-2024-0417,"2025-01,1\nE-2024-0417,2025-02,1\n`, 3, null, /never closes/],
      [`${header}\n"${'x\n'.repeat(50_000)}`, 2, null, /longer than 65536/],
      [`${header}\nE-2024-0417,2025-01,125,3\nE-2024-0417,2025-02,12`, 3, null, /cut off/],
      [`${header}\nUkupno,,125,3\n`, 2, null, /row of totals/],
      [`${header}\n${','.repeat(200_000)}`, 2, null, /longer than 65536/],
    ];
    for (const [consumption, ...problem] of cases) await refuses({ consumption }, problem);
  });

  await t.test('are refused unread when missing or too large', async () => {
    const [large] = saved(folder, { bills: '' });
    truncateSync(large.path, MAX_FILE_BYTES + 1);
    const files = [large, { ...large, path: `${folder}/none` }, { ...large, path: folder }];
    assert.deepEqual(
      (await problemsOf(importFiles(ctx, files))).map(({ reason }) => reason),
      ['The file is larger than 4096 MB. Split it.', 'There is no such file', 'This is not a file'],
    );
  });

  await t.test('keep text as text', async () => {
    const name = `Obrt "Sunce" \\N \\. '); drop table bills; -- <b>`;
    await load({ contracts: edited('contracts', { full_name: name }) });
    const query = ctx.db.selectFrom('customers').select('number').where('fullName', '=', name);
    assert.deepEqual(await query.execute(), [{ number: '00471120' }]);
  });
});
