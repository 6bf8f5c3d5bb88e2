import {existsSync} from 'node:fs';
import {extname} from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance, FastifyReply} from 'fastify';
import {packagePath} from '../platform/package-root';

const HASHED_NAME = /[.-][0-9a-f]{32}\b/;
const UNLISTED = {schema: {hide: true}};

function cachingFor(path: string) {
  if (HASHED_NAME.test(path)) {
    return 'public, max-age=31536000, immutable';
  }
  return path.endsWith('.png') ? 'public, max-age=86400' : 'no-cache';
}

const sendPage = (reply: FastifyReply) => reply.sendFile('index.html');

/** Serves the built browser app under `/app/`, and as the store counter. The API works without it. */
export async function serveWebApp(app: FastifyInstance) {
  const root = packagePath('dist', 'app');
  if (!existsSync(root)) {
    return;
  }
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders: (reply, path) => reply.header('cache-control', cachingFor(path)),
  });
  for (const [from, to] of [
    ['/', '/app/'],
    ['/app', '/app/'],
    ['/counter', '/counter/'],
  ] as const) {
    app.get(from, UNLISTED, (_request, reply) => reply.redirect(to));
  }
  app.get('/counter/', UNLISTED, (_request, reply) => sendPage(reply));
  // Screens have addresses of their own, which all open the one page.
  app.get<{Params: {'*': string}}>('/app/*', UNLISTED, ({params}, reply) =>
    extname(params['*']) ? reply.sendFile(params['*']) : sendPage(reply),
  );
}
