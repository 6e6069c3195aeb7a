import { addIndex, belongsTo, primary, required, unique } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('users')
    .addColumn('id', 'uuid', primary)
    .addColumn('email', 'text', unique)
    .addColumn('fullName', 'text', required)
    // Only a claim, so not unique: anyone can type anyone's OIB.
    .addColumn('oib', 'text', required)
    .addColumn('passwordHash', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('deletionRequestedAt', 'text')
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'uuid', primary)
    .addColumn('userId', 'uuid', belongsTo('users'))
    .addColumn('tokenHash', 'text', unique)
    .addColumn('endSecretHash', 'text', unique)
    .addColumn('device', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('lastUsedAt', 'text', required)
    .execute();
  await addIndex(db, 'sessions', ['userId']).execute();
}
