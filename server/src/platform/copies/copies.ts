interface Copy<Value> {
  version: number;
  value: Promise<Value>;
  /** Roughly how many rows it holds. */
  size: number;
}

/** About 24 MB of overlays. */
const MAX_ROWS = 600_000;
const MIN_SIZE = 100;

/** Copies of parts of the database. Callers share one load, and the least recently used copy goes first. */
export class Copies<Value> {
  private readonly copies = new Map<string, Copy<Value>>();

  constructor(private readonly sizeOf: (value: Value) => number = () => 0) {}

  /** A load starts after its version was read, so it holds that version or a later one. */
  atLeast(part: string, version: number, load: () => Promise<Value>) {
    const held = this.copies.get(part);
    const copy = held && held.version >= version ? held : this.start(part, version, load);
    this.copies.delete(part);
    this.copies.set(part, copy);
    return copy.value;
  }

  private start(part: string, version: number, load: () => Promise<Value>) {
    const copy = {version, value: load(), size: MIN_SIZE};
    copy.value.then(
      value => {
        copy.size += this.sizeOf(value);
        this.trim();
      },
      () => this.copies.get(part) === copy && this.copies.delete(part),
    );
    return copy;
  }

  private trim() {
    let excess = [...this.copies.values()].reduce((sum, {size}) => sum + size, -MAX_ROWS);
    for (const [part, {size}] of this.copies) {
      if (excess > 0) {
        this.copies.delete(part);
        excess -= size;
      }
    }
  }
}
