import { write } from '../db/write.js';
import { ABANDONED_AFTER_MS } from './attempts.js';
import { purgeSessions } from './sessions.js';

/** Erases what has run out. None of it works by then, so this only keeps it from being kept. */
export const purgeExpired = (ctx) =>
  write(ctx, async (ctx) => {
    const { db, clock } = ctx;
    await db
      .deleteFrom('attempts')
      .where('askedAt', '<=', clock.now(-ABANDONED_AFTER_MS))
      .execute();
    for (const table of ['resetLinks', 'linkCodes', 'tallies']) {
      await db.deleteFrom(table).where('expiresAt', '<=', clock.now()).execute();
    }
    await purgeSessions(ctx);
  });
