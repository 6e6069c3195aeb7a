import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { importFiles } from '../importFiles.js';
import { KINDS } from '../kinds/index.js';
import { ImportRefused } from '../problems.js';

const sample = (kind) =>
  readFileSync(new URL(`../../../docs/samples/${kind}.csv`, import.meta.url), 'utf8');

/** `{ [kind]: text }` for the documented sample of every kind. */
export const SAMPLES = Object.fromEntries(KINDS.map((kind) => [kind, sample(kind)]));

export const sampleRows = (kind) => parse(SAMPLES[kind], { columns: true });

export const csv = (rows, options) => stringify(rows, { header: true, ...options });

/** A file with the sample's first row once for each of `changes`. Undefined drops a column. */
export function edited(kind, ...changes) {
  const [first] = sampleRows(kind);
  const rows = changes.map((change) => ({ ...first, ...change }));
  return csv(rows, { columns: Object.keys(rows[0]).filter((name) => rows[0][name] !== undefined) });
}

export function scratchFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'import-test-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Saves `{ [kind]: text, bytes or a list of them }`, and answers the files to import. */
export const saved = (folder, contents) =>
  Object.entries(contents).flatMap(([kind, content]) =>
    [content].flat().map((each, index) => {
      const path = join(folder, `${randomUUID()}.csv`);
      writeFileSync(path, each);
      return { kind, name: `${kind}${index || ''}.csv`, path };
    }),
  );

export async function problemsOf(importing) {
  const error = await importing.then(
    (counts) => assert.fail(`It was imported: ${JSON.stringify(counts)}`),
    (error) => error,
  );
  if (!(error instanceof ImportRefused)) throw error;
  return error.problems;
}

/** Imports into `ctx` from texts that it saves in a `folder` of its own. */
export function importer(t, ctx) {
  const folder = scratchFolder(t);
  const load = (contents, options) => importFiles(ctx, saved(folder, contents), options);
  return {
    folder,
    load,
    /** Asserts that the import has exactly one problem, with this line, column and reason. */
    async refuses(contents, [line, column, reason], options) {
      const problems = await problemsOf(load(contents, options));
      const places = problems.map((problem) => [problem.line, problem.column]);
      assert.deepEqual(places, [[line, column]], JSON.stringify(problems));
      assert.match(problems[0].reason, reason);
    },
  };
}

export const counted = (added, changed, unchanged) => ({ added, changed, unchanged });
