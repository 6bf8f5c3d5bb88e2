import type {z} from 'zod';
import type {DateOrder} from '@supply/contract/imports';

/** How this file writes what can be written in two ways. Absent where nothing tells. */
export interface Notation {
  decimalMark?: '.' | ',';
  dates?: DateOrder;
}

export interface Column {
  sqlType: 'text' | 'text[]' | 'int' | 'bigint' | 'float8' | 'boolean' | 'date' | 'jsonb' | 'uuid';
  /** Reads a cell that is not blank, or throws a `BadCell`. */
  read: (cell: string, notation: Notation) => unknown;
  /** Present on optional columns: the value of a blank cell. */
  blank?: unknown;
  /** Its cells show which decimal mark the file uses. */
  isNumber?: boolean;
  /** A bad cell is not quoted back, because the refusal may be logged. */
  isSecret?: boolean;
}

/** Its message follows the quoted cell: the cause, then the cure. */
export class BadCell extends Error {}

export function reject(message: string): never {
  throw new BadCell(message);
}

/** Holds a cell to a rule that the API has too. */
export function obey<T>(rule: z.ZodType<T, string>, cell: string) {
  const {success, data, error} = rule.safeParse(cell);
  return success ? data : reject(`is not valid. ${error.issues[0]?.message}`);
}

export const isRequired = (column: Column) => column.blank === undefined;

export const optional = (column: Column, blank: unknown = null): Column => ({...column, blank});

export const textColumn = (read: Column['read']): Column => ({sqlType: 'text', read});

/** Values with `|` between them. */
export const listOf = (item: Column): Column => ({
  sqlType: 'text[]',
  blank: [],
  read: (cell, notation) => [
    ...new Set(
      cell
        .split('|')
        .map(part => part.trim())
        .filter(Boolean)
        .map(part => item.read(part, notation)),
    ),
  ],
});
