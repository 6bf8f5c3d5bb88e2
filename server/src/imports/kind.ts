import type {RawBuilder} from 'kysely';
import type {Context} from '../platform/context';
import type {Column} from './columns';

/** SQL over the staged rows, which are named `s`. */
export type Sql = RawBuilder<unknown>;

/** A table that staged rows are written to. */
export interface Target {
  table: string;
  key: Record<string, Sql>;
  /** For each table column: the file column that it comes from, and SQL if it is not a plain copy. */
  values: Record<string, string | [fileColumn: string, value: Sql]>;
}

export interface Staged {
  from: Sql;
  has: (column: string) => boolean;
}

export interface Kind {
  columns: Record<string, Column>;
  key: string[];
  /** The first decides whether a row counts as added. */
  targets: [Target, ...Target[]];
  checks?: {column: string; isBad: (staged: Staged) => Sql; message: string}[];
  /** Adds values that are worked out from a row's cells, under `derivedColumns`. */
  derive?: (row: Record<string, unknown>) => Record<string, unknown>;
  derivedColumns?: Record<string, Column['sqlType']>;
  before?: (tx: Context, staged: Staged) => Promise<unknown>;
  after?: (tx: Context, staged: Staged) => Promise<unknown>;
}
