import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance} from 'fastify';
import {MINUTE} from '@supply/contract/time';
import {ApiError} from '../platform/errors';
import type {Settings} from '../platform/settings';

const CONTENT_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  // React Native's styles are written into the page.
  "style-src 'self' 'unsafe-inline'",
  // A catalog may keep its pictures elsewhere.
  "img-src 'self' data: blob: https:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
];

const SECURITY_HEADERS = {
  'content-security-policy': CONTENT_POLICY.join('; '),
  'cross-origin-opener-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

/** Security headers, and a cap on requests from one network address. */
export async function addGuards(
  app: FastifyInstance,
  {publicUrl, requestsPerMinute = 6000}: Settings,
) {
  const headers = {
    ...SECURITY_HEADERS,
    ...(publicUrl?.startsWith('https:') && {'strict-transport-security': 'max-age=31536000'}),
  };
  app.addHook('onRequest', ({ip}, reply, next) => {
    reply.headers(headers);
    // A client that has already hung up has no address left to count it by.
    next(ip ? undefined : new ApiError(400, 'bad_request', 'The connection was closed.'));
  });
  await app.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: MINUTE,
    // Loopback is the operator, or a proxy that speaks for everybody.
    allowList: ['127.0.0.1', '::1', '::ffff:127.0.0.1'],
    errorResponseBuilder: () =>
      new ApiError(429, 'too_many_requests', 'Too many requests. Wait a minute.'),
  });
}
