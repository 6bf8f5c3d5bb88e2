import {sql} from 'kysely';
import type {ShoppingList} from '@supply/contract/lists';
import {productRows, toProduct} from '../catalog/products';
import type {Caller} from '../platform/caller';
import type {Db} from '../platform/database/db';

export const visibleLists = (db: Db, caller: Caller) =>
  db
    .selectFrom('lists')
    .where('lists.companyId', '=', caller.companyId)
    .where(sql<boolean>`(lists.scope = 'company' or lists.owner_id = ${caller.id})`);

/** The lists that the caller may see: all of them, or those among `ids`. */
export async function loadLists(db: Db, caller: Caller, ids?: string[]): Promise<ShoppingList[]> {
  if (ids?.length === 0) {
    return [];
  }
  const visible = visibleLists(db, caller);
  const lists = await (ids ? visible.where(sql<boolean>`id = any(${ids})`) : visible)
    .select(['id', 'ownerId', 'scope', 'name', 'updatedAt'])
    .orderBy('name')
    .orderBy('id')
    .execute();
  if (lists.length === 0) {
    return [];
  }
  const rows = await productRows(db, caller.companyId)
    .innerJoin('listItems', 'listItems.sku', 'products.sku')
    .where(sql<boolean>`list_items.list_id = any(${lists.map(list => list.id)})`)
    .where('listItems.qty', '>', 0)
    .select(['listId', 'listItems.qty', 'note'])
    .orderBy('listItems.position')
    .execute();
  return lists.map(list => ({
    ...list,
    updatedAt: list.updatedAt.toISOString(),
    items: rows
      .filter(row => row.listId === list.id)
      .map(row => ({
        listId: list.id,
        sku: row.sku,
        qty: row.qty,
        note: row.note,
        product: toProduct(row),
      })),
  }));
}
