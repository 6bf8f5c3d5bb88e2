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

  /** Call it before giving a product a score. */
  list(doc: number) {
    if (this.of[doc] === 0) {
      this.listed[this.count++] = doc;
    }
  }

  add(doc: number, amount: number) {
    this.list(doc);
    this.of[doc]! += amount;
  }

  /** In no order. A filter may since have set some of their scores to 0. */
  get docs() {
    return this.listed.subarray(0, this.count);
  }
}
