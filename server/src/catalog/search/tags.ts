/** A word's tag: where a product has it, and above these bits its place in the name, from 1. */
export const IN = {
  name: 1,
  /** It ends a phrase of the name: "pad" in "mouse pad, black". */
  head: 2,
  /** After "for" or "with", or as a piece of a longer word. */
  aside: 4,
  brand: 8,
  category: 16,
  description: 32,
  /** The name or the description has it more than once. */
  repeated: 64,
  /** A description of a few words, which says what the product is. */
  summary: 128,
};
const PLACE_SHIFT = 8;
const FIELDS = (1 << PLACE_SHIFT) - 1;
const MAX_PLACE = 30;

export const placeTag = (index: number) => (index < MAX_PLACE ? (index + 1) << PLACE_SHIFT : 0);

/** One bit for each place in a name, so that several places fit in a number. */
export const placeBitOf = (tag: number) => (1 << (tag >> PLACE_SHIFT)) >> 1;

export const mergeWordTags = (first: number, second: number) =>
  first |
  (first > FIELDS ? second & FIELDS : second) |
  (first & second & (IN.name | IN.description) ? IN.repeated : 0);

/** The best field decides, and each other sign that the product is about the word adds a share. */
function weigh(fields: number) {
  const has = (field: number, weight: number) => (fields & field ? weight : 0);
  const best = Math.max(
    has(IN.brand, 1.1),
    has(IN.name, 1),
    has(IN.aside, 0.5),
    has(IN.description, 0.4),
    has(IN.category, 0.15),
  );
  const confirmations =
    has(IN.head, 0.15) +
    has(IN.repeated, 0.4) +
    has(IN.category, 0.15) +
    has(IN.description, 0.25) +
    has(IN.summary, 0.15);
  return best * (1 + confirmations);
}

/** Weights are whole numbers of this fraction, because V8 allocates for each float passed to a callback. */
export const WEIGHT_UNIT = 1000;

const weightsByWorth = new Map<number, Int32Array>();

/** What each set of fields weighs in a match of a given worth. Look a tag up with `fieldsOf`. */
export function weightsAt(worth: number) {
  const weights =
    weightsByWorth.get(worth) ??
    Int32Array.from({length: FIELDS + 1}, (_unused, fields) =>
      Math.round(weigh(fields) * worth * WEIGHT_UNIT),
    );
  weightsByWorth.set(worth, weights);
  return weights;
}

export const fieldsOf = (tag: number) => tag & FIELDS;

/** A code's tag. The higher one wins, within a product and between products. */
export const CODE = {mentioned: 1, inName: 2, partNumber: 3, barcode: 4, sku: 5};
