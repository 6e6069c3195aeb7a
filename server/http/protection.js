import helmet from '@fastify/helmet';
import { Refusal } from '../refusal.js';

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

const httpsOnly = () =>
  new Refusal(403, 'https_only', {
    en: 'This service is reached over HTTPS only',
    hr: 'Usluzi se pristupa samo putem HTTPS-a',
  });

/** Security headers; and with an HTTPS address, no service to what reached the proxy in the clear. */
export function protect(app, { publicUrl }) {
  const isHttps = publicUrl?.startsWith('https:') ?? false;
  app.register(helmet, {
    contentSecurityPolicy,
    strictTransportSecurity: isHttps && { includeSubDomains: false },
  });
  if (!isHttps) return;

  app.addHook('onRequest', async (request, reply) => {
    if (request.headers['x-forwarded-proto'] !== 'http') return;
    // Redirecting a call would hide that its token or password has just been sent readable.
    if (request.url.startsWith('/api/')) throw httpsOnly();
    return reply.redirect(publicUrl + request.url.replace(/^\/*/, '/'), 308);
  });
}
