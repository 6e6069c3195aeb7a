import assert from 'node:assert/strict';
import { mkdirSync, symlinkSync, truncateSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { test } from 'node:test';
import { startContext } from '../../testing/context.js';
import { MAX_PDF_BYTES } from '../limits.js';
import { counted, edited, importer, SAMPLES, scratchFolder } from '../testing/files.js';

const WITH_PDFS = { allowPdfs: true };
const naming = (pdf) => ({ bills: edited('bills', { pdf }) });

test("a supplier's own PDF", async (t) => {
  const { ctx } = await startContext(t);
  const { load, refuses, folder } = importer(t, ctx);
  await load({ contracts: SAMPLES.contracts });
  mkdirSync(join(folder, 'računi'));
  const save = (text) => writeFileSync(join(folder, 'računi', '1.pdf'), text);
  const stored = async () => {
    const files = ctx.db.selectFrom('files').leftJoin('bills', 'pdfFileId', 'files.id');
    const rows = await files.select(['number', 'bytes']).execute();
    return rows.map(({ number, bytes }) => `${number} ${bytes}`);
  };

  await t.test('is stored once, replaced when it changes, and kept when unnamed', async () => {
    const countsFor = async (pdf) => (await load(naming(pdf), WITH_PDFS)).bills;
    save('%PDF-1.7 first');
    assert.deepEqual(await countsFor('računi/1.pdf'), counted(1, 0, 0));
    assert.deepEqual(await countsFor('računi\\1.pdf'), counted(0, 0, 1));
    save('%PDF-1.7 second');
    assert.deepEqual(await countsFor('računi/1.pdf'), counted(0, 1, 0));
    assert.deepEqual(await countsFor(''), counted(0, 0, 1));
    assert.deepEqual(await stored(), ['R-2026-09-0417 %PDF-1.7 second']);
  });

  await t.test("cannot come from outside the CSV file's folder", async () => {
    const outside = join(scratchFolder(t), 'other.pdf');
    writeFileSync(outside, '%PDF-1.7 private');
    symlinkSync(outside, join(folder, 'link.pdf'));
    for (const pdf of [outside, relative(folder, outside), 'link.pdf', '../none.pdf']) {
      await refuses(naming(pdf), [2, 'pdf', /not beside the CSV file/], WITH_PDFS);
    }
    await refuses(naming('računi/1.pdf'), [2, 'pdf', /upload cannot bring PDFs/]);
  });

  await t.test('has to be there, be a PDF and fit the limit', async () => {
    await refuses(naming('none.pdf'), [2, 'pdf', /does not exist/], WITH_PDFS);
    await refuses(naming('računi'), [2, 'pdf', /is no file/], WITH_PDFS);
    save('<html>');
    await refuses(naming('računi/1.pdf'), [2, 'pdf', /not a PDF/], WITH_PDFS);
    truncateSync(join(folder, 'računi', '1.pdf'), MAX_PDF_BYTES + 1);
    await refuses(naming('računi/1.pdf'), [2, 'pdf', /larger than 10 MB/], WITH_PDFS);
  });

  await t.test('that changes between checking and saving stops the import', async () => {
    save('%PDF-1.7 third');
    const onProgress = ({ step }) => step === 'saving' && save('%PDF-1.7 fourth');
    await refuses(naming('računi/1.pdf'), [2, 'pdf', /changed/], { ...WITH_PDFS, onProgress });
    assert.deepEqual(await stored(), ['R-2026-09-0417 %PDF-1.7 second']);
  });
});
