import { addIndex, defaulting, mayBelongTo, primary, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('outbox')
    .addColumn('id', 'uuid', primary)
    .addColumn('kind', 'text', required)
    .addColumn('payload', 'text', required)
    .addColumn('userId', 'uuid', mayBelongTo('users'))
    .addColumn('bulk', 'boolean', required)
    .addColumn('tries', 'integer', defaulting(0))
    .addColumn('dueAt', 'text', required)
    .execute();
  await addIndex(db, 'outbox', ['bulk', 'dueAt']).execute();
}
