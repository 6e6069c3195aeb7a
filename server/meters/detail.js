import { isAmong, prepared } from '../db/prepared.js';
import { contractFinder } from './access.js';

/**
 * Something that is read for each contract, such as its bills. `columns(ctx)` answers subqueries
 * on the table `contracts`, and there are two ways to get contracts that carry them:
 * - `find` is `contractsOf`, in the same one trip to the database
 * - `addTo` is for contracts that have been found already
 */
export function contractDetail(columns) {
  const select = prepared((ctx) =>
    ctx.db
      .selectFrom('contracts')
      .select(['id', ...columns(ctx)])
      .where(isAmong(ctx, 'id', 'ids')),
  );
  return {
    find: contractFinder(columns),
    async addTo(ctx, contracts) {
      const rows = await select(ctx, { ids: contracts.map(({ id }) => id) });
      const byId = new Map(rows.map((row) => [row.id, row]));
      return contracts.map((contract) => ({ ...contract, ...byId.get(contract.id) }));
    },
  };
}
