import {text} from 'node:stream/consumers';
import {importFile} from '@supply/contract/imports';
import {endpoint} from '../platform/endpoint';
import {runImport} from './run-import';

export const importRoutes = [
  endpoint(importFile, async ({ctx, params, request}) =>
    runImport(ctx, params.kind, await text(request.raw)),
  ),
];
