import type {Quote} from '@supply/contract/checkout';
import {formatCents} from '@supply/contract/money';

/** What the buyer had in front of them: the cart's prices, or the quote that they submitted. */
export interface Seen {
  lines: {sku: string; unitPriceCents: number}[];
  totalCents?: number;
}

export function changesSince(seen: Seen, quote: Quote) {
  const seenPrices = new Map(seen.lines.map(line => [line.sku, line.unitPriceCents]));
  const compare = (name: string, was: number | undefined, now: number) =>
    was === undefined || was === now
      ? []
      : [`${name}: was ${formatCents(was)}, now ${formatCents(now)}`];
  return [
    ...quote.lines.flatMap(line =>
      compare(line.name, seenPrices.get(line.sku), line.unitPriceCents),
    ),
    ...compare('Total with tax', seen.totalCents, quote.totalCents),
  ];
}
