import {z} from 'zod';
import {errorBody, queryFlag} from './fields';
import {route} from './route';

/** In the order that they load. */
export const importKind = z.enum([
  'tax-rates',
  'products',
  'printers',
  'stores',
  'store-stock',
  'companies',
  'addresses',
  'users',
  'prices',
  'invoices',
]);
export type ImportKind = z.infer<typeof importKind>;

export const dateOrder = z.enum(['month-first', 'day-first']);
export type DateOrder = z.infer<typeof dateOrder>;

const importChange = z.object({
  row: z.int(),
  key: z.string(),
  outcome: z.enum(['added', 'changed', 'removed']),
  /** The columns whose value differs, for a changed row. */
  columns: z.array(z.string()),
});
export type ImportChange = z.infer<typeof importChange>;

const importSummary = z.object({
  kind: importKind,
  dryRun: z.boolean(),
  rows: z.int(),
  added: z.int(),
  changed: z.int(),
  removed: z.int(),
  unchanged: z.int(),
  ignoredColumns: z.array(z.string()),
  /** The first of the rows that would change, in a dry run. */
  changes: z.array(importChange).optional(),
});
export type ImportSummary = z.infer<typeof importSummary>;

/** Rows are numbered as a spreadsheet shows them. A fault of the whole file has no row or column. */
const importProblem = z.object({
  row: z.int().optional(),
  column: z.string().optional(),
  message: z.string(),
});
export type ImportProblem = z.infer<typeof importProblem>;

export const describeProblem = ({row, column, message}: ImportProblem) =>
  row ? `Row ${row}${column ? `, ${column}` : ''}: ${message}` : message;

export const importRefusal = errorBody.extend({problems: z.array(importProblem).optional()});

const importProgress = z.object({
  step: z.enum(['waiting', 'reading', 'checking', 'writing', 'tidying']),
  rowsRead: z.int(),
  rows: z.int(),
});
export type ImportProgress = z.infer<typeof importProgress>;

/** One line of the streamed reply, whose last line is a summary or a refusal. */
export const importEvent = z.union([
  z.object({progress: importProgress}),
  z.object({summary: importSummary}),
  z.object({refusal: importRefusal}),
]);
export type ImportEvent = z.infer<typeof importEvent>;

export const importFile = route({
  method: 'POST',
  path: '/operator/import/:kind',
  summary: 'Load a CSV file, sent as `text/csv`, whole or not at all',
  access: 'operator',
  params: z.object({kind: importKind}),
  // Strict, because a misspelt `dryRun` would load the file.
  query: z.strictObject({dryRun: queryFlag.default(false), dates: dateOrder.optional()}),
  reply: importSummary,
});

export const importFileWithProgress = route({
  ...importFile,
  path: '/operator/import/:kind/progress',
  summary: 'Load a CSV file, with lines of JSON that report progress and then the outcome',
  reply: undefined,
});
