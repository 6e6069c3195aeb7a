import { contractsOf } from './access.js';
import { overview } from './overview.js';

export function routes(api, ctx) {
  api.get(
    '/meters',
    { schema: { summary: 'The contracts that the user holds or follows, with debt' } },
    async ({ user }) => overview(ctx, user, await contractsOf(ctx, user.id)),
  );
}
