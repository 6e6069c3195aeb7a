import { write } from '../db/write.js';
import { forgetTries } from '../limits/tally.js';
import { queueMail } from '../mail/outbox.js';
import { ABANDONED_AFTER_MS } from './attempts.js';
import { purgeSessions } from './sessions.js';
import { findUser } from './users.js';

/** Only notes the request, once. The back office carries it out. */
export const requestDeletion = (ctx, user) =>
  write(ctx, async (ctx) => {
    const { numUpdatedRows } = await ctx.db
      .updateTable('users')
      .set({ deletionRequestedAt: ctx.clock.now() })
      .where('id', '=', user.id)
      .where('deletionRequestedAt', 'is', null)
      .executeTakeFirst();
    if (numUpdatedRows) {
      const { email: to, language } = user;
      await queueMail(ctx, 'deletionRequested', { to, language }, { userId: user.id });
    }
    return findUser(ctx, user.id);
  });

/** Erases the attempts and counters that hold an address, which no user's deletion reaches. */
export const forgetAddress = (ctx, email) =>
  write(ctx, async (ctx) => {
    await ctx.db.deleteFrom('attempts').where('email', '=', email).execute();
    await forgetTries(ctx, { subject: email });
  });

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
