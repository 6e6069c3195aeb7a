import rateLimit from '@fastify/rate-limit';

/**
 * Who a request comes from. `network` is an IPv4 address, or the /64 that one IPv6 subscriber is
 * given. `user` and `sessionId` are null on a public route.
 */
export const callerOf = ({ user, sessionId, language, ip }) => ({
  user,
  sessionId,
  language,
  network: rateLimit.normalizeIP(ip),
});
