import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { scanBarcode } from '../../server/testing/scanBarcode.js';
import { compactBytes, errorCorrection } from './codewords.js';
import { patternOf } from './patterns.js';
import { drawPdf417, encodePdf417 } from './pdf417.js';

const MOST_BYTES = 294;

/** Paints the drawing's bars at one pixel a module, the least that a screen gives them. */
function paint({ path, width, height }) {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (const bar of path.matchAll(/M(\d+) (\d+)h(\d+)v(\d+)/g)) {
    const [left, top, across, down] = bar.slice(1).map(Number);
    for (let y = top; y < top + down; y++) {
      for (let x = left; x < left + across; x++) data.set([0, 0, 0], (y * width + x) * 4);
    }
  }
  return { data, width, height };
}

test('an independent reader gets back text of every length', async () => {
  for (let length = 1; length <= MOST_BYTES; length++) {
    const texts = fc.string({ unit: 'binary-ascii', minLength: length, maxLength: length });
    const [text] = fc.sample(texts, { seed: length, numRuns: 1 });

    assert.equal((await scanBarcode(paint(drawPdf417(text))))?.text, text, `${length} bytes`);
  }
});

test('error correction repairs a row that was wiped out', async () => {
  const text = 'Đurđica Šimić\n'.repeat(10);
  const picture = paint(drawPdf417(text));
  const rowBytes = picture.width * 4;
  picture.data.fill(255, 19 * rowBytes, 22 * rowBytes);

  assert.equal((await scanBarcode(picture)).text, text);
});

test("error correction gives the standard's worked example", () => {
  assert.deepEqual(errorCorrection([5, 453, 178, 121, 239], 4), [452, 327, 657, 619]);
});

test('every pattern is four bars and four spaces in its own cluster, and none repeats', () => {
  const seen = new Set();
  for (const row of [0, 1, 2]) {
    for (let codeword = 0; codeword < 929; codeword++) {
      const pattern = patternOf(codeword, row);
      assert.match(pattern, /^(?=.{17}$)(1{1,6}0{1,6}){4}$/);
      const [a, b, c, d] = pattern.match(/1+/g).map((bar) => bar.length);
      assert.equal((a - b + c - d + 9) % 9, row * 3);
      seen.add(pattern);
    }
  }
  assert.equal(seen.size, 3 * 929);
});

test('a symbol is 222 modules wide and at most 31 rows high', () => {
  const rows = encodePdf417('A'.repeat(MOST_BYTES));

  assert.deepEqual([rows.length, ...new Set(rows.map((row) => row.length))], [31, 222]);
  assert.throws(() => encodePdf417('A'.repeat(MOST_BYTES + 1)), /295 bytes do not fit/);
});

const { REFERENCE_DATA } = process.env;
const skip = !REFERENCE_DATA && 'REFERENCE_DATA is not set';

test("codewords and row counts match another encoder's", { skip }, () => {
  const cases = JSON.parse(readFileSync(join(REFERENCE_DATA, 'hub3.json')));
  assert.ok(cases.length > 0);
  for (const { name, payload, rows, dataCodewords } of cases) {
    assert.equal(compactBytes([...Buffer.from(payload)]).join(' '), dataCodewords, name);
    assert.equal(encodePdf417(payload).length, rows, name);
  }
});
