import type {YieldTier} from '@supply/contract/supplies';

/** Yields closer than this are one size: makers round differently, and compatibles add a little. */
const NEXT_SIZE_FROM = 1.2;

/** The smallest yield of each size, rising. */
export function sizesAmong(yields: (number | null)[]) {
  const sizes: number[] = [];
  for (const pages of yields.filter(each => each !== null).sort((a, b) => a - b)) {
    if (pages >= (sizes.at(-1) ?? 0) * NEXT_SIZE_FROM) {
      sizes.push(pages);
    }
  }
  return sizes;
}

/** The smallest size is standard. Of three or more, the largest is extra high. */
export function tierOf(pages: number | null, sizes: number[]): YieldTier | null {
  if (pages === null) {
    return null;
  }
  const size = sizes.findIndex(smallest => pages < smallest * NEXT_SIZE_FROM);
  const isLargest = size < 0 || size === sizes.length - 1;
  if (size === 0 || sizes.length === 1) {
    return 'standard';
  }
  return isLargest && sizes.length > 2 ? 'extra_high' : 'high';
}
