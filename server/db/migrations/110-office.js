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
}
