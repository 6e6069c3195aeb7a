import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { notFound } from '../refusal.js';

export const WEB_BUILD = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

/** Serves the app's web build, with its page for every address that is not a file or the API. */
export async function serveWebApp(app) {
  await app.register(fastifyStatic, {
    root: WEB_BUILD,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isNamedByContent = /[\da-f]{32}/.test(path.slice(WEB_BUILD.length));
      response.setHeader(
        'cache-control',
        isNamedByContent ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!wantsPage || /^\/(api|index\.html)/.test(request.raw.url)) throw notFound();
    return reply.sendFile('index.html');
  });
}
