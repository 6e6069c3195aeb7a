import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createClock } from '../clock.js';
import { readConfig } from '../config.js';
import { openContext } from '../context.js';
import { write } from '../db/write.js';
import { createTestDatabase } from '../testing/database.js';
import { importApart } from './importApart.js';
import { importFiles } from './importFiles.js';
import { countRows } from './stage/tables.js';
import { counted, edited, problemsOf, SAMPLES, saved, scratchFolder } from './testing/files.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/** A new installation on disk, with the command and ways to open it as a server would. */
async function install(t) {
  const database = await createTestDatabase();
  const opened = [];
  t.after(async () => {
    for (const { db } of opened) await db.destroy();
    await database.drop();
  });
  const folder = scratchFolder(t);
  const env = { DATA_DIR: join(folder, 'data'), DATABASE_URL: database.url };
  const files = (contents) => saved(folder, contents);
  const run = (...args) =>
    spawnSync(process.execPath, [CLI, 'import', ...args], { env, encoding: 'utf8' });
  return {
    files,
    run,
    runWith: (contents, ...flags) =>
      run(...flags, ...files(contents).flatMap(({ kind, path }) => [kind, path])),
    async open() {
      const clock = createClock(() => Date.parse('2026-11-10T10:00:00Z'));
      opened.push(await openContext(readConfig(env), { clock }));
      return opened.at(-1);
    },
  };
}

const actions = ({ db }) => db.selectFrom('officeActions').select(['actor', 'subject']).execute();

test('the command fills a new data folder, counts, and is recorded', async (t) => {
  const { runWith, open } = await install(t);
  const contents = { readings: edited('readings', { note: 'x' }), contracts: SAMPLES.contracts };
  const counts = [
    'contracts: 3 added, 0 changed, 0 unchanged',
    'readings: 1 added, 0 changed, 0 unchanged',
  ];
  assert.match(runWith(contents, '--dry-run').stdout, /3 added.*nothing was changed/s);
  const { status, stdout, stderr } = runWith(contents);
  assert.deepEqual([status, stdout], [0, `${counts.join('\n')}\n`]);
  assert.match(stderr, /ignoring the unknown columns "note"/);
  const recorded = await actions(await open());
  assert.deepEqual(
    recorded.map(({ subject }) => subject),
    [counts.join('; ')],
  );
});

test('the command fails with the cause on standard error', async (t) => {
  const { run, runWith } = await install(t);
  const failures = [
    [runWith({ readings: edited('readings', {}) }), /csv, line 2, column contract_number: Unknown/],
    [run('invoices', 'a.csv'), /"invoices" is not one of contracts, consumption/],
  ];
  for (const [{ status, stdout, stderr }, cause] of failures) {
    assert.deepEqual([status, stdout], [1, '']);
    assert.match(stderr, cause);
  }
});

test('an import that another overtakes is checked and counted again', async (t) => {
  const { files, runWith, open } = await install(t);
  const ctx = await open();
  await importFiles(ctx, files({ contracts: SAMPLES.contracts, bills: SAMPLES.bills }));
  const mine = { payments: SAMPLES.payments, readings: SAMPLES.readings };
  let other;
  const onProgress = ({ step, done }) => {
    if (step === 'checking' && done === 1)
      other ??= runWith({ payments: edited('payments', { amount: '1' }) });
  };
  const counts = await importFiles(ctx, files(mine), { onProgress });
  assert.equal(other.status, 0, other.stderr);
  assert.deepEqual(counts.payments, counted(3, 1, 0));
});

test('a server writes while an import is staged, and reads while it merges', async (t) => {
  const { files, open } = await install(t);
  const [importing, serving] = [await open(), await open()];
  // The server holds the write lock until the import has got as far as checking its last file.
  let release;
  const writing = write(serving, () => new Promise((resolve) => (release = resolve)));
  await importFiles(importing, files(SAMPLES), {
    onProgress: ({ step, done }) => step === 'checking' && done === 4 && release(),
    beforeCommit: async () => assert.equal(await countRows(serving, 'bills'), 0),
  });
  await writing;
  assert.equal(await countRows(serving, 'bills'), 4);
});

test('an import in a thread answers and refuses like any other', async (t) => {
  const { files, open } = await install(t);
  const ctx = await open();
  const apart = (contents) => importApart(ctx, files(contents), { actor: 'token:night' });
  assert.deepEqual(await apart({ contracts: SAMPLES.contracts }), { contracts: counted(3, 0, 0) });
  const [{ line, column }] = await problemsOf(apart({ bills: edited('bills', { pdf: 'a.pdf' }) }));
  assert.deepEqual([line, column], [2, 'pdf']);
  assert.deepEqual(
    (await actions(ctx)).map(({ actor }) => actor),
    ['token:night'],
  );
});
