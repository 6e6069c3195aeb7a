import { DOCUMENTS } from '#rules/attachments.js';

/** `{ ext, mime }` of a file whose content is one of `types`, whatever its name says; or null. */
export async function sniff(bytes, types = DOCUMENTS.types) {
  const { fileTypeFromBuffer } = await import('file-type');
  const found = await fileTypeFromBuffer(bytes);
  return types.includes(found?.mime) ? found : null;
}
