import type {Product} from './products';
import {
  CMY,
  compareColors,
  suppliesIn,
  type Supply,
  type SupplyGroup,
  YIELD_TIERS,
  type YieldTier,
} from './supplies';

export interface Availability {
  /** The warehouse has it, or the buyer's store does. */
  canBuy: (product: Product) => boolean;
  /** It is where the cart will be filled from. */
  suitsCart: (product: Product) => boolean;
}

/** Inks that a printer takes in place of a process color, rather than beside it. */
const STAND_IN = /^(pigment |(photo|matte) (?=black))/;

const inkAndToner = (groups: readonly SupplyGroup[]) =>
  suppliesIn(groups.filter(group => group.kind !== 'other'));

/** A color printer needs all four process colors, even where the catalog lists only some. */
export function colorsNeeded(groups: readonly SupplyGroup[]) {
  const listed = [...new Set(inkAndToner(groups).flatMap(supply => supply.colors))];
  const unlisted = listed.some(color => CMY.includes(color))
    ? ['black', ...CMY].filter(
        color => !listed.some(other => other.replace(STAND_IN, '') === color),
      )
    : [];
  return [...listed, ...unlisted].sort(compareColors);
}

function byPreference(tier: YieldTier, suitsCart: Availability['suitsCart']) {
  const distance = ({yieldTier}: Supply) =>
    yieldTier
      ? Math.abs(YIELD_TIERS.indexOf(yieldTier) - YIELD_TIERS.indexOf(tier))
      : YIELD_TIERS.length;
  const isBulk = (supply: Supply) => supply.colors.length === 1 && supply.packCount !== 1;
  return (a: Supply, b: Supply) =>
    Number(suitsCart(b.product)) - Number(suitsCart(a.product)) ||
    Number(isBulk(a)) - Number(isBulk(b)) ||
    Number(b.isOriginal) - Number(a.isOriginal) ||
    distance(a) - distance(b) ||
    a.product.priceCents - b.product.priceCents;
}

const overlaps = (supply: Supply, others: Supply[]) =>
  others.some(other => other.colors.some(color => supply.colors.includes(color)));

/** Every choice among the items in which no color comes twice. */
const combinationsOf = (items: Supply[]) =>
  items.reduce<Supply[][]>(
    (choices, item) => [
      ...choices,
      ...choices.filter(chosen => !overlaps(item, chosen)).map(chosen => [...chosen, item]),
    ],
    [[]],
  );

/** Ink or toner in stock that covers each color once, and the colors that it cannot cover. */
export function fullSet(
  groups: readonly SupplyGroup[],
  tier: YieldTier,
  {canBuy, suitsCart}: Availability,
) {
  const best = inkAndToner(groups)
    .filter(supply => canBuy(supply.product))
    .sort(byPreference(tier, suitsCart))
    .filter(
      (supply, index, all) =>
        all.findIndex(other => String(other.colors) === String(supply.colors)) === index,
    );
  const singles = best.filter(supply => supply.colors.length === 1);
  const fillsAGap = (supply: Supply) =>
    supply.colors.some(color => !singles.some(single => single.colors.includes(color)));

  const sets = combinationsOf(best.filter(fillsAGap)).map(multis => {
    const kept = singles.filter(single => !overlaps(single, multis));
    const supplies = [...kept, ...multis];
    return {supplies, singles: kept.length, colors: supplies.flatMap(supply => supply.colors)};
  });
  const chosen = sets.reduce((a, b) =>
    (b.colors.length - a.colors.length || b.singles - a.singles) > 0 ? b : a,
  );
  return {
    supplies: inkAndToner(groups).filter(supply => chosen.supplies.includes(supply)),
    uncovered: colorsNeeded(groups).filter(color => !chosen.colors.includes(color)),
  };
}
