import { codeSchema } from '#rules/schemas/accounts.js';
import {
  linkCodeSchema,
  linkSchema,
  offeredSchema,
  resendLinkSchema,
} from '#rules/schemas/linking.js';
import { resendCode } from '../accounts/attempts.js';
import { callerOf } from '../limits/caller.js';
import { confirmLink, linkMeter } from './link.js';
import { redeemLinkCode } from './linkCodes.js';
import { linkOffered, offeredMeters } from './offered.js';

export function routes(api, ctx) {
  api.post(
    '/meters/link',
    { schema: { summary: 'Link a meter by the two numbers on its bill', body: linkSchema } },
    async (request, reply) => {
      const result = await linkMeter(ctx, callerOf(request), request.body);
      return reply.status(result.attemptId ? 202 : 201).send(result);
    },
  );

  api.post(
    '/meters/link/confirm',
    { schema: { summary: 'Finish linking with the mailed code', body: codeSchema } },
    async ({ user, body }, reply) => reply.status(201).send(await confirmLink(ctx, user, body)),
  );

  api.post(
    '/meters/link/resend',
    { schema: { summary: 'Mail a new code for a link', body: resendLinkSchema } },
    async ({ user, body }, reply) =>
      reply.status(202).send(await resendCode(ctx, { ...body, purposes: ['link'], user })),
  );

  api.post(
    '/meters/link/code',
    { schema: { summary: "Link a customer's meters by a back-office code", body: linkCodeSchema } },
    async (request, reply) => {
      const meters = await redeemLinkCode(ctx, callerOf(request), request.body.linkCode);
      return reply.status(201).send({ meters });
    },
  );

  api.get(
    '/meters/offered',
    { schema: { summary: "A proven customer's meters that are not linked yet" } },
    async ({ user }) => ({ offered: await offeredMeters(ctx, user) }),
  );

  api.post(
    '/meters/link/offered',
    { schema: { summary: 'Link offered meters', body: offeredSchema } },
    async ({ user, body }, reply) =>
      reply.status(201).send({ meters: await linkOffered(ctx, user, body.ids) }),
  );
}
