import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance} from 'fastify';
import {MINUTE} from '@supply/contract/time';
import {ApiError} from '../platform/errors';
import type {Settings} from '../platform/settings';

/** Security headers, and a cap on requests from one network address. */
export async function addGuards(
  app: FastifyInstance,
  {publicUrl, requestsPerMinute = 6000}: Settings,
) {
  await app.register(helmet, {
    strictTransportSecurity: !!publicUrl?.startsWith('https:'),
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // React Native's styles are written into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A catalog may keep its pictures elsewhere.
        imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  // A client that has already hung up has no address left to count it by.
  app.addHook('onRequest', ({ip}, _reply, next) =>
    next(ip ? undefined : new ApiError(400, 'bad_request', 'The connection was closed.')),
  );
  await app.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: MINUTE,
    // Loopback is the operator, or a proxy that speaks for everybody.
    allowList: ['127.0.0.1', '::1', '::ffff:127.0.0.1'],
    errorResponseBuilder: () =>
      new ApiError(429, 'too_many_requests', 'Too many requests. Wait a minute.'),
  });
}
