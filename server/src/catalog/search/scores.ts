/**
 * A score for each product, with a list of those that have one, so that a search's work grows with its
 * matches and not with the catalog. One search after another reuses it: be done before the next `await`.
 */
export class Scores {
  /** By product; 0 is no match. */
  of = new Float32Array(0);
  private listed = new Int32Array(0);
  count = 0;

  reset(productCount: number) {
    if (this.of.length !== productCount) {
      this.of = new Float32Array(productCount);
      this.listed = new Int32Array(productCount);
    } else {
      this.of.fill(0);
    }
    this.count = 0;
    return this;
  }

  add(doc: number, amount: number) {
    if (this.of[doc] === 0) {
      this.listed[this.count++] = doc;
    }
    this.of[doc]! += amount;
  }

  /** Gives each listed product a new score, and drops those that get 0. */
  revise(scoreOf: (doc: number) => number) {
    const {docs} = this;
    this.count = 0;
    for (let at = 0; at < docs.length; at++) {
      const doc = docs[at]!;
      this.of[doc] = 0;
      const revised = scoreOf(doc);
      if (revised > 0) {
        this.add(doc, revised);
      }
    }
    return this;
  }

  /** In no order. A filter may since have set some of their scores to 0. */
  get docs() {
    return this.listed.subarray(0, this.count);
  }
}
