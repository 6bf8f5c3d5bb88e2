import type {Scores} from './scores';

interface Ranked {
  doc: number;
  rank: number;
}

/** The `count` matches that follow `after`, by falling rank and then by SKU. Without `rankOf`, the score ranks. */
export function nextBest(
  {docs, of: scores}: Scores,
  count: number,
  rankOf?: (doc: number) => number,
  after: Ranked = {doc: -1, rank: Infinity},
) {
  const best: Ranked[] = [];
  let last: Ranked = {doc: -1, rank: -Infinity};
  for (let at = 0; at < docs.length; at++) {
    const doc = docs[at]!;
    const rank = rankOf ? rankOf(doc) : scores[doc]!;
    const beatsLast = rank > last.rank || (rank === last.rank && doc < last.doc);
    if (
      beatsLast &&
      scores[doc] !== 0 &&
      (rank < after.rank || (rank === after.rank && doc > after.doc))
    ) {
      insert(best, {doc, rank}, count);
      last = best[count - 1] ?? last;
    }
  }
  return best;
}

function insert(best: Ranked[], entry: Ranked, count: number) {
  const at = best.findIndex(
    ({doc, rank}) => rank < entry.rank || (rank === entry.rank && doc > entry.doc),
  );
  best.splice(at < 0 ? best.length : at, 0, entry);
  best.length = Math.min(best.length, count);
}
