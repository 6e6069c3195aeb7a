import { randomUUID } from 'node:crypto';
import { maskOib } from '#rules/oib.js';
import { lock, write } from '../db/write.js';

/** A user as their own phone sees them. The whole OIB never leaves the server. */
export const showUser = ({ id, email, fullName, oib, createdAt, deletionRequestedAt }) => ({
  id,
  email,
  fullName,
  maskedOib: maskOib(oib),
  createdAt,
  deletionRequestedAt,
});

export const createUser = (ctx, { email, fullName, oib, passwordHash, language }) =>
  write(ctx, ({ db, clock }) =>
    db
      .insertInto('users')
      .values({
        id: randomUUID(),
        email,
        fullName,
        oib,
        passwordHash,
        language,
        createdAt: clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );

export const findUserByEmail = ({ db }, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const findUser = ({ db }, id) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

export const updateUser = (ctx, { id }, changes) =>
  write(ctx, ({ db }) =>
    db.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirst(),
  );

/**
 * Makes changes to a user's ways in take turns. Answers whether their password and address are
 * still the ones that the caller checked, since checking is slow and done outside the transaction.
 */
export async function lockCredentials(ctx, user) {
  await lock(ctx, `user ${user.id}`);
  const now = await findUser(ctx, user.id);
  return now?.passwordHash === user.passwordHash && now.email === user.email;
}
