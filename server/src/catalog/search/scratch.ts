/**
 * An array that one search after another reuses, in place of allocating megabytes for each. Its holder
 * must be done with it before the next `await`.
 */
export function scratch({zeroed}: {zeroed: boolean}) {
  let values = new Int32Array(0);
  return (length: number) => {
    if (values.length !== length) {
      values = new Int32Array(length);
    } else if (zeroed) {
      values.fill(0);
    }
    return values;
  };
}
