import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { saveFile } from '../files/store.js';
import { startApi } from '../testing/api.js';
import { scanBarcode } from '../testing/scanBarcode.js';

const skip = Boolean(spawnSync('pdftoppm', ['-v']).error) && 'poppler-utils is not installed';

const pictureOf = (input) => execFileSync('pdftoppm', ['-r', '100', '-gray', '-png'], { input });
const textOf = (input) => String(execFileSync('pdftotext', ['-layout', '-', '-'], { input }));

test(
  'a summary has Croatian letters, and a barcode while something remains',
  { skip },
  async (t) => {
    const api = await startApi(t);
    const holder = await api.household({
      fullName: 'Đurđica Šimić',
      meters: [{ bills: [{ amountCents: 8000, paidCents: 3000 }, {}] }],
    });
    const [open, paid] = holder.meters[0].bills;
    const download = async (bill, language) =>
      (
        await holder.get(`/bills/${bill.id}/pdf`, null, {
          headers: { 'accept-language': language },
        })
      ).bytes;

    const openPdf = await download(open, 'hr');
    assert.match(textOf(openPdf), /Kupac +Đurđica Šimić/);
    assert.match(textOf(openPdf), /Preostali iznos +50,00\s€/);
    const fields = (await scanBarcode(pictureOf(openPdf))).text.split('\n');
    assert.deepEqual(
      [fields[2], fields[3], fields[11]],
      ['000000000005000', 'Durdica Simic', open.reference],
    );

    const paidPdf = await download(paid, 'en');
    assert.match(textOf(paidPdf), /Nothing to pay/);
    assert.equal(await scanBarcode(pictureOf(paidPdf)), undefined);
  },
);

test("the supplier's own PDF is served as it was imported", async (t) => {
  const api = await startApi(t);
  const bytes = Buffer.from('%PDF-1.7 from the supplier');
  const pdfFileId = await saveFile(api.ctx, {
    name: 'a.pdf',
    contentType: 'application/pdf',
    bytes,
  });
  const ana = await api.household({ meters: [{ bills: [{ number: '481/1/26', pdfFileId }] }] });

  const answer = await ana.get(`/bills/${ana.meters[0].bills[0].id}/pdf`);

  assert.deepEqual(answer.bytes, bytes);
  assert.equal(answer.headers['content-type'], 'application/pdf');
  assert.match(answer.headers['content-disposition'], /''racun-481-1-26\.pdf$/);
});

test('only the holder and guests get a PDF, and an ended contract keeps its own', async (t) => {
  const api = await startApi(t);
  const ana = await api.household({ meters: [{}, { endDate: '2026-05-31' }] });
  const guest = await api.household({ meters: [], follows: [ana.meters[0].id] });
  const stranger = await api.household();
  const [current, final] = ana.meters.map(({ bills }) => bills[0].id);
  const status = async (who, id) => (await who.get(`/bills/${id}/pdf`)).status;

  assert.equal(await status(ana, final), 200);
  assert.equal(await status(guest, current), 200);
  assert.equal(await status(guest, final), 404);
  assert.equal(await status(stranger, current), 404);
  assert.equal(await status(ana, randomUUID()), 404);
  assert.equal(await status(api.nobody, current), 401);
});
