import type {User} from './profile';
import {canApprove} from './roles';

export const needsApproval = (
  buyer: Pick<User, 'spendLimitCents' | 'approverId'>,
  totalCents: number,
) => totalCents > buyer.spendLimitCents && buyer.approverId !== null;

/** For an order of the user's own company. Nobody decides their own order. */
export const mayDecide = (
  user: Pick<User, 'id' | 'role'>,
  order: {userId: string; approverId: string | null},
) =>
  canApprove(user) &&
  order.userId !== user.id &&
  (user.role === 'admin' || order.approverId === user.id);
