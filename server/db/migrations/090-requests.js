import { sql } from 'kysely';
import { addIndex, belongsTo, mayBelongTo, primary, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('requests')
    .addColumn('id', 'uuid', primary)
    .addColumn('userId', 'uuid', belongsTo('users'))
    .addColumn('customerId', 'uuid', belongsTo('customers'))
    .addColumn('contractId', 'uuid', mayBelongTo('contracts'))
    // 'addressChange' or 'ownershipTransfer'
    .addColumn('type', 'text', required)
    // JSON: { street, houseNumber, postcode, city }
    // or { newOwnerName, newOwnerOib, transferDate, valueHigh, valueLow }, in kWh or m³
    .addColumn('payload', 'text', required)
    // 'submitted', 'inReview', 'completed' or 'rejected'
    .addColumn('state', 'text', required)
    .addColumn('note', 'text')
    // Made by the phone for each filled form, so that a retry makes no second request.
    .addColumn('submissionKey', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('closedAt', 'text')
    .execute();
  await addIndex(db, 'requests', ['userId', 'submissionKey']).unique().execute();
  await addIndex(db, 'requests', ['contractId'])
    .unique()
    .where(sql.ref('closedAt'), 'is', null)
    .execute();

  await db.schema
    .createTable('requestFiles')
    .addColumn('fileId', 'uuid', (column) => belongsTo('files')(column).primaryKey())
    .addColumn('requestId', 'uuid', belongsTo('requests'))
    .execute();
  await addIndex(db, 'requestFiles', ['requestId']).execute();
}
