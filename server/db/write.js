import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';

const PATIENCE_MS = 10_000;
const RETRY_MS = 20;

export const isBusy = (error) => error.code?.startsWith?.('SQLITE_BUSY') ?? false;

export const isUniqueViolation = ({ code }) =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(code);

/**
 * Runs `work(ctx)` in a transaction, or in the caller's if there is one. Every write goes through
 * here, since this is what waits for SQLite's one writer. Inside, use only the ctx that is passed
 * in: on SQLite the outer one would wait for this very transaction.
 */
export async function write(ctx, work, { patienceMs = PATIENCE_MS } = {}) {
  if (ctx.db.isTransaction) return work(ctx);
  const giveUpAt = performance.now() + patienceMs;
  for (;;) {
    try {
      return await ctx.db.transaction().execute((db) => work({ ...ctx, db }));
    } catch (error) {
      if (!isBusy(error) || performance.now() > giveUpAt) throw error;
      await sleep(RETRY_MS);
    }
  }
}

/** Makes transactions that lock the same name take turns. On SQLite they all do already. */
export async function lock(ctx, name) {
  if (ctx.engine !== 'postgres') return;
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(ctx.db);
}

/** Lets a select pass over rows that another process is claiming. */
export const skipClaimed = (ctx, select) =>
  ctx.engine === 'postgres' ? select.forUpdate().skipLocked() : select;
