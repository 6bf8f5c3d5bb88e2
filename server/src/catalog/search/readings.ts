import {countBits} from './bits';
import type {CatalogIndex} from './catalog-index';
import {synonymsOf} from './synonyms';
import {CODE, fieldsOf, IN, placeBitOf, weightsAt} from './tags';
import type {TermRange} from './term-table';
import {formsOf, hasDigit, hasLetter, piecesOf} from './words';

export type Visit = (doc: number, weight: number, places: number) => void;

/** One way to understand the query's words `from` up to `to`, and the products that fit it. */
export interface Reading {
  from: number;
  to: number;
  each: (visit: Visit) => void;
}

type Source = Reading['each'];

/** What a match is worth against the word as it was typed. */
const WORTH = {respaced: 0.95, synonym: 0.45, otherForm: 0.7, unfinished: 0.5};
const MAX_SPAN = 4;
/** A last word is taken as finished when it has this share of the uses of all that start with it. */
const FINISHED_SHARE = 0.2;

const wordSource =
  ({words}: CatalogIndex, range: TermRange, worth: number): Source =>
  visit => {
    const weights = weightsAt(worth);
    const {docs, tags} = words.entries(range);
    for (let at = 0; at < docs.length; at++) {
      const tag = tags[at]!;
      visit(docs[at]!, weights[fieldsOf(tag)]!, placeBitOf(tag));
    }
  };

const codeSource =
  ({codes}: CatalogIndex, how: 'exactly' | 'startingWith', code: string, worth: number): Source =>
  visit =>
    codes.each(how, code, (doc, tag) =>
      visit(doc, weightsAt(worth)[tag === CODE.mentioned ? IN.aside : IN.name | IN.head]!, 0),
    );

const anyForm =
  (index: CatalogIndex, word: string, worth: number, otherForms = worth): Source =>
  visit =>
    formsOf(word).forEach(form =>
      wordSource(index, index.words.exactly(form), form === word ? worth : otherForms)(visit),
    );

const usesOf = ({words}: CatalogIndex, word: string) =>
  formsOf(word).reduce((sum, form) => sum + words.count(words.exactly(form)), 0);

/** The products that have every word of a phrase, each worth its weakest. */
function allOf(index: CatalogIndex, phrase: string[], worth: number): Source | undefined {
  const [rarest, ...rest] = phrase
    .map(word => ({uses: usesOf(index, word), each: anyForm(index, word, worth)}))
    .sort((a, b) => a.uses - b.uses);
  if (!rarest?.uses || rest.length === 0) {
    return rarest?.uses ? rarest.each : undefined;
  }
  let hits = new Map<number, {weight: number; places: number}>();
  rarest.each((doc, weight, places) => hits.set(doc, {weight, places}));
  for (const {each} of rest) {
    const [earlier, kept] = [hits, new Map() as typeof hits];
    each((doc, weight, places) => {
      const hit = earlier.get(doc);
      if (hit && weight > (kept.get(doc)?.weight ?? 0)) {
        kept.set(doc, {weight: Math.min(weight, hit.weight), places: places | hit.places});
      }
    });
    hits = kept;
  }
  return visit => hits.forEach(({weight, places}, doc) => visit(doc, weight, places));
}

const isSideBySide = (places: number) => (places & (places >> 1)) !== 0;

const onlyWhere =
  (each: Source, fits: (places: number) => boolean): Source =>
  visit =>
    each((doc, weight, places) => fits(places) && visit(doc, weight, places));

/** "mousepad" as "mouse pad", and "16gb" as "16 gb", where a name has the two side by side. */
function takenApart(index: CatalogIndex, word: string): Source[] {
  const splits = hasDigit(word)
    ? [piecesOf(word)].filter(pieces => pieces.length === 2)
    : [...word].map((_letter, at) => [word.slice(0, at), word.slice(at)]).slice(3, -2);
  return splits
    .flatMap(phrase => allOf(index, phrase, WORTH.respaced) ?? [])
    .map(source => onlyWhere(source, isSideBySide));
}

/** A name must keep a phrase together: "desk chair" is not in "Chair Mat, Desk Size". */
function asSynonym(index: CatalogIndex, phrase: string[]) {
  const source = allOf(index, phrase, WORTH.synonym);
  const isTogether = (places: number) => countBits(places) < 2 || isSideBySide(places);
  return source ? [phrase.length > 1 ? onlyWhere(source, isTogether) : source] : [];
}

function unfinished(index: CatalogIndex, word: string, isLast: boolean) {
  const longer = index.words.startingWith(word);
  const uses = usesOf(index, word);
  const isUnfinished = uses === 0 || (isLast && uses < index.words.count(longer) * FINISHED_SHARE);
  return isUnfinished && hasLetter(word) ? [wordSource(index, longer, WORTH.unfinished)] : [];
}

function asCode(index: CatalogIndex, code: string, isLast: boolean) {
  if (code.length < 3 || !hasDigit(code)) {
    return [];
  }
  const mayContinue = hasLetter(code) && (isLast || !index.codes.has(code));
  return [
    codeSource(index, 'exactly', code, 1),
    ...(mayContinue ? [codeSource(index, 'startingWith', code, WORTH.unfinished)] : []),
  ];
}

/** Every reading of the words. A word in `corrected` counts most in just the form that was chosen. */
export function readingsOf(index: CatalogIndex, words: string[], corrected: string[] = []) {
  const readings: Reading[] = [];
  words.forEach((word, from) => {
    for (let to = from + 1; to <= Math.min(from + MAX_SPAN, words.length); to++) {
      const span = words.slice(from, to);
      const joined = span.join('');
      const isLast = to === words.length;
      const sources =
        span.length === 1
          ? [
              anyForm(index, word, 1, corrected.includes(word) ? WORTH.otherForm : 1),
              ...takenApart(index, word),
              ...unfinished(index, word, isLast),
            ]
          : hasLetter(joined)
            ? [anyForm(index, joined, WORTH.respaced)]
            : [];
      sources.push(
        ...synonymsOf(span).flatMap(phrase => asSynonym(index, phrase)),
        // Without its point, 2.5 would be 25.
        ...(joined.includes('.') ? [] : asCode(index, joined, isLast)),
      );
      readings.push(...sources.map(each => ({from, to, each})));
    }
  });
  return readings;
}
