import type {FastifyError, FastifyInstance} from 'fastify';

export const loggerOptions = (level: string) => ({
  level,
  serializers: {
    // Database and mail errors carry the values that they were handling, which may be secret.
    err: ({name, message, code, stack = ''}: FastifyError) => ({type: name, message, code, stack}),
  },
});

/**
 * One line a request, successful reads at `debug` only. It names the route, not the address, so that
 * nothing a user typed is logged.
 */
export function logRequests(app: FastifyInstance) {
  app.addHook('onResponse', ({log, method, routeOptions, ip}, {statusCode, elapsedTime}, next) => {
    const level = method === 'GET' && statusCode < 400 ? 'debug' : 'info';
    log[level](
      {method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime), ip},
      'Request',
    );
    next();
  });
}
