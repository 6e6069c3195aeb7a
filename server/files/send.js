import { notFound } from '../refusal.js';

/** Answers with a file, always as a download, so that a browser never runs it as our page. */
export function sendFile(reply, file) {
  if (!file) throw notFound();
  const name = encodeURIComponent(file.name.toWellFormed()).replace(/['()*]/g, '_');
  return reply
    .type(file.contentType)
    .header('content-disposition', `attachment; filename*=UTF-8''${name}`)
    .send(file.bytes);
}
