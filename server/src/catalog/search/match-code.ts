import {endOfChain} from '../replacements';
import type {CatalogIndex} from './catalog-index';
import {barcodeKey, codeKey} from './read-product';
import type {Scores} from './scores';
import {CODE} from './tags';
import {hasDigit} from './words';

/** Well above any score from words. */
const TIER = 10;
const ORIGINAL_BONUS = 15;
const START_OF_CODE = 0.3;
const MIN_START = 3;

const successorOf = ({discontinued, docOf}: CatalogIndex, start: number) =>
  endOfChain(
    start,
    doc => discontinued.has(doc),
    doc => docOf.get(discontinued.get(doc)?.replacedBy ?? ''),
  );

/** What to add to the scores of products of which the whole query is a code. */
export function matchCode(index: CatalogIndex, query: string) {
  const {codes, skus} = index;
  const code = codeKey(query);
  const tags = new Map<number, number>();
  codes.each('exactly', code, (doc, tag) => {
    if (tag === CODE.sku || hasDigit(code) || tag === CODE.partNumber) {
      tags.set(doc, tag);
    }
  });
  codes.each('exactly', barcodeKey(code), (doc, tag) => {
    if (tag === CODE.barcode && !tags.has(doc)) {
      tags.set(doc, tag);
    }
  });
  const literal = index.docOf.get(query);
  if (literal !== undefined) {
    tags.set(literal, CODE.sku + 1);
  }

  const bonuses = new Map<number, number>();
  let discontinued = null;
  for (const [doc, tag] of tags) {
    const successor = successorOf(index, doc);
    const retired = index.discontinued.get(doc);
    if (retired && tag === CODE.mentioned) {
      continue;
    }
    if (retired) {
      const replacedBy = successor === undefined ? null : skus[successor]!;
      discontinued ??= {sku: skus[doc]!, name: retired.name, replacedBy};
    }
    if (successor !== undefined) {
      const isShared = tag === CODE.partNumber || tag === CODE.inName;
      const original = isShared && index.originals.has(doc) ? ORIGINAL_BONUS : 0;
      const bonus = 2 ** tag * (TIER / 4) + original;
      bonuses.set(successor, Math.max(bonus, bonuses.get(successor) ?? 0));
    }
  }
  // Beside a product on sale with the same code, a retired one is not what was asked for.
  const isOnSale = [...tags].some(
    ([doc, tag]) => tag > CODE.mentioned && !index.discontinued.has(doc),
  );
  return {bonuses, discontinued: isOnSale ? null : discontinued};
}

/** Also lists the products of which the whole query is the start of a code. Returns how many are new. */
export function addCodeStarts(index: CatalogIndex, query: string, scores: Scores) {
  const code = codeKey(query);
  let added = 0;
  for (const start of new Set([code, barcodeKey(code)])) {
    if (start.length >= MIN_START) {
      index.codes.each('startingWith', start, (doc, tag) => {
        const counts = tag === CODE.barcode || (start === code && tag >= CODE.partNumber);
        if (counts && scores.of[doc] === 0 && !index.discontinued.has(doc)) {
          scores.add(doc, START_OF_CODE);
          added++;
        }
      });
    }
  }
  return added;
}
