const MIN_TYPO_LENGTH = 5;
/** Shorter words are codes such as HL or iP, which are never taken for part of another word. */
export const MIN_PART_LENGTH = 3;

/** What people add to a number, which says nothing about which model or cartridge it is. */
const FILLER =
  /\b(all.?in.?one|multi.?function|printers?|series|model|toners?|inks?|cartridges?|for|my|the)\b/gi;

/** After the number these describe the machine or the supply; before it they can be its series. */
export const isDescription = (word: string) =>
  /^(black|cyan|magenta|yellow|color|mono|monochrome|laser|inkjet|wireless|drum)$/.test(word);

export const withoutFiller = (typed: string) => typed.replace(FILLER, ' ');

export const isNumber = (token: string) => /^\d/.test(token);

/** Runs of letters and runs of digits, in lower case and American spelling. */
export const tokensOf = (name: string): string[] =>
  name
    .toLowerCase()
    .replaceAll('colour', 'color')
    .replaceAll('centre', 'center')
    .match(/\p{L}+|\d+/gu) ?? [];

/** By one letter that is wrong, missing, extra or swapped with its neighbor. */
function isTypoOf(typed: string, word: string) {
  let same = 0;
  while (same < typed.length && typed[same] === word[same]) {
    same++;
  }
  const [a, b] = [typed.slice(same), word.slice(same)];
  return (
    a.slice(1) === b.slice(1) ||
    a.slice(1) === b ||
    a === b.slice(1) ||
    a === b.charAt(1) + b.charAt(0) + b.slice(2)
  );
}

/**
 * Reads a run of letters as the known words in it: "lazerjetpro" is "laserjet" and "pro". What is
 * left over stays as typed. `known` is sorted longest first.
 */
export function splitIntoWords(letters: string, known: readonly string[]): string[] {
  if (known.some(word => word.startsWith(letters))) {
    return [letters];
  }
  for (const word of known) {
    const canBeMistyped = word.length >= MIN_TYPO_LENGTH;
    const lengths = canBeMistyped ? [word.length, word.length + 1, word.length - 1] : [];
    const length = letters.startsWith(word)
      ? word.length
      : lengths.find(size => size <= letters.length && isTypoOf(letters.slice(0, size), word));
    if (length) {
      const rest = letters.slice(length);
      return rest ? [word, ...splitIntoWords(rest, known)] : [word];
    }
  }
  return [letters];
}
