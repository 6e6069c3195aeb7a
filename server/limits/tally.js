import { randomUUID } from 'node:crypto';
import { lock, write } from '../db/write.js';
import { tooManyTries } from '../refusal.js';
import { LIMITS } from './limits.js';

/** How long until fewer than `max` of the matching tries count. Zero if that is so already. */
async function waitMs({ db, clock }, match, max) {
  if (!max) return 0;
  const oldestThatFills = await db
    .selectFrom('tallies')
    .select('expiresAt')
    .where((eb) => eb.and(match))
    .where('expiresAt', '>', clock.now())
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .offset(max - 1)
    .executeTakeFirst();
  return oldestThatFills ? Date.parse(oldestThatFills.expiresAt) - clock.millis() : 0;
}

/** Refuses, with how long to wait, if one of `LIMITS` allows no further try. Counts nothing. */
export async function checkLimit(ctx, name, { subject, caller }) {
  const { perSubject, perCaller, perPair, underAttack } = LIMITS[name];
  const wait = Math.max(
    await waitMs(ctx, { name, subject }, perSubject),
    await waitMs(ctx, { name, caller }, perCaller),
    await waitMs(ctx, { name, subject, caller }, perPair),
    Math.min(
      await waitMs(ctx, { name, subject }, underAttack?.after),
      await waitMs(ctx, { name, subject, caller }, underAttack?.perPair),
    ),
  );
  if (wait > 0) throw tooManyTries(Math.ceil(wait / 1000));
}

/**
 * Counts a try, or refuses it. A guess is counted before it is checked, so that many sent at once
 * gain nothing; `refundTry` takes a right one back.
 */
export const countTry = (ctx, name, { subject, caller = '' }) =>
  write(ctx, async (ctx) => {
    const { windowMs, perCaller } = LIMITS[name];
    await lock(ctx, `${name} on ${subject}`);
    if (perCaller) await lock(ctx, `${name} by ${caller}`);

    await checkLimit(ctx, name, { subject, caller });
    const tally = { id: randomUUID(), name, subject, caller, expiresAt: ctx.clock.now(windowMs) };
    await ctx.db.insertInto('tallies').values(tally).execute();
    return tally.id;
  });

/** Takes back the tries whose columns match. */
export const forgetTries = (ctx, match) =>
  write(ctx, ({ db }) =>
    db
      .deleteFrom('tallies')
      .where((eb) => eb.and(match))
      .execute(),
  );

export const refundTry = (ctx, id) => forgetTries(ctx, { id });
