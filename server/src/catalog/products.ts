import {type InferResult, sql} from 'kysely';
import {CATEGORY_SEPARATOR, type Product} from '@supply/contract/products';
import {categoryPictureUrl} from '../media/category-picture';
import {compiled} from '../platform/database/compiled';
import type {Db} from '../platform/database/db';
import {availableQty, WAREHOUSE} from '../stock/stock';

const accountPrice = sql<number>`coalesce(contract_prices.price_cents, products.price_cents)`;

/** Products joined to one company's prices and to the stock at one location. */
const pricedProducts = (db: Db, companyId: string, locationId = WAREHOUSE) =>
  db
    .selectFrom('products')
    .leftJoin('contractPrices', join =>
      join
        .onRef('contractPrices.sku', '=', 'products.sku')
        .on('contractPrices.companyId', '=', companyId),
    )
    .leftJoin('stock', join =>
      join.onRef('stock.sku', '=', 'products.sku').on('stock.locationId', '=', locationId),
    );

/** Selects what `toProduct` needs. Add joins, filters and columns to it. */
export const productRows = (db: Db, companyId: string, locationId = WAREHOUSE) =>
  pricedProducts(db, companyId, locationId).select([
    'products.sku',
    'products.name',
    'products.brand',
    'products.category',
    'products.uom',
    'products.barcodes',
    'products.partNumber',
    'products.imageUrls',
    'products.discontinued',
    'products.replacedBy',
    'products.supplyType',
    'products.priceCents as listPriceCents',
    accountPrice.as('priceCents'),
    availableQty.as('availableQty'),
  ]);

export type ProductRow = InferResult<ReturnType<typeof productRows>>[number];

export const productsBySku = compiled(
  (db, args: {companyId: string; locationId: string; skus: string[]}) =>
    productRows(db, args.companyId, args.locationId).where(
      sql<boolean>`products.sku = any(${args.skus})`,
    ),
);

/** Each item beside its product's row, in the items' order. One that has no product is left out. */
export async function productsAmong<Item extends {sku: string}>(
  db: Db,
  companyId: string,
  items: Item[],
) {
  const skus = items.map(item => item.sku);
  const rows = await productsBySku(db, {companyId, locationId: WAREHOUSE, skus});
  const bySku = new Map(rows.map(row => [row.sku, row]));
  return items.flatMap(item => {
    const row = bySku.get(item.sku);
    return row ? [[row, item] as const] : [];
  });
}

export const toProduct = (row: ProductRow): Product => ({
  sku: row.sku,
  upc: row.barcodes[0] ?? null,
  name: row.name,
  brand: row.brand,
  categoryPath: row.category.split(CATEGORY_SEPARATOR),
  imageUrls: row.imageUrls.length > 0 ? row.imageUrls : [categoryPictureUrl(row.category)],
  uom: row.uom,
  priceCents: row.priceCents,
  listPriceCents: row.listPriceCents,
  inStock: row.availableQty > 0 && !row.discontinued,
  isInkToner: row.supplyType !== null,
  partNumber: row.partNumber,
  discontinued: row.discontinued,
  replacedBy: row.replacedBy,
});
