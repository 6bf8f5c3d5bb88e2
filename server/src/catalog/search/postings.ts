import type {CatalogIndex} from './catalog-index';
import {CODE, fieldsOf, IN, placeBitOf, weightsAt} from './tags';
import type {TermRange} from './term-table';
import {formsOf} from './words';

/** Products that match, and for each what the match weighs and where its name has it, one bit a place. */
export interface Postings {
  docs: Int32Array;
  weightAt: (at: number) => number;
  placesAt: (at: number) => number;
}

export function wordPostings({words}: CatalogIndex, range: TermRange, worth: number): Postings {
  const weights = weightsAt(worth);
  const {docs, tags} = words.entries(range);
  return {
    docs,
    weightAt: at => weights[fieldsOf(tags[at]!)]!,
    placesAt: at => placeBitOf(tags[at]!),
  };
}

export const codePostings = (
  {codes}: CatalogIndex,
  how: 'exactly' | 'startingWith',
  code: string,
  worth: number,
) =>
  codes.entries(how, code).map(({docs, tags}): Postings => ({
    docs,
    weightAt: at => weightsAt(worth)[tags[at] === CODE.mentioned ? IN.aside : IN.name | IN.head]!,
    placesAt: () => 0,
  }));

export const anyForm = (index: CatalogIndex, word: string, worth: number, otherForms = worth) =>
  formsOf(word).map(form =>
    wordPostings(index, index.words.exactly(form), form === word ? worth : otherForms),
  );

export const usesOf = ({words}: CatalogIndex, word: string) =>
  formsOf(word).reduce((sum, form) => sum + words.count(words.exactly(form)), 0);

type Hits = Map<number, {weight: number; places: number}>;

/** The products that have every word of a phrase at places that fit, each worth its weakest word. */
export function phrasePostings(
  index: CatalogIndex,
  phrase: string[],
  worth: number,
  fits: (places: number) => boolean,
): Postings {
  const rarestFirst = phrase
    .map(word => ({word, uses: usesOf(index, word)}))
    .sort((a, b) => a.uses - b.uses);
  let hits: Hits | undefined;
  for (const {word} of rarestFirst) {
    const [earlier, kept] = [hits, new Map() as Hits];
    for (const {docs, weightAt, placesAt} of earlier?.size === 0
      ? []
      : anyForm(index, word, worth)) {
      docs.forEach((doc, at) => {
        const hit = earlier ? earlier.get(doc) : {weight: Infinity, places: 0};
        if (hit && weightAt(at) > (kept.get(doc)?.weight ?? 0)) {
          kept.set(doc, {
            weight: Math.min(weightAt(at), hit.weight),
            places: placesAt(at) | hit.places,
          });
        }
      });
    }
    hits = kept;
  }
  const fitting = [...(hits ?? [])].filter(([, {places}]) => fits(places));
  return {
    docs: Int32Array.from(fitting, ([doc]) => doc),
    weightAt: at => fitting[at]![1].weight,
    placesAt: at => fitting[at]![1].places,
  };
}
