import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify, { LogController } from 'fastify';
import { pickLanguage } from '#rules/languages.js';
import { api } from './http/api.js';
import { answerError } from './http/errors.js';
import { serveWebApp } from './http/webApp.js';

const BODY_LIMIT = 64 * 1024;

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // react-native-web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    connectSrc: ["'self'", 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

/** The HTTP server: the API under /api, and the app's web build. */
export function createApp(ctx) {
  const app = Fastify({
    loggerInstance: ctx.log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: ctx.config.trustProxy,
    bodyLimit: BODY_LIMIT,
  });
  app.decorateRequest('language', {
    getter() {
      return pickLanguage(this.headers['accept-language']?.split(',') ?? [], 'en');
    },
  });
  app.setErrorHandler(answerError);
  app.register(helmet, { contentSecurityPolicy });
  app.register(compress, { threshold: 16 * 1024, globalDecompression: false });
  app.register(api, { prefix: '/api', ctx });
  app.register(serveWebApp);
  return app;
}
