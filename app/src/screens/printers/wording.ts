import {formatCents} from '@supply/contract/money';
import {colorName, type Supply, type YieldTier} from '@supply/contract/supplies';
import {countOf} from '@supply/contract/words';

export const TIER_NAMES: Record<YieldTier, string> = {
  standard: 'Standard',
  high: 'High',
  extra_high: 'Extra high',
};

/** "black, cyan and yellow". */
export const listOf = (words: string[]) =>
  [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');

export const formatCostPerPage = (cents: number) =>
  `${cents >= 100 ? formatCents(cents) : `${cents.toFixed(cents < 10 ? 2 : 1)}¢`} per page`;

export function describeSupply({colors, product, pageYield, packCount}: Supply) {
  const isPack = packCount !== null && packCount > 1;
  return [
    colorName(colors.join(', ')),
    product.partNumber ?? `SKU ${product.sku}`,
    isPack && `${packCount}-pack`,
    pageYield && `${countOf(pageYield, 'page')}${isPack ? ' each' : ''}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
