/**
 * An array that one search after another reuses, zeroed, in place of allocating megabytes for each.
 * Its holder must be done with it before the next `await`.
 */
export function scratch<Values extends Int32Array | Float32Array | Uint8Array>(
  Kind: new (length: number) => Values,
) {
  let values = new Kind(0);
  return (length: number) => {
    if (values.length === length) {
      values.fill(0);
    } else {
      values = new Kind(length);
    }
    return values;
  };
}
