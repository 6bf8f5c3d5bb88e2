import {z} from 'zod';
import {id, pageOf, requiredText, sku, text, timestamp} from './fields';
import {MAX_CART_LINES, MAX_QTY} from './limits';
import {product} from './products';
import {canApprove, type Role} from './roles';
import {route} from './route';

/** A whole list fits in an empty cart. */
export const MAX_LIST_ITEMS = MAX_CART_LINES;
/** For one user's personal lists together, and for one company's. Every phone keeps them all. */
export const MAX_LISTS = 50;
export const MAX_LISTED_ITEMS = 1000;

export const listScope = z.enum(['personal', 'company']);
export type ListScope = z.infer<typeof listScope>;

export const listName = requiredText(60, 'Give the list a name.');
export const listNote = text(200);

const listItem = z.object({
  listId: z.string(),
  sku: z.string(),
  qty: z.int(),
  note: z.string().nullable(),
  product,
});
export type ListItem = z.infer<typeof listItem>;

export const shoppingList = z.object({
  id: z.string(),
  ownerId: z.string(),
  scope: listScope,
  name: z.string(),
  updatedAt: timestamp,
  items: z.array(listItem),
});
export type ShoppingList = z.infer<typeof shoppingList>;

/** Of a list that the user can see. Only its owner sees a personal one. */
export const mayEditList = (user: {role: Role}, {scope}: {scope: ListScope}) =>
  scope === 'personal' || canApprove(user);

/** Why there is no room for another list, given how many its scope has. */
export const problemAddingList = (scope: ListScope, lists: number) =>
  lists >= MAX_LISTS ? `You can have at most ${MAX_LISTS} ${scope} lists.` : undefined;

/** Why there is no room for another item, given how many the list and its whole scope hold. */
export function problemAddingItem(scope: ListScope, items: {inList: number; inScope: number}) {
  if (items.inList >= MAX_LIST_ITEMS) {
    return `A list holds at most ${MAX_LIST_ITEMS} items.`;
  }
  return items.inScope >= MAX_LISTED_ITEMS
    ? `Your ${scope} lists hold at most ${MAX_LISTED_ITEMS} items in all.`
    : undefined;
}

export const listChanges = [
  z.object({kind: z.literal('list.create'), listId: id, scope: listScope, name: listName}),
  z.object({kind: z.literal('list.rename'), listId: id, name: listName}),
  z.object({kind: z.literal('list.delete'), listId: id}),
  /** A quantity of 0 removes the item. Without `note`, the item keeps the one it has. */
  z.object({
    kind: z.literal('list.item'),
    listId: id,
    sku,
    qty: z.int().min(0).max(MAX_QTY),
    note: listNote.optional(),
  }),
] as const;

export const getLists = route({
  method: 'GET',
  path: '/lists',
  summary: "The caller's personal lists and their company's, all in one page, at today's prices",
  access: 'user',
  reply: pageOf(shoppingList),
});
