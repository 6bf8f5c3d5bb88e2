/** Each halves to a figure of at most three digits. */
const ROUND_STEPS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];
const LOWEST_TOP_CENTS = 1000;
const UNITS = ['', 'K', 'M', 'B', 'T'];

/** The round amount at the top of an axis that must hold `cents`. */
export function axisTop(cents: number) {
  const needed = Math.max(cents, LOWEST_TOP_CENTS);
  const magnitude = 10 ** Math.floor(Math.log10(needed));
  const tops = ROUND_STEPS.map(step => Math.round(step * magnitude));
  return tops.find(top => top >= needed) ?? needed;
}

/** "$1.5K". Hermes on iOS has no compact notation in `Intl.NumberFormat`. */
export function axisLabel(cents: number) {
  const dollars = cents / 100;
  const thousands = Math.min(Math.floor(Math.log10(Math.max(dollars, 1)) / 3), UNITS.length - 1);
  return `$${Number((dollars / 1000 ** thousands).toPrecision(3))}${UNITS[thousands]}`;
}
