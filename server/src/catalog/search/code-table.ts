import {type TermTable, TermTableBuilder} from './term-table';

const CODES_PER_SEGMENT = 25_000;

/** Nearly every code is unique, so they are packed a segment at a time and never all held as strings. */
export class CodeTable {
  private readonly segments: TermTable[] = [];
  private open = new TermTableBuilder(Math.max);
  private latestDoc = 0;

  add(code: string, doc: number, tag: number) {
    if (doc > this.latestDoc && this.open.size >= CODES_PER_SEGMENT) {
      this.pack(doc);
    }
    this.latestDoc = doc;
    this.open.add(code, doc, tag);
  }

  /** Makes what has been added searchable. */
  pack(nextDoc = this.latestDoc + 1) {
    this.segments.push(this.open.finish());
    this.open = new TermTableBuilder(Math.max, nextDoc);
  }

  entries(how: 'exactly' | 'startingWith', code: string) {
    return this.segments.map(segment => segment.entries(segment[how](code)));
  }

  each(how: 'exactly' | 'startingWith', code: string, visit: (doc: number, tag: number) => void) {
    this.segments.forEach(segment => segment.each(segment[how](code), visit));
  }

  has(code: string) {
    return this.segments.some(segment => segment.count(segment.exactly(code)) > 0);
  }
}
