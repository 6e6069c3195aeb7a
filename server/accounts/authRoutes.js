import { object, string } from 'yup';
import {
  emailSchema,
  registerSchema,
  resendSchema,
  resetByLinkSchema,
  resetSchema,
  signInSchema,
  verifySchema,
} from '#rules/schemas/accounts.js';
import { callerOf } from '../limits/caller.js';
import { resendCode } from './attempts.js';
import { forgot, resetByCode, resetByLink } from './recovery.js';
import { register, verify } from './registration.js';
import { endSessionBySecret } from './sessions.js';
import { signIn } from './signIn.js';

const open = (summary, body) => ({ config: { public: true }, schema: { summary, body } });

/** The ways in and out, none of which needs a session. */
export function authRoutes(api, ctx) {
  api.post('/auth/register', open('Start registering', registerSchema), async (request, reply) =>
    reply.status(202).send(await register(ctx, request.body, callerOf(request))),
  );

  api.post('/auth/verify', open('Finish registering, signed in', verifySchema), ({ body }) =>
    verify(ctx, body),
  );

  api.post(
    '/auth/resend',
    open('Mail a new code; a registration may correct its address', resendSchema),
    async (request, reply) => {
      const wanted = { ...request.body, purposes: ['register', 'reset', 'email'] };
      return reply.status(202).send(await resendCode(ctx, wanted, callerOf(request).network));
    },
  );

  api.post('/auth/login', open('Sign in', signInSchema), (request) =>
    signIn(ctx, request.body, callerOf(request).network),
  );

  api.post(
    '/auth/forgot',
    open('Mail a reset code and link', emailSchema),
    async (request, reply) =>
      reply.status(202).send(await forgot(ctx, request.body.email, callerOf(request))),
  );

  api.post('/auth/reset', open('Set a password by code, signed in', resetSchema), ({ body }) =>
    resetByCode(ctx, body),
  );

  api.post(
    '/auth/reset/link',
    open("Set a password by the mailed link's secret, signed in", resetByLinkSchema),
    ({ body }) => resetByLink(ctx, body),
  );

  api.post(
    '/auth/logout',
    open('End a session', object({ endSecret: string().required() })),
    async ({ body }, reply) => {
      await endSessionBySecret(ctx, body.endSecret);
      return reply.status(204).send();
    },
  );
}
