import { randomUUID } from 'node:crypto';
import { maskOib } from '#rules/oib.js';
import { write } from '../db/write.js';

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
