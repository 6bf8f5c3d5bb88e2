/** Typed arrays keep an index of millions of entries small and out of the garbage collector's way. */
class IntList {
  values;
  length = 0;

  constructor(private readonly Kind: Int32ArrayConstructor | Uint16ArrayConstructor = Int32Array) {
    this.values = new Kind(1024);
  }

  push(value: number) {
    if (this.length === this.values.length) {
      const grown = new this.Kind(this.length * 2);
      grown.set(this.values);
      this.values = grown;
    }
    this.values[this.length++] = value;
  }
}

/** Terms in alphabetical order, each with the products that have it and a tag saying how. */
export class TermTable {
  constructor(
    private readonly text: string,
    private readonly textStarts: Int32Array,
    private readonly starts: Int32Array,
    private readonly docs: Int32Array,
    private readonly tags: Uint16Array,
  ) {}

  get size() {
    return this.starts.length - 1;
  }

  termAt(id: number) {
    return this.text.slice(this.textStarts[id], this.textStarts[id + 1]);
  }

  private firstFrom(term: string) {
    let [low, high] = [0, this.size];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.termAt(middle) < term) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  exactly(term: string): TermRange {
    const from = this.firstFrom(term);
    return {from, to: from < this.size && this.termAt(from) === term ? from + 1 : from};
  }

  startingWith(prefix: string): TermRange {
    return {from: this.firstFrom(prefix), to: this.firstFrom(`${prefix}\uffff`)};
  }

  count({from, to}: TermRange) {
    return this.starts[to]! - this.starts[from]!;
  }

  entries({from, to}: TermRange) {
    const [start, end] = [this.starts[from], this.starts[to]];
    return {docs: this.docs.subarray(start, end), tags: this.tags.subarray(start, end)};
  }

  each(range: TermRange, visit: (doc: number, tag: number) => void) {
    const {docs, tags} = this.entries(range);
    docs.forEach((doc, at) => visit(doc, tags[at]!));
  }
}

export interface TermRange {
  from: number;
  to: number;
}

/** Takes products in order. A term that one product has twice is kept once, with its tags merged. */
export class TermTableBuilder {
  private readonly ids = new Map<string, number>();
  private readonly latest = new IntList();
  private readonly counts = new IntList();
  private readonly terms = new IntList();
  private readonly tags = new IntList(Uint16Array);
  /** Where the entries of each product start. */
  private readonly docStarts = new IntList();

  constructor(
    private readonly merge: (first: number, second: number) => number,
    private readonly firstDoc = 0,
  ) {}

  get size() {
    return this.ids.size;
  }

  add(term: string, doc: number, tag: number) {
    while (this.firstDoc + this.docStarts.length <= doc) {
      this.docStarts.push(this.terms.length);
    }
    let id = this.ids.get(term);
    if (id === undefined) {
      id = this.ids.size;
      this.ids.set(term, id);
      this.latest.push(-1);
      this.counts.push(0);
    }
    const latest = this.latest.values[id]!;
    if (latest >= this.docStarts.values[doc - this.firstDoc]!) {
      this.tags.values[latest] = this.merge(this.tags.values[latest]!, tag);
      return;
    }
    this.latest.values[id] = this.terms.length;
    this.counts.values[id]!++;
    this.terms.push(id);
    this.tags.push(tag);
  }

  finish() {
    const sorted = [...this.ids.keys()].sort();
    const textStarts = new Int32Array(sorted.length + 1);
    const starts = new Int32Array(sorted.length + 1);
    const nextFree = new Int32Array(sorted.length);
    sorted.forEach((term, place) => {
      const id = this.ids.get(term)!;
      nextFree[id] = starts[place]!;
      starts[place + 1] = starts[place]! + this.counts.values[id]!;
      textStarts[place + 1] = textStarts[place]! + term.length;
    });
    const docs = new Int32Array(this.terms.length);
    const tags = new Uint16Array(this.terms.length);
    for (let entry = 0, started = 0; entry < docs.length; entry++) {
      while (started < this.docStarts.length && this.docStarts.values[started]! <= entry) {
        started++;
      }
      const at = nextFree[this.terms.values[entry]!]!++;
      docs[at] = this.firstDoc + started - 1;
      tags[at] = this.tags.values[entry]!;
    }
    return new TermTable(sorted.join(''), textStarts, starts, docs, tags);
  }
}
