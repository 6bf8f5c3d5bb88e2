import {countBits} from './bits';
import {SYNONYM_WORDS} from './synonyms';
import {IN} from './tags';
import type {TermTable} from './term-table';
import {hasDigit} from './words';

const SOUND_ALIKE = ['aeiouy', 'ckq', 'csz', 'mn', 'gj', 'fv', 'dt'];
/** Against 1 for any other edit: a doubled letter, a vowel, two letters swapped. */
const COMMON_SLIP = 0.65;
const WRONG_FIRST_LETTER = 0.4;
/** How much of an edit a word is forgiven for being in e times as many names. */
const POPULARITY = 0.06;
const OUTSIDE_A_NAME = 0.02;
const MAX_WORD_LENGTH = 30;

const allowanceFor = ({length}: string) =>
  length < 3 || length > MAX_WORD_LENGTH ? 0 : length < 5 ? 1 : length < 8 ? 1.7 : 2.4;

function lettersOf(word: string) {
  let bits = 0;
  for (let at = 0; at < word.length; at++) {
    bits |= 1 << (word.charCodeAt(at) % 32);
  }
  return bits;
}

const gapCost = (word: string, at: number) =>
  word[at] === word[at - 1] ? 0.5 : 'aeiou'.includes(word[at]!) ? 0.75 : 0.9;

const swapCost = (a: string, b: string) =>
  a === b ? 0 : SOUND_ALIKE.some(set => set.includes(a) && set.includes(b)) ? COMMON_SLIP + 0.1 : 1;

/** Damerau-Levenshtein distance, in which the slips that people make most cost least. */
function editCost(typed: string, word: string, limit: number) {
  let twoAbove: number[] = [];
  let above = Array.from({length: word.length + 1}, (_unused, column) => column);
  for (let i = 0; i < typed.length; i++) {
    const row = [i + 1];
    for (let j = 0; j < word.length; j++) {
      const isTransposed = i > 0 && typed[i] === word[j - 1] && typed[i - 1] === word[j];
      row[j + 1] = Math.min(
        above[j]! + swapCost(typed[i]!, word[j]!),
        above[j + 1]! + gapCost(typed, i),
        row[j]! + gapCost(word, j) - 0.1,
        isTransposed ? twoAbove[j - 1]! + COMMON_SLIP : Infinity,
      );
    }
    if (Math.min(...row) > limit + 1) {
      return Infinity;
    }
    [twoAbove, above] = [above, row];
  }
  return above[word.length]!;
}

/** Finds the catalog's words that a mistyped one may stand for. Never touches a word with a digit. */
export class Speller {
  private readonly letters: Int32Array;
  private readonly lengths: Uint8Array;

  constructor(private readonly words: TermTable) {
    this.letters = new Int32Array(words.size);
    this.lengths = new Uint8Array(words.size);
    for (let id = 0; id < words.size; id++) {
      const word = words.termAt(id);
      this.letters[id] = lettersOf(word);
      this.lengths[id] = hasDigit(word) || word.length > MAX_WORD_LENGTH ? 0 : word.length;
    }
  }

  /** The likeliest first. */
  suggest(typed: string) {
    const allowance = hasDigit(typed) ? 0 : allowanceFor(typed);
    return (allowance > 0 ? [...this.near(typed, Math.ceil(allowance))] : [])
      .map(word => ({word, cost: editCost(typed, word, allowance)}))
      .filter(({cost}) => cost > 0 && cost <= allowance)
      .map(({word, cost}) => ({
        word,
        cost:
          cost +
          (word[0] === typed[0] ? 0 : WRONG_FIRST_LETTER) -
          POPULARITY * Math.log(this.popularity(word)),
      }))
      .sort((a, b) => a.cost - b.cost)
      .map(({word}) => word);
  }

  /** A cheap first cut, by length and by the letters used. Synonyms count as words of the catalog. */
  private near(typed: string, edits: number) {
    const letters = lettersOf(typed);
    const mayBeNear = (length: number, others: number) =>
      length > 2 &&
      Math.abs(length - typed.length) <= edits &&
      countBits(others ^ letters) <= edits + 1;
    const found = new Set(
      [...SYNONYM_WORDS].filter(word => mayBeNear(word.length, lettersOf(word))),
    );
    for (let id = 0; id < this.lengths.length; id++) {
      if (mayBeNear(this.lengths[id]!, this.letters[id]!)) {
        found.add(this.words.termAt(id));
      }
    }
    return found;
  }

  private popularity(word: string) {
    let total = OUTSIDE_A_NAME;
    this.words.each(this.words.exactly(word), (_doc, tag) => {
      total += tag & (IN.name | IN.aside | IN.brand) ? 1 : OUTSIDE_A_NAME;
    });
    return total;
  }
}
