import type * as Phone from './lock';

/** Keeps two tabs from doing the same work at once. */
export const withLock: typeof Phone.withLock = async (name, work) =>
  await navigator.locks.request(name, work);
