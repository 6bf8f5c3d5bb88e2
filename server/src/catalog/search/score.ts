import {countBits} from './bits';
import type {CatalogIndex} from './catalog-index';
import type {Reading} from './readings';
import type {Scores} from './scores';
import {scratch} from './scratch';
import {WEIGHT_UNIT} from './tags';

const SIDE_BY_SIDE_BONUS = 0.3;
const ACCESSORY_FACTOR = 0.55;
const PENALTY_PER_NAME_WORD = 0.06;

const slotsFor = scratch({zeroed: true});
const docsFor = scratch({zeroed: false});
const totalsFor = scratch({zeroed: false});
const bestFor = scratch({zeroed: false});
const placesFor = scratch({zeroed: false});
const matchedFor = scratch({zeroed: false});

/**
 * For each product that has any of the words, side by side in the arrays: the words that it has, one
 * bit each, what they weigh and where its name has them.
 */
export function tally({skus: {length}}: CatalogIndex, wordCount: number, readings: Reading[]) {
  /** For each product, its place in the other arrays, from 1. */
  const slots = slotsFor(length);
  const [docs, totals, best] = [docsFor(length), totalsFor(length), bestFor(length)];
  const [places, matched] = [placesFor(length), matchedFor(length)];
  const hits = new Int32Array(wordCount);
  let count = 0;
  for (let word = 0; word < wordCount; word++) {
    const bit = 1 << word;
    for (const {each} of readings.filter(({from, to}) => from <= word && word < to)) {
      each((doc, weight, placeBits) => {
        let at = slots[doc]! - 1;
        if (at < 0) {
          at = count;
          slots[doc] = ++count;
          docs[at] = doc;
          totals[at] = places[at] = matched[at] = 0;
        }
        const sofar = matched[at]! & bit ? best[at]! : 0;
        if (weight > sofar) {
          totals[at]! += weight - sofar;
          best[at] = weight;
          matched[at]! |= bit;
          hits[word]! += sofar === 0 ? 1 : 0;
        }
        places[at]! |= placeBits;
      });
    }
  }
  return {docs, totals, places, matched: matched.subarray(0, count), hits};
}

export type Tally = ReturnType<typeof tally>;

/**
 * Adds to `scores` the products that have just `wordsNeeded` of the words, among them all in `required`.
 * A score depends on the product and the query alone, so that an import cannot reorder the pages of a
 * search in progress.
 */
export function score(
  index: CatalogIndex,
  {docs, totals, places, matched, hits}: Tally,
  {wordsNeeded, required = 0}: {wordsNeeded: number; required?: number},
  scores: Scores,
) {
  for (let slot = 0; slot < matched.length; slot++) {
    const words = matched[slot]!;
    const doc = docs[slot]!;
    if (
      countBits(words) !== wordsNeeded ||
      (words & required) !== required ||
      index.discontinued.has(doc)
    ) {
      continue;
    }
    const at = places[slot]!;
    const accessories = index.accessoryPlaces[doc]!;
    const isAccessory = at !== 0 && (accessories & at) === 0 && accessories > (at & -at);
    const sideBySide = Math.min(countBits(at & (at >> 1)), hits.length - 1);
    scores.list(doc);
    scores.of[doc] =
      (((totals[slot]! / WEIGHT_UNIT + sideBySide * SIDE_BY_SIDE_BONUS) / hits.length) *
        (isAccessory ? ACCESSORY_FACTOR : 1)) /
      (1 + index.nameLengths[doc]! * PENALTY_PER_NAME_WORD);
  }
  return scores;
}
