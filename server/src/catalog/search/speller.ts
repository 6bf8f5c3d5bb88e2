import {countBits} from './bits';
import {SYNONYM_WORDS} from './synonyms';
import {IN} from './tags';
import type {TermTable} from './term-table';
import {hasDigit} from './words';

const SOUND_ALIKE = ['aeiouy', 'ckq', 'csz', 'mn', 'gj', 'fv', 'dt'];
const TRANSPOSITION = 0.65;
const WRONG_FIRST_LETTER = 0.4;
/** How much of an edit a word is forgiven for being in e times as many names. */
const POPULARITY = 0.06;
const OUTSIDE_A_NAME = 0.02;
const MAX_WORD_LENGTH = 30;

const allowanceFor = ({length}: string) =>
  length < 3 || length > MAX_WORD_LENGTH ? 0 : length < 5 ? 1 : length < 8 ? 1.7 : 2.4;

const letterAt = (word: string, at: number) => 1 << (word.charCodeAt(at) % 32);

function lettersOf(word: string) {
  let bits = 0;
  for (let at = 0; at < word.length; at++) {
    bits |= letterAt(word, at);
  }
  return bits;
}

const VOWELS = lettersOf('aeiou');
const ALIKE = SOUND_ALIKE.map(lettersOf);

const gapCost = (word: string, at: number) =>
  at > 0 && word[at] === word[at - 1] ? 0.5 : VOWELS & letterAt(word, at) ? 0.75 : 0.9;

/** Damerau-Levenshtein distance from `typed`, in which the slips that people make most cost least. */
function costFrom(typed: string, limit: number) {
  const alike = typed
    .split('')
    .map((_letter, at) =>
      ALIKE.filter(set => set & letterAt(typed, at)).reduce((a, b) => a | b, 0),
    );
  const rows = Array.from({length: typed.length + 1}, (_unused, i) =>
    Float64Array.from({length: MAX_WORD_LENGTH + 1}, (_cell, j) => i + j),
  );
  return (word: string) => {
    for (let i = 0; i < typed.length; i++) {
      const above = rows[i]!;
      const row = rows[i + 1]!;
      const extraLetter = gapCost(typed, i);
      let least = row[0]!;
      for (let j = 0; j < word.length; j++) {
        const swap = typed[i] === word[j] ? 0 : alike[i]! & letterAt(word, j) ? 0.75 : 1;
        const isTransposed = i > 0 && j > 0 && typed[i] === word[j - 1] && typed[i - 1] === word[j];
        row[j + 1] = Math.min(
          above[j]! + swap,
          above[j + 1]! + extraLetter,
          row[j]! + gapCost(word, j) - 0.1,
          isTransposed ? rows[i - 1]![j - 1]! + TRANSPOSITION : Infinity,
        );
        least = Math.min(least, row[j + 1]!);
      }
      if (least > limit + 1 - TRANSPOSITION) {
        return Infinity;
      }
    }
    return rows[typed.length]![word.length]!;
  };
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
    if (allowance === 0) {
      return [];
    }
    const costOf = costFrom(typed, allowance);
    return [...this.near(typed, Math.ceil(allowance))]
      .map(word => ({word, cost: costOf(word)}))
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
