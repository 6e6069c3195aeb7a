import { Directory, File, Paths } from 'expo-file-system';

// The pickers hand over copies in the app's cache. These may show an identity card.
const PICKER_FOLDERS = ['ImagePicker', 'DocumentPicker'];

function remove(entry) {
  if (entry.exists) entry.delete();
}

/** Android's image picker reports the original's size, not that of the compressed copy. */
export const sizeOfPicked = ({ uri }) => new File(uri).size;

/** What FormData takes for a picked file. The server goes by content, not by name or type. */
export const formPartOf = ({ uri }) => ({ uri, name: 'upload', type: 'application/octet-stream' });

export const discardPicked = ({ uri }) => remove(new File(uri));

/** For what a form could not discard because the app was killed. */
export async function discardAllPicked() {
  for (const name of PICKER_FOLDERS) remove(new Directory(Paths.cache, name));
}
