import {z} from 'zod';
import {pageOf, pageQuery, queryInt, queryList, text} from './fields';
import {MAX_PRICE_CENTS, MAX_QUERY_LENGTH} from './limits';
import {product} from './products';
import {route} from './route';

const searchFilters = z.object({
  q: text(MAX_QUERY_LENGTH).optional(),
  /** A path such as `Paper > Labels`; everything below it matches. */
  category: text(300).optional(),
  brand: queryList(text(100)).optional(),
  minPriceCents: queryInt(0, MAX_PRICE_CENTS).optional(),
  maxPriceCents: queryInt(0, MAX_PRICE_CENTS).optional(),
});
export type SearchFilters = z.output<typeof searchFilters>;

const facet = z.object({value: z.string(), count: z.int()});
export type Facet = z.infer<typeof facet>;

export const searchProducts = route({
  method: 'GET',
  path: '/products',
  summary: 'Search and browse the catalog',
  access: 'user',
  query: searchFilters.extend(pageQuery.shape),
  reply: pageOf(product).extend({
    total: z.int(),
    facets: z.object({categories: z.array(facet), brands: z.array(facet)}),
  }),
});
