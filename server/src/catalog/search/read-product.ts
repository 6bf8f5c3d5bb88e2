import {normalizeCode} from '@supply/contract/codes';
import {CATEGORY_SEPARATOR} from '@supply/contract/products';
import {CODE, IN, placeBitOf, placeTag} from './tags';
import {fold, formsOf, hasDigit, piecesOf, wordSet, wordsIn} from './words';

type Add = (term: string, tag: number) => void;

/** What follows these is not the product but what it goes with. */
const ASIDE_START = /\s(?:for|with|fits|replaces|[fw]\/|\+)(?:\s|(?<=\/))/;
const CLAUSE_END = /[,;:()|[\]]|\s[-–—/]\s/;

/** These describe the noun before them and do not continue its phrase. */
const AFTER_A_HEAD = wordSet(`
  black white gray grey silver red blue green yellow cyan magenta pink purple orange brown beige
  clear transparent assorted original pack set in of and`);

/** Nouns that make a product an accessory of whatever is named before them. */
const ACCESSORIES = new Set(
  [
    ...wordSet(`
      accessory adapter arm backpack bag battery bracket cable cartridge case charger cleaner cooler cord cover
      cushion dispenser dock enclosure filter holder ink kit lamp lens lock mat mount oil pad paper protector
      rack refill remote remover ribbon sharpener sleeve stand strap toner tray warranty`),
  ].flatMap(formsOf),
);

export function readWords(text: string, tag: number, add: Add) {
  for (const word of wordsIn(fold(text))) {
    add(word, tag);
  }
}

const MAX_SUMMARY_WORDS = 8;

export function readDescription(description: string, add: Add) {
  const words = wordsIn(fold(description));
  const tag = IN.description | (words.length <= MAX_SUMMARY_WORDS ? IN.summary : 0);
  words.forEach(word => add(word, tag));
}

/** The words that a category gives its products. "Ink & Toner" says nothing of one below it. */
export function categoryWords(category: string) {
  const path = category.split(CATEGORY_SEPARATOR);
  const own = wordsIn(fold(path.pop() ?? ''));
  const above = path.filter(name => !name.includes('&')).flatMap(name => wordsIn(fold(name)));
  return {all: [...own, ...above], ownForms: new Set(own.flatMap(formsOf))};
}

const MAX_CODE_WORDS = 4;
const MAX_CODE_LETTERS = 4;

/** Runs of words that could be one code written apart, such as "TN-135 BK". */
function readCodesInName(words: string[], tag: number, add: Add) {
  for (let start = 0; start < words.length; start++) {
    let code = '';
    for (const word of words.slice(start, start + MAX_CODE_WORDS)) {
      if (word.length > MAX_CODE_LETTERS && !hasDigit(word)) {
        break;
      }
      code += word.replace('.', '');
      if (code.length >= 3 && hasDigit(code)) {
        add(code, tag);
      }
    }
  }
}

/** Adds a name's words and codes. Returns its length and the places of its accessory nouns. */
export function readName(name: string, categoryForms: Set<string>, addWord: Add, addCode: Add) {
  const folded = fold(name);
  const asideAt = ASIDE_START.exec(folded)?.index ?? folded.length;
  let length = 0;
  let accessoryPlaces = 0;
  // After a comma come features, which may name an accessory that is included.
  const titleLength = wordsIn(folded.split(',', 1)[0]!).length;
  for (const clause of folded.slice(0, asideAt).split(CLAUSE_END)) {
    const words = wordsIn(clause);
    const namesTheProduct = length < Math.max(titleLength, 2);
    words.forEach((word, index) => {
      const next = words[index + 1];
      const isHead = next === undefined || hasDigit(next) || AFTER_A_HEAD.has(next);
      const place = placeTag(length++);
      const category = categoryForms.has(word) ? IN.category : 0;
      addWord(word, IN.name | place | category | (isHead ? IN.head : 0));
      if (hasDigit(word)) {
        piecesOf(word).forEach(piece => addWord(piece, IN.aside));
      } else if (namesTheProduct && ACCESSORIES.has(word)) {
        accessoryPlaces |= placeBitOf(place);
      }
    });
    readCodesInName(words, CODE.inName, addCode);
  }
  const aside = wordsIn(folded.slice(asideAt));
  aside.forEach(word => addWord(word, IN.aside));
  readCodesInName(aside, CODE.mentioned, addCode);
  return {length: length + aside.length, accessoryPlaces};
}

export const codeKey = (code: string) => normalizeCode(fold(code));

/** Without leading zeros, the 12-, 13- and 14-digit forms of a barcode are one. */
export const barcodeKey = (code: string) => code.replace(/^0+/, '');

export function readCodes(
  product: {sku: string; partNumber: string | null; barcodes: string[]},
  add: Add,
) {
  add(codeKey(product.sku), CODE.sku);
  if (product.partNumber) {
    add(codeKey(product.partNumber), CODE.partNumber);
  }
  for (const barcode of product.barcodes) {
    add(barcodeKey(codeKey(barcode)), CODE.barcode);
  }
}
