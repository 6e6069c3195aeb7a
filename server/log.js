import pino from 'pino';

// Addresses, bodies and error messages can all quote what a person typed, so none is logged.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  res: (reply) => ({ status: reply.statusCode }),
  err: (error) => ({
    type: error.name,
    code: error.code,
    stack: error.stack?.split('\n').filter((line) => /^\s+at /.test(line)),
  }),
};

const formatters = { level: (label) => ({ level: label }) };

export const createLog = (level, stream = process.stderr) =>
  pino({ level, serializers, formatters, timestamp: pino.stdTimeFunctions.isoTime }, stream);
