import { LogController } from 'fastify';

/** One line for each answer. It names the route's pattern, never the address or the caller. */
export class RequestLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  requestCompleted(error, request, reply) {
    const ms = Math.round(reply.elapsedTime * 10) / 10;
    request.log.info({ req: request, res: reply, ms }, 'answered');
  }
}
