import type {SavedPrinter} from '@supply/contract/saved-printers';
import {visibleTo} from '../orders/visibility';
import type {Caller} from '../platform/caller';
import type {Db} from '../platform/database/db';

interface Fitted {
  id: string;
  shared: boolean;
  skus: string[];
}

const NEVER_SENT = ['rejected', 'cancelled'] as const;

/** For each printer and supply, the latest order for which it was picked, whoever placed it. */
const pickedLines = (db: Db, printers: Fitted[]) =>
  db
    .selectFrom('printerPicks')
    .innerJoin('orders', 'orders.id', 'orderId')
    .distinctOn(['savedPrinterId', 'sku'])
    .select(['savedPrinterId', 'sku', 'orders.id as orderId', 'createdAt'])
    .where(
      'savedPrinterId',
      'in',
      printers.map(({id}) => id),
    )
    .where('status', 'not in', NEVER_SENT)
    .orderBy('savedPrinterId')
    .orderBy('sku')
    .orderBy('createdAt', 'desc')
    .execute();

/** For each supply, the latest order that named no printer: the caller's, and anyone's in their view. */
const unpickedLines = (db: Db, caller: Caller, skus: string[]) =>
  db
    .selectFrom('orderLines')
    .innerJoin('orders', 'orders.id', 'orderLines.orderId')
    .select(['sku', 'orderId', 'createdAt'])
    .select(eb => eb('orders.userId', '=', caller.id).as('isOwn'))
    .distinctOn(['sku', 'isOwn'])
    .where('orderLines.companyId', '=', caller.companyId)
    .where(eb => eb('sku', '=', eb.fn.any(eb.val(skus))))
    .where(visibleTo(caller))
    .where('status', 'not in', NEVER_SENT)
    .where(({not, exists, selectFrom}) =>
      not(
        exists(
          selectFrom('printerPicks')
            .select('printerPicks.sku')
            .whereRef('printerPicks.orderId', '=', 'orderLines.orderId')
            .whereRef('printerPicks.sku', '=', 'orderLines.sku'),
        ),
      ),
    )
    .orderBy('sku')
    .orderBy('isOwn')
    .orderBy('createdAt', 'desc')
    .execute();

/** A supply that was ordered without naming a printer counts for every printer that it fits. */
export async function loadLastOrders(db: Db, caller: Caller, printers: Fitted[]) {
  const lastOrders = new Map<string, SavedPrinter['lastOrder']>();
  if (printers.length === 0) {
    return lastOrders;
  }
  const picked = await pickedLines(db, printers);
  const unpicked = await unpickedLines(db, caller, [...new Set(printers.flatMap(p => p.skus))]);
  for (const {id, shared, skus} of printers) {
    const lines = [
      ...picked.filter(line => line.savedPrinterId === id),
      ...unpicked.filter(line => shared || line.isOwn),
    ]
      .filter(line => skus.includes(line.sku))
      .sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime());
    const [latest] = lines;
    if (latest) {
      lastOrders.set(id, {
        at: latest.createdAt.toISOString(),
        skus: lines.filter(line => line.orderId === latest.orderId).map(line => line.sku),
      });
    }
  }
  return lastOrders;
}
