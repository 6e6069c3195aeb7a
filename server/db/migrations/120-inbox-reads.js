import { PostgresAdapter, sql } from 'kysely';

// Every snapshot holds a page of the inbox. With its contract on the message, and the time it was
// read in the index, a message costs no reads of scattered pages.
export async function up(db) {
  // The contract of `billId`. A bill never moves to another, so the copy stays true.
  await db.schema.alterTable('messages').addColumn('contractId', 'uuid').execute();
  await sql`update messages set contract_id = bills.contract_id
    from bills where bills.id = messages.bill_id`.execute(db);

  if (!(db.getExecutor().adapter instanceof PostgresAdapter)) return;
  await sql`alter table message_reads drop constraint message_reads_key,
    add constraint message_reads_key primary key (user_id, message_id) include (read_at)`.execute(
    db,
  );
}
