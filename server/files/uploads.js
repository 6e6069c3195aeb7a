import { buffer } from 'node:stream/consumers';
import multipart from '@fastify/multipart';
import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '#rules/attachments.js';
import { invalidInput, Refusal } from '../refusal.js';

const LIMITS = { fileSize: MAX_FILE_BYTES, fields: 20, fieldSize: 4096, parts: 30 };

async function readFile(file, { field }) {
  const tooLarge = () =>
    new Refusal(413, 'file_too_large', FILE_TOO_LARGE, { fields: { [field]: FILE_TOO_LARGE } });
  // Left alone, the parser would read an endless file to its end before saying so.
  file.once('limit', () => file.destroy(tooLarge()));
  const bytes = await buffer(file);
  if (file.truncated) throw tooLarge();
  return bytes;
}

async function readForm(request, slot) {
  const fields = new Map();
  const uploads = [];
  for await (const { type, fieldname, value, file, filename } of request.parts()) {
    if (type === 'field') {
      fields.set(fieldname, value);
      continue;
    }
    const bytes = await readFile(file, slot);
    // A browser sends a file input that was left empty as a nameless, empty part.
    if (filename || bytes.length > 0) uploads.push(bytes);
    if (uploads.length > slot.max) {
      throw invalidInput({ [slot.field]: slot.tooMany }, 'too_many_files');
    }
  }
  return { body: Object.fromEntries(fields), uploads };
}

/** Gives up on a multipart request that failed with `error`, and answers what to throw. */
export function brokenUpload(request, error) {
  // The rest is discarded: a client that cannot finish sending never reads the refusal.
  request.raw.unpipe().resume();
  // The parser's errors carry no status. A full disk, which has a `syscall`, is our fault.
  if (!(error instanceof Refusal) && !error.syscall) error.statusCode ??= 400;
  return error;
}

/**
 * Lets the routes of `api` take multipart forms as well as JSON. The fields become `request.body`
 * and the files `request.uploads`, as bytes in memory, so that a broken upload leaves nothing.
 */
export async function acceptUploads(api, slot) {
  await api.register(multipart, { limits: LIMITS });
  api.decorateRequest('uploads', null);
  api.addHook('preValidation', async (request) => {
    request.uploads = [];
    if (!request.isMultipart()) return;
    try {
      Object.assign(request, await readForm(request, slot));
    } catch (error) {
      throw brokenUpload(request, error);
    }
  });
}
