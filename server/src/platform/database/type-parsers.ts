const INT8 = 20;
const DATE = 1082;
const NUMERIC = 1700;

/** By type id, so that both engines give numbers for sums and `YYYY-MM-DD` for dates. */
export const TYPE_PARSERS: Record<number, (value: string) => unknown> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: String,
};
