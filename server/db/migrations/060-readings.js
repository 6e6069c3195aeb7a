import { sql } from 'kysely';
import { addIndex, belongsTo, defaulting, mayPointAt, primary, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('readings')
    .addColumn('id', 'uuid', primary)
    .addColumn('contractId', 'uuid', belongsTo('contracts'))
    .addColumn('meteringPointId', 'uuid', belongsTo('meteringPoints'))
    // 'app', 'import' or 'transfer'
    .addColumn('source', 'text', required)
    .addColumn('day', 'text', required)
    .addColumn('readAt', 'text', required)
    .addColumn('valueHigh', 'bigint', required)
    .addColumn('valueLow', 'bigint')
    .addColumn('state', 'text', required)
    .addColumn('needsReview', 'boolean', defaulting(false))
    .addColumn('rejectReason', 'text')
    .addColumn('photoFileId', 'uuid', mayPointAt('files'))
    .addColumn('userId', 'uuid', mayPointAt('users'))
    .execute();
  await addIndex(db, 'readings', ['contractId', 'readAt']).execute();
  await addIndex(db, 'readings', ['meteringPointId', 'day'])
    .unique()
    .where(sql.ref('source'), '=', 'app')
    .where(sql.ref('state'), '<>', 'rejected')
    .execute();
  await addIndex(db, 'readings', ['contractId', 'day'])
    .unique()
    .where(sql.ref('source'), '=', 'import')
    .execute();
  for (const pointer of ['photoFileId', 'userId']) {
    await addIndex(db, 'readings', [pointer]).where(pointer, 'is not', null).execute();
  }
}
