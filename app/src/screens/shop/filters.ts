import {MAX_PRICE_CENTS} from '@supply/contract/limits';
import {formatCents} from '@supply/contract/money';
import {CATEGORY_SEPARATOR} from '@supply/contract/products';
import type {Facet, SearchFilters} from '@supply/contract/search';

export interface FilterProps {
  filters: SearchFilters;
  onChange: (changes: SearchFilters) => void;
}

export const ANY_PRICE = {minPriceCents: undefined, maxPriceCents: undefined};

export const NO_FILTERS = {
  ...ANY_PRICE,
  category: undefined,
  brand: undefined,
  inStock: undefined,
  storeId: undefined,
};

export const categoryName = (path: string) => path.split(CATEGORY_SEPARATOR).at(-1) ?? '';

const parentOf = (path: string) =>
  path.split(CATEGORY_SEPARATOR).slice(0, -1).join(CATEGORY_SEPARATOR) || undefined;

export const childrenOf = <Category extends Facet>(categories: Category[], path?: string) =>
  categories.filter(({value}) => parentOf(value) === path);

export const withCount = (label: string, count: number) =>
  `${label} (${count.toLocaleString('en-US')})`;

const dollars = (cents: number) => formatCents(cents).replace(/\.00$/, '');

export function priceLabel({minPriceCents: min, maxPriceCents: max}: SearchFilters) {
  if (max === undefined) {
    return `${dollars(min ?? 0)} and up`;
  }
  return min ? `${dollars(min)} to ${dollars(max)}` : `Up to ${dollars(max)}`;
}

/** Undefined for a blank, and NaN for what is not a price. */
export function centsIn(typed: string) {
  // Some phones' decimal pads have only a comma.
  const amount = typed.replace(/[$\s]|,(?=\d{3})/g, '').replace(',', '.');
  const cents = /^\d*\.?\d{0,2}$/.test(amount) ? Math.round(Number(amount) * 100) : NaN;
  return amount === '' ? undefined : cents <= MAX_PRICE_CENTS ? cents : NaN;
}

export function toggleBrand({brand = []}: SearchFilters, name: string): SearchFilters {
  const next = brand.includes(name) ? brand.filter(other => other !== name) : [...brand, name];
  return {brand: next.length > 0 ? next : undefined};
}

/** The category, brand and price filters in force, each with the change that removes it. */
export function removableFilters(filters: SearchFilters) {
  const {category, brand = [], minPriceCents, maxPriceCents} = filters;
  const hasPrice = minPriceCents !== undefined || maxPriceCents !== undefined;
  return [
    ...(category ? [{label: categoryName(category), undo: {category: parentOf(category)}}] : []),
    ...brand.map(name => ({label: name, undo: toggleBrand(filters, name)})),
    ...(hasPrice ? [{label: priceLabel(filters), undo: ANY_PRICE}] : []),
  ];
}

export const isFiltered = (filters: SearchFilters) =>
  removableFilters(filters).length > 0 || !!filters.inStock || !!filters.storeId;
