import {TermTableBuilder} from '../catalog/search/term-table';

/** Finds the few items that are worth comparing with a query, by the terms that they are filed under. */
export function lookupOf<Item>(items: Item[], termsOf: (item: Item) => string[]) {
  const builder = new TermTableBuilder(Math.max);
  items.forEach((item, at) => termsOf(item).forEach(term => builder.add(term, at, 0)));
  const table = builder.finish();
  /** The items that have one of the terms, or a term with the given start, in their own order. */
  return (terms: string[], start?: string) => {
    const ranges = terms.map(term => table.exactly(term));
    const places = [...ranges, ...(start ? [table.startingWith(start)] : [])].flatMap(range => [
      ...table.entries(range).docs,
    ]);
    return [...new Set(places)].sort((a, b) => a - b).map(at => items[at]!);
  };
}
