import {z} from 'zod';
import {MAX_PAGE_SIZE, MAX_PRICE_CENTS, MAX_QTY, MAX_SKU_LENGTH} from './limits';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text that a person typed, trimmed. */
export const text = (max: number) =>
  z
    .string()
    .trim()
    .max(max, `Use at most ${max} characters.`)
    .refine(value => !UNSTORABLE.test(value), 'Remove the unprintable characters.');

export const requiredText = (max: number, message = 'Fill this in.') => text(max).min(1, message);

export const id = z.guid('This is not a valid id.');
export const idParams = z.object({id});
export const sku = requiredText(MAX_SKU_LENGTH);
export const storeId = requiredText(64);
export const qty = z.int().min(1).max(MAX_QTY);
export const cents = z.int();
export const priceCents = z.int().min(0).max(MAX_PRICE_CENTS);
export const email = text(254).toLowerCase().pipe(z.email('Enter a valid e-mail address.'));

const isPlausibleYear = (iso: string) => iso >= '1970' && iso < '3000';
const YEAR_MESSAGE = 'Use a year from 1970 to 2999.';

/** A calendar date, `YYYY-MM-DD`. */
export const day = z.iso
  .date('Write the date as YYYY-MM-DD.')
  .refine(isPlausibleYear, YEAR_MESSAGE);
/** A moment sent by a caller. Replies use `timestamp`, which skips the format check. */
export const moment = z.iso.datetime({offset: true}).refine(isPlausibleYear, YEAR_MESSAGE);
export const timestamp = z.string().meta({format: 'date-time'});

export const queryInt = (min: number, max: number) =>
  z.coerce.number<number>().int().min(min).max(max);
export const queryFlag = z.union([z.boolean(), z.stringbool()]);
/** A query parameter that may be given once or repeated. */
export const queryList = <T extends z.ZodType>(item: T) =>
  z.union([item.transform(value => [value]), z.array(item).max(50)]);

export const pageQuery = z.object({
  cursor: text(500).optional(),
  limit: queryInt(1, MAX_PAGE_SIZE).default(20),
});

export const pageOf = <T extends z.ZodType>(item: T) =>
  z.object({items: z.array(item), nextCursor: z.string().nullable()});

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export const done = z.object({ok: z.literal(true)});

export const errorBody = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

/** The first complaint about a value, for showing beside its field. */
export const problemWith = (schema: z.ZodType, value: unknown) =>
  schema.safeParse(value).error?.issues[0]?.message;
