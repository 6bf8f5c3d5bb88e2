import type {Context} from '../platform/context';
import {ApiError} from '../platform/errors';

export interface Limits {
  rows: number;
  bytes: number;
}

const MEGABYTE = 1_000_000;
const EMBEDDED: Limits = {rows: 200_000, bytes: 150 * MEGABYTE};
const POSTGRES: Limits = {rows: 1_000_000, bytes: 600 * MEGABYTE};

export const limitsOf = (ctx: Context) => (ctx.embedded ? EMBEDDED : POSTGRES);

export function tooLarge(limits: Limits) {
  const most = `${limits.rows.toLocaleString('en-US')} rows and ${limits.bytes / MEGABYTE} MB`;
  const cure = limits === EMBEDDED ? 'Split it, or run on PostgreSQL (DATABASE_URL).' : 'Split it.';
  return new ApiError(413, 'file_too_large', `A file may have up to ${most}. ${cure}`);
}
