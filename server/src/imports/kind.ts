import type {RawBuilder} from 'kysely';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/db';
import {type Column, isRequired, optional} from './cells/column';
import {yesNo} from './cells/words';

/** In a kind's SQL a staged row is `s`, and the stored row with its key is `t`. */
export type Sql = RawBuilder<unknown>;

export type Row = Record<string, unknown>;

/** The file's rows, in the temporary table `staged`. */
export interface Staged {
  db: Db;
  has: (column: string) => boolean;
  /** Whether the file has every required column. */
  isComplete: boolean;
}

/** A table that staged rows are written to. */
export interface Target {
  table: string;
  key: Record<string, Sql>;
  /**
   * For each table column: the file column that it copies, or SQL and the file columns that it draws
   * on. It changes only if the file has one of them.
   */
  values: Record<string, string | {sql: Sql; from: string[]}>;
  /** Orders lock these rows too, in the order of their key. */
  isLockedByOrders?: boolean;
}

/** Runs on the rows that are not being removed. */
export interface Check {
  /** The check is skipped in a file without this column. */
  column: string;
  isBad: (staged: Staged) => Sql | Promise<Sql>;
  /** Follows the quoted cell: the cause, then the cure. */
  message: string;
}

export interface Kind {
  columns: Record<string, Column>;
  key: string[];
  /** Columns that tell rows apart in place of the key, whose spelling then does not matter. */
  identity?: string[];
  /** The first holds the row itself. */
  targets: [Target, ...Target[]];
  /** `remove` deletes the row, or sets these values where other rows may still refer to it. */
  removal: 'delete' | Record<string, boolean | number>;
  /** A flag that a complete row clears, bringing back what was removed. */
  returnsByClearing?: string;
  /** The file coins keys, so a new one that only looks like a stored one is a mistake. */
  coinsKeys?: boolean;
  checks?: Check[];
  /** More staged columns, which `derive` or `prepare` fills. */
  derivedColumns?: Record<string, Column['sqlType']>;
  derive?: (row: Row) => Row;
  /** Completes the staged rows from what is stored. */
  prepare?: (staged: Staged) => Promise<unknown>;
  /** Rows of the first target that the file replaces by leaving them out. */
  replaces?: Sql;
  before?: (tx: Context) => Promise<unknown>;
  /** `changed` is the staged rows that changed the first target, with their `outcome` and `columns`. */
  after?: (tx: Context, changed: Sql) => Promise<unknown>;
}

/** `remove` is first, because a row that it marks needs only its key. */
export const columnsOf = (kind: Kind): Record<string, Column> => ({
  remove: optional(yesNo, false),
  ...kind.columns,
});

export const requiredLeftOut = (kind: Kind, has: Staged['has']) =>
  Object.entries(kind.columns)
    .filter(([name, column]) => isRequired(column) && !has(name))
    .map(([name]) => name);
