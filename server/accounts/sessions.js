import { randomUUID } from 'node:crypto';
import { DAY_MS } from '#rules/calendar.js';
import { param, prepared } from '../db/prepared.js';
import { isBusy, write } from '../db/write.js';
import { notFound, sessionExpired } from '../refusal.js';
import { hashSecret, newSecret } from '../secrets.js';
import { showUser } from './users.js';

const IDLE_MS = 90 * DAY_MS;
const LIFE_MS = 365 * DAY_MS;

const liveSince = (clock) => ({ used: clock.now(-IDLE_MS), made: clock.now(-LIFE_MS) });

const isLive =
  ({ used, made }) =>
  (eb) =>
    eb.and([eb('lastUsedAt', '>', used), eb('sessions.createdAt', '>', made)]);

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

export async function endSession(ctx, user, id) {
  const ended = await write(ctx, ({ db }) =>
    db.deleteFrom('sessions').where('id', '=', id).where('userId', '=', user.id).executeTakeFirst(),
  );
  if (!ended.numDeletedRows) throw notFound();
}

export const endOtherSessions = (ctx, user, keptId) =>
  write(ctx, ({ db }) =>
    db
      .deleteFrom('sessions')
      .where('userId', '=', user.id)
      .$if(Boolean(keptId), (query) => query.where('id', '!=', keptId))
      .execute(),
  );

export const purgeSessions = (ctx) =>
  write(ctx, ({ db, clock }) =>
    db
      .deleteFrom('sessions')
      .where((eb) => eb.not(isLive(liveSince(clock))(eb)))
      .execute(),
  );

/** The caller's own session first, then the last used. */
export async function listSessions({ db, clock }, user, currentId) {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'device', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', user.id)
    .where(isLive(liveSince(clock)))
    .orderBy('lastUsedAt', 'desc')
    .execute();
  return sessions
    .map((session) => ({ ...session, current: session.id === currentId }))
    .sort((a, b) => b.current - a.current);
}

/** A read must not wait for an import's write lock, so a busy database skips the note. */
async function noteUse(ctx, id) {
  const note = ({ db, clock }) =>
    db.updateTable('sessions').set({ lastUsedAt: clock.now() }).where('id', '=', id).execute();
  await write(ctx, note, { patienceMs: 0 }).catch((error) => {
    if (!isBusy(error)) throw error;
  });
}

const findSession = prepared(({ db }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['sessions.id as sessionId', 'lastUsedAt'])
    .where('tokenHash', '=', param('tokenHash'))
    .where(isLive({ used: param('used'), made: param('made') })),
);

export async function authenticate(ctx, token) {
  if (!token) throw sessionExpired();
  const { clock } = ctx;
  const [found] = await findSession(ctx, { tokenHash: hashSecret(token), ...liveSince(clock) });
  if (!found) throw sessionExpired();

  const { sessionId, lastUsedAt, ...user } = found;
  if (lastUsedAt < clock.now(-DAY_MS)) await noteUse(ctx, sessionId);
  return { user, sessionId };
}
