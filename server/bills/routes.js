import { authorize } from '../meters/access.js';
import { billsOf } from './list.js';

export function routes(api, ctx) {
  api.get(
    '/meters/:id/bills',
    { schema: { summary: "A contract's bills, newest first" } },
    async ({ user, params }) => {
      const { id } = await authorize(ctx, user, params.id, 'view');
      return { bills: (await billsOf(ctx, [id])).get(id) ?? [] };
    },
  );
}
