import {sql} from 'kysely';
import {type OrderRequest, poNumberFor, type Quote} from '@supply/contract/checkout';
import {problemWith} from '@supply/contract/fields';
import {MINUTE} from '@supply/contract/time';
import {lockCart, removeOrdered} from '../carts/cart';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import {compiled} from '../platform/database/compiled';
import {ApiError, conflict, invalid} from '../platform/errors';
import {hashOf} from '../platform/secrets';
import {inTransaction} from '../platform/transaction';
import {creditPrinters} from '../printers/picks';
import {moveStock, WAREHOUSE} from '../stock/stock';
import {announce} from './announce';
import {loadOrder} from './order-view';
import {priceRequest} from './quote';
import {onReaching} from './transition';

/** Another order took the stock between the quote and the hold. */
class StockGone extends Error {}

const changed = (quote: Quote) =>
  conflict(
    'quote_changed',
    'Something changed since you saw this order. Check it and confirm again.',
    {
      quote,
    },
  );

function checkCompanyRules({company}: Caller, {poNumber, costCenter, payment}: OrderRequest) {
  const poProblem = problemWith(poNumberFor(company), poNumber ?? '');
  if (poProblem) {
    throw invalid('poNumber', poProblem);
  }
  if (costCenter && !company.costCenters.includes(costCenter)) {
    throw invalid('costCenter', "Choose one of your company's cost centers.");
  }
  if (payment === 'card' && !company.cardOnFile) {
    throw invalid('payment', 'Your company has no card on file. Use account billing.');
  }
}

/** A promise moves with the clock while the buyer fills in the form; more than this is news. */
const PROMISE_DRIFT_MS = 15 * MINUTE;

const promiseSlipped = ({readyBy: now}: Quote, {readyBy: seen}: OrderRequest) =>
  !!now && !!seen && Date.parse(now) - Date.parse(seen) > PROMISE_DRIFT_MS;

const isAsSeen = (quote: Quote, request: OrderRequest) =>
  !promiseSlipped(quote, request) &&
  quote.unavailable.length === 0 &&
  quote.totalCents === request.totalCents &&
  quote.lines.every((line, index) => line.unitPriceCents === request.lines[index]?.unitPriceCents);

const placedUnder = compiled(
  (db, {userId, idempotencyKey}: {userId: string; idempotencyKey: string}) =>
    db
      .selectFrom('orders')
      .select(['id', 'requestHash'])
      .where('userId', '=', userId)
      .where('idempotencyKey', '=', idempotencyKey),
);

const copyLines = compiled(
  (_db, {id}: {id: string}) => sql`
  insert into order_lines (order_id, company_id, sku, name, uom, category_path, image_url, qty,
    unit_price_cents, list_price_cents, position)
  select id, company_id, line.* from orders, rows from (json_to_recordset(lines) as (
    sku text, name text, uom text, "categoryPath" text[], "imageUrl" text, qty int,
    "unitPriceCents" int, "listPriceCents" int)) with ordinality line
  where id = ${id}`,
);

async function placeOrder(
  tx: Context,
  caller: Caller,
  request: OrderRequest,
  idempotencyKey: string,
) {
  const {db} = tx;
  const cart = await lockCart(db, caller.id);
  const requestHash = hashOf(JSON.stringify(request));
  const [earlier] = await placedUnder(db, {userId: caller.id, idempotencyKey});
  if (earlier) {
    if (earlier.requestHash !== requestHash) {
      throw new ApiError(
        422,
        'key_reused',
        'This Idempotency-Key was already used for a different order.',
      );
    }
    return earlier.id;
  }

  checkCompanyRules(caller, request);
  const {quote, destination} = await priceRequest(tx, caller, request);
  if ((request.cartVersion ?? cart.version) !== cart.version) {
    throw conflict(
      'cart_changed',
      'Your cart changed on another device. Check it and confirm again.',
      {quote},
    );
  }
  if (!isAsSeen(quote, request)) {
    throw changed(quote);
  }

  const waits = quote.needsApproval;
  const card = request.payment === 'card' ? caller.company.cardOnFile : null;
  const fresh = {storeId: destination.storeId, card, charge: null, history: []};
  const reached = await onReaching(tx, fresh, waits ? 'pending_approval' : 'submitted', {
    by: caller,
  });
  const order = await db
    .insertInto('orders')
    .values({
      userId: caller.id,
      companyId: caller.companyId,
      ...reached,
      fulfillment: request.fulfillment,
      storeId: destination.storeId,
      shipToId: destination.shipToId,
      place: JSON.stringify(destination.place),
      lines: JSON.stringify(quote.lines),
      poNumber: request.poNumber || null,
      costCenter: request.costCenter || null,
      payment: request.payment,
      card,
      collector:
        destination.storeId && request.collector ? JSON.stringify(request.collector) : null,
      subtotalCents: quote.subtotalCents,
      taxCents: quote.taxCents,
      totalCents: quote.totalCents,
      approverId: waits ? caller.approverId : null,
      idempotencyKey,
      requestHash,
      createdAt: tx.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await copyLines(db, order);
  await creditPrinters(db, order);
  await removeOrdered(tx, caller.id, quote.lines);
  await announce(tx, order, 'submit', {by: caller});
  // Last, because other buyers wait on these rows until the commit.
  if (!(await moveStock(db, 'hold', destination.storeId ?? WAREHOUSE, quote.lines))) {
    throw new StockGone();
  }
  return order.id;
}

export async function submit(
  ctx: Context,
  caller: Caller,
  request: OrderRequest,
  idempotencyKey: string,
) {
  try {
    const orderId = await inTransaction(ctx, tx => placeOrder(tx, caller, request, idempotencyKey));
    return await loadOrder(ctx.db, orderId, caller.id);
  } catch (error) {
    throw error instanceof StockGone
      ? changed((await priceRequest(ctx, caller, request)).quote)
      : error;
  }
}
