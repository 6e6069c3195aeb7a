const DOWNLOAD_MS = 60_000;

export async function shareFile(userId, { name, mimeType, content }) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}

/** A browser's downloads are the person's own; the app keeps no copy. */
export async function deleteFilesOf() {}
