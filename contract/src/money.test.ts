import fc from 'fast-check';
import {expect, test} from 'vitest';
import {MAX_CART_LINES, MAX_PRICE_CENTS, MAX_QTY} from './limits';
import {PPM, taxOn} from './money';

test.each([
  [1000, 68_750, 69],
  [40, 62_500, 3],
  [39, 62_500, 2],
  [0, 68_750, 0],
])('the tax on %i cents at %i ppm is %i', (subtotalCents, ratePpm, taxCents) => {
  expect(taxOn(subtotalCents, ratePpm)).toBe(taxCents);
});

test('tax is within half a cent of exact on any cart that can be ordered', () => {
  const subtotal = fc.integer({min: 0, max: MAX_CART_LINES * MAX_QTY * MAX_PRICE_CENTS});
  fc.assert(
    fc.property(subtotal, fc.integer({min: 0, max: PPM}), (cents, rate) => {
      const error = Number(BigInt(taxOn(cents, rate)) * BigInt(PPM) - BigInt(cents) * BigInt(rate));
      expect(error).toBeGreaterThan(-PPM / 2);
      expect(error).toBeLessThanOrEqual(PPM / 2);
    }),
    {seed: 1},
  );
});
