import { addIndex, belongsTo, mayBelongTo, primary, required, unique } from '../columns.js';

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

  // Something that waits for a mailed code: a registration, a reset, a new address or a link.
  await db.schema
    .createTable('attempts')
    .addColumn('id', 'uuid', primary)
    .addColumn('purpose', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('userId', 'uuid', mayBelongTo('users'))
    .addColumn('details', 'text', required)
    // Counts the codes asked for, so that a mail which was overtaken is not sent.
    .addColumn('round', 'integer', required)
    .addColumn('askedAt', 'text', required)
    .addColumn('codeHash', 'text')
    .addColumn('expiresAt', 'text', required)
    .addColumn('tries', 'integer', required)
    .execute();
  await addIndex(db, 'attempts', ['email']).execute();
  await addIndex(db, 'attempts', ['userId']).execute();

  await db.schema
    .createTable('resetLinks')
    .addColumn('secretHash', 'text', primary)
    .addColumn('userId', 'uuid', belongsTo('users'))
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'resetLinks', ['userId']).execute();

  // One row for each try that counts towards a limit.
  await db.schema
    .createTable('tallies')
    .addColumn('id', 'uuid', primary)
    .addColumn('name', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('caller', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'tallies', ['subject', 'name', 'expiresAt']).execute();
  await addIndex(db, 'tallies', ['caller', 'name', 'expiresAt']).execute();
}
