import { SqliteAdapter, sql } from 'kysely';

// As on PostgreSQL, a contract's bills and their payments are read from indexes alone.
// SQLite has no `include`, so the columns that are read follow the key.
export async function up(db) {
  if (!(db.getExecutor().adapter instanceof SqliteAdapter)) return;
  const statements = [
    sql`drop index bills_by_contract_id_issued_at_number`,
    sql`create index bills_by_contract_id_issued_at_number on bills (contract_id, issued_at, number,
      id, period_from, period_to, due_date, amount_cents, paid_cents, iban, model, reference)`,
    sql`drop index payments_by_bill_id`,
    sql`create index payments_by_bill_id on payments (bill_id, paid_at, amount_cents)`,
  ];
  for (const statement of statements) await statement.execute(db);
}
