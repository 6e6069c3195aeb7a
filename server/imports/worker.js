import { parentPort, workerData } from 'node:worker_threads';
import { createClock } from '../clock.js';
import { openContext } from '../context.js';
import { importFiles } from './importFiles.js';
import { ImportRefused } from './problems.js';
import { recordedAs } from './record.js';

// The thread that `importApart` starts.

const { config, clockOffset, files, options, actor } = workerData;
const ctx = await openContext(config, { clock: createClock(() => Date.now() + clockOffset) });

function asMessage(error) {
  if (!(error instanceof ImportRefused)) throw error;
  return { problems: error.problems, hasMore: error.hasMore };
}

const outcome = await importFiles(ctx, files, { ...options, beforeCommit: recordedAs(actor) })
  .then((counts) => ({ counts }), asMessage)
  .finally(() => ctx.db.destroy());
parentPort.postMessage(outcome);
