import { addIndex, belongsTo, primary, required } from '../columns.js';

// A link gives a user all of one customer's contracts at one metering point.
export async function up(db) {
  await db.schema
    .createTable('links')
    .addColumn('id', 'uuid', primary)
    .addColumn('userId', 'uuid', belongsTo('users'))
    .addColumn('customerId', 'uuid', belongsTo('customers'))
    .addColumn('meteringPointId', 'uuid', belongsTo('meteringPoints'))
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'links', ['userId', 'meteringPointId']).unique().execute();
  await addIndex(db, 'links', ['customerId', 'meteringPointId']).unique().execute();

  // What the back office hands or posts to a customer. A new code replaces their last.
  await db.schema
    .createTable('linkCodes')
    .addColumn('customerId', 'uuid', (column) => belongsTo('customers')(column).primaryKey())
    .addColumn('codeHash', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
}
