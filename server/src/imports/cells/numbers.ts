import {MAX_PRICE_CENTS} from '@supply/contract/limits';
import {PPM} from '@supply/contract/money';
import {type Column, type Notation, reject} from './column';

type Mark = NonNullable<Notation['decimalMark']>;

const MARKS = ['.', ','] as const;
const WRITTEN_WITH: Record<Mark, RegExp> = {
  '.': /^[-+]?(?=\.?\d)(\d*|[1-9]\d{0,2}([,'’\s]\d{3})+)(\.\d*)?$/,
  ',': /^[-+]?(?=,?\d)(\d*|[1-9]\d{0,2}([.'’\s]\d{3})+)(,\d*)?$/,
};

const DOLLAR_SIGN = /^(US ?\$|USD|\$)\s*|\s*(USD|\$)$/i;
const PERCENT_SIGN = /\s*%$/;

const marksThatFit = (digits: string) => MARKS.filter(mark => WRITTEN_WITH[mark].test(digits));

const valueWith = (mark: Mark, digits: string) =>
  Number(digits.replace(mark === '.' ? /[^-\d.]/g : /[^-\d,]/g, '').replace(',', '.'));

/** The decimal mark that a cell proves: `12,50` and `1,234.5` prove one, `1,234` and `12` do not. */
export function decimalMarkIn(cell: string) {
  const [mark, other] = marksThatFit(
    cell.trim().replace(DOLLAR_SIGN, '').replace(PERCENT_SIGN, ''),
  );
  return other ? undefined : mark;
}

const EXPONENT_FORM = /^-?\d(?:[.,](\d+))?E([-+]\d+)$/i;

/** Spreadsheets round what they show as 1.23E+05, so the digits must reach the `decimals` that matter. */
function withoutExponent(cell: string, decimals: number) {
  const [, fraction = '', exponent] = EXPONENT_FORM.exec(cell) ?? [];
  if (exponent && fraction.length - Number(exponent) < decimals) {
    reject('may have lost digits to its exponent. Write the number in full.');
  }
  return exponent ? Number(cell.replace(',', '.')) : undefined;
}

/** `isPlausible` may settle a number like `1,234` in a file that shows no decimal mark. */
function readNumber(
  cell: string,
  {decimalMark}: Notation,
  isPlausible: (value: number) => boolean,
) {
  const digits = cell.replace(/^−/, '-');
  const marks = marksThatFit(digits);
  const [value, other] = new Set(marks.map(mark => valueWith(mark, digits)));
  if (value === undefined) {
    return reject('is not a number. Write it in digits.');
  }
  if (other === undefined || decimalMark) {
    return other !== undefined && decimalMark === ',' ? other : value;
  }
  if (isPlausible(value) === isPlausible(other)) {
    reject(
      `could mean ${value} or ${other}. Leave out the thousands separator, and write one or two decimals or none.`,
    );
  }
  return isPlausible(value) ? value : other;
}

function within(value: number, min: number, max: number) {
  return value >= min && value <= max
    ? value
    : reject(`is out of range. Write a number from ${min} to ${max.toLocaleString('en-US')}.`);
}

/** Forgives only the noise of binary arithmetic, as in 19.989999999999998. */
function inUnits(value: number, perWhole: number, complaint: string) {
  const units = Math.round(value * perWhole);
  return Math.abs(units - value * perWhole) <= Math.max(units, 1) * 1e-14
    ? units
    : reject(complaint);
}

const dollars = (maxCents: number): Column => ({
  sqlType: 'bigint',
  isNumber: true,
  read(cell, notation) {
    // Accounting formats show zero as "$ -".
    const digits = cell.replace(/^\$\s*-$/, '0').replace(DOLLAR_SIGN, '');
    const value = within(
      withoutExponent(digits, 2) ?? readNumber(digits, notation, () => true),
      0,
      maxCents / 100,
    );
    return inUnits(value, 100, 'has a fraction of a cent. Round it to two decimals.');
  },
});

export const price = dollars(MAX_PRICE_CENTS);
export const money = dollars(1e12);

export const count: Column = {
  sqlType: 'int',
  isNumber: true,
  read: (cell, notation) =>
    inUnits(
      within(withoutExponent(cell, 0) ?? readNumber(cell, notation, Number.isInteger), 0, 1e9),
      1,
      'has a fraction. Write a whole number.',
    ),
};

/** No sales tax is this low, while a spreadsheet's 6% is 0.06 underneath. */
const LOWEST_BARE_PERCENT = 0.2;

export const percentAsPpm: Column = {
  sqlType: 'int',
  isNumber: true,
  read(cell, notation) {
    const digits = cell.replace(PERCENT_SIGN, '');
    const percent =
      withoutExponent(digits, 0) ?? readNumber(digits, notation, value => value <= 100);
    if (percent > 0 && percent < LOWEST_BARE_PERCENT && digits === cell) {
      reject('could be a fraction or a percentage. Write it with a % sign, such as 6.25%.');
    }
    return inUnits(within(percent, 0, 100), PPM / 100, 'is too exact. Use up to four decimals.');
  },
};

export const degrees = (max: number): Column => ({
  sqlType: 'float8',
  isNumber: true,
  read: (cell, notation) =>
    within(
      withoutExponent(cell, 3) ?? readNumber(cell, notation, value => Math.abs(value) <= max),
      -max,
      max,
    ),
});
