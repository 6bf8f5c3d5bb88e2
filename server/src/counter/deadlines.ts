import {sql} from 'kysely';
import {REMIND_UNCOLLECTED_DAYS, RESHELVE_AFTER_DAYS} from '@supply/contract/counter';
import {DAY, SECOND, shifted} from '@supply/contract/time';
import {notify} from '../notifications/notify';
import {remindOnce} from '../orders/due-orders';
import type {Job} from '../platform/jobs';

export const pickupDeadlineJob: Job = {
  name: 'pickup-deadlines',
  everyMs: 10 * SECOND,
  async run(ctx) {
    const isLate = sql<boolean>`store_id is not null and status = 'submitted' and ready_by < ${ctx.now()}`;
    await remindOnce(ctx, 'late', isLate, (tx, {id, userId, number, place}) =>
      notify(tx, [userId], id, {
        type: 'order_status',
        title: `Order ${number} is running late`,
        body: `${place.label} does not have it ready yet, so please don't set out. We will tell you when it is, or you can cancel it.`,
        alsoByMail: true,
      }),
    );
    const readyBefore = shifted(ctx.now(), -REMIND_UNCOLLECTED_DAYS * DAY);
    const isUncollected = sql<boolean>`store_id is not null and status = 'ready_for_pickup' and ready_at <= ${readyBefore}`;
    await remindOnce(ctx, 'uncollected', isUncollected, (tx, {id, userId, number, place}) =>
      notify(tx, [userId], id, {
        type: 'order_status',
        title: `Order ${number} is still waiting for you`,
        body: `${place.label} keeps it for ${RESHELVE_AFTER_DAYS} days from when it was ready, and may then put it back on the shelf.`,
        alsoByMail: true,
      }),
    );
  },
};
