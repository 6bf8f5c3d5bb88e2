import {z} from 'zod';
import {product} from './products';

/** In rising order. */
export const YIELD_TIERS = ['standard', 'high', 'extra_high'] as const;
export const yieldTier = z.enum(YIELD_TIERS);
export type YieldTier = z.infer<typeof yieldTier>;

/** A product as a supply for one printer. */
export const supply = z.object({
  product,
  /** Lower case, such as `light magenta`. Empty where the catalog does not say. */
  colors: z.array(z.string()),
  /** Pages from one cartridge. */
  pageYield: z.int().nullable(),
  /** Cartridges in the item. Null for a pack of unknown size. */
  packCount: z.int().nullable(),
  yieldTier: yieldTier.nullable(),
  /** In cents, with a fraction. Null wherever it could be wrong. */
  costPerPageCents: z.number().nullable(),
  isLowestCost: z.boolean(),
  isOriginal: z.boolean(),
  /** For a discontinued supply. It may not be listed for this printer. */
  replacement: product.nullable(),
});
export type Supply = z.infer<typeof supply>;

export const supplyGroup = z.object({
  title: z.string(),
  /** `color` is one color of ink or toner, `multi` several in one item, `other` the rest. */
  kind: z.enum(['color', 'multi', 'other']),
  supplies: z.array(supply),
});
export type SupplyGroup = z.infer<typeof supplyGroup>;

export const suppliesIn = (groups: readonly SupplyGroup[]) =>
  groups.flatMap(group => group.supplies);

export const CMY = ['cyan', 'magenta', 'yellow'];

export const colorName = (color: string) => color.charAt(0).toUpperCase() + color.slice(1);

const COLOR_ORDER = ['black', ...CMY];

/** Black, cyan, magenta and yellow, then the rest by name. */
export function compareColors(a: string, b: string) {
  const placeOf = (color: string) =>
    COLOR_ORDER.includes(color) ? COLOR_ORDER.indexOf(color) : COLOR_ORDER.length;
  return placeOf(a) - placeOf(b) || a.localeCompare(b);
}
