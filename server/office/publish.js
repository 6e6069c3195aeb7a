import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import multipart from '@fastify/multipart';
import { boolean, object, string } from 'yup';
import { brokenUpload } from '../files/uploads.js';
import { importApart } from '../imports/importApart.js';
import { KINDS } from '../imports/kinds/index.js';
import { MAX_FILE_BYTES } from '../imports/limits.js';
import { ImportRefused } from '../imports/problems.js';
import { Refusal } from '../refusal.js';

const MAX_FILES = 20;

const querystring = object({
  dryRun: boolean(),
  encoding: string(),
  decimal: string(),
  dateOrder: string(),
});

const noFiles = () =>
  new Refusal(422, 'no_files', {
    en: `Send a multipart form of files only, each named one of: ${KINDS.join(', ')}. Options go in the query.`,
    hr: `Pošaljite multipart obrazac samo s datotekama, pod nazivima: ${KINDS.join(', ')}. Opcije idu u upit.`,
  });

const refused = ({ problems, hasMore }) =>
  new Refusal(
    422,
    'import_refused',
    { en: 'Nothing was imported', hr: 'Ništa nije uvezeno' },
    { details: { problems, hasMore } },
  );

/** Streams each part to disk, since a supplier's file may be larger than memory. */
async function receiveFiles(request, folder) {
  const files = [];
  for await (const { fieldname: kind, filename, file } of request.parts()) {
    // An ignored field could be a `dryRun` that the caller counts on.
    if (!file) throw noFiles();
    const path = join(folder, String(files.length));
    await pipeline(file, createWriteStream(path));
    if (file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
    files.push({ kind, name: filename || kind, path });
  }
  if (files.length === 0) throw noFiles();
  return files;
}

async function publish(ctx, request) {
  if (!request.isMultipart()) throw noFiles();
  const folder = await mkdtemp(join(tmpdir(), 'utility-account-upload-'));
  try {
    const files = await receiveFiles(request, folder).catch((error) => {
      throw brokenUpload(request, error);
    });
    return await importApart(ctx, files, { ...request.query, actor: request.actor });
  } catch (error) {
    throw error instanceof ImportRefused ? refused(error) : error;
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** What `utility-account import` does, over HTTP. */
export async function publishRoute(api, ctx) {
  await api.register(multipart, { limits: { fileSize: MAX_FILE_BYTES, files: MAX_FILES } });
  const summary = 'Publish contracts, consumption, bills, payments and readings, all or nothing';
  api.post('/imports', { schema: { summary, querystring, files: KINDS } }, (request) =>
    publish(ctx, request),
  );
}
