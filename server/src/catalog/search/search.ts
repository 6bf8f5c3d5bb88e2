import {sql} from 'kysely';
import {z} from 'zod';
import type {ParsedInput} from '@supply/contract/route';
import type {searchProducts, SearchReply} from '@supply/contract/search';
import type {Db} from '../../platform/database/db';
import {readCursor, toPage} from '../../platform/paging';
import {productRows, toProduct} from '../products';
import {match, matchEverything} from './match';
import {accountPrices, narrow} from './narrow';
import {nextBest} from './next-best';
import {type Snapshot, snapshotFor} from './snapshot';

type Query = ParsedInput<typeof searchProducts>['query'];

/** Enough to lead among equal matches, too little to lift an accessory over the thing itself. */
const BOUGHT_FACTOR = 1.4;
const MAX_BOUGHT_BONUS = 0.6;

/** Rank, SKU, and the latest purchase that the first page knew, so that a new order moves nothing. */
const position = z.tuple([z.number(), z.string(), z.number()]);

/** Runs without a pause, as the shared scratch arrays require. */
function findPage(snapshot: Snapshot, query: Query) {
  const {index, purchases} = snapshot;
  const [afterRank, afterSku, latestPurchase] = readCursor(position, query.cursor) ?? [
    Infinity,
    '',
    purchases.values.reduce((a, b) => Math.max(a, b), 0),
  ];

  const {scores, similar, ...notes} = query.q ? match(index, query.q) : matchEverything(index);
  const prices = accountPrices(snapshot);
  const counts = narrow(snapshot, scores, prices, query);
  purchases.docs.forEach((doc, at) => {
    if (purchases.values[at]! <= latestPurchase) {
      scores[doc] = Math.min(scores[doc]! * BOUGHT_FACTOR, scores[doc]! + MAX_BOUGHT_BONUS);
    }
  });
  const rankOf = {
    relevance: (doc: number) => scores[doc]!,
    price_asc: (doc: number) => -prices[doc]!,
    price_desc: (doc: number) => prices[doc]!,
  }[query.sort ?? 'relevance'];
  const after = {rank: afterRank, doc: index.docOf.get(afterSku) ?? -1};
  const ranked = nextBest(scores, rankOf, query.limit + 1, after);
  const page = toPage(ranked, query.limit, ({rank, doc}) => [
    rank,
    index.skus[doc],
    latestPurchase,
  ]);
  const hits = page.items.map(({doc}) => ({
    sku: index.skus[doc]!,
    boughtBefore: purchases.docs.includes(doc),
    isSimilar: similar.includes(doc),
  }));
  return {hits, nextCursor: page.nextCursor, ...counts, ...notes};
}

export async function search(db: Db, companyId: string, query: Query): Promise<SearchReply> {
  const {hits, ...page} = findPage(await snapshotFor(db, companyId, query.storeId), query);
  const skus = hits.map(hit => hit.sku);
  const rows = await productRows(db, companyId)
    .where('products.sku', '=', sql<string>`any(${skus})`)
    .execute();
  const bySku = new Map(rows.map(row => [row.sku, row]));
  const items = hits.flatMap(hit => {
    const row = bySku.get(hit.sku);
    return row ? {...toProduct(row), ...hit} : [];
  });
  return {...page, items};
}
