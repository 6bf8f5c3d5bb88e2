interface Ranked {
  doc: number;
  rank: number;
}

/** The `count` matches that follow `after`, by falling rank and then by SKU. */
export function nextBest(
  scores: Float32Array,
  rankOf: (doc: number) => number,
  count: number,
  after: Ranked = {doc: -1, rank: Infinity},
) {
  const best: Ranked[] = [];
  let floor = -Infinity;
  for (let doc = 0; doc < scores.length; doc++) {
    if (scores[doc] === 0) {
      continue;
    }
    const rank = rankOf(doc);
    if (rank > floor && (rank < after.rank || (rank === after.rank && doc > after.doc))) {
      const at = best.findIndex(other => other.rank < rank);
      best.splice(at < 0 ? best.length : at, 0, {doc, rank});
      best.length = Math.min(best.length, count);
      floor = best[count - 1]?.rank ?? floor;
    }
  }
  return best;
}
