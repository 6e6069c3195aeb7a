import { addIndex, belongsTo, defaulting, mayBelongTo, primary, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('messages')
    .addColumn('id', 'uuid', primary)
    // None means everyone.
    .addColumn('userId', 'uuid', mayBelongTo('users'))
    .addColumn('kind', 'text', required)
    .addColumn('titleHr', 'text', required)
    .addColumn('titleEn', 'text', required)
    .addColumn('bodyHr', 'text', required)
    .addColumn('bodyEn', 'text', required)
    .addColumn('billId', 'uuid', mayBelongTo('bills'))
    // A message about a bill ends with the link that gave the user that bill.
    .addColumn('linkId', 'uuid', mayBelongTo('links'))
    .addColumn('onceKey', 'text', (column) => column.unique())
    .addColumn('sentAt', 'text', required)
    .execute();
  await addIndex(db, 'messages', ['userId', 'sentAt', 'id']).execute();
  await addIndex(db, 'messages', ['linkId']).where('linkId', 'is not', null).execute();

  await db.schema
    .createTable('messageReads')
    .addColumn('userId', 'uuid', belongsTo('users'))
    .addColumn('messageId', 'uuid', belongsTo('messages'))
    .addColumn('readAt', 'text', required)
    .addPrimaryKeyConstraint('messageReadsKey', ['userId', 'messageId'])
    .execute();
  await addIndex(db, 'messageReads', ['messageId']).execute();

  await db.schema
    .createTable('notificationPrefs')
    .addColumn('userId', 'uuid', (column) => belongsTo('users')(column).primaryKey())
    .addColumn('newInvoice', 'boolean', defaulting(true))
    .addColumn('reminders', 'boolean', defaulting(true))
    .addColumn('offers', 'boolean', defaulting(true))
    .addColumn('offersOffSince', 'text')
    .addColumn('pushToken', 'text')
    .execute();
}
