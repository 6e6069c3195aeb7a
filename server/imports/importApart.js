import { Worker } from 'node:worker_threads';
import { IN_MEMORY } from '../db/sqlite.js';
import { DatabaseAway } from '../db/unavailable.js';
import { importFiles } from './importFiles.js';
import { ImportRefused } from './problems.js';
import { recordedAs } from './record.js';

/**
 * `importFiles` for a process that also serves customers. It runs in a thread with a connection of
 * its own, since parsing and SQLite's queries would hold up every request. Records it as `actor`.
 */
export async function importApart(ctx, files, { actor, dryRun, encoding, decimal, dateOrder }) {
  const { config, engine, clock } = ctx;
  const options = { dryRun, encoding, decimal, dateOrder };
  // No other thread can open a database that is in memory.
  if (engine === 'sqlite' && config.sqliteFile === IN_MEMORY) {
    return importFiles(ctx, files, { ...options, beforeCommit: recordedAs(actor) });
  }

  const workerData = { config, clockOffset: clock.millis() - Date.now(), files, options, actor };
  const { counts, problems, hasMore } = await new Promise((resolve, reject) => {
    new Worker(new URL('worker.js', import.meta.url), { workerData })
      .once('message', resolve)
      // An error loses its class on the way between threads.
      .once('error', (error) =>
        reject(error.name === 'DatabaseAway' ? new DatabaseAway(error.cause) : error),
      )
      .once('exit', (code) => reject(new Error(`The import's thread ended with code ${code}`)));
  });
  if (problems) throw new ImportRefused(problems, hasMore);
  return counts;
}
