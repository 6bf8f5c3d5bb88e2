import type * as Phone from './lock';

/** Keeps two tabs from doing the same work at once. Browsers offer locks only over HTTPS and on loopback. */
export const withLock: typeof Phone.withLock = async (name, work) =>
  await (isSecureContext ? navigator.locks.request(name, work) : work());
