import {renderSVG} from 'uqr';
import {formatPlace} from '@supply/contract/profile';
import {loadOrder} from '../orders/order-view';
import type {OrderRow} from '../orders/tables';
import type {Context} from '../platform/context';
import {queueMail} from '../platform/mail';
import {findStore} from '../stores/directory';

async function qrPicture(code: string) {
  const {default: sharp} = await import('sharp');
  const png = await sharp(Buffer.from(renderSVG(code, {ecc: 'M', border: 4})))
    .png()
    .toBuffer();
  return {filename: 'pickup-code.png', base64: png.toString('base64')};
}

/** The pickup pass of a ready order, as the text and picture of an e-mail. */
export async function passOf({db}: Context, order: OrderRow) {
  const {lines, userName} = await loadOrder(db, order.id, null);
  const store = await findStore(db, order.storeId ?? '');
  const code = order.pickupCode ?? '';
  const body = [
    `Pickup code: ${code}\nSay it at the counter, or show the attached picture.`,
    [order.place.label, formatPlace(order.place), store.hours, store.phone]
      .filter(Boolean)
      .join('\n'),
    lines.map(line => `${line.qty} × ${line.name}`).join('\n'),
  ].join('\n\n');
  return {body, attachments: [await qrPicture(code)], buyerName: userName};
}

export async function mailPassToCollector(tx: Context, order: OrderRow) {
  if (order.collector) {
    const {body, attachments, buyerName} = await passOf(tx, order);
    const subject = `Please collect order ${order.number} at ${order.place.label}`;
    await queueMail(tx, [
      {
        to: order.collector.email,
        subject,
        attachments,
        body: `${buyerName} has asked you to collect this order. It is ready.\n\n${body}`,
      },
    ]);
  }
}
