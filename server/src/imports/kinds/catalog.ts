import {sql} from 'kysely';
import {z} from 'zod';
import {normalizeCode, toGtin} from '@supply/contract/codes';
import {text} from '@supply/contract/fields';
import {MAX_SKU_LENGTH} from '@supply/contract/limits';
import {PPM} from '@supply/contract/money';
import {CATEGORY_SEPARATOR, supplyType} from '@supply/contract/products';
import {reindexProducts} from '../../catalog/reindex';
import {WAREHOUSE} from '../../stock/stock';
import {count, listOf, oneOf, optional, price, scaled, textOf, words, yesNo} from '../columns';
import type {Kind} from '../kind';
import {knownCompany, knownSku} from './references';

const sku = words(MAX_SKU_LENGTH);

export const taxRates: Kind = {
  columns: {region: textOf(text(60).toUpperCase()), rate_percent: scaled(PPM / 100, PPM)},
  key: ['region'],
  targets: [{table: 'tax_rates', key: {region: sql`s.region`}, values: {rate_ppm: 'rate_percent'}}],
};

export const products: Kind = {
  columns: {
    sku,
    name: words(500),
    brand: words(100),
    category: textOf(
      text(300).transform(path =>
        path
          .split('>')
          .map(part => part.trim())
          .join(CATEGORY_SEPARATOR),
      ),
    ),
    price,
    stock: count,
    uom: optional(words(60), 'Each'),
    description: optional(words(10_000)),
    upc: optional(listOf(text(20)), []),
    part_number: optional(words(100)),
    image_urls: optional(
      listOf(
        text(2000).pipe(
          z.string().regex(/^(https?:\/\/|\/media\/)/, 'Start with https:// or /media/.'),
        ),
      ),
      [],
    ),
    status: optional(oneOf(['active', 'discontinued']), 'active'),
    replaced_by: optional(sku),
    supply_type: optional(oneOf(supplyType.options)),
    color: optional(words()),
    page_yield: optional(count),
    pack_count: optional(count),
    original: optional(yesNo),
  },
  key: ['sku'],
  derivedColumns: {gtins: 'text[]'},
  derive: row => ({gtins: (row.upc as string[]).flatMap(code => toGtin(code) ?? [])}),
  targets: [
    {
      table: 'products',
      key: {sku: sql`s.sku`},
      values: {
        name: 'name',
        brand: 'brand',
        category: 'category',
        price_cents: 'price',
        uom: 'uom',
        description: 'description',
        barcodes: 'upc',
        part_number: 'part_number',
        image_urls: 'image_urls',
        discontinued: ['status', sql`s.status = 'discontinued'`],
        replaced_by: 'replaced_by',
        supply_type: 'supply_type',
        color: 'color',
        page_yield: 'page_yield',
        pack_count: 'pack_count',
        original: 'original',
      },
    },
    {
      table: 'stock',
      key: {location_id: sql.lit(WAREHOUSE), sku: sql`s.sku`},
      values: {on_hand: 'stock'},
    },
  ],
  async after(tx, {from, has}) {
    const {db} = tx;
    await reindexProducts(tx, sql`select s.sku from ${from}`);
    if (has('upc')) {
      await sql`delete from product_barcodes b using ${from} where b.sku = s.sku and b.gtin <> all(s.gtins)`.execute(
        db,
      );
      await sql`insert into product_barcodes select distinct unnest(s.gtins), s.sku from ${from} on conflict do nothing`.execute(
        db,
      );
    }
  },
};

const printerId = sql`(select id from printers where brand_key = s.brand_key and model_key = s.model_key)`;

export const printers: Kind = {
  columns: {brand: words(100), model: words(), sku},
  key: ['brand_key', 'model_key', 'sku'],
  derivedColumns: {brand_key: 'text', model_key: 'text'},
  derive: row => ({
    brand_key: normalizeCode(String(row.brand)),
    model_key: normalizeCode(String(row.model)),
  }),
  checks: [knownSku],
  targets: [{table: 'printer_supplies', key: {printer_id: printerId, sku: sql`s.sku`}, values: {}}],
  async before({db}, {from}) {
    await sql`
      insert into printers (brand, model, brand_key, model_key)
      select distinct on (brand_key, model_key) brand, model, brand_key, model_key from ${from}
      order by brand_key, model_key, row on conflict do nothing`.execute(db);
    await sql`
      delete from printer_supplies fit
      using (select ${printerId} as id, array_agg(sku) as skus from ${from} group by brand_key, model_key) named
      where fit.printer_id = named.id and fit.sku <> all(named.skus)`.execute(db);
  },
};

export const prices: Kind = {
  columns: {account_number: words(64), sku, price},
  key: ['account_number', 'sku'],
  checks: [knownCompany, knownSku],
  targets: [
    {
      table: 'contract_prices',
      key: {company_id: sql`s.account_number`, sku: sql`s.sku`},
      values: {price_cents: 'price'},
    },
  ],
};
