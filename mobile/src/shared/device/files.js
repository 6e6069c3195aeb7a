import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { viewFile } from './viewer';

const TYPE_IDENTIFIERS = {
  'application/pdf': 'com.adobe.pdf',
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
  'text/csv': 'public.comma-separated-values-text',
};

const folderOf = (userId) => new Directory(Paths.cache, 'profiles', userId);

/** Hands `content`, text or a Uint8Array, to the share sheet; a PDF, to a viewer first. */
export async function shareFile(userId, { name, mimeType, content }) {
  const folder = folderOf(userId);
  folder.create({ intermediates: true, idempotent: true });
  const file = new File(folder, name.replace(/[^\w.čćđšžČĆĐŠŽ-]+/g, '-'));
  file.create({ overwrite: true });
  file.write(content);
  if (mimeType === 'application/pdf' && (await viewFile(file, mimeType))) return;
  await shareAsync(file.uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType] });
}

export async function deleteFilesOf(userId) {
  const folder = folderOf(userId);
  if (folder.exists) folder.delete();
}
