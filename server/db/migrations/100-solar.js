import { addIndex, belongsTo, defaulting, primary, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('solarProjects')
    .addColumn('id', 'uuid', primary)
    .addColumn('customerId', 'uuid', (column) => belongsTo('customers')(column).unique())
    .addColumn('notes', 'text', defaulting(''))
    .execute();

  // A milestone with no row is pending.
  await db.schema
    .createTable('solarMilestones')
    .addColumn('projectId', 'uuid', belongsTo('solarProjects'))
    .addColumn('key', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('date', 'text')
    .addPrimaryKeyConstraint('solarMilestonesKey', ['projectId', 'key'])
    .execute();

  await db.schema
    .createTable('solarDocuments')
    .addColumn('fileId', 'uuid', (column) => belongsTo('files')(column).primaryKey())
    .addColumn('projectId', 'uuid', belongsTo('solarProjects'))
    .execute();
  await addIndex(db, 'solarDocuments', ['projectId']).execute();
}
