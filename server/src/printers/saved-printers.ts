import {canApprove} from '@supply/contract/roles';
import {
  MAX_OWN_PRINTERS,
  MAX_SHARED_PRINTERS,
  type NewSavedPrinter,
  type PrinterSettings,
} from '@supply/contract/saved-printers';
import type {Caller} from '../platform/caller';
import type {Db} from '../platform/database/db';
import {conflict, forbidden, found} from '../platform/errors';

type Member = Pick<Caller, 'id' | 'companyId' | 'role'>;

/** The member's own printers and those shared with their company. */
export const visiblePrinters = (db: Db, member: Member) =>
  db
    .selectFrom('savedPrinters')
    .selectAll()
    .where('companyId', '=', member.companyId)
    .where(eb => eb.or([eb('shared', '=', true), eb('userId', '=', member.id)]));

export const canEdit = (member: Member, printer: {shared: boolean}) =>
  !printer.shared || canApprove(member);

function requireEdit(member: Member, printer: {shared: boolean}) {
  if (!canEdit(member, printer)) {
    throw forbidden("Only approvers and admins can change the company's printers.");
  }
}

/** Every visible printer is sent to the phone in one reply, so their number is bounded. */
async function requireRoom(db: Db, member: Member, shared: boolean) {
  const {count} = await visiblePrinters(db, member)
    .clearSelect()
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('shared', '=', shared)
    .executeTakeFirstOrThrow();
  const most = shared ? MAX_SHARED_PRINTERS : MAX_OWN_PRINTERS;
  if (count >= most) {
    throw conflict(
      'too_many_printers',
      `${shared ? 'A company can share' : 'You can save'} up to ${most} printers. Remove one first.`,
    );
  }
}

async function loadEditable(db: Db, member: Member, id: string) {
  const row = await visiblePrinters(db, member).where('id', '=', id).executeTakeFirst();
  const printer = found(row, 'Printer');
  requireEdit(member, printer);
  return printer;
}

export async function changePrinter(
  db: Db,
  member: Member,
  id: string,
  changes: Partial<PrinterSettings>,
) {
  const {shared: wasShared} = await loadEditable(db, member, id);
  const {shared = wasShared} = changes;
  if (shared !== wasShared) {
    requireEdit(member, {shared});
    await requireRoom(db, member, shared);
  }
  // Whoever stops sharing a printer keeps it, so that it does not vanish from under them.
  const owner = shared === wasShared ? {} : {userId: member.id};
  await db
    .updateTable('savedPrinters')
    .set({...changes, ...owner, shared})
    .where('id', '=', id)
    .execute();
  return {id};
}

export async function savePrinter(db: Db, member: Member, request: NewSavedPrinter) {
  const {id, printerId, nickname, location = '', shared = false} = request;
  const settings = {nickname, location, shared};
  requireEdit(member, settings);
  found(
    await db.selectFrom('printers').select('id').where('id', '=', printerId).executeTakeFirst(),
    'Printer',
  );
  if (id && (await visiblePrinters(db, member).where('id', '=', id).executeTakeFirst())) {
    return changePrinter(db, member, id, settings);
  }
  await requireRoom(db, member, shared);
  const added = await db
    .insertInto('savedPrinters')
    .values({id, printerId, userId: member.id, companyId: member.companyId, ...settings})
    .onConflict(taken => taken.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) {
    throw conflict('id_taken', 'A printer with this id is already saved.');
  }
  return added;
}

export async function removePrinter(db: Db, member: Member, id: string) {
  await loadEditable(db, member, id);
  await db.deleteFrom('savedPrinters').where('id', '=', id).execute();
}
