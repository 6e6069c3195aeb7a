import { randomUUID } from 'node:crypto';
import { write } from '../db/write.js';

// Files are rows, so that one backup is whole and every process sees them.

export async function saveFile(ctx, { name, contentType, bytes, userId = null }) {
  const row = { id: randomUUID(), name, contentType, bytes, userId, createdAt: ctx.clock.now() };
  await write(ctx, ({ db }) => db.insertInto('files').values(row).execute());
  return row.id;
}

export const loadFile = ({ db }, id) =>
  db
    .selectFrom('files')
    .select(['name', 'contentType', 'bytes'])
    .where('id', '=', id)
    .executeTakeFirst();

/** `ids` is a list that is not empty, or a query for them. */
export const deleteFiles = (ctx, ids) =>
  write(ctx, ({ db }) => db.deleteFrom('files').where('id', 'in', ids).execute());
