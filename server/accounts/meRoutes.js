import { changeEmailSchema, changePasswordSchema, codeSchema } from '#rules/schemas/accounts.js';
import { callerOf } from '../limits/caller.js';
import { changePassword, confirmEmailChange, startEmailChange } from './credentials.js';
import { requestDeletion } from './forget.js';
import { endSession, listSessions } from './sessions.js';
import { showUser } from './users.js';

/** What a signed-in user can do to their own account. */
export function meRoutes(api, ctx) {
  api.get('/me', { schema: { summary: 'The signed-in user' } }, ({ user }) => ({
    user: showUser(user),
  }));

  api.put(
    '/me/password',
    {
      schema: { summary: 'Change the password, ending other sessions', body: changePasswordSchema },
    },
    async (request, reply) => {
      await changePassword(ctx, callerOf(request), request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/me/email',
    { schema: { summary: 'Mail a code to a new address', body: changeEmailSchema } },
    async (request, reply) =>
      reply.status(202).send(await startEmailChange(ctx, callerOf(request), request.body)),
  );

  api.post(
    '/me/email/confirm',
    { schema: { summary: 'Move the account to the new address', body: codeSchema } },
    async ({ user, body }) => ({ user: showUser(await confirmEmailChange(ctx, user, body)) }),
  );

  api.get(
    '/me/sessions',
    { schema: { summary: 'The signed-in devices' } },
    async ({ user, sessionId }) => ({ sessions: await listSessions(ctx, user, sessionId) }),
  );

  api.delete(
    '/me/sessions/:id',
    { schema: { summary: 'Sign a device out' } },
    async ({ user, params }, reply) => {
      await endSession(ctx, user, params.id);
      return reply.status(204).send();
    },
  );

  api.post(
    '/me/deletion',
    { schema: { summary: "Ask for the user's data to be deleted" } },
    async ({ user }) => ({ user: showUser(await requestDeletion(ctx, user)) }),
  );
}
