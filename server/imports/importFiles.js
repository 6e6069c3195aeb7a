import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '#rules/calendar.js';
import { withBulkConnection } from '../db/bulk.js';
import { lock, write } from '../db/write.js';
import { KIND_BY_NAME, KINDS } from './kinds/index.js';
import { createProblems } from './problems.js';
import { trackProgress } from './progress.js';
import { rowsOf } from './read/rows.js';
import { checkRequest } from './request.js';
import { dropRepeats } from './stage/checks.js';
import { countRows, stage } from './stage/tables.js';

const PATIENCE_MS = 60 * MINUTE_MS;

/** Answers the kinds that can be checked further. Rows left out would look unknown to later ones. */
async function stageFiles(ctx, files, options) {
  const { problems } = ctx;
  const checkable = [];
  for (const name of ctx.kinds) {
    const kind = KIND_BY_NAME[name];
    if (problems.count() === 0) checkable.push(name);
    async function* batches() {
      for (const file of files.filter((each) => each.kind === name)) {
        if (!problems.isFull()) yield* rowsOf(file, kind, options, problems);
      }
    }
    await stage(ctx, kind, batches());
  }
  if (problems.isFull()) problems.refuseIfAny();
  return checkable;
}

/** Works out what would change, or refuses. Answers the counts. */
async function plan(ctx, names, progress) {
  const counts = {};
  for (const name of progress.through('checking', names)) {
    const kind = KIND_BY_NAME[name];
    await dropRepeats(ctx, kind);
    const { added, changed } = await kind.plan(ctx);
    const unchanged = (await countRows(ctx, kind.staged)) - added - changed;
    counts[name] = { added, changed, unchanged };
  }
  ctx.problems.refuseIfAny();
  return counts;
}

async function merge(ctx, counts, progress) {
  const names = ctx.kinds.filter((name) => counts[name].added + counts[name].changed > 0);
  for (const name of progress.through('saving', names)) await KIND_BY_NAME[name].merge(ctx);
  for (const name of names) await KIND_BY_NAME[name].finish?.(ctx);
  await ctx.db.insertInto('imports').values({ id: randomUUID(), at: ctx.clock.now() }).execute();
}

/**
 * Loads `files`, each `{ kind, name, path }`, all or nothing. They are read, checked and compared
 * in temporary tables, and only what differs is written under the lock. Call it outside `write`.
 * Answers `{ [kind]: { added, changed, unchanged } }`, or throws `ImportRefused`. Options:
 * - `dryRun`, `encoding`, `decimal` and `dateOrder`, as the command has them
 * - `allowPdfs`: whether bills may name files beside their own
 * - `onProgress({ step, done, total })`, and `onIgnored({ file, columns })` for unknown columns
 * - `beforeCommit(ctx, counts)`, which writes in the same transaction
 */
export async function importFiles(ctx, files, options = {}) {
  checkRequest(files, options);
  const kinds = KINDS.filter((name) => files.some(({ kind }) => kind === name));
  const progress = await trackProgress(files, options.onProgress);
  const reading = { ...options, today: ctx.clock.today(), onBytes: progress.read };
  const numbered = files.map((file, index) => ({ ...file, index }));

  return withBulkConnection({ ...ctx, kinds, problems: createProblems(files) }, async (ctx) => {
    const checkable = await stageFiles(ctx, numbered, reading);
    const earlierImports = await countRows(ctx, 'imports');
    const planned = await plan(ctx, checkable, progress);
    if (options.dryRun) return planned;

    const commit = async (ctx) => {
      await lock(ctx, 'import');
      const wasOvertaken = (await countRows(ctx, 'imports')) !== earlierImports;
      const counts = wasOvertaken ? await plan(ctx, kinds, progress) : planned;
      await merge(ctx, counts, progress);
      await options.beforeCommit?.(ctx, counts);
      return counts;
    };
    return write(ctx, commit, { patienceMs: PATIENCE_MS });
  });
}
