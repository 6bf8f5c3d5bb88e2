import {z} from 'zod';
import {cart, cartChanges} from './cart';
import {id} from './fields';
import {MAX_EDITS_PER_SYNC} from './limits';
import {listChanges, shoppingList} from './lists';
import {route} from './route';
import {printerChanges} from './saved-printers';

export const change = z.discriminatedUnion('kind', [
  ...cartChanges,
  ...listChanges,
  ...printerChanges,
]);
export type Change = z.infer<typeof change>;
export type ChangeOf<Kind extends Change['kind']> = Extract<Change, {kind: Kind}>;

/** Milliseconds since 1970 by the phone's own clock, which may be wrong. */
const phoneTime = z.int().min(0);

export const edit = z.object({id, at: phoneTime, change});
export type Edit = z.infer<typeof edit>;

export const listIdsIn = (edits: Edit[]) => [
  ...new Set(edits.flatMap(({change: made}) => ('listId' in made ? made.listId : []))),
];

export const syncEdits = route({
  method: 'POST',
  path: '/sync',
  summary: 'Apply queued edits in order and return what they changed. Safe to replay',
  access: 'user',
  body: z.object({
    sentAt: phoneTime,
    edits: z.array(edit).max(MAX_EDITS_PER_SYNC),
    allLists: z.boolean().default(false),
  }),
  reply: z.object({
    refused: z.array(z.object({id: z.string(), message: z.string()})),
    cart,
    /** Those that the edits name and that still exist, or with `allLists` every one. */
    lists: z.array(shoppingList),
  }),
});
