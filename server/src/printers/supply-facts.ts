import {normalizeCode} from '@supply/contract/codes';
import type {SupplyType} from '@supply/contract/products';
import {CMY, compareColors} from '@supply/contract/supplies';

/** The catalog's columns that say what a supply is. */
export interface SupplyColumns {
  name: string;
  brand: string;
  uom: string;
  priceCents: number;
  supplyType: SupplyType | null;
  color: string | null;
  pageYield: number | null;
  packCount: number | null;
  original: boolean | null;
}

const COLOR_IN_NAME = /\b((?:(?:photo|light|matte) )*)(black|cyan|magenta|yellow|gray)\b/g;
const TRI_COLOR = /\b(tri.?color|cmy)\b/;
const ALL_FOUR = /\bcmyk\b/;
const WASTE_PART = /\b(waste|collector)\b/i;

const SINGLE = /\b(single|1)[\s-]?(pack|pk)\b|\bpack of 1\b/gi;
const PACK_WORD = /(pack|pk|\b(twin|dual|duo|double|triple|combo|bundle|set))s?\b/i;
const COUNTED =
  /\b([2-9]|\d{2,})[\s-]*(pcs?|pieces|count|ct|x|sticks|cartridges|(per |\/ ?)(box|carton|case))\b|\bx ?[2-9]\b|\b(box|carton|case) of \d/i;
/** HP numbers its high-yield toners 26X, which is no count. */
const X_NUMBER = /\b\d{2,}x\b/gi;

/** Epson's "vivid magenta" takes the place of magenta, so the two are one color. */
const plain = (words: string) =>
  words
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replaceAll('colour', 'color')
    .replaceAll('grey', 'gray')
    .replaceAll('vivid ', '');

function colorsIn(word: string) {
  if (ALL_FOUR.test(word)) {
    return ['black', ...CMY];
  }
  return TRI_COLOR.test(word) || word === 'color' ? CMY : [word];
}

/** The name fills in a missing color, and tells "Photo Cyan" where the column says only "Cyan". */
function colorsOf({name, color}: Pick<SupplyColumns, 'name' | 'color'>) {
  const listed = plain(color ?? '')
    .split(/[,|/;+&]|\band\b/)
    .map(word => word.trim())
    .filter(Boolean)
    .flatMap(colorsIn);
  const words = plain(name);
  const named = [...words.matchAll(COLOR_IN_NAME)];
  const shade = named.find(([, kind, base]) => kind && String(listed) === base);
  const fromName = [...named.map(([whole]) => whole), ...(TRI_COLOR.test(words) ? CMY : [])];
  const colors = shade ? [shade[0]] : listed.length > 0 ? listed : fromName;
  return [...new Set(colors)].sort(compareColors);
}

/** Null where the name or the unit says that it is a pack, but `pack_count` is absent. */
function packCountOf({name, uom, packCount}: SupplyColumns) {
  const words = `${name}, ${uom}`.replace(SINGLE, '').replace(X_NUMBER, '');
  return packCount || (PACK_WORD.test(words) || COUNTED.test(words) ? null : 1);
}

/** Null where the catalog does not say and the supply fits no printer. */
export const isOriginalForAny = (
  {original, brand}: Pick<SupplyColumns, 'brand' | 'original'>,
  printerBrands: string[],
) =>
  original ??
  (printerBrands.length > 0
    ? printerBrands.some(each => normalizeCode(each) === normalizeCode(brand))
    : null);

export function factsOf(row: SupplyColumns) {
  // Feeds file waste bottles under toner, and count a ribbon's life in characters.
  const type = WASTE_PART.test(row.name) ? 'maintenance' : row.supplyType;
  const pageYield = (type !== 'ribbon' && row.pageYield) || null;
  const colors = colorsOf(row);
  const packCount = packCountOf(row);
  const costPerPageCents =
    pageYield && packCount && colors.length <= 1 ? row.priceCents / (pageYield * packCount) : null;
  return {type, colors, pageYield, packCount, costPerPageCents};
}
