import {z} from 'zod';
import {cents, idParams, sku, storeId} from './fields';
import {MAX_CART_LINES, MAX_QTY} from './limits';
import {product} from './products';
import {route} from './route';

export const fulfillment = z.enum(['ship', 'pickup']);
export type Fulfillment = z.infer<typeof fulfillment>;

export const cartLine = z.object({sku: z.string(), qty: z.int(), unitPriceCents: cents, product});
export type CartLine = z.infer<typeof cartLine>;

export const cart = z.object({
  /** Rises with every change, so that two devices cannot both order one cart. */
  version: z.int(),
  lines: z.array(cartLine),
  fulfillment,
  /** "My store". It outlives the order and a switch to shipping. */
  storeId: z.string().nullable(),
});
export type Cart = z.infer<typeof cart>;

export const CART_FULL_MESSAGE = `A cart holds at most ${MAX_CART_LINES} different items.`;

export const cartChanges = [
  /** A quantity of 0 removes the line. */
  z.object({kind: z.literal('cart.line'), sku, qty: z.int().min(0).max(MAX_QTY)}),
  z.object({kind: z.literal('cart.fulfillment'), fulfillment, storeId: storeId.nullable()}),
] as const;

export const getCart = route({
  method: 'GET',
  path: '/cart',
  summary: "The caller's cart at today's prices",
  access: 'user',
  reply: cart,
});

export const getReorder = route({
  method: 'GET',
  path: '/orders/:id/reorder',
  summary: "An order's lines with today's products and prices, discontinued ones included",
  access: 'user',
  params: idParams,
  reply: z.object({lines: z.array(cartLine)}),
});
