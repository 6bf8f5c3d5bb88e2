import {PassThrough} from 'node:stream';
import {
  type ImportEvent,
  importFile,
  importFileWithProgress,
  type ImportProgress,
} from '@supply/contract/imports';
import {SECOND} from '@supply/contract/time';
import {endpoint} from '../platform/endpoint';
import {ApiError} from '../platform/errors';
import {limitsOf} from './limits';
import {runImport} from './run-import';
import {receiveFile} from './upload';

/** Proxies and clients give up on a reply that stays silent. */
const KEEP_ALIVE_MS = 10 * SECOND;

export const importRoutes = [
  endpoint(importFile, async ({ctx, params, query, request}) =>
    runImport(ctx, params.kind, await receiveFile(request, limitsOf(ctx)), query),
  ),

  endpoint(importFileWithProgress, async ({ctx, params, query, request, reply}) => {
    const file = await receiveFile(request, limitsOf(ctx));
    const lines = new PassThrough();
    const send = (event: ImportEvent) => void lines.write(`${JSON.stringify(event)}\n`);
    const keepAlive = setInterval(() => lines.write('\n'), KEEP_ALIVE_MS);
    void reply.type('application/x-ndjson').send(lines);
    try {
      const onProgress = (progress: ImportProgress) => send({progress});
      send({summary: await runImport(ctx, params.kind, file, {...query, onProgress})});
    } catch (error) {
      if (!(error instanceof ApiError)) {
        request.log.error({err: error}, 'Import failed');
      }
      send({
        refusal:
          error instanceof ApiError
            ? {code: error.code, message: error.message, ...error.details}
            : {code: 'server_error', message: 'The import failed on the server. See its log.'},
      });
    } finally {
      clearInterval(keepAlive);
      lines.end();
    }
    return reply;
  }),
];
