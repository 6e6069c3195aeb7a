import { viewConsumption } from './history.js';

export function routes(api, ctx) {
  api.get(
    '/meters/:id/consumption',
    { schema: { summary: 'Up to 60 months of consumption, oldest first' } },
    ({ user, params }) => viewConsumption(ctx, user, params.id),
  );
}
