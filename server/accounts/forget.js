import { write } from '../db/write.js';
import { forgetTries } from '../limits/tally.js';
import { queueMail } from '../mail/outbox.js';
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
