import {sql} from 'kysely';
import type {Printer} from '@supply/contract/printers';
import {keptCopy} from '../platform/copies/versions';
import {indexModels} from './model-search';

const natural = new Intl.Collator('en', {numeric: true}).compare;

function countBrands(printers: Printer[]) {
  const brands = new Map<string, {name: string; modelCount: number}>();
  for (const {brand} of printers) {
    brands.set(brand, {name: brand, modelCount: (brands.get(brand)?.modelCount ?? 0) + 1});
  }
  return [...brands.values()].sort((a, b) => b.modelCount - a.modelCount);
}

/** Every printer that has a supply, by brand and model. */
export const modelIndex = keptCopy('catalog', async db => {
  const printers = await db
    .selectFrom('printers')
    .innerJoin('printerSupplies', 'printerId', 'id')
    .select([
      'id',
      // One spelling for a brand that the feed writes in several ways.
      sql<string>`min(brand collate "C") over (partition by brand_key)`.as('brand'),
      'model',
      sql<string[]>`array_agg(sku order by sku)`.as('compatibleSkus'),
    ])
    .groupBy('id')
    .execute();
  printers.sort((a, b) => natural(a.brand, b.brand) || natural(a.model, b.model));
  return {brands: countBrands(printers), ...indexModels(printers)};
});
