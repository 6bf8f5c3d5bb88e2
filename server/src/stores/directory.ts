import type {Selectable} from 'kysely';
import {z} from 'zod';
import {nearestFirst} from '@supply/contract/distance';
import {hoursInWords} from '@supply/contract/store-hours';
import type {Store} from '@supply/contract/stores';
import {keptCopy} from '../platform/copies/versions';
import type {Db, Tables} from '../platform/database/db';
import {found} from '../platform/errors';
import {readCursor, writeCursor} from '../platform/paging';
import {locatePostal} from './postal';

const toStore = (row: Selectable<Tables['stores']>): Store => ({
  ...row,
  hours: hoursInWords(row.week),
});

export async function findStore(db: Db, id: string) {
  const query = db.selectFrom('stores').selectAll().where('id', '=', id);
  return toStore(found(await query.executeTakeFirst(), 'Store'));
}

export const allStores = keptCopy('stores', async db => {
  const query = db.selectFrom('stores').selectAll().where('retired', '=', false).orderBy('id');
  return (await query.execute()).map(toStore);
});

export async function storesNear(db: Db, postal: string, page: {cursor?: string; limit: number}) {
  const start = readCursor(z.int().min(0), page.cursor) ?? 0;
  const end = start + page.limit;
  const stores = await allStores(db);
  const origin = await locatePostal(postal, stores);
  return {
    items: nearestFirst(stores, origin).slice(start, end),
    nextCursor: end < stores.length ? writeCursor(end) : null,
    origin,
  };
}
