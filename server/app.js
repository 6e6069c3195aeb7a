import compress from '@fastify/compress';
import Fastify from 'fastify';
import { api } from './http/api.js';
import { dropStalledClients } from './http/connections.js';
import { answerError, languageOf } from './http/errors.js';
import { protect } from './http/protection.js';
import { RequestLog } from './http/requestLog.js';
import { serveWebApp } from './http/webApp.js';

const BODY_LIMIT = 64 * 1024;

/** The HTTP server: the API under /api, and the app's web build. */
export function createApp(ctx) {
  const app = Fastify({
    loggerInstance: ctx.log,
    logController: new RequestLog(),
    trustProxy: ctx.config.trustProxy,
    bodyLimit: BODY_LIMIT,
    connectionTimeout: ctx.config.stallMs,
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  app.decorateRequest('language', {
    getter() {
      return languageOf(this);
    },
  });
  app.setErrorHandler(answerError);
  dropStalledClients(app);
  protect(app, ctx.config);
  app.register(compress, { threshold: 16 * 1024, globalDecompression: false });
  app.register(api, { prefix: '/api', ctx });
  app.register(serveWebApp);
  return app;
}
