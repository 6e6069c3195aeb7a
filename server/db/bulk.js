/**
 * Runs `work(ctx)` on one connection, whose temporary tables last until it ends. That ctx also has
 * `load(table, columns, batches)`, which fills such a table the engine's fastest way. `columns`
 * names all of the table's, in order, and `batches` is an async iterable of arrays of rows.
 */
export async function withBulkConnection(ctx, work) {
  const engine = await import(ctx.engine === 'postgres' ? './bulkPostgres.js' : './bulkSqlite.js');
  return engine.withConnection(ctx, work);
}
