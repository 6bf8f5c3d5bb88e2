import {canApprove} from '@supply/contract/roles';
import type {Access} from '@supply/contract/route';
import {authenticate} from '../auth/authenticate';
import type {Context} from '../platform/context';
import type {IdentityFor} from '../platform/endpoint';
import {forbidden, unauthorized} from '../platform/errors';
import {secretsMatch} from '../platform/secrets';

const isOperator = (ctx: Context, bearer: string) => secretsMatch(bearer, ctx.settings.operatorKey);

/** How each access rule turns a bearer token into a caller, or refuses it. */
export const IDENTIFY: {[A in Access]: (ctx: Context, bearer: string) => Promise<IdentityFor[A]>} =
  {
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
      if (!isOperator(ctx, bearer)) {
        throw unauthorized('This key is not valid.');
      }
      return {storeId: null};
    },
    async operator(ctx, bearer) {
      if (!isOperator(ctx, bearer)) {
        throw unauthorized('The operator key is missing or wrong.');
      }
      return undefined;
    },
  };
