import cookie from '@fastify/cookie';
import swagger from '@fastify/swagger';
import Fastify, {type FastifyInstance, LogController} from 'fastify';
import {jsonSchemaTransform, validatorCompiler} from 'fastify-type-provider-zod';
import type {Context} from '../platform/context';
import type {Endpoint} from '../platform/endpoint';
import {notFound} from '../platform/errors';
import type {Settings} from '../platform/settings';
import {replyWithError} from './error-replies';
import {addGuards} from './guards';
import {loggerOptions, logRequests} from './logging';
import {mountEndpoints} from './mount';
import {serializerFor} from './serializer';
import {serveWebApp} from './web-app';

const MAX_JSON_BYTES = 256 * 1024;

export const createApp = (settings: Settings) =>
  Fastify({
    logger: loggerOptions(settings.logLevel),
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_JSON_BYTES,
    routerOptions: {maxParamLength: 600},
    frameworkErrors: replyWithError,
  });

export async function addRoutes(app: FastifyInstance, ctx: Context, endpoints: Endpoint[]) {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerFor);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => Promise.reject(notFound('Route')));
  // Files are left as a stream, for their route to read at its own pace.
  app.addContentTypeParser(['text/csv', 'application/octet-stream'], (_request, _stream, next) =>
    next(null),
  );
  logRequests(app);
  await addGuards(app, ctx.settings);
  await app.register(cookie);
  await app.register(swagger, {
    openapi: {
      info: {title: 'B2B Supply Ordering', version: '1'},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    transform: jsonSchemaTransform,
  });
  mountEndpoints(app, ctx, endpoints);
  app.get('/openapi.json', {schema: {hide: true}}, async () => app.swagger());
  await serveWebApp(app);
}
