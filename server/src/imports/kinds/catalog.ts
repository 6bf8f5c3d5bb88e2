import {sql} from 'kysely';
import {supplyType} from '@supply/contract/products';
import {WAREHOUSE} from '../../stock/stock';
import {barcode, code} from '../cells/codes';
import {listOf, optional} from '../cells/column';
import {count, percentAsPpm, price} from '../cells/numbers';
import {categoryPath, imageUrl, oneOf, paragraphs, taxRegion, words, yesNo} from '../cells/words';
import type {Kind} from '../kind';
import {accountNumber, copies, knownCompany, knownSku, sku} from './shared';

export const taxRates: Kind = {
  columns: {region: taxRegion, rate_percent: percentAsPpm},
  key: ['region'],
  targets: [{table: 'tax_rates', key: {region: sql`s.region`}, values: {rate_ppm: 'rate_percent'}}],
  removal: 'delete',
};

export const products: Kind = {
  columns: {
    sku,
    name: words(500),
    brand: words(100),
    category: categoryPath,
    price,
    stock: count,
    uom: optional(words(60), 'Each'),
    description: optional(paragraphs(10_000)),
    upc: listOf(barcode),
    part_number: optional(code(100)),
    image_urls: listOf(imageUrl),
    status: optional(oneOf(['active', 'discontinued']), 'active'),
    replaced_by: optional(sku),
    supply_type: optional(oneOf(supplyType.options)),
    color: optional(words()),
    page_yield: optional(count),
    pack_count: optional(count),
    original: optional(yesNo),
  },
  key: ['sku'],
  coinsKeys: true,
  checks: [
    {
      column: 'replaced_by',
      isBad: () => sql`s.replaced_by is not null
        and not exists (select from products t where t.sku = s.replaced_by and t.sku <> s.sku)
        and not exists (select from staged t where t.sku = s.replaced_by and t.sku <> s.sku and not t.remove)`,
      message: 'is not the SKU of another product. Correct it, or add that product.',
    },
  ],
  targets: [
    {
      table: 'products',
      key: {sku: sql`s.sku`},
      values: {
        ...copies('name', 'brand', 'category', 'uom', 'description', 'part_number', 'image_urls'),
        ...copies('replaced_by', 'supply_type', 'color', 'page_yield', 'pack_count', 'original'),
        price_cents: 'price',
        barcodes: 'upc',
        discontinued: {sql: sql`s.status = 'discontinued'`, from: ['status']},
      },
    },
    {
      table: 'stock',
      key: {location_id: sql.lit(WAREHOUSE), sku: sql`s.sku`},
      values: {on_hand: 'stock'},
      isLockedByOrders: true,
    },
  ],
  removal: {discontinued: true},
  async after({db}, changed) {
    await sql`
      delete from product_barcodes b using ${changed} s
      where b.sku = s.sku and 'upc' = any(s.columns)`.execute(db);
    await sql`
      insert into product_barcodes (gtin, sku)
      select lpad(unnest(s.upc), 14, '0'), s.sku from ${changed} s
      where s.outcome = 'added' or 'upc' = any(s.columns)`.execute(db);
  },
};

export const prices: Kind = {
  columns: {account_number: accountNumber, sku, price},
  key: ['account_number', 'sku'],
  checks: [knownCompany, knownSku],
  targets: [
    {
      table: 'contract_prices',
      key: {company_id: sql`s.account_number`, sku: sql`s.sku`},
      values: {price_cents: 'price'},
    },
  ],
  removal: 'delete',
};
