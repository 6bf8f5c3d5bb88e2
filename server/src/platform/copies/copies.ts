import {LRUCache} from 'lru-cache';

interface Copy<Value> {
  version: number;
  value: Promise<Value>;
}

interface Room<Value> {
  maxSize: number;
  sizeOf: (value: Value) => number;
}

/** Copies of parts of the database. Callers share one load, and the least recently used copy goes first. */
export class Copies<Value> {
  private readonly copies;

  constructor(private readonly room: Room<Value> = {maxSize: 1, sizeOf: () => 1}) {
    this.copies = new LRUCache<string, Copy<Value>>({maxSize: room.maxSize});
  }

  /** A load starts after its version was read, so it holds that version or a later one. */
  atLeast(part: string, version: number, load: () => Promise<Value>) {
    const held = this.copies.get(part);
    if (held && held.version >= version) {
      return held.value;
    }
    const copy = {version, value: load()};
    const isLatest = () => this.copies.peek(part) === copy;
    this.copies.set(part, copy, {size: 1});
    copy.value.then(
      // The cache takes a new size only with a new entry.
      value => isLatest() && this.copies.set(part, {...copy}, {size: this.sizeOf(value)}),
      () => isLatest() && this.copies.delete(part),
    );
    return copy.value;
  }

  /** One that is too large for the cache pushes out all the others, rather than loading at each use. */
  private sizeOf(value: Value) {
    return Math.min(this.room.sizeOf(value), this.room.maxSize);
  }
}
