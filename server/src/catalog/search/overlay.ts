/** What a map takes for an entry. */
const ENTRY_BYTES = 40;

/** Some of the products, such as those sold out, and perhaps a number for each, such as a price. */
export class Overlay {
  /** A search asks about thousands of products that are mostly absent, which a map is slow to say. */
  private readonly bits: Uint8Array;
  private readonly values = new Map<number, number>();

  highest = 0;

  constructor(productCount: number) {
    this.bits = new Uint8Array((productCount >> 3) + 1);
  }

  add(doc: number, value?: number) {
    this.bits[doc >> 3]! |= 1 << (doc & 7);
    if (value !== undefined) {
      this.values.set(doc, value);
      this.highest = Math.max(this.highest, value);
    }
  }

  has(doc: number) {
    return (this.bits[doc >> 3]! & (1 << (doc & 7))) !== 0;
  }

  get(doc: number) {
    return this.has(doc) ? this.values.get(doc) : undefined;
  }

  get bytes() {
    return this.bits.length + this.values.size * ENTRY_BYTES;
  }
}
