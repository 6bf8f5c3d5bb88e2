import {z} from 'zod';
import {cents, sku} from './fields';
import {route} from './route';

export const supplyType = z.enum(['ink', 'toner', 'drum', 'ribbon', 'maintenance']);
export type SupplyType = z.infer<typeof supplyType>;

export const product = z.object({
  sku: z.string(),
  upc: z.string().nullable(),
  name: z.string(),
  brand: z.string(),
  categoryPath: z.array(z.string()),
  imageUrls: z.array(z.string()),
  uom: z.string(),
  /** The caller's account price. */
  priceCents: cents,
  listPriceCents: cents,
  /** Whether the warehouse can ship it. */
  inStock: z.boolean(),
  isInkToner: z.boolean(),
  partNumber: z.string().nullable(),
  discontinued: z.boolean(),
  replacedBy: z.string().nullable(),
});
export type Product = z.infer<typeof product>;

export const productDetail = product.extend({
  description: z.string().nullable(),
  /** How many the warehouse can ship, up to the most that one line may order. */
  shippableQty: z.int(),
  /** For a discontinued product: the one on sale that took its place. */
  replacement: product.nullable(),
});
export type ProductDetail = z.infer<typeof productDetail>;

export const CATEGORY_SEPARATOR = ' > ';

export const getProduct = route({
  method: 'GET',
  path: '/products/:sku',
  summary: 'One product at the account price',
  access: 'user',
  params: z.object({sku}),
  reply: productDetail,
});
