import { SqliteAdapter, sql } from 'kysely';
import { addIndex, mayBelongTo, primary, required } from '../columns.js';

export async function up(db) {
  const bytes = db.getExecutor().adapter instanceof SqliteAdapter ? sql`blob` : sql`bytea`;
  await db.schema
    .createTable('files')
    .addColumn('id', 'uuid', primary)
    // Whoever uploaded it; none for the supplier's own files.
    .addColumn('userId', 'uuid', mayBelongTo('users'))
    .addColumn('name', 'text', required)
    .addColumn('contentType', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('bytes', bytes, required)
    .execute();
  await addIndex(db, 'files', ['userId']).execute();
}
