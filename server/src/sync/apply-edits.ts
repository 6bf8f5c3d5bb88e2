import {sql} from 'kysely';
import type {Change, Edit} from '@supply/contract/edits';
import {lockCart} from '../carts/cart';
import {setCartLine, setFulfillment} from '../carts/edits';
import {createList, deleteList, renameList, setListItem} from '../lists/edits';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import {pickForPrinter} from '../printers/picks';
import {claimEdits} from './claim-edits';
import type {Editing} from './stamp';

/** Each case refuses, by throwing an `ApiError`, before it writes anything. */
function applyChange(editing: Editing, change: Change): Promise<void> {
  switch (change.kind) {
    case 'cart.line':
      return setCartLine(editing, change);
    case 'cart.fulfillment':
      return setFulfillment(editing, change);
    case 'list.create':
      return createList(editing, change);
    case 'list.rename':
      return renameList(editing, change);
    case 'list.delete':
      return deleteList(editing, change);
    case 'list.item':
      return setListItem(editing, change);
    case 'printer.pick':
      return pickForPrinter(editing, change);
  }
}

/** False if the edit was refused. The reason is stored, for a phone that misses this reply. */
async function applyEdit(tx: Context, caller: Caller, {id, at, change}: Edit, sentAt: number) {
  // Only the edit's age is taken from the phone, so a wrong clock gains it nothing.
  const now = tx.now().getTime();
  const ageMs = Math.min(Math.max(sentAt - at, 0), now);
  const stamp = {writtenAt: new Date(now - ageMs), writtenBy: caller.sessionId};
  try {
    await applyChange({tx, caller, stamp}, change);
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    await tx.db
      .updateTable('appliedEdits')
      .set({refusal: error.message})
      .where('userId', '=', caller.id)
      .where('id', '=', id)
      .execute();
    return false;
  }
}

const refusalsOf = ({db}: Context, userId: string, ids: string[]) =>
  db
    .selectFrom('appliedEdits')
    .where('userId', '=', userId)
    .where(sql<boolean>`id = any(${ids})`)
    .where('refusal', 'is not', null)
    .select(eb => ['id', eb.ref('refusal').$notNull().as('message')])
    .execute();

/**
 * Applies each edit at most once and leaves the cart locked. `refused` are the edits that were
 * refused, now or on an earlier try.
 */
export async function applyEdits(tx: Context, caller: Caller, edits: Edit[], sentAt: number) {
  const {newIds, cartHead} = await claimEdits(tx, caller.id, edits);
  const notApplied = [];
  for (const edit of edits) {
    const isNew = newIds.delete(edit.id.toLowerCase());
    if (!isNew || !(await applyEdit(tx, caller, edit, sentAt))) {
      notApplied.push(edit.id);
    }
  }
  const changesHead = edits.some(({change}) => change.kind === 'cart.fulfillment');
  return {
    refused: notApplied.length > 0 ? await refusalsOf(tx, caller.id, notApplied) : [],
    cartHead: changesHead ? await lockCart(tx.db, caller.id) : cartHead,
  };
}
