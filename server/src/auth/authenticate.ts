import {sql} from 'kysely';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import {batched} from '../platform/database/batched';
import {compiled} from '../platform/database/compiled';
import {unauthorized} from '../platform/errors';
import {sessionIdIn} from './access-tokens';
import {activeUsers} from './active-users';

// One JSON value a caller is cheaper for the driver to read than a column for each field.
const caller = sql<Caller>`json_build_object(
  'sessionId', sessions.id, 'id', users.id, 'name', users.name, 'email', email, 'companyId', company_id,
  'role', role, 'spendLimitCents', spend_limit_cents, 'approverId', approver_id,
  'approverName', (select name from users approver where approver.id = users.approver_id),
  'company', json_build_object('requiresPO', requires_po, 'costCenters', cost_centers,
    'cardOnFile', card_on_file, 'taxExempt', tax_exempt, 'timeZone', time_zone))`;

const callersOf = batched(
  compiled((db, {keys}: {keys: string[]}) =>
    activeUsers(db)
      .innerJoin('sessions', 'sessions.userId', 'users.id')
      .where(sql<boolean>`sessions.id = any(${keys})`)
      .select(caller.as('caller')),
  ),
);

export async function authenticate(ctx: Context, accessToken: string): Promise<Caller> {
  const sessionId = await sessionIdIn(ctx, accessToken);
  const row = (await callersOf(ctx.db, sessionId)).find(
    each => each.caller.sessionId === sessionId,
  );
  if (!row) {
    throw unauthorized();
  }
  return row.caller;
}
