import {z} from 'zod';
import {pageOf, pageQuery, queryFlag, queryInt, queryList, storeId, text} from './fields';
import {MAX_PRICE_CENTS, MAX_QUERY_LENGTH} from './limits';
import {product} from './products';
import {route} from './route';

export const searchSort = z.enum(['relevance', 'price_asc', 'price_desc']);
export type SearchSort = z.infer<typeof searchSort>;

const searchFilters = z.object({
  q: text(MAX_QUERY_LENGTH).optional(),
  /** A path such as `Paper > Labels`; everything below it matches. */
  category: text(300).optional(),
  brand: queryList(text(100)).optional(),
  /** Account prices, both ends included. */
  minPriceCents: queryInt(0, MAX_PRICE_CENTS).optional(),
  maxPriceCents: queryInt(0, MAX_PRICE_CENTS).optional(),
  /** Only what the warehouse can ship. */
  inStock: queryFlag.optional(),
  /** Only what this store has. */
  storeId: storeId.optional(),
  sort: searchSort.optional(),
});
export type SearchFilters = z.output<typeof searchFilters>;

const facet = z.object({value: z.string(), count: z.int()});
export type Facet = z.infer<typeof facet>;

/** Each facet counts with every filter but its own, so a count is what choosing it would give. */
const facets = z.object({
  /** Paths: the top level, and the children of the chosen category and of its ancestors. */
  categories: z.array(facet.extend({imageUrl: z.string()})),
  brands: z.array(facet),
  prices: z.array(
    z.object({minPriceCents: z.int(), maxPriceCents: z.int().optional(), count: z.int()}),
  ),
  inStock: z.int(),
});
export type Facets = z.infer<typeof facets>;

const searchHit = product.extend({
  boughtBefore: z.boolean(),
  /** It lacks one word of the query, and fills out a short list of full matches. */
  isSimilar: z.boolean(),
});
export type SearchHit = z.infer<typeof searchHit>;

const searchReply = pageOf(searchHit).extend({
  total: z.int(),
  facets,
  /** The query that was run, if its spelling was corrected. */
  correctedQuery: z.string().nullable(),
  /** No product has every word, so these have as many as possible. */
  isPartial: z.boolean(),
  /** The query is the code of this discontinued product. Its replacement, if any, is listed. */
  discontinued: z
    .object({sku: z.string(), name: z.string(), replacedBy: z.string().nullable()})
    .nullable(),
});
export type SearchReply = z.infer<typeof searchReply>;

export const searchProducts = route({
  method: 'GET',
  path: '/products',
  summary: 'Search and browse the catalog',
  access: 'user',
  query: searchFilters.extend(pageQuery.shape),
  reply: searchReply,
});
