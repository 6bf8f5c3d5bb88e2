import {sql} from 'kysely';
import type {ChangeOf} from '@supply/contract/edits';
import {
  type ListScope,
  mayEditList,
  problemAddingItem,
  problemAddingList,
} from '@supply/contract/lists';
import type {Caller} from '../platform/caller';
import {ApiError, conflict, forbidden, found} from '../platform/errors';
import {beats, type Editing, positionOf} from '../sync/stamp';
import {visibleLists} from './lists';

function checkMayEdit(caller: Caller, scope: ListScope) {
  if (!mayEditList(caller, {scope})) {
    throw forbidden('Only approvers and admins can change company lists.');
  }
}

function checkRoom(problem: string | undefined) {
  if (problem) {
    throw conflict('lists_full', problem);
  }
}

/** Nothing if the caller can see no such list. Other editors wait until the transaction ends. */
async function lockList({tx, caller}: Editing, listId: string) {
  const list = await visibleLists(tx.db, caller)
    .where('id', '=', listId)
    .select('scope')
    .forUpdate()
    .executeTakeFirst();
  if (list) {
    checkMayEdit(caller, list.scope);
  }
  return list;
}

async function lockExisting(editing: Editing, listId: string) {
  const list = await lockList(editing, listId);
  if (!list) {
    throw new ApiError(404, 'not_found', 'That list no longer exists.');
  }
  return list;
}

export async function createList(
  {tx: {db, now}, caller, stamp}: Editing,
  {listId: id, scope, name}: ChangeOf<'list.create'>,
) {
  checkMayEdit(caller, scope);
  const others = await visibleLists(db, caller).where('scope', '=', scope).select('id').execute();
  checkRoom(problemAddingList(scope, others.length));
  const {companyId, id: ownerId} = caller;
  const created = await db
    .insertInto('lists')
    .values({id, companyId, ownerId, scope, name, updatedAt: now(), ...stamp})
    .onConflict(taken => taken.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) {
    throw conflict('id_taken', 'A list with that id exists already.');
  }
}

export async function renameList(editing: Editing, {listId, name}: ChangeOf<'list.rename'>) {
  const {tx, stamp} = editing;
  await lockExisting(editing, listId);
  await tx.db
    .updateTable('lists')
    .set({name, updatedAt: tx.now(), ...stamp})
    .where('id', '=', listId)
    .where(beats(stamp, 'lists'))
    .execute();
}

/** Two people may delete one list; the second has nothing to be told. */
export async function deleteList(editing: Editing, {listId}: ChangeOf<'list.delete'>) {
  if (await lockList(editing, listId)) {
    await editing.tx.db.deleteFrom('lists').where('id', '=', listId).execute();
  }
}

const countOtherItems = ({tx, caller}: Editing, scope: ListScope, listId: string, sku: string) =>
  visibleLists(tx.db, caller)
    .innerJoin('listItems', 'listItems.listId', 'lists.id')
    .where('scope', '=', scope)
    .where('qty', '>', 0)
    .where(sql<boolean>`(list_id, sku) <> (${listId}, ${sku})`)
    .select(({fn}) => [
      fn.countAll<number>().filterWhere('listId', '=', listId).as('inList'),
      fn.countAll<number>().as('inScope'),
    ])
    .executeTakeFirstOrThrow();

export async function setListItem(editing: Editing, change: ChangeOf<'list.item'>) {
  const {tx, stamp} = editing;
  const {listId, sku, qty} = change;
  const {scope} = await lockExisting(editing, listId);
  found(
    await tx.db.selectFrom('products').select('sku').where('sku', '=', sku).executeTakeFirst(),
    `Item ${sku}`,
  );
  if (qty > 0) {
    checkRoom(problemAddingItem(scope, await countOtherItems(editing, scope, listId, sku)));
  }
  const note = qty === 0 || change.note === '' ? null : change.note;
  await tx.db
    .with('touched', db =>
      db.updateTable('lists').set({updatedAt: tx.now()}).where('id', '=', listId),
    )
    .insertInto('listItems')
    .values({listId, sku, qty, note, ...stamp})
    .onConflict(item =>
      item
        .columns(['listId', 'sku'])
        .doUpdateSet({qty, note, ...stamp, position: positionOf('listItems')})
        .where(beats(stamp, 'listItems')),
    )
    .execute();
}
