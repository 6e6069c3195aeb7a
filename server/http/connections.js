const SWEEP_MS = 50;

/**
 * Drops a client that has gone quiet while sending or receiving. There is no limit on a whole
 * request: a photo on a poor connection takes minutes, and so may our own work on an import.
 */
export function dropStalledClients(app) {
  app.server.on('request', (request, response) => {
    response.on('timeout', (socket) => {
      if (!request.complete || socket.writableLength > 0) socket.destroy();
    });
  });
}

/** Node's `close` would wait for the keep-alive of every connection that was busy at the time. */
export async function drain(app) {
  const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  await app.close().finally(() => clearInterval(sweep));
}
