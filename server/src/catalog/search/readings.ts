import {countBits} from './bits';
import type {CatalogIndex} from './catalog-index';
import {
  anyForm,
  codePostings,
  phrasePostings,
  type Postings,
  usesOf,
  wordPostings,
} from './postings';
import {synonymsOf} from './synonyms';
import {hasDigit, hasLetter, piecesOf} from './words';

/** What a match is worth against the word as it was typed. */
const WORTH = {respaced: 0.95, synonym: 0.45, otherForm: 0.7, unfinished: 0.5};
const MAX_SPAN = 4;
/** A last word is taken as finished when it has this share of the uses of all that start with it. */
const FINISHED_SHARE = 0.2;

const isSideBySide = (places: number) => (places & (places >> 1)) !== 0;

/** "mousepad" as "mouse pad", and "16gb" as "16 gb", where a name has the two side by side. */
function takenApart(index: CatalogIndex, word: string) {
  const splits = hasDigit(word)
    ? [piecesOf(word)].filter(pieces => pieces.length === 2)
    : [...word].map((_letter, at) => [word.slice(0, at), word.slice(at)]).slice(3, -2);
  return splits.map(phrase => phrasePostings(index, phrase, WORTH.respaced, isSideBySide));
}

/** A name must keep a phrase together: "desk chair" is not in "Chair Mat, Desk Size". */
const isTogether = (places: number) => countBits(places) < 2 || isSideBySide(places);

const asSynonym = (index: CatalogIndex, phrase: string[]) =>
  phrase.length > 1
    ? phrasePostings(index, phrase, WORTH.synonym, isTogether)
    : anyForm(index, phrase.join(''), WORTH.synonym);

function unfinished(index: CatalogIndex, word: string, isLast: boolean) {
  const longer = index.words.startingWith(word);
  const uses = usesOf(index, word);
  const isUnfinished = uses === 0 || (isLast && uses < index.words.count(longer) * FINISHED_SHARE);
  return isUnfinished && hasLetter(word) ? [wordPostings(index, longer, WORTH.unfinished)] : [];
}

function asCode(index: CatalogIndex, code: string, isLast: boolean) {
  if (code.length < 3 || !hasDigit(code)) {
    return [];
  }
  const mayContinue = hasLetter(code) && (isLast || !index.codes.has(code));
  return [
    ...codePostings(index, 'exactly', code, 1),
    ...(mayContinue ? codePostings(index, 'startingWith', code, WORTH.unfinished) : []),
  ];
}

/**
 * For each word, the products that fit some reading of it, alone or with its neighbours. A word in
 * `corrected` counts most in just the form that was chosen.
 */
export function readingsOf(index: CatalogIndex, words: string[], corrected: string[] = []) {
  const readings = words.map((): Postings[] => []);
  words.forEach((word, from) => {
    for (let to = from + 1; to <= Math.min(from + MAX_SPAN, words.length); to++) {
      const span = words.slice(from, to);
      const joined = span.join('');
      const isLast = to === words.length;
      const asWords =
        span.length === 1
          ? [
              ...anyForm(index, word, 1, corrected.includes(word) ? WORTH.otherForm : 1),
              ...takenApart(index, word),
              ...unfinished(index, word, isLast),
            ]
          : hasLetter(joined)
            ? anyForm(index, joined, WORTH.respaced)
            : [];
      const found = [
        ...asWords,
        ...synonymsOf(span).flatMap(phrase => asSynonym(index, phrase)),
        // Without its point, 2.5 would be 25.
        ...(joined.includes('.') ? [] : asCode(index, joined, isLast)),
      ].filter(({docs}) => docs.length > 0);
      readings.slice(from, to).forEach(ofWord => ofWord.push(...found));
    }
  });
  return readings;
}
