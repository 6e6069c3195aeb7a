import { deliverySchema } from '#rules/schemas/contracts.js';
import { write } from '../db/write.js';
import { authorize } from '../meters/access.js';
import { chooseDelivery } from './delivery.js';

export function routes(api, ctx) {
  api.put(
    '/contracts/:id/delivery',
    { schema: { summary: 'Choose bills by post or by e-mail', body: deliverySchema } },
    ({ user, params, body }) =>
      write(ctx, async (ctx) => {
        const { id } = await authorize(ctx, user, params.id, 'change');
        await chooseDelivery(ctx, id, body);
        return { delivery: body.delivery, deliveryEmail: body.deliveryEmail ?? null };
      }),
  );
}
