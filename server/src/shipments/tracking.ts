import {
  latestStep,
  MAX_SHIPMENTS,
  type Shipment,
  type ShipmentEvent,
  stepLabel,
  type TrackingEvent,
} from '@supply/contract/shipments';
import {type Notice, notify} from '../notifications/notify';
import type {OrderRow} from '../orders/tables';
import type {Context} from '../platform/context';
import {conflict} from '../platform/errors';
import {inTransaction} from '../platform/transaction';
import {advanceOrder, lockAccepted, shipmentsOf} from './progress';

const MAX_EVENTS = 200;

type Parcel = Pick<Shipment, 'carrier' | 'trackingNumber'>;

/** Carriers print one number with and without spaces, in either case. */
const keyOf = ({carrier, trackingNumber}: Parcel) =>
  `${carrier}|${trackingNumber}`.replaceAll(/\s/g, '').toUpperCase();

function noticeOf(order: OrderRow, parcel: Parcel, {code, text}: ShipmentEvent): Notice {
  const isPartial = code === 'delivered' && order.status !== 'delivered';
  const step = isPartial ? 'partly delivered' : stepLabel(code).toLowerCase();
  return {
    type: 'shipment',
    title: `Order ${order.number}: ${step}`,
    body: [text, `${parcel.carrier} ${parcel.trackingNumber}`].filter(Boolean).join('\n'),
  };
}

/** A repeated event changes nothing. A late one joins the timeline, but the buyer is not told old news. */
export const recordTracking = (ctx: Context, orderId: string, reported: TrackingEvent) =>
  inTransaction(ctx, async tx => {
    await lockAccepted(tx, orderId);
    const {carrier, trackingNumber, code, text} = reported;
    const event = {at: new Date(reported.at).toISOString(), code, text};
    const shipments = await shipmentsOf(tx, orderId);
    const known = shipments.find(shipment => keyOf(shipment) === keyOf(reported));
    const earlier = known?.events ?? [];
    if (earlier.some(other => other.at === event.at && other.code === code)) {
      return;
    }
    if (!known && shipments.length >= MAX_SHIPMENTS) {
      throw conflict('too_many_shipments', `An order has at most ${MAX_SHIPMENTS} shipments.`);
    }
    if (earlier.length >= MAX_EVENTS && code !== 'delivered') {
      throw conflict('too_many_events', `A shipment has at most ${MAX_EVENTS} events.`);
    }

    const events = [...earlier, event].sort((a, b) => a.at.localeCompare(b.at));
    const row = {events: JSON.stringify(events)};
    await tx.db
      .insertInto('shipments')
      .values({id: known?.id, orderId, carrier, trackingNumber, ...row})
      .onConflict(existing => existing.column('id').doUpdateSet(row))
      .execute();
    const order = await advanceOrder(tx, orderId);
    const wasDelivered = earlier.some(other => other.code === 'delivered');
    if (!wasDelivered && latestStep({events}) === event) {
      await notify(tx, [order.userId], orderId, noticeOf(order, known ?? reported, event));
    }
  });
