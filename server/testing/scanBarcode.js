import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without its binary, zxing-wasm would fetch one from a CDN.
const wasmFile = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmFile) } });

/** What an independent reader finds in a picture (PNG bytes or image data): `{ text, extra }`. */
export async function scanBarcode(picture) {
  const [found] = await readBarcodes(picture, { formats: ['PDF417'] });
  return found && { text: Buffer.from(found.bytes).toString(), extra: JSON.parse(found.extra) };
}
