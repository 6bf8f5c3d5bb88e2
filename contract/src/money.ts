export interface PricedLine {
  qty: number;
  unitPriceCents: number;
}

export const subtotalOf = (lines: readonly PricedLine[]) =>
  lines.reduce((sum, line) => sum + line.qty * line.unitPriceCents, 0);

/** Rates are held in parts per million, so that 6.875% is the integer 68,750. */
export const PPM = 1_000_000;

/** Rounds half up, once. BigInt keeps the product exact on large orders. */
export const taxOn = (subtotalCents: number, ratePpm: number) =>
  Number((BigInt(subtotalCents) * BigInt(ratePpm) + BigInt(PPM / 2)) / BigInt(PPM));

const dollars = new Intl.NumberFormat('en-US', {style: 'currency', currency: 'USD'});

export const formatCents = (cents: number) => dollars.format(cents / 100);
