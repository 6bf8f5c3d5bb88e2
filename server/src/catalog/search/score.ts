import {countBits} from './bits';
import type {CatalogIndex} from './catalog-index';
import type {Postings} from './postings';
import type {Scores} from './scores';
import {scratch} from './scratch';
import {WEIGHT_UNIT} from './tags';

const SIDE_BY_SIDE_BONUS = 0.3;
const ACCESSORY_FACTOR = 0.55;
const PENALTY_PER_NAME_WORD = 0.06;

const [wordsFor, totalsFor, bestFor, placesFor] = [scratch(), scratch(), scratch(), scratch()];

/** For each product, the words that it has, one bit each. Weighing waits until few products are left. */
export function tally({skus}: CatalogIndex, readings: Postings[][]) {
  const wordsOf = wordsFor(skus.length).fill(0);
  readings.forEach((ofWord, word) => {
    for (const {docs} of ofWord) {
      for (let at = 0; at < docs.length; at++) {
        wordsOf[docs[at]!]! |= 1 << word;
      }
    }
  });
  return {readings, wordsOf};
}

type Tally = ReturnType<typeof tally>;

interface Wanted {
  wordsNeeded: number;
  /** Words that must be among them, one bit each. */
  required?: number;
}

/** Lists the wanted products in `scores`. Each word weighs what its best reading does. */
function weigh({readings, wordsOf}: Tally, {wordsNeeded, required = 0}: Wanted, scores: Scores) {
  const {length} = wordsOf;
  const [totals, best, places] = [totalsFor(length), bestFor(length), placesFor(length)];
  for (const ofWord of readings) {
    scores.docs.forEach(doc => (best[doc] = 0));
    for (const {docs, weightAt, placesAt} of ofWord) {
      for (let at = 0; at < docs.length; at++) {
        const doc = docs[at]!;
        const words = wordsOf[doc]!;
        if ((words & required) === required && countBits(words) === wordsNeeded) {
          if (scores.of[doc] === 0) {
            scores.add(doc, 1);
            totals[doc] = best[doc] = places[doc] = 0;
          }
          const gain = Math.max(weightAt(at) - best[doc]!, 0);
          best[doc]! += gain;
          totals[doc]! += gain;
          places[doc]! |= placesAt(at);
        }
      }
    }
  }
  return {totals, places};
}

/**
 * Fills `scores` with the products on sale that have just `wordsNeeded` of the words. A score depends on
 * the product and the query alone, so that an import cannot reorder the pages of a search in progress.
 */
export function score(index: CatalogIndex, tallied: Tally, wanted: Wanted, scores: Scores) {
  const {totals, places} = weigh(tallied, wanted, scores.reset(index.skus.length));
  const wordCount = tallied.readings.length;
  return scores.revise(doc => {
    const at = places[doc]!;
    const accessories = index.accessoryPlaces[doc]!;
    const isAccessory = at !== 0 && (accessories & at) === 0 && accessories > (at & -at);
    const sideBySide = Math.min(countBits(at & (at >> 1)), wordCount - 1);
    return index.discontinued.has(doc)
      ? 0
      : (((totals[doc]! / WEIGHT_UNIT + sideBySide * SIDE_BY_SIDE_BONUS) / wordCount) *
          (isAccessory ? ACCESSORY_FACTOR : 1)) /
          (1 + index.nameLengths[doc]! * PENALTY_PER_NAME_WORD);
  });
}
