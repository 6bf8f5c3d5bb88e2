import {existsSync} from 'node:fs';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {packagePath} from '../platform/package-root';

const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** Serves the built browser app under `/app/`. The API works without it. */
export async function serveWebApp(app: FastifyInstance) {
  const root = packagePath('dist', 'app');
  app.get('/', {schema: {hide: true}}, (_request, reply) => reply.redirect('/app/'));
  if (!existsSync(root)) {
    return;
  }
  await app.register(
    async scope => {
      await scope.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders: (reply, path) =>
          reply.header(
            'cache-control',
            HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      });
      // Screens have addresses of their own, which all open the one page.
      scope.setNotFoundHandler((request, reply) =>
        request.headers.accept?.includes('text/html')
          ? reply.sendFile('index.html')
          : reply.status(404).send({code: 'not_found', message: 'File not found.'}),
      );
    },
    {prefix: '/app'},
  );
}
