import {formatCents} from '@supply/contract/money';
import type {Profile} from '@supply/contract/profile';
import type {Role} from '@supply/contract/roles';

export const ROLES: Record<Role, {name: string; spendScope: string; powers: string}> = {
  buyer: {
    name: 'Buyer',
    spendScope: 'Your orders',
    powers: 'You place orders, and see your own orders and spend.',
  },
  approver: {
    name: 'Approver',
    spendScope: 'You and the people you approve for',
    powers:
      'You also decide orders for the people assigned to you, and see their spend and the invoices.',
  },
  admin: {
    name: 'Administrator',
    spendScope: 'Your whole company',
    powers: "You can decide anyone's order but your own, and see all spend and billing.",
  },
};

export const approvalRule = ({user, approver}: Profile) =>
  approver
    ? `Orders over ${formatCents(user.spendLimitCents)} go to ${approver.name} for approval`
    : 'Your orders need no approval';

export const mailSubject = ({company}: Profile) =>
  `${company.name}, account ${company.accountNumber}`;
