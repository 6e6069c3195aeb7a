import etag from '@fastify/etag';
import rateLimit from '@fastify/rate-limit';
import { authenticate } from '../accounts/sessions.js';
import { tooManyTries } from '../refusal.js';
import { collectFromSubjects } from '../subjects.js';
import { describeRoutes } from './openapi.js';
import { refuseMalformedIds, yupCompiler } from './validation.js';

export const bearerToken = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];

/** Every subject's routes. Each needs a customer's session unless its config says `public`. */
export async function api(app, { ctx }) {
  await app.register(rateLimit, {
    max: ctx.config.rateLimit,
    timeWindow: '1 minute',
    global: false,
    errorResponseBuilder: (request, { ttl }) => tooManyTries(Math.ceil(ttl / 1000)),
  });
  await app.register(etag, { weak: true });
  app.setValidatorCompiler(yupCompiler);
  app.decorateRequest('user', null);
  app.decorateRequest('sessionId', null);

  app.addHook('onRequest', app.rateLimit());
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.routeOptions.config.public) return;
    Object.assign(request, await authenticate(ctx, bearerToken(request)));
  });
  app.addHook('onRequest', refuseMalformedIds);

  await describeRoutes(app);
  for (const routes of await collectFromSubjects('routes')) {
    await app.register(async (scope) => routes(scope, ctx));
  }
}
