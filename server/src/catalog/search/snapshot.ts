import {sql} from 'kysely';
import {Copies} from '../../platform/copies/copies';
import {keptCopy, versionsOf} from '../../platform/copies/versions';
import type {Db} from '../../platform/database/db';
import {WAREHOUSE} from '../../stock/stock';
import {buildCatalogIndex, type CatalogIndex} from './catalog-index';
import {Overlay} from './overlay';

/** Room for about 600,000 contract prices. */
const MAX_OVERLAY_BYTES = 24_000_000;

export const currentCatalog = keptCopy('catalog', async db => ({
  index: await buildCatalogIndex(db),
  overlays: new Copies<Overlay>({maxSize: MAX_OVERLAY_BYTES, sizeOf: overlay => overlay.bytes}),
}));

interface OverlayQuery {
  execute: () => Promise<{sku: string; value?: number}[]>;
}

async function loadOverlay({docOf}: CatalogIndex, query: OverlayQuery) {
  const overlay = new Overlay(docOf.size);
  for (const {sku, value} of await query.execute()) {
    const doc = docOf.get(sku);
    if (doc !== undefined) {
      overlay.add(doc, value);
    }
  }
  return overlay;
}

const stockAt = (db: Db, locationId: string, isAvailable: boolean) =>
  db
    .selectFrom('stock')
    .select('sku')
    .where('locationId', '=', locationId)
    .where(sql<boolean>`(on_hand > held)`, '=', isAvailable);

/** All that a search reads, no older than this call, at the cost of one small query if nothing changed. */
export async function snapshotFor(db: Db, companyId: string, storeId?: string) {
  const parts = {
    prices: `prices:${companyId}`,
    purchases: `purchases:${companyId}`,
    soldOut: `stock:${WAREHOUSE}`,
    inStore: `stock:${storeId ?? WAREHOUSE}`,
  };
  const versionOf = await versionsOf(db, ['catalog', ...Object.values(parts)]);
  const {index, overlays} = await currentCatalog(db, versionOf('catalog'));
  const overlay = (part: string, query: () => OverlayQuery) =>
    overlays.atLeast(part, versionOf(part), () => loadOverlay(index, query()));
  const [prices, purchases, soldOut, inStore] = await Promise.all([
    overlay(parts.prices, () =>
      db
        .selectFrom('contractPrices')
        .select(['sku', 'priceCents as value'])
        .where('companyId', '=', companyId),
    ),
    overlay(parts.purchases, () =>
      db
        .selectFrom('purchases')
        .select(['sku', 'position as value'])
        .where('companyId', '=', companyId),
    ),
    overlay(parts.soldOut, () => stockAt(db, WAREHOUSE, false)),
    storeId ? overlay(parts.inStore, () => stockAt(db, storeId, true)) : undefined,
  ]);
  return {index, prices, purchases, soldOut, inStore};
}

export type Snapshot = Awaited<ReturnType<typeof snapshotFor>>;
