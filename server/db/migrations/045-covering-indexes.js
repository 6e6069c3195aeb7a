import { PostgresAdapter, sql } from 'kysely';

// Imports write month by month, so a contract's history lies on as many pages as it has months.
// Indexes that carry the columns which are read keep it together, which is what holds the time of
// a read steady once the tables outgrow memory.
export async function up(db) {
  if (!(db.getExecutor().adapter instanceof PostgresAdapter)) return;
  await sql`
    alter table consumption drop constraint consumption_key,
      add constraint consumption_key primary key (contract_id, month)
      include (quantity, high, low, exported, cost_cents, quality);

    drop index bills_by_contract_id_issued_at_number;
    create index bills_by_contract_id_issued_at_number on bills (contract_id, issued_at, number)
      include (id, period_from, period_to, due_date, amount_cents, paid_cents, iban, model, reference);

    drop index payments_by_bill_id;
    create index payments_by_bill_id on payments (bill_id, paid_at, id) include (amount_cents)
  `.execute(db);
}
