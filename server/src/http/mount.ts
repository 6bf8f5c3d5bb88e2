import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Context} from '../platform/context';
import type {Endpoint} from '../platform/endpoint';
import {IDENTIFY} from './identify';

declare module 'fastify' {
  interface FastifyRequest {
    caller: unknown;
  }
}

const bearerOf = (request: FastifyRequest) =>
  /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

const withoutBlanks = (parts: object) =>
  Object.fromEntries(Object.entries(parts).filter(([, part]) => part !== undefined));

export function mountEndpoints(app: FastifyInstance, ctx: Context, endpoints: Endpoint[]) {
  app.decorateRequest('caller');
  for (const {route, handle} of endpoints) {
    app.route({
      method: route.method,
      url: route.path,
      schema: withoutBlanks({
        summary: route.summary,
        description: `Access: ${route.access}.`,
        security: route.access === 'open' ? [] : [{bearer: []}],
        params: route.params,
        querystring: route.query,
        headers: route.headers,
        body: route.body,
        response: route.reply && {200: route.reply},
      }),
      // Before the body is read, so that a stranger cannot make the server parse one.
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        request.caller = await IDENTIFY[route.access](ctx, bearerOf(request));
      },
      // A route whose fields are all optional may be called without a body.
      preValidation(request, _reply, next) {
        request.body ??= {};
        next();
      },
      handler(request, reply) {
        const {params, query, headers, body, caller} = request;
        return handle({ctx, caller, params, query, headers, body, request, reply} as never);
      },
    });
  }
}
