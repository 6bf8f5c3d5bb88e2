import type {Change, Edit} from '@supply/contract/edits';
import {setCartLine, setFulfillment} from '../carts/edits';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import type {Editing} from './stamp';

/** Each case refuses, by throwing an `ApiError`, before it writes anything. */
function applyChange(editing: Editing, change: Change): Promise<void> {
  switch (change.kind) {
    case 'cart.line':
      return setCartLine(editing, change);
    case 'cart.fulfillment':
      return setFulfillment(editing, change);
  }
}

/** Applies each edit at most once, and returns those that were refused, now or on an earlier try. */
export async function applyEdits(tx: Context, caller: Caller, edits: Edit[], sentAt: number) {
  const now = tx.now();
  const refused = [];
  for (const {id, at, change} of edits) {
    const earlier = await tx.db
      .insertInto('appliedEdits')
      .values({userId: caller.id, id, appliedAt: now})
      .onConflict(replay => replay.columns(['userId', 'id']).doNothing())
      .returning('id')
      .executeTakeFirst()
      .then(inserted =>
        inserted
          ? undefined
          : tx.db
              .selectFrom('appliedEdits')
              .select('refusal')
              .where('userId', '=', caller.id)
              .where('id', '=', id)
              .executeTakeFirst(),
      );
    let refusal = earlier?.refusal;
    if (!earlier) {
      // Only the edit's age is taken from the phone, so a wrong clock gains it nothing.
      const ageMs = Math.min(Math.max(sentAt - at, 0), now.getTime());
      const stamp = {writtenAt: new Date(now.getTime() - ageMs), writtenBy: caller.sessionId};
      try {
        await applyChange({tx, caller, stamp}, change);
      } catch (error) {
        if (!(error instanceof ApiError)) {
          throw error;
        }
        refusal = error.message;
        await tx.db
          .updateTable('appliedEdits')
          .set({refusal})
          .where('userId', '=', caller.id)
          .where('id', '=', id)
          .execute();
      }
    }
    if (refusal) {
      refused.push({id, message: refusal});
    }
  }
  return refused;
}
