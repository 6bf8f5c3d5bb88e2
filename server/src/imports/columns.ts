import {z} from 'zod';
import {day, email, text} from '@supply/contract/fields';
import {MAX_PRICE_CENTS} from '@supply/contract/limits';

export interface Column {
  sqlType: 'text' | 'text[]' | 'bigint' | 'float8' | 'boolean' | 'date' | 'jsonb';
  /** Reads a cell that is not blank. */
  cell: z.ZodType<unknown, string>;
  /** Present on optional columns: the value of a blank cell. */
  blank?: unknown;
}

export const optional = (column: Column, blank: unknown = null): Column => ({...column, blank});

export const textOf = (cell: Column['cell']): Column => ({sqlType: 'text', cell});
export const words = (max = 200) => textOf(text(max));
export const emailAddress = textOf(email);
export const date: Column = {sqlType: 'date', cell: day};
export const yesNo: Column = {sqlType: 'boolean', cell: z.stringbool('Write yes or no.')};

export const oneOf = (choices: readonly string[]) =>
  textOf(
    z
      .string()
      .toLowerCase()
      .pipe(z.enum(choices, `Write one of: ${choices.join(', ')}.`)),
  );

export const listOf = (item: z.ZodType<string, string>): Column => ({
  sqlType: 'text[]',
  cell: z
    .string()
    .transform(cell =>
      cell
        .split('|')
        .map(part => part.trim())
        .filter(Boolean),
    )
    .pipe(z.array(item)),
});

const decimal = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, 'Write a number.')
  .transform(Number);

/** A decimal stored as a whole number of `1 / scale` units. */
export const scaled = (scale: number, max: number): Column => ({
  sqlType: 'bigint',
  cell: decimal.transform(value => Math.round(value * scale)).pipe(z.number().min(0).max(max)),
});

export const price = scaled(100, MAX_PRICE_CENTS);
export const money = scaled(100, 1e14);
export const count: Column = {sqlType: 'bigint', cell: decimal.pipe(z.int().min(0).max(1e9))};
export const degrees = (max: number): Column => ({
  sqlType: 'float8',
  cell: decimal.pipe(z.number().min(-max).max(max)),
});

export const timeZone = textOf(
  z.string().refine(name => {
    try {
      return /^[A-Za-z]/.test(
        new Intl.DateTimeFormat('en', {timeZone: name}).resolvedOptions().timeZone,
      );
    } catch {
      return false;
    }
  }, 'Write a time zone such as America/Chicago.'),
);
