import {sql} from 'kysely';
import {visibleTo} from '../../orders/visibility';
import type {Caller} from '../../platform/caller';
import type {Context} from '../../platform/context';
import {found} from '../../platform/errors';
import {orderedWithin, rangeOf} from '../calendar';

export async function personSpend(ctx: Context, caller: Caller, userId: string) {
  const month = rangeOf(ctx, caller, {period: 'month'});
  const {rows} = await sql<{spendLimitCents: number; totalCents: number}>`
    select spend_limit_cents, (
      select coalesce(sum(total_cents), 0) from orders
      where user_id = person.user_id and company_id = person.company_id
        and counts_as_spend(status) and ${orderedWithin(caller, month)}
    ) as total_cents
    from (select id as user_id, company_id, spend_limit_cents from users where id = ${userId}) person
    where ${visibleTo(caller, 'person')}`.execute(ctx.db);
  return {...month, ...found(rows[0], 'Person')};
}
