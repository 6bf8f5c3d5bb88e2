import {sql} from 'kysely';
import {batched} from '../../platform/database/batched';
import {compiled} from '../../platform/database/compiled';
import type {Db} from '../../platform/database/db';
import {WAREHOUSE} from '../../stock/stock';
import {buildCatalogIndex, type CatalogIndex} from './catalog-index';
import {Copies} from './copies';

/** A number for some of the products, such as one company's prices. */
type Overlay = Map<number, number> & {highest: number};

const catalogs = new WeakMap<Db, Copies<{index: CatalogIndex; overlays: Copies<Overlay>}>>();

function catalogAt(db: Db, version: number) {
  const copies = catalogs.get(db) ?? new Copies();
  catalogs.set(db, copies);
  return copies.atLeast('catalog', version, async () => ({
    index: await buildCatalogIndex(db),
    overlays: new Copies<Overlay>(({size}) => size),
  }));
}

const versionRows = batched(
  compiled((db, {keys}: {keys: string[]}) =>
    db
      .selectFrom('searchVersions')
      .select(['part', 'version'])
      .where(sql<boolean>`part = any(${keys})`),
  ),
);

async function versionsOf(db: Db, parts: string[]) {
  const rows = await versionRows(db, ...parts);
  return (part: string) => rows.find(row => row.part === part)?.version ?? 0;
}

interface OverlayQuery {
  execute: () => Promise<{sku: string; value: number}[]>;
}

async function loadOverlay({docOf}: CatalogIndex, query: OverlayQuery): Promise<Overlay> {
  const overlay = Object.assign(new Map<number, number>(), {highest: 0});
  for (const {sku, value} of await query.execute()) {
    const doc = docOf.get(sku);
    if (doc !== undefined) {
      overlay.set(doc, value);
      overlay.highest = Math.max(overlay.highest, value);
    }
  }
  return overlay;
}

const stockAt = (db: Db, locationId: string, isAvailable: boolean) =>
  db
    .selectFrom('stock')
    .select(['sku', sql<number>`1`.as('value')])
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
  const {index, overlays} = await catalogAt(db, versionOf('catalog'));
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

export async function refreshCatalogIndex(db: Db) {
  await catalogAt(db, (await versionsOf(db, ['catalog']))('catalog'));
}
