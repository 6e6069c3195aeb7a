import { TOGGLES } from '#rules/messages.js';
import { isAmong, prepared } from '../db/prepared.js';
import { write } from '../db/write.js';
import { markRead, withheldOffers } from './inbox.js';

const ALL_ON = Object.fromEntries(TOGGLES.map((toggle) => [toggle, true]));

const selectPrefs = prepared((ctx) =>
  ctx.db
    .selectFrom('notificationPrefs')
    .select(['userId', ...TOGGLES])
    .where(isAmong(ctx, 'userId', 'userIds')),
);

/** The toggles of those users who have ever stored any. */
export async function prefsByUser(ctx, userIds) {
  const rows = await selectPrefs(ctx, { userIds });
  return new Map(rows.map(({ userId, ...prefs }) => [userId, prefs]));
}

export const prefsOf = async (ctx, user) =>
  (await prefsByUser(ctx, [user.id])).get(user.id) ?? ALL_ON;

/** Stores the toggles and push token that `changes` names, and answers all the toggles. */
export const savePrefs = (ctx, user, changes) =>
  write(ctx, async (ctx) => {
    const row = { userId: user.id, ...changes };
    const { offers } = await prefsOf(ctx, user);
    if (offers && changes.offers === false) row.offersOffSince = ctx.clock.now();
    if (!offers && changes.offers) {
      // What was sent meanwhile joins the inbox, but as old news.
      await markRead(ctx, user, withheldOffers(ctx.db, user));
      row.offersOffSince = null;
    }
    await ctx.db
      .insertInto('notificationPrefs')
      .values(row)
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
      .execute();
    return prefsOf(ctx, user);
  });
