import {sql} from 'kysely';
import {fulfillment} from '@supply/contract/cart';
import {DAY, MINUTE, SECOND, shifted} from '@supply/contract/time';
import type {Job} from '../platform/jobs';
import {decidersOf, requestApproval} from './approvers';
import {forEachDueOrder, remindOnce} from './due-orders';
import {transition} from './transition';

const DEADLINES = {
  ship: {remindAfterMs: DAY, copyAdmins: false, expireAfterDays: 7},
  pickup: {remindAfterMs: 15 * MINUTE, copyAdmins: true, expireAfterDays: 2},
};

export const approvalDeadlineJob: Job = {
  name: 'approval-deadlines',
  everyMs: 30 * SECOND,
  async run(ctx) {
    for (const kind of fulfillment.options) {
      const {remindAfterMs, copyAdmins, expireAfterDays} = DEADLINES[kind];
      const waitedFor = (ms: number) =>
        sql<boolean>`status = 'pending_approval' and fulfillment = ${kind} and created_at <= ${shifted(ctx.now(), -ms)}`;
      await forEachDueOrder(ctx, waitedFor(expireAfterDays * DAY), (tx, order) =>
        transition(tx, order.id, 'expire', {
          note: `Nobody decided within ${expireAfterDays} days.`,
        }),
      );
      await remindOnce(ctx, 'approval', waitedFor(remindAfterMs), async (tx, order) =>
        requestApproval(tx, order, await decidersOf(tx, order, copyAdmins), true),
      );
    }
  },
};
