import {countBits} from './bits';
import type {CatalogIndex} from './catalog-index';
import type {Reading} from './readings';
import {scratch} from './scratch';
import {WEIGHT_UNIT} from './tags';

const SIDE_BY_SIDE_BONUS = 0.3;
const ACCESSORY_FACTOR = 0.55;
const PENALTY_PER_NAME_WORD = 0.06;

const totalsFor = scratch(Int32Array);
const bestFor = scratch(Int32Array);
const placesFor = scratch(Int32Array);
const matchedFor = scratch(Int32Array);

/** For each product: the words that it has, one bit each, what they weigh and where its name has them. */
export function tally({skus: {length}}: CatalogIndex, wordCount: number, readings: Reading[]) {
  const [totals, best] = [totalsFor(length), bestFor(length)];
  const [places, matched] = [placesFor(length), matchedFor(length)];
  const hits = new Array<number>(wordCount).fill(0);
  for (let word = 0; word < wordCount; word++) {
    const bit = 1 << word;
    for (const {each} of readings.filter(({from, to}) => from <= word && word < to)) {
      each((doc, weight, placeBits) => {
        const sofar = matched[doc]! & bit ? best[doc]! : 0;
        if (weight > sofar) {
          totals[doc]! += weight - sofar;
          best[doc] = weight;
          matched[doc]! |= bit;
          hits[word]! += sofar === 0 ? 1 : 0;
        }
        places[doc]! |= placeBits;
      });
    }
  }
  return {totals, places, matched, hits};
}

export type Tally = ReturnType<typeof tally>;

/**
 * Scores the products whose matched words `qualify` into `scores`. A score depends on the
 * product and the query alone, so that an import cannot reorder the pages of a search in progress.
 */
export function score(
  index: CatalogIndex,
  {totals, places, matched, hits}: Tally,
  qualifies: (matchedWords: number) => boolean,
  scores: Float32Array,
) {
  let count = 0;
  for (let doc = 0; doc < totals.length; doc++) {
    if (matched[doc] === 0 || !qualifies(matched[doc]!) || index.discontinued.has(doc)) {
      continue;
    }
    const at = places[doc]!;
    const accessories = index.accessoryPlaces[doc]!;
    const isAccessory = at !== 0 && (accessories & at) === 0 && accessories > (at & -at);
    const sideBySide = Math.min(countBits(at & (at >> 1)), hits.length - 1);
    scores[doc] =
      (((totals[doc]! / WEIGHT_UNIT + sideBySide * SIDE_BY_SIDE_BONUS) / hits.length) *
        (isAccessory ? ACCESSORY_FACTOR : 1)) /
      (1 + index.nameLengths[doc]! * PENALTY_PER_NAME_WORD);
    count++;
  }
  return {scores, count};
}
