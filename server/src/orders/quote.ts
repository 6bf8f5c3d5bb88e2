import {needsApproval} from '@supply/contract/approval';
import type {Quote, QuoteRequest, UnavailableLine} from '@supply/contract/checkout';
import {subtotalOf, taxOn} from '@supply/contract/money';
import type {OrderLine} from '@supply/contract/orders';
import {type ProductRow, productsBySku, toProduct} from '../catalog/products';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import {WAREHOUSE} from '../stock/stock';
import {findDestination} from './destination';

function toOrderLine(row: ProductRow, qty: number): OrderLine {
  const {sku, name, uom, categoryPath, imageUrls, priceCents, listPriceCents} = toProduct(row);
  return {
    sku,
    name,
    uom,
    categoryPath,
    imageUrl: imageUrls[0] ?? '',
    qty,
    unitPriceCents: priceCents,
    listPriceCents,
  };
}

function shortfallOf(row: ProductRow | undefined, sku: string, qty: number): UnavailableLine[] {
  if (!row) {
    return [{sku, name: sku, qty, availableQty: 0, reason: 'unknown'}];
  }
  if (row.discontinued) {
    return [{sku, name: row.name, qty, availableQty: 0, reason: 'discontinued'}];
  }
  return row.availableQty < qty
    ? [{sku, name: row.name, qty, availableQty: row.availableQty, reason: 'short'}]
    : [];
}

export async function priceRequest(ctx: Context, caller: Caller, request: QuoteRequest) {
  const destination = await findDestination(ctx, caller, request);
  const rows = await productsBySku(ctx.db, {
    companyId: caller.companyId,
    locationId: destination.storeId ?? WAREHOUSE,
    skus: request.lines.map(line => line.sku),
  });
  const bySku = new Map(rows.map(row => [row.sku, row]));
  const lines = request.lines.flatMap(({sku, qty}) => {
    const row = bySku.get(sku);
    return row ? [toOrderLine(row, qty)] : [];
  });
  const subtotalCents = subtotalOf(lines);
  const taxCents = caller.company.taxExempt ? 0 : taxOn(subtotalCents, destination.taxRatePpm);
  const totalCents = subtotalCents + taxCents;
  const waits = needsApproval(caller, totalCents);
  const quote: Quote = {
    lines,
    subtotalCents,
    taxCents,
    totalCents,
    needsApproval: waits,
    approverName: waits ? caller.approverName : null,
    unavailable: request.lines.flatMap(({sku, qty}) => shortfallOf(bySku.get(sku), sku, qty)),
    readyBy: destination.readyBy?.toISOString(),
  };
  return {quote, destination};
}
