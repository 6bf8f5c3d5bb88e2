export const MAX_QTY = 999;
export const MAX_CART_LINES = 200;
export const MAX_EDITS_PER_SYNC = 250;
export const MAX_PAGE_SIZE = 100;
export const MAX_PO_LENGTH = 30;
export const MAX_REASON_LENGTH = 200;
export const MAX_SKU_LENGTH = 64;
export const MAX_QUERY_LENGTH = 200;
/** Keeps a full cart's total a safe integer. */
export const MAX_PRICE_CENTS = 1_000_000_000;
export const RECENT_ORDER_DAYS = 90;
