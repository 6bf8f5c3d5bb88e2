import {scanCode} from '@supply/contract/scan';
import {endpoint} from '../platform/endpoint';
import {found} from '../platform/errors';
import {findByCode} from './find-by-code';

export const scanRoutes = [
  endpoint(scanCode, async ({ctx, caller, query}) =>
    found(await findByCode(ctx.db, caller.companyId, query.code), 'Item'),
  ),
];
