/** A phone has no address bar to keep a link in. */
export function forgetOpeningLink() {}
