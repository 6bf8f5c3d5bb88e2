const NEEDS_FOLDING = /[^ -~]|'|,\d/;

/** Lower case without accents, marks, apostrophes or thousands separators. */
export const fold = (text: string) =>
  (NEEDS_FOLDING.test(text)
    ? text
        .replace(/[®™©'’]|(?<=\d),(?=\d{3}\b)/g, '')
        .normalize('NFKD')
        .replace(/\p{M}/gu, '')
    : text
  ).toLowerCase();

/** The words of folded text. A decimal number stays whole. */
export const wordsIn = (folded: string): string[] =>
  folded.match(/[\p{L}\p{N}]+(?:(?<=\d)\.\d[\p{L}\p{N}]*)?/gu) ?? [];

export const hasDigit = (word: string) => /\d/.test(word);
export const hasLetter = (word: string) => /\p{L}/u.test(word);

/** `16gb` as `16` and `gb`. */
export const piecesOf = (word: string): string[] => word.match(/[\d.]+|[^\d.]+/g) ?? [];

export const wordSet = (words: string) => new Set(words.trim().split(/\s+/));

const INFLECTIONS: [ending: RegExp, replacement: string][] = [
  [/(?<=..[^s])s$|(?<=^(?:tv|pc|cd))s$/, ''],
  [/(?<=.(?:ss|x|ch|sh|o)|lens|bus)es$/, ''],
  [/(?<=..)ies$/, 'y'],
  [/(?<=[la])ves$/, 'f'],
  [/ives$/, 'ife'],
  [/^mice$/, 'mouse'],
  [/^feet$/, 'foot'],
  [/(?<=..[^s]|^(?:tv|pc|cd))$/, 's'],
  [/(?<=.(?:ss|x|ch|sh|o)|lens|bus)$/, 'es'],
  [/(?<=.[^aeiou])y$/, 'ies'],
  [/(?<=[la])f$/, 'ves'],
  [/ife$/, 'ives'],
  [/^mouse$/, 'mice'],
  [/^foot$/, 'feet'],
];

/** The word, then what its singular or plural could be. A form that is no word matches nothing. */
export const formsOf = (word: string) => [
  word,
  ...INFLECTIONS.filter(([ending]) => !hasDigit(word) && ending.test(word)).map(
    ([ending, replacement]) => word.replace(ending, replacement),
  ),
];
