import {createHash} from 'node:crypto';
import type {FastifyReply} from 'fastify';

/** A reply that is made once and sent many times. */
export const tagged = (body: Buffer) => ({
  body,
  etag: `"${createHash('sha256').update(body).digest('base64url')}"`,
});

/** Sends nothing but a 304 to a caller whose cache already holds the body. */
export function sendTagged(
  reply: FastifyReply,
  {body, etag}: ReturnType<typeof tagged>,
  {type, caching}: {type: string; caching: string},
) {
  reply.headers({etag, 'cache-control': caching});
  return reply.request.headers['if-none-match']?.includes(etag)
    ? reply.status(304).send()
    : reply.type(type).send(body);
}
