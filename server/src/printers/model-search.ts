import {normalizeCode} from '@supply/contract/codes';
import {
  type FoundPrinter,
  type ModelMatch,
  modelMatch,
  type Printer,
  type PrinterFilters,
} from '@supply/contract/printers';
import {lookupOf} from './lookup';
import {
  isDescription,
  isNumber,
  MIN_PART_LENGTH,
  splitIntoWords,
  tokensOf,
  withoutFiller,
} from './model-words';

/** Other words that makers print on their machines. */
const BRAND_ALIASES = new Map([
  ['hp', ['hewlett', 'packard']],
  ['oki', ['okidata']],
  ['kyocera', ['mita']],
  ['xerox', ['fuji']],
]);

function toEntry(printer: Printer) {
  const tokens = tokensOf(printer.model);
  const brandKey = normalizeCode(printer.brand);
  const key = tokens.join('');
  return {
    printer,
    tokens,
    key,
    brandKey,
    keyWithBrand: brandKey + key,
    brandWords: [...tokensOf(printer.brand), ...(BRAND_ALIASES.get(brandKey) ?? [])],
    /** Letters that touch a number, as the P of P2055, belong to it rather than to the series. */
    prefixes: tokensOf(printer.model.match(/\p{L}+(?=\d)/gu)?.join(' ') ?? ''),
  };
}
type Entry = ReturnType<typeof toEntry>;

export function indexModels(printers: Printer[]) {
  const entries = printers.map(toEntry);
  const brandWords = new Set(entries.flatMap(entry => entry.brandWords));
  const seriesWords = entries
    .flatMap(({tokens}) => tokens.slice(0, Math.max(tokens.findLastIndex(isNumber), 0)))
    .filter(token => !isNumber(token) && token.length >= MIN_PART_LENGTH);
  const words = [...new Set([...brandWords, ...seriesWords])].sort((a, b) => b.length - a.length);
  return {
    entries,
    brandWords,
    words,
    byName: lookupOf(entries, ({tokens, key, keyWithBrand}) => [
      ...tokens.filter(isNumber),
      key,
      keyWithBrand,
    ]),
    byBrand: lookupOf(entries, entry => [entry.brandKey]),
    bySku: lookupOf(entries, entry => entry.printer.compatibleSkus),
  };
}
type Index = ReturnType<typeof indexModels>;

/** Splits what was typed around its last number: "HP LaserJet | 1320 | nw". */
function readQuery(typed: string, {words, brandWords}: Index) {
  const tokens = tokensOf(withoutFiller(typed));
  const at = tokens.findLastIndex(isNumber);
  const lead = (at < 0 ? tokens : tokens.slice(0, at)).flatMap(token =>
    isNumber(token) ? token : splitIntoWords(token, words),
  );
  const tail = at < 0 ? [] : tokens.slice(at + 1);
  const isName = (word: string) => !brandWords.has(word);
  return {
    keys: [tokensOf(typed).join(''), tokens.join('')],
    brands: [...lead, ...tail].filter(word => !isName(word)),
    lead: [...new Set(lead.filter(isName))],
    number: tokens[at],
    tail: tail.filter(word => isName(word) && !isDescription(word)),
  };
}
type Query = ReturnType<typeof readQuery>;

interface Fit {
  match: ModelMatch;
  /** Among fits of one kind, lower is better. */
  distance: number;
}

const isAmong = (word: string, tokens: string[], joined: string) =>
  word.length < MIN_PART_LENGTH || isNumber(word) ? tokens.includes(word) : joined.includes(word);

const sharedStart = (a: string, b: string) =>
  [...a].filter((_letter, index) => b.startsWith(a.slice(0, index + 1))).length;

/** Digits must agree. A typed series that the model lacks is near only if the model has no other. */
function fitAround(at: number, {tokens, prefixes}: Entry, query: Query): Fit | undefined {
  const series = tokens.slice(0, at);
  const joined = series.join('');
  const isInSeries = (word: string) => isAmong(word, series, joined);
  const suffix = tokens.slice(at + 1).join('');
  const moved = query.tail.filter(word => word.length >= MIN_PART_LENGTH && isInSeries(word));
  const typedSuffix = query.tail.filter(word => !moved.includes(word)).join('');
  const typedSeries = [...query.lead.filter(isInSeries), ...moved];
  const hasStrayWord = !query.lead.every(isInSeries);
  const untyped = Math.max(joined.length - typedSeries.join('').length, 0);
  if (hasStrayWord && untyped > 0) {
    return undefined;
  }

  const prefix = series.at(-1) ?? '';
  const lacksPrefix = prefixes.includes(prefix) && !typedSeries.join('').endsWith(prefix);
  const distance = (lacksPrefix ? 100 : 0) + untyped;
  const shared = sharedStart(typedSuffix, suffix);
  // Letters that the model adds count for more than typed letters that it lacks.
  const suffixDistance = 1000 * (2 * (suffix.length - shared) + typedSuffix.length - shared);
  if (hasStrayWord || shared < typedSuffix.length) {
    return {match: 'near', distance: distance + suffixDistance};
  }
  return {match: suffix === typedSuffix ? 'exact' : 'longer', distance: distance + suffixDistance};
}

const PARTIAL: Fit = {match: 'partial', distance: 0};

const isBegun = (word: string, {key, tokens, brandKey}: Entry) =>
  brandKey.startsWith(word) ||
  (word.length < MIN_PART_LENGTH
    ? tokens.some(token => token.startsWith(word))
    : key.includes(word));

function fitOf(entry: Entry, query: Query): Fit | undefined {
  const {tokens, key, brandWords} = entry;
  if (query.keys.includes(key) || query.keys.includes(entry.keyWithBrand)) {
    return {match: 'exact', distance: -1};
  }
  if (!query.brands.every(word => brandWords.includes(word) || tokens.includes(word))) {
    return undefined;
  }
  const {number} = query;
  if (number === undefined) {
    return query.lead.every(word => isBegun(word, entry)) ? PARTIAL : undefined;
  }
  const at = tokens.lastIndexOf(number);
  if (at >= 0) {
    return fitAround(at, entry, query);
  }
  const isUnfinished =
    query.tail.length === 0 &&
    tokens.some(token => token.startsWith(number)) &&
    query.lead.every(word => isAmong(word, tokens, key));
  return isUnfinished ? PARTIAL : undefined;
}

/** Every model that could fit, from the narrowest look-up that applies. */
function candidatesFor(index: Index, {number, keys}: Query, brandKey: string, sku?: string) {
  if (sku) {
    return index.bySku([sku]);
  }
  if (number) {
    return index.byName(keys, number);
  }
  return brandKey ? index.byBrand([brandKey]) : index.entries;
}

/** The best match first. A brand's near models are left out when it has an exact one. */
export function searchModels(index: Index, {q = '', brand = '', sku}: PrinterFilters) {
  const query = readQuery(q, index);
  const brandKey = normalizeCode(brand);
  const fits: (Fit & {entry: Entry; rank: number})[] = [];
  for (const entry of candidatesFor(index, query, brandKey, sku)) {
    const fit = (!brand || entry.brandKey === brandKey) && fitOf(entry, query);
    if (fit) {
      const {match, distance} = fit;
      fits.push({match, distance, entry, rank: modelMatch.options.indexOf(match)});
    }
  }
  const exactBrands = new Set(
    fits.filter(fit => fit.match === 'exact').map(fit => fit.entry.brandKey),
  );
  return fits
    .filter(fit => fit.match !== 'near' || !exactBrands.has(fit.entry.brandKey))
    .sort((a, b) => a.rank - b.rank || a.distance - b.distance);
}

export const toFoundPrinter = ({
  entry,
  match,
}: {
  entry: Entry;
  match: ModelMatch;
}): FoundPrinter => ({
  ...entry.printer,
  match,
});
