import {productRows} from '../catalog/products';
import {visibleTo} from '../orders/visibility';
import type {Caller} from '../platform/caller';
import type {Db} from '../platform/database/db';
import {found} from '../platform/errors';
import {toCartLine} from './cart';

export async function linesToReorder(db: Db, caller: Caller, orderId: string) {
  const rows = await productRows(db, caller.companyId)
    .innerJoin('orderLines', 'orderLines.sku', 'products.sku')
    .innerJoin('orders', 'orders.id', 'orderLines.orderId')
    .where('orders.id', '=', orderId)
    .where(visibleTo(caller))
    .select('orderLines.qty')
    .orderBy('orderLines.position')
    .execute();
  found(rows[0], 'Order');
  return rows.map(toCartLine);
}
