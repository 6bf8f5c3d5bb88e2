import {getLists} from '@supply/contract/lists';
import {endpoint} from '../platform/endpoint';
import {loadLists} from './lists';

export const listRoutes = [
  endpoint(getLists, async ({ctx, caller}) => ({
    items: await loadLists(ctx.db, caller),
    nextCursor: null,
  })),
];
