import { invitationSchema } from '#rules/schemas/guests.js';
import { inviteGuest, listGuests, revokeGuest } from './guests.js';

export function routes(api, ctx) {
  api.get(
    '/contracts/:id/guests',
    { schema: { summary: "A contract's guests" } },
    async ({ user, params }) => ({ guests: await listGuests(ctx, user, params.id) }),
  );

  api.post(
    '/contracts/:id/guests',
    { schema: { summary: 'Invite a guest by e-mail', body: invitationSchema } },
    async ({ user, params, body, language }, reply) => {
      const guest = await inviteGuest(ctx, user, params.id, { ...body, language });
      return reply.status(201).send({ guest });
    },
  );

  api.delete(
    '/contracts/:id/guests/:guestId',
    { schema: { summary: 'Revoke a guest' } },
    async ({ user, params }, reply) => {
      await revokeGuest(ctx, user, params.id, params.guestId);
      return reply.status(204).send();
    },
  );
}
