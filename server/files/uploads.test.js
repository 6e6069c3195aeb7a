import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import sharp from 'sharp';
import { MAX_FILE_BYTES } from '#rules/attachments.js';
import { startApi } from '../testing/api.js';
import { formOf, PDF, picture, storedFiles } from '../testing/uploads.js';

const FIELDS = {
  type: 'addressChange',
  street: 'Riva',
  houseNumber: '1',
  postcode: '21000',
  city: 'Split',
};
const MULTIPART = { 'content-type': 'multipart/form-data; boundary=x' };
const FILE_START =
  '--x\r\ncontent-disposition: form-data; name="attachments"; filename="a.pdf"\r\n\r\n';

const pdfOf = (size) => Buffer.concat([PDF], size);

async function start(t) {
  const api = await startApi(t);
  const ana = await api.household();
  const attach = (...attachments) => ana.post('/requests', formOf({ ...FIELDS, attachments }));
  return { api, ana, attach, stored: () => storedFiles(api.ctx) };
}

test('a photo is stored upright and without its location, and a PDF as it came', async (t) => {
  const { attach, stored } = await start(t);
  const photo = await picture(40, 30)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 48/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(photo).metadata()).exif);
  await attach(photo, PDF);

  const [image, pdf] = await stored();
  const { width, height, exif } = await sharp(image.bytes).metadata();
  assert.deepEqual([image.name, width, height, exif], ['id-copy-1.jpg', 30, 40, undefined]);
  assert.deepEqual(
    [pdf.name, pdf.contentType, pdf.bytes],
    ['id-copy-2.pdf', 'application/pdf', PDF],
  );
});

test('files are judged by content, and one that is refused leaves nothing behind', async (t) => {
  const { ana, attach, stored } = await start(t);
  const jpeg = await picture(800, 600).jpeg().toBuffer();
  const refused = [
    ['wrong_file_type', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['wrong_file_type', await picture().gif().toBuffer()],
    ['wrong_file_type', Buffer.alloc(0)],
    ['unreadable_image', jpeg.subarray(0, jpeg.length / 2)],
    ['too_many_files', PDF, PDF],
    ['file_too_large', pdfOf(MAX_FILE_BYTES + 1)],
  ];
  for (const [code, ...files] of refused) {
    const { body } = await attach(jpeg, ...files);
    assert.deepEqual([body.code, Object.keys(body.fields)], [code, ['attachments']]);
  }
  assert.deepEqual(await stored(), []);
  assert.deepEqual((await ana.get('/requests')).body.requests, []);
});

test('two files of exactly 10 MB are taken', async (t) => {
  const { attach } = await start(t);
  assert.equal((await attach(pdfOf(MAX_FILE_BYTES), pdfOf(MAX_FILE_BYTES))).status, 201);
});

test('a form that breaks off or has no boundary is refused as unreadable', async (t) => {
  const { ana, stored } = await start(t);
  for (const headers of [MULTIPART, { 'content-type': 'multipart/form-data' }]) {
    const { status, body } = await ana.post('/requests', FILE_START + PDF, { headers });
    assert.deepEqual([status, body.code], [422, 'unreadable']);
  }
  assert.deepEqual(await stored(), []);
});

test('a file past the limit is refused while it is still being sent', async (t) => {
  const { api, ana } = await start(t);
  const origin = await api.app.listen({ host: '127.0.0.1', port: 0 });
  const headers = { ...MULTIPART, authorization: `Bearer ${ana.token}` };
  const upload = httpRequest(`${origin}/api/requests`, { method: 'POST', headers });
  upload.write(FILE_START);
  upload.write(pdfOf(MAX_FILE_BYTES + 100_000));

  const [response] = await once(upload, 'response');
  const { code } = await json(response);
  upload.destroy();
  assert.deepEqual([response.statusCode, code], [413, 'file_too_large']);
});
