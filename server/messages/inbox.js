import { sql } from 'kysely';
import { DAY_MS } from '#rules/calendar.js';
import { param, prepared } from '../db/prepared.js';
import { write } from '../db/write.js';
import { notFound } from '../refusal.js';

const PAGE = 50;

// A newcomer gets the last month's news, and not all that was ever sent.
const NEWS_BEFORE_JOINING_MS = 30 * DAY_MS;

const asReader = ({ id, createdAt }) => ({
  id,
  since: new Date(Date.parse(createdAt) - NEWS_BEFORE_JOINING_MS).toISOString(),
});

const ANY_READER = { id: param('id'), since: param('since') };

const messageKeys = (db) => db.selectFrom('messages').select(['id', 'sentAt']);

const toEveryone = (db) => messageKeys(db).where('userId', 'is', null);

const isWithheldFrom = (user) => (eb) =>
  eb.and([
    eb('kind', '=', 'offer'),
    eb.exists(
      eb
        .selectFrom('notificationPrefs as prefs')
        .select('prefs.userId')
        .where('prefs.userId', '=', user.id)
        .whereRef('prefs.offersOffSince', '<=', 'messages.sentAt'),
    ),
  ]);

/** The offers that went to everyone while the user had offers switched off. */
export const withheldOffers = (db, user) => toEveryone(db).where(isWithheldFrom(user));

/**
 * A user's own messages and those for everyone. Each half is passed through `narrow` apart, so
 * that it is one walk along the index, however long the inbox is.
 */
function inboxOf(db, reader, narrow = (half) => half) {
  const own = messageKeys(db).where('userId', '=', reader.id);
  const shared = toEveryone(db)
    .where('sentAt', '>=', reader.since)
    .where((eb) => eb.not(isWithheldFrom(reader)(eb)));
  const rowsOf = (half) => db.selectFrom(narrow(half).as('half')).selectAll();
  return rowsOf(own).unionAll(rowsOf(shared));
}

const readBy = (user) => (join) =>
  join.onRef('messageId', '=', 'inbox.id').on('messageReads.userId', '=', user.id);

const newestFirst = (query, table) =>
  query
    .orderBy(`${table}.sentAt`, 'desc')
    .orderBy(`${table}.id`, 'desc')
    .limit(sql.lit(PAGE + 1));

const selectUnread = prepared(({ db }) =>
  db
    .selectFrom(inboxOf(db, ANY_READER).as('inbox'))
    .leftJoin('messageReads', readBy(ANY_READER))
    .select((eb) => eb.fn.countAll().as('count'))
    .where('messageId', 'is', null),
);

export async function countUnread(ctx, user) {
  const [{ count }] = await selectUnread(ctx, asReader(user));
  return count;
}

const withIds = (db, user, ids) =>
  inboxOf(db, asReader(user), (half) => half.where('id', 'in', ids));

async function findMessages({ db }, user, ids) {
  const found = await withIds(db, user, ids).execute();
  if (found.length < new Set(ids).size) throw notFound();
  return found;
}

function selectPage(db, reader, suffix, last) {
  const isOlder = (eb) => eb(eb.refTuple('sentAt', 'id'), '<', eb.tuple(last.sentAt, last.id));
  const texts = [`title${suffix} as title`, `body${suffix} as body`];
  const page = (half) =>
    newestFirst(last ? half.where(isOlder) : half, 'messages').select([
      'kind',
      ...texts,
      'billId',
      'contractId',
    ]);
  const query = db
    .selectFrom(inboxOf(db, reader, page).as('inbox'))
    .leftJoin('messageReads', readBy(reader))
    .select(['id', 'kind', 'title', 'body', 'billId', 'contractId as meterId', 'sentAt', 'readAt']);
  return newestFirst(query, 'inbox');
}

// Every snapshot holds the first page.
const firstPage = {
  Hr: prepared(({ db }) => selectPage(db, ANY_READER, 'Hr')),
  En: prepared(({ db }) => selectPage(db, ANY_READER, 'En')),
};

/** A page of messages, newest first. `before` is the id of the last one of the page before. */
export async function listMessages(ctx, user, language, before) {
  const [last] = before ? await findMessages(ctx, user, [before]) : [];
  const suffix = language === 'hr' ? 'Hr' : 'En';
  const rows = last
    ? await selectPage(ctx.db, asReader(user), suffix, last).execute()
    : await firstPage[suffix](ctx, asReader(user));
  return { messages: rows.slice(0, PAGE), hasOlder: rows.length > PAGE };
}

/** `messages` is a query for them. One that is read already keeps its time. */
export const markRead = (ctx, user, messages) =>
  write(ctx, ({ db, clock }) =>
    db
      .insertInto('messageReads')
      .columns(['userId', 'messageId', 'readAt'])
      .expression(
        db
          .selectFrom(['users', messages.as('opened')])
          .select(['users.id', 'opened.id', sql.val(clock.now()).as('readAt')])
          .where('users.id', '=', user.id),
      )
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );

export async function readMessages(ctx, user, ids) {
  await findMessages(ctx, user, ids);
  await markRead(ctx, user, withIds(ctx.db, user, ids));
}
