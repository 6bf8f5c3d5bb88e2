/**
 * An array that one search after another reuses, in place of allocating megabytes for each. It holds
 * what the last one left, and its holder must be done with it before the next `await`.
 */
export function scratch() {
  let values = new Int32Array(0);
  return (length: number) => (values = values.length === length ? values : new Int32Array(length));
}
