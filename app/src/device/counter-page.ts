/** The store counter is a browser page, so on a phone there is none of this. */
export const IS_COUNTER_PAGE: boolean = false;

export const readCounterKey = (): string | null => null;

export function saveCounterKey(_key: string | null) {}

/** Browsers keep a page silent until it has been tapped, so call this once from a tap. */
export function chime() {}
