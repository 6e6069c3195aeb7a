import { byId } from './test.js';

const TYPES = { jpg: 'image/jpeg', pdf: 'application/pdf' };

/** Picks `files`, bytes by name, through a form's 'camera', 'photos' or 'files' button. */
export async function attach(page, source, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    byId(page, `attach-${source}`).click(),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: TYPES[name.slice(-3)],
    })),
  );
  await byId(page, 'attachment')
    .filter({ hasText: Object.keys(files)[0] })
    .waitFor();
}
