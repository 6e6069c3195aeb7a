import { createClock } from './clock.js';
import { migrate } from './db/migrate.js';
import { openDatabase } from './db/open.js';
import { createLog } from './log.js';

/**
 * Opens and migrates the database. The result, `{ db, engine, clock, config, log }`, is the `ctx`
 * that server functions take first, whether a route, a job or a command calls them.
 */
export async function openContext(config, options = {}) {
  const { clock = createClock(), log = createLog(config.logLevel) } = options;
  const ctx = { ...(await openDatabase(config, log)), clock, config, log };
  try {
    await migrate(ctx);
  } catch (error) {
    await ctx.db.destroy();
    throw error;
  }
  return ctx;
}

/** For commands: opens a context, runs `work(ctx)` and closes it. */
export async function withContext(config, work) {
  const ctx = await openContext(config);
  try {
    return await work(ctx);
  } finally {
    await ctx.db.destroy();
  }
}
