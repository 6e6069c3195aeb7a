import { sql } from 'kysely';
import {
  addIndex,
  belongsTo,
  defaulting,
  mayPointAt,
  primary,
  required,
  unique,
} from '../columns.js';

// The supplier's records. What the app changes has columns of its own, which imports leave alone.
export async function up(db) {
  await db.schema
    .createTable('customers')
    .addColumn('id', 'uuid', primary)
    .addColumn('number', 'text', required)
    .addColumn('numberKey', 'text', unique)
    .addColumn('oib', 'text', required)
    .addColumn('fullName', 'text', required)
    .addColumn('email', 'text')
    .addColumn('residentialAddress', 'text')
    .addColumn('changedAddress', 'text')
    .addColumn('provenUserId', 'uuid', mayPointAt('users'))
    .execute();
  await addIndex(db, 'customers', ['provenUserId']).execute();

  await db.schema
    .createTable('meteringPoints')
    .addColumn('id', 'uuid', primary)
    .addColumn('code', 'text', unique)
    .addColumn('codeKey', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('registers', 'text', required)
    .addColumn('address', 'text', required)
    .execute();

  await db.schema
    .createTable('contracts')
    .addColumn('id', 'uuid', primary)
    .addColumn('number', 'text', unique)
    .addColumn('customerId', 'uuid', belongsTo('customers'))
    .addColumn('meteringPointId', 'uuid', belongsTo('meteringPoints'))
    .addColumn('tariff', 'text', required)
    .addColumn('startDate', 'text', required)
    .addColumn('endDate', 'text')
    .addColumn('delivery', 'text', defaulting('post'))
    .addColumn('transferredOn', 'text')
    .addColumn('chosenDelivery', 'text')
    .addColumn('deliveryEmail', 'text')
    .addColumn('deliveryChosenAt', 'text')
    .execute();
  await addIndex(db, 'contracts', ['customerId', 'meteringPointId']).execute();
  await addIndex(db, 'contracts', ['meteringPointId']).execute();

  await db.schema
    .createTable('consumption')
    .addColumn('contractId', 'uuid', belongsTo('contracts'))
    .addColumn('month', 'text', required)
    .addColumn('quantity', 'bigint', required)
    .addColumn('high', 'bigint')
    .addColumn('low', 'bigint')
    .addColumn('exported', 'bigint')
    .addColumn('costCents', 'bigint')
    .addColumn('quality', 'text', defaulting('actual'))
    .addPrimaryKeyConstraint('consumptionKey', ['contractId', 'month'])
    .execute();

  await db.schema
    .createTable('bills')
    .addColumn('id', 'uuid', primary)
    .addColumn('number', 'text', unique)
    .addColumn('contractId', 'uuid', belongsTo('contracts'))
    .addColumn('periodFrom', 'text', required)
    .addColumn('periodTo', 'text', required)
    .addColumn('issuedAt', 'text', required)
    .addColumn('dueDate', 'text', required)
    .addColumn('amountCents', 'bigint', required)
    // The sum of its payments, kept in step by whatever writes them.
    .addColumn('paidCents', 'bigint', defaulting(0))
    .addColumn('iban', 'text', required)
    .addColumn('model', 'text', required)
    .addColumn('reference', 'text', required)
    .addColumn('pdfFileId', 'uuid', mayPointAt('files'))
    .execute();
  await addIndex(db, 'bills', ['contractId', 'issuedAt', 'number']).execute();
  await addIndex(db, 'bills', ['contractId', 'dueDate'])
    .where(sql.ref('paidCents'), '<', sql.ref('amountCents'))
    .execute();
  await addIndex(db, 'bills', ['pdfFileId']).where('pdfFileId', 'is not', null).execute();

  await db.schema
    .createTable('payments')
    .addColumn('id', 'text', primary)
    .addColumn('billId', 'uuid', belongsTo('bills'))
    .addColumn('amountCents', 'bigint', required)
    .addColumn('paidAt', 'text', required)
    .execute();
  await addIndex(db, 'payments', ['billId']).execute();
  await addIndex(db, 'payments', ['paidAt']).execute();

  // One row for each finished import, by which another one sees that it was overtaken.
  await db.schema
    .createTable('imports')
    .addColumn('id', 'uuid', primary)
    .addColumn('at', 'text', required)
    .execute();
}
