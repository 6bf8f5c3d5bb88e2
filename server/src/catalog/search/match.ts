import {countBits} from './bits';
import type {CatalogIndex} from './catalog-index';
import {addCodeStarts, matchCode} from './match-code';
import {nextBest} from './next-best';
import {readingsOf} from './readings';
import {score, tally} from './score';
import {Scores} from './scores';
import {SYNONYM_WORDS} from './synonyms';
import {fold, formsOf, hasDigit, wordSet, wordsIn} from './words';

const MAX_WORDS = 16;
const MAX_CORRECTED_WORDS = 4;
const SPELLINGS_TRIED = 3;
const SHORT_LIST = 10;
/** Puts a similar product below every full match. */
const SIMILAR_FACTOR = 0.001;
const FILLERS = wordSet('and for of the with');

const matchScores = new Scores();
const similarScores = new Scores();

export interface Matches {
  scores: Scores;
  similar: number[];
  correctedQuery: string | null;
  isPartial: boolean;
  discontinued: ReturnType<typeof matchCode>['discontinued'];
}

const PLAIN = {similar: [], correctedQuery: null, isPartial: false, discontinued: null};

function queryWords(query: string) {
  const words = wordsIn(fold(query));
  const meaningful = words.filter(word => !FILLERS.has(word));
  return (meaningful.length > 0 ? meaningful : words).slice(0, MAX_WORDS);
}

/** Scores the products that have every word. */
function attempt(index: CatalogIndex, words: string[], corrected?: string[]) {
  const tallied = tally(index, readingsOf(index, words, corrected));
  const scores = score(index, tallied, {wordsNeeded: words.length}, matchScores);
  return {words, tallied, scores, count: scores.count};
}

type Attempt = ReturnType<typeof attempt>;

/** Tries the likeliest spellings of the unknown words, until one finds something. */
function respell(index: CatalogIndex, first: Attempt) {
  const {words, tallied} = first;
  let budget = MAX_CORRECTED_WORDS;
  const choices = words.map((word, at) =>
    tallied.readings[at]?.length === 0 &&
    !formsOf(word).some(form => SYNONYM_WORDS.has(form)) &&
    budget-- > 0
      ? index.speller.suggest(word)
      : [],
  );
  const attemptAt = (rank: number) => {
    const spelling = words.map((word, at) => choices[at]![rank] ?? choices[at]![0] ?? word);
    const corrected = spelling.filter(word => !words.includes(word));
    return attempt(index, spelling, corrected);
  };
  const tries = Math.min(SPELLINGS_TRIED, Math.max(0, ...choices.map(({length}) => length)));
  for (let rank = 0; rank < tries; rank++) {
    const found = attemptAt(rank);
    if (found.count > 0 || tries === 1) {
      return found;
    }
  }
  return tries > 0 ? attemptAt(0) : first;
}

/** The words that are numbers, one bit each. A near match needs them all: TN-730 is never TN-760. */
const numbersIn = (words: string[]) =>
  words.reduce((bits, word, at) => bits | (hasDigit(word) ? 1 << at : 0), 0);

/** Lists the products that have the most words, if that is half or more. */
function addPartial(index: CatalogIndex, {words, tallied, scores}: Attempt) {
  const required = numbersIn(words);
  const wordsNeeded = tallied.wordsOf.reduce(
    (most, matched) =>
      (matched & required) === required ? Math.max(most, countBits(matched)) : most,
    Math.ceil(words.length / 2),
  );
  return score(index, tallied, {wordsNeeded, required}, scores).count;
}

/** Fills out a short list with the best products that lack one word. */
function addSimilar(index: CatalogIndex, {words, tallied, scores, count}: Attempt) {
  if (count >= SHORT_LIST || words.length < 2) {
    return [];
  }
  const lacksOne = {wordsNeeded: words.length - 1, required: numbersIn(words)};
  const near = score(index, tallied, lacksOne, similarScores);
  return nextBest(near, SHORT_LIST - count).map(({doc, rank}) => {
    scores.add(doc, rank * SIMILAR_FACTOR);
    return doc;
  });
}

/** Codes come first; then the words as typed, else respelled, else as many of them as possible. */
export function match(index: CatalogIndex, query: string): Matches {
  const typed = attempt(index, queryWords(query));
  const {bonuses, discontinued} = matchCode(index, query);
  const mayStartCode = typed.count === 0 || (/[\d-]/.test(query) && !query.includes('.'));
  const starts = mayStartCode ? addCodeStarts(index, query, typed.scores) : 0;
  if (starts + bonuses.size > 0 || discontinued) {
    bonuses.forEach((bonus, doc) => typed.scores.add(doc, bonus));
    return {...PLAIN, scores: typed.scores, discontinued};
  }

  const found = typed.count > 0 ? typed : respell(index, typed);
  const isPartial = found.count === 0 && addPartial(index, found) > 0;
  const isCorrected = found !== typed && (found.count > 0 || isPartial);
  return {
    ...PLAIN,
    scores: found.scores,
    similar: found.count > 0 ? addSimilar(index, found) : [],
    correctedQuery: isCorrected ? found.words.join(' ') : null,
    isPartial,
  };
}

/** An empty query matches all that is on sale, equally. */
export function matchEverything(index: CatalogIndex): Matches {
  const scores = matchScores.reset(index.skus.length);
  for (let doc = 0; doc < index.skus.length; doc++) {
    if (!index.discontinued.has(doc)) {
      scores.add(doc, 1);
    }
  }
  return {...PLAIN, scores};
}
