import {labelUrlOf} from '@supply/contract/printer-labels';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import {loadLastOrders} from './last-orders';
import {loadPrinters} from './printer-details';
import {canEdit, visiblePrinters} from './saved-printers';

/** Everything that the phone needs to open any saved printer offline. */
export async function listSaved({db, publicUrl}: Context, caller: Caller) {
  const rows = await visiblePrinters(db, caller)
    .orderBy(eb => eb.fn('lower', ['nickname']))
    .orderBy('id')
    .execute();
  const modelIds = [...new Set(rows.map(row => row.printerId))];
  const models = await loadPrinters(db, caller.companyId, modelIds);
  const skusOf = new Map(models.map(model => [model.id, model.compatibleSkus]));
  const lastOrders = await loadLastOrders(
    db,
    caller,
    rows.map(row => ({...row, skus: skusOf.get(row.printerId) ?? []})),
  );
  const items = rows.map(row => ({
    ...row,
    canEdit: canEdit(caller, row),
    labelUrl: row.shared ? labelUrlOf(publicUrl(), row.id) : null,
    lastOrder: lastOrders.get(row.id) ?? null,
  }));
  return {items, nextCursor: null, models};
}
