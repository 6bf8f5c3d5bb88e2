import {z} from 'zod';
import type {Page} from '@supply/contract/fields';
import {invalid} from './errors';

export interface Paging {
  cursor?: string;
  limit: number;
}

const writeCursor = (position: unknown) =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function readCursor<Schema extends z.ZodType>(schema: Schema, cursor: string | undefined) {
  try {
    return cursor
      ? schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
      : undefined;
  } catch {
    throw invalid('cursor', 'This cursor is not valid. Start from the first page.');
  }
}

/** Cuts a page from `limit + 1` rows; the extra row shows that there is more. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {items, nextCursor: last === undefined ? null : writeCursor(positionOf(last))};
}

/** A page of a list that is already in memory. */
export function pageAt<Item>(all: Item[], {cursor, limit}: Paging) {
  const start = readCursor(z.int().min(0), cursor) ?? 0;
  return toPage(all.slice(start, start + limit + 1), limit, () => start + limit);
}
