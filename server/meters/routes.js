import { overview } from './overview.js';

export function routes(api, ctx) {
  api.get(
    '/meters',
    { schema: { summary: 'The contracts that the user holds or follows, with debt' } },
    ({ user }) => overview(ctx, user),
  );
}
