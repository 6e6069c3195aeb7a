import { randomUUID } from 'node:crypto';
import { DAY_MS } from '#rules/calendar.js';
import { isBusy, write } from '../db/write.js';
import { sessionExpired } from '../refusal.js';
import { hashSecret, newSecret } from '../secrets.js';
import { showUser } from './users.js';

const IDLE_MS = 90 * DAY_MS;
const LIFE_MS = 365 * DAY_MS;

/** `endSecret` can only end this session, so a phone may keep it after it has wiped the token. */
export async function startSession(ctx, user, device = null) {
  const [token, endSecret] = [newSecret(), newSecret()];
  const now = ctx.clock.now();
  const session = {
    id: randomUUID(),
    userId: user.id,
    tokenHash: hashSecret(token),
    endSecretHash: hashSecret(endSecret),
    device,
    createdAt: now,
    lastUsedAt: now,
  };
  await write(ctx, ({ db }) => db.insertInto('sessions').values(session).execute());
  return { token, endSecret, user: showUser(user) };
}

export const endSessionBySecret = (ctx, endSecret) =>
  write(ctx, ({ db }) =>
    db.deleteFrom('sessions').where('endSecretHash', '=', hashSecret(endSecret)).execute(),
  );

/** A read must not wait for an import's write lock, so a busy database skips the note. */
async function noteUse(ctx, id) {
  const note = ({ db, clock }) =>
    db.updateTable('sessions').set({ lastUsedAt: clock.now() }).where('id', '=', id).execute();
  await write(ctx, note, { patienceMs: 0 }).catch((error) => {
    if (!isBusy(error)) throw error;
  });
}

export async function authenticate(ctx, token) {
  if (!token) throw sessionExpired();
  const { db, clock } = ctx;
  const found = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['sessions.id as sessionId', 'lastUsedAt'])
    .where('tokenHash', '=', hashSecret(token))
    .where('lastUsedAt', '>', clock.now(-IDLE_MS))
    .where('sessions.createdAt', '>', clock.now(-LIFE_MS))
    .executeTakeFirst();
  if (!found) throw sessionExpired();

  const { sessionId, lastUsedAt, ...user } = found;
  if (lastUsedAt < clock.now(-DAY_MS)) await noteUse(ctx, sessionId);
  return { user, sessionId };
}
