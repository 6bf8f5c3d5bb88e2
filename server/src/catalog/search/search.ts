import {z} from 'zod';
import type {ParsedInput} from '@supply/contract/route';
import type {searchProducts, SearchReply} from '@supply/contract/search';
import type {Db} from '../../platform/database/db';
import {readCursor, toPage} from '../../platform/paging';
import {productsAmong, toProduct} from '../products';
import {match, matchEverything} from './match';
import {accountPriceOf, narrow} from './narrow';
import {nextBest} from './next-best';
import type {Overlay} from './overlay';
import type {Scores} from './scores';
import {type Snapshot, snapshotFor} from './snapshot';

type Query = ParsedInput<typeof searchProducts>['query'];

/** Enough to lead among equal matches, too little to lift an accessory over the thing itself. */
const BOUGHT_FACTOR = 1.4;
const MAX_BOUGHT_BONUS = 0.6;

/** Rank, SKU, and the latest purchase that the first page knew, so that a new order moves nothing. */
const position = z.tuple([z.number(), z.string(), z.number()]);

function liftBought({docs, of: scores}: Scores, purchases: Overlay, latestPurchase: number) {
  for (let at = 0; at < docs.length; at++) {
    const doc = docs[at]!;
    const purchase = purchases.get(doc);
    if (purchase !== undefined && purchase <= latestPurchase) {
      scores[doc] = Math.min(scores[doc]! * BOUGHT_FACTOR, scores[doc]! + MAX_BOUGHT_BONUS);
    }
  }
}

/** Runs without a pause, as the shared scratch arrays require. */
function findPage(snapshot: Snapshot, query: Query) {
  const {index, purchases} = snapshot;
  const [afterRank, afterSku, latestPurchase] = readCursor(position, query.cursor) ?? [
    Infinity,
    '',
    purchases.highest,
  ];

  const {scores, similar, ...notes} = query.q ? match(index, query.q) : matchEverything(index);
  const counts = narrow(snapshot, scores, query);
  liftBought(scores, purchases, latestPurchase);
  const rankOf = {
    relevance: undefined,
    price_asc: (doc: number) => -accountPriceOf(snapshot, doc),
    price_desc: (doc: number) => accountPriceOf(snapshot, doc),
  }[query.sort ?? 'relevance'];
  const after = {rank: afterRank, doc: index.docOf.get(afterSku) ?? -1};
  const ranked = nextBest(scores, query.limit + 1, rankOf, after);
  const page = toPage(ranked, query.limit, ({rank, doc}) => [
    rank,
    index.skus[doc],
    latestPurchase,
  ]);
  const hits = page.items.map(({doc}) => ({
    sku: index.skus[doc]!,
    boughtBefore: purchases.has(doc),
    isSimilar: similar.includes(doc),
  }));
  return {hits, nextCursor: page.nextCursor, ...counts, ...notes};
}

export async function search(db: Db, companyId: string, query: Query): Promise<SearchReply> {
  const {hits, ...page} = findPage(await snapshotFor(db, companyId, query.storeId), query);
  const products = await productsAmong(db, companyId, hits);
  return {...page, items: products.map(([row, hit]) => Object.assign(toProduct(row), hit))};
}
