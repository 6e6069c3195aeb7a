import { takeSnapshot } from './snapshot.js';

export function routes(api, ctx) {
  api.get(
    '/snapshot',
    { schema: { summary: 'Everything that a phone keeps for offline use, with an ETag' } },
    ({ user, language }) => takeSnapshot(ctx, user, language),
  );
}
