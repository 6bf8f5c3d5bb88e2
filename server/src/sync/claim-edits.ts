import {sql} from 'kysely';
import type {Edit} from '@supply/contract/edits';
import type {CartHead} from '../carts/cart';
import type {Context} from '../platform/context';

const idsOf = (edits: Edit[]) => edits.map(edit => edit.id);

/**
 * In one round trip: records the edits as applied, locks the cart and raises its version once for
 * each new cart edit. `newIds` are the edits that the server had not seen before.
 */
export async function claimEdits({db, now}: Context, userId: string, edits: Edit[]) {
  const cartEdits = edits.filter(({change}) => change.kind.startsWith('cart.'));
  const {rows} = await sql<CartHead & {newIds: string[]}>`
    with claimed as (
      insert into applied_edits (user_id, id, applied_at)
      select ${userId}, unnest(${idsOf(edits)}::uuid[]), ${now()}
      on conflict do nothing
      returning id
    )
    insert into carts (user_id, version)
    select ${userId}, count(*) from claimed where id = any(${idsOf(cartEdits)}::uuid[])
    on conflict (user_id) do update set version = carts.version + excluded.version
    returning version, fulfillment, store_id, array(select id::text from claimed) as new_ids`.execute(
    db,
  );
  const [{newIds, ...cartHead}] = rows as [(typeof rows)[number]];
  return {newIds: new Set(newIds), cartHead};
}
