import {compiled} from '../platform/database/compiled';
import type {Editing} from '../sync/stamp';
import {visiblePrinters} from './saved-printers';

/** Notes which printer a cart line is for. If that printer is gone, the line simply stays. */
export async function pickForPrinter(
  {tx: {db}, caller}: Editing,
  {savedPrinterId, sku}: {savedPrinterId: string; sku: string},
) {
  // A single unit is for one printer, whatever it was picked for before it last left the cart.
  const line = db.selectFrom('cartLines').where('userId', '=', caller.id).where('sku', '=', sku);
  await db
    .deleteFrom('printerPicks')
    .where('userId', '=', caller.id)
    .where('orderId', 'is', null)
    .where('sku', 'in', line.select('sku').where('qty', '<=', 1))
    .execute();
  await db
    .insertInto('printerPicks')
    .columns(['savedPrinterId', 'userId', 'sku'])
    .expression(
      visiblePrinters(db, caller)
        .clearSelect()
        .select(eb => ['id', eb.cast(eb.val(caller.id), 'uuid').as('by'), eb.val(sku).as('sku')])
        .where('id', '=', savedPrinterId),
    )
    .onConflict(repeat => repeat.doNothing())
    .execute();
}

/** Ties a new order's lines to the printers that they were picked for. Call after its lines exist. */
export const creditPrinters = compiled((db, order: {id: string; userId: string}) =>
  db
    .updateTable('printerPicks')
    .set({orderId: order.id})
    .where('userId', '=', order.userId)
    .where('orderId', 'is', null)
    .where('sku', 'in', db.selectFrom('orderLines').select('sku').where('orderId', '=', order.id)),
);
