import type {Page} from '@supply/contract/fields';

/** Spread into `useInfiniteQuery` for any list route. */
export const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};
