import { sql } from 'kysely';
import { addIndex, primary, required, unique } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('officeTokens')
    .addColumn('id', 'uuid', primary)
    // Stays taken once revoked, so that a name in the audit record means one token.
    .addColumn('name', 'text', unique)
    .addColumn('tokenHash', 'text', unique)
    .addColumn('createdAt', 'text', required)
    .addColumn('revokedAt', 'text')
    .execute();

  await db.schema
    .createTable('officeActions')
    .addColumn('id', 'uuid', primary)
    .addColumn('at', 'text', required)
    .addColumn('actor', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('subject', 'text', required)
    .execute();
  await addIndex(db, 'officeActions', ['at', 'id']).execute();

  // The back office's lists, each read in pages by time.
  for (const columns of [
    ['readAt', 'id'],
    ['state', 'readAt', 'id'],
  ]) {
    await addIndex(db, 'readings', columns).where(sql.ref('source'), '=', 'app').execute();
  }
  await addIndex(db, 'requests', ['createdAt', 'id']).execute();
  await addIndex(db, 'requests', ['state', 'createdAt', 'id']).execute();
  for (const [table, time] of [
    ['contracts', 'deliveryChosenAt'],
    ['users', 'deletionRequestedAt'],
  ]) {
    await addIndex(db, table, [time, 'id']).where(time, 'is not', null).execute();
  }
}
