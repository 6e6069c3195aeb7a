import { object, string } from 'yup';
import { signInSchema } from '#rules/schemas/accounts.js';
import { Refusal } from '../refusal.js';
import { isPassword } from './passwords.js';
import { endSessionBySecret, startSession } from './sessions.js';
import { findUserByEmail, showUser } from './users.js';

const config = { public: true };

export function routes(api, ctx) {
  api.post(
    '/auth/login',
    { config, schema: { summary: 'Sign in', body: signInSchema } },
    async ({ body }) => {
      const user = await findUserByEmail(ctx, body.email);
      if (!user || !(await isPassword(user.passwordHash, body.password))) {
        throw new Refusal(401, 'wrong_credentials', {
          en: 'The e-mail or password is wrong',
          hr: 'E-adresa ili lozinka nije točna',
        });
      }
      return startSession(ctx, user);
    },
  );

  api.post(
    '/auth/logout',
    {
      config,
      schema: { summary: 'End a session', body: object({ endSecret: string().required() }) },
    },
    async ({ body }, reply) => {
      await endSessionBySecret(ctx, body.endSecret);
      return reply.status(204).send();
    },
  );

  api.get('/me', { schema: { summary: 'The signed-in user' } }, ({ user }) => ({
    user: showUser(user),
  }));
}
