import {canApprove} from '@supply/contract/roles';
import type {Access} from '@supply/contract/route';
import {authenticate} from '../auth/authenticate';
import {staffWithKey} from '../counter/keys';
import type {Context} from '../platform/context';
import type {IdentityFor} from '../platform/endpoint';
import {forbidden, unauthorized} from '../platform/errors';
import {secretsMatch} from '../platform/secrets';

const isOperator = (ctx: Context, bearer: string) => secretsMatch(bearer, ctx.settings.operatorKey);

type Identify<A extends Access> = (ctx: Context, bearer: string) => Promise<IdentityFor[A]>;

/** How each access rule turns a bearer token into a caller, or refuses it. */
export const IDENTIFY: {[A in Access]: Identify<A>} = {
  open: async () => undefined,
  user: authenticate,
  async approver(ctx, bearer) {
    const caller = await authenticate(ctx, bearer);
    if (!canApprove(caller)) {
      throw forbidden('Only approvers and admins can do this.');
    }
    return caller;
  },
  async store(ctx, bearer) {
    const staff = isOperator(ctx, bearer) ? {storeId: null} : await staffWithKey(ctx.db, bearer);
    if (!staff) {
      throw unauthorized('This key is not valid. Ask for a new one.');
    }
    return staff;
  },
  async operator(ctx, bearer) {
    if (!isOperator(ctx, bearer)) {
      throw unauthorized('The operator key is missing or wrong.');
    }
    return undefined;
  },
};
