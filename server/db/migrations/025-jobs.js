import { primary, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('jobs')
    .addColumn('name', 'text', primary)
    .addColumn('dueAt', 'text', required)
    .execute();
}
