import { authorize } from '../meters/access.js';
import { consumptionOf } from './history.js';

export function routes(api, ctx) {
  api.get(
    '/meters/:id/consumption',
    { schema: { summary: 'Up to 60 months of consumption, oldest first' } },
    async ({ user, params }) => {
      const contract = await authorize(ctx, user, params.id, 'view');
      return (await consumptionOf(ctx, [contract])).get(contract.id);
    },
  );
}
