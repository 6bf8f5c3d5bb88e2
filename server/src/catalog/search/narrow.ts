import {CATEGORY_SEPARATOR} from '@supply/contract/products';
import type {Facet, Facets, SearchFilters} from '@supply/contract/search';
import {categoryPictureUrl} from '../../media/category-picture';
import type {Scores} from './scores';
import type {Snapshot} from './snapshot';

const PRICE_STEPS = [0, 1000, 2500, 5000, 10_000, 25_000];
const MAX_BRANDS = 300;
const FAILS = {category: 1, brand: 2, price: 4, stock: 8};

export const accountPriceOf = ({index, prices}: Snapshot, doc: number) =>
  prices.get(doc) ?? index.listPrices[doc]!;

const isWithin = (path: string, ancestor: string) =>
  ancestor === '' || path === ancestor || path.startsWith(ancestor + CATEGORY_SEPARATOR);

const counted = (names: string[], counts: Int32Array) =>
  names.map((value, id) => ({value, count: counts[id]!})).filter(({count}) => count > 0);

const alphabetical = new Intl.Collator('en-US').compare;

/** Sums the counts up the tree, and keeps the branches that are open around the chosen category. */
function categoryTree(leaves: Facet[], chosen: string) {
  const counts = new Map<string, number>();
  for (const {value, count} of leaves) {
    let path = '';
    for (const name of value.split(CATEGORY_SEPARATOR)) {
      if (isWithin(chosen, path)) {
        path = path ? path + CATEGORY_SEPARATOR + name : name;
        counts.set(path, (counts.get(path) ?? 0) + count);
      }
    }
  }
  return [...counts]
    .map(([value, count]) => ({value, count, imageUrl: categoryPictureUrl(value)}))
    .sort((a, b) => alphabetical(a.value, b.value));
}

/** Zeroes the scores of what the filters leave out, and counts the facets in the same pass. */
export function narrow(snapshot: Snapshot, {docs, of: scores}: Scores, filters: SearchFilters) {
  const {categories, brands} = snapshot.index;
  const {minPriceCents = 0, maxPriceCents = Infinity, inStock} = filters;
  const category = (filters.category ?? '').replace(/\s*>\s*/g, CATEGORY_SEPARATOR);
  const chosenBrands = new Set(filters.brand?.filter(Boolean).map(name => name.toLowerCase()));
  const categoryFails = categories.names.map(path =>
    isWithin(path, category) ? 0 : FAILS.category,
  );
  const brandFails = brands.names.map(name =>
    chosenBrands.size === 0 || chosenBrands.has(name.toLowerCase()) ? 0 : FAILS.brand,
  );
  const {soldOut, inStore} = snapshot;
  const byCategory = new Int32Array(categories.names.length);
  const byBrand = new Int32Array(brands.names.length);
  const byPrice = new Int32Array(PRICE_STEPS.length);
  let [total, shippable] = [0, 0];

  for (let at = 0; at < docs.length; at++) {
    const doc = docs[at]!;
    if (inStore && !inStore.has(doc)) {
      scores[doc] = 0;
      continue;
    }
    const categoryId = categories.ofDoc[doc]!;
    const brandId = brands.ofDoc[doc]!;
    const price = accountPriceOf(snapshot, doc);
    const isSoldOut = soldOut.has(doc);
    const fails =
      categoryFails[categoryId]! |
      brandFails[brandId]! |
      (price < minPriceCents || price > maxPriceCents ? FAILS.price : 0) |
      (inStock && isSoldOut ? FAILS.stock : 0);
    let step = PRICE_STEPS.length - 1;
    while (price < PRICE_STEPS[step]!) {
      step--;
    }
    byCategory[categoryId]! += fails & ~FAILS.category ? 0 : 1;
    byBrand[brandId]! += fails & ~FAILS.brand ? 0 : 1;
    byPrice[step]! += fails & ~FAILS.price ? 0 : 1;
    shippable += fails || isSoldOut ? 0 : 1;
    if (fails) {
      scores[doc] = 0;
    } else {
      total++;
    }
  }

  const facets: Facets = {
    categories: categoryTree(counted(categories.names, byCategory), category),
    brands: counted(brands.names, byBrand)
      .sort((a, b) => b.count - a.count || (a.value < b.value ? -1 : 1))
      .slice(0, MAX_BRANDS),
    prices: PRICE_STEPS.map((from, step) => {
      const next = PRICE_STEPS[step + 1];
      return {minPriceCents: from, maxPriceCents: next && next - 1, count: byPrice[step]!};
    }).filter(({count}) => count > 0),
    inStock: shippable,
  };
  return {total, facets};
}
