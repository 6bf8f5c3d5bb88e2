import type {Selectable} from 'kysely';
import {nearestFirst} from '@supply/contract/distance';
import {hoursInWords} from '@supply/contract/store-hours';
import {listStores, type Store} from '@supply/contract/stores';
import {keptCopy} from '../platform/copies/versions';
import type {Db, Tables} from '../platform/database/db';
import {found} from '../platform/errors';
import {tagged} from '../platform/etags';
import {pageAt, type Paging} from '../platform/paging';
import {locatePostal} from './postal';

const toStore = (row: Selectable<Tables['stores']>): Store => ({
  ...row,
  hours: hoursInWords(row.week),
});

export async function findStore(db: Db, id: string) {
  const query = db.selectFrom('stores').selectAll().where('id', '=', id);
  return toStore(found(await query.executeTakeFirst(), 'Store'));
}

export const directory = keptCopy('stores', async db => {
  const query = db.selectFrom('stores').selectAll().where('retired', '=', false).orderBy('id');
  const stores = (await query.execute()).map(toStore);
  const reply = listStores.reply.parse({items: stores, nextCursor: null});
  return {stores, wholeReply: tagged(Buffer.from(JSON.stringify(reply)))};
});

export async function storesNear(db: Db, postal: string, paging: Paging) {
  const {stores} = await directory(db);
  const origin = await locatePostal(postal, stores);
  const {items, nextCursor} = pageAt(nearestFirst(stores, origin), paging);
  return {items: items.map(({place}) => place), nextCursor, origin};
}
