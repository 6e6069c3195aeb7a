const PAGE = 50;

const inboxOf = (db, user) =>
  db
    .selectFrom('messages')
    .leftJoin('messageReads', (join) =>
      join.onRef('messageId', '=', 'messages.id').on('messageReads.userId', '=', user.id),
    )
    .where((eb) => eb('messages.userId', '=', user.id).or('messages.userId', 'is', null));

export async function countUnread({ db }, user) {
  const { count } = await inboxOf(db, user)
    .select((eb) => eb.fn.countAll().as('count'))
    .where('readAt', 'is', null)
    .executeTakeFirst();
  return count;
}

/** The newest messages. */
export async function listMessages({ db }, user, language) {
  const suffix = language === 'hr' ? 'Hr' : 'En';
  const rows = await inboxOf(db, user)
    .select(['id', 'kind', `title${suffix} as title`, `body${suffix} as body`])
    .select(['billId', 'sentAt', 'readAt'])
    .orderBy('sentAt', 'desc')
    .orderBy('id')
    .limit(PAGE + 1)
    .execute();
  return { messages: rows.slice(0, PAGE), hasOlder: rows.length > PAGE };
}
