import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import {unauthorized} from '../platform/errors';
import {sessionIdIn} from './access-tokens';
import {activeUsers} from './active-users';

export async function authenticate(ctx: Context, accessToken: string): Promise<Caller> {
  const sessionId = await sessionIdIn(ctx, accessToken);
  const row = await activeUsers(ctx.db)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .where('sessions.id', '=', sessionId)
    .select([
      'users.id',
      'users.name',
      'email',
      'companyId',
      'role',
      'spendLimitCents',
      'approverId',
    ])
    .select(['requiresPo', 'costCenters', 'cardOnFile', 'taxExempt', 'timeZone'])
    .executeTakeFirst();
  if (!row) {
    throw unauthorized();
  }
  const {requiresPo, costCenters, cardOnFile, taxExempt, timeZone, ...user} = row;
  return {
    ...user,
    sessionId,
    company: {requiresPO: requiresPo, costCenters, cardOnFile, taxExempt, timeZone},
  };
}
