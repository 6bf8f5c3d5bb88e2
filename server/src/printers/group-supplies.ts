import type {Product} from '@supply/contract/products';
import {
  CMY,
  colorName,
  compareColors,
  type Supply,
  type SupplyGroup,
  YIELD_TIERS,
} from '@supply/contract/supplies';
import type {factsOf} from './supply-facts';
import {sizesAmong, tierOf} from './yield-tiers';

export type ListedSupply = ReturnType<typeof factsOf> & {
  product: Product;
  isOriginal: boolean;
  replacement: Product | null;
};

/** The groups that follow the single colors, in order. */
const LATER_GROUPS = {
  triColor: {title: 'Tri-color', kind: 'multi'},
  multi: {title: 'Multi-color', kind: 'multi'},
  colorless: {title: 'Color not listed', kind: 'other'},
  drum: {title: 'Drums', kind: 'other'},
  ribbon: {title: 'Ribbons', kind: 'other'},
  maintenance: {title: 'Maintenance parts', kind: 'other'},
  other: {title: 'Other supplies', kind: 'other'},
} as const;

function headingOf({type, colors}: ListedSupply): Omit<SupplyGroup, 'supplies'> {
  if (type !== 'ink' && type !== 'toner') {
    return LATER_GROUPS[type ?? 'other'];
  }
  const [color] = colors;
  if (color === undefined) {
    return LATER_GROUPS.colorless;
  }
  if (colors.length > 1) {
    return String(colors) === String(CMY) ? LATER_GROUPS.triColor : LATER_GROUPS.multi;
  }
  return {title: colorName(color), kind: 'color'};
}

type Draft = ReturnType<typeof headingOf> & {listed: ListedSupply[]};

const placeOf = ({title}: Draft) =>
  Object.values(LATER_GROUPS).findIndex(group => group.title === title);

const isProcessColor = ({title}: Draft) => CMY.includes(title.toLowerCase());

/** Cyan, magenta and yellow come in the same sizes, so one that lacks a size borrows the scale. */
function sizesFor(draft: Draft, all: Draft[]) {
  const siblings = isProcessColor(draft) ? all.filter(isProcessColor) : [];
  return [draft, ...siblings]
    .map(({listed}) => sizesAmong(listed.map(supply => supply.pageYield)))
    .reduce((most, sizes) => (sizes.length > most.length ? sizes : most));
}

function byYield(a: Supply, b: Supply) {
  const tierPlace = ({yieldTier}: Supply) =>
    yieldTier ? YIELD_TIERS.indexOf(yieldTier) : YIELD_TIERS.length;
  return (
    tierPlace(a) - tierPlace(b) ||
    Number(a.product.discontinued) - Number(b.product.discontinued) ||
    Number(b.isOriginal) - Number(a.isOriginal) ||
    a.product.priceCents - b.product.priceCents
  );
}

function toGroup(draft: Draft, all: Draft[]): SupplyGroup {
  const {title, kind, listed} = draft;
  const hasTiers = kind !== 'other' || title === LATER_GROUPS.colorless.title;
  const sizes = sizesFor(draft, all);
  const costOf = (supply: ListedSupply) =>
    kind === 'color' && !supply.product.discontinued ? supply.costPerPageCents : null;
  const costs = listed.map(costOf).filter(cost => cost !== null);
  const supplies = listed.map(supply => ({
    ...supply,
    yieldTier: hasTiers ? tierOf(supply.pageYield, sizes) : null,
    isLowestCost: costs.length > 1 && costOf(supply) === Math.min(...costs),
  }));
  return {title, kind, supplies: supplies.sort(byYield)};
}

/** One printer's supplies, by color and then by yield. */
export function groupSupplies(supplies: ListedSupply[]) {
  const byTitle = new Map<string, Draft>();
  for (const supply of supplies) {
    const heading = headingOf(supply);
    const listed = byTitle.get(heading.title)?.listed ?? [];
    byTitle.set(heading.title, {...heading, listed: [...listed, supply]});
  }
  const drafts = [...byTitle.values()].sort(
    (a, b) =>
      placeOf(a) - placeOf(b) || compareColors(a.title.toLowerCase(), b.title.toLowerCase()),
  );
  return drafts.map(draft => toGroup(draft, drafts));
}
