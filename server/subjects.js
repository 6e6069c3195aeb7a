import { existsSync, readdirSync } from 'node:fs';

const ROOT = new URL('./', import.meta.url);

/**
 * A subject is a folder that plugs in by having any of `routes.js`, `mails.js`, `jobs.js` and
 * `commands.js`, each with one export of the file's name. Answers that export of every subject.
 */
export async function collectFromSubjects(part) {
  const files = readdirSync(ROOT, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => new URL(`${name}/${part}.js`, ROOT))
    .filter((file) => existsSync(file));
  return Promise.all(files.map(async (file) => (await import(file))[part]));
}
