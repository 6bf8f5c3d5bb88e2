import {normalizeCode, toGtin} from '@supply/contract/codes';
import type {FoundCartridge} from '@supply/contract/printers';
import {productsAmong, toProduct} from '../catalog/products';
import {hasDigit} from '../catalog/search/words';
import {keptCopy} from '../platform/copies/versions';
import type {Db} from '../platform/database/db';
import {lookupOf} from './lookup';
import {modelIndex} from './model-index';
import {withoutFiller} from './model-words';
import {isOriginalForAny} from './supply-facts';

const PRINTERS_NAMED = 3;
/** A number is typed in at most this many pieces, as in "CLT Y 4072 S". */
const MAX_PIECES = 5;

const PRINTERS_IN_NAME = /\b(compatible with|for use|for|fits)\b.*/i;
const QUANTITIES = /\b[\d,.]+[\s-]*(pc\(s\)|pcs|ml|pages?|pack|pk|per|colou?rs|k)(?!\w)/gi;

/** What a code has in common with those that add letters to it. */
const stemOf = (code: string) => code.replace(/(?<=\d)\D+$/, '');

/** Boxes go by the number in the name ("HP 26A") more than by the part number (CF226A). */
function codesInName(name: string) {
  const pieces = name
    .replace(PRINTERS_IN_NAME, '')
    .replace(QUANTITIES, ' ')
    .split(/[\s/,]+/);
  return pieces.flatMap((piece, at) =>
    hasDigit(piece) ? [piece, (pieces[at - 1] ?? '') + piece] : [],
  );
}

const cartridgeIndex = keptCopy('catalog', async db => {
  const {bySku} = await modelIndex(db);
  const rows = await db
    .selectFrom('products')
    .select(['sku', 'name', 'brand', 'partNumber', 'barcodes', 'color', 'original', 'discontinued'])
    .where(({or, eb, selectFrom}) =>
      or([
        eb('supplyType', 'is not', null),
        eb('sku', 'in', selectFrom('printerSupplies').select('sku')),
      ]),
    )
    .orderBy('sku')
    .execute();
  const entries = rows.map(row => {
    const printers = bySku([row.sku]).map(entry => entry.printer);
    const codes = [row.partNumber ?? '', ...codesInName(row.name)].map(normalizeCode);
    return {
      sku: row.sku,
      discontinued: row.discontinued,
      printers,
      isOriginal: isOriginalForAny(
        row,
        printers.map(each => each.brand),
      ),
      ids: [normalizeCode(row.sku), ...row.barcodes.flatMap(code => toGtin(code) ?? [])],
      codes: [...new Set([...codes, ...codes.map(code => code.replace(/^\D+/, ''))])],
      text: normalizeCode(`${row.brand} ${row.name} ${row.color ?? ''}`),
    };
  });
  return lookupOf(entries, ({ids, codes}) => [...ids, ...codes.map(stemOf)]);
});

/** Each way to read what was typed as a number among other words: "brother | tn 760 | black". */
function readingsOf(typed: string) {
  const pieces = withoutFiller(typed).split(/\s+/).map(normalizeCode).filter(Boolean);
  const [first, last] = [pieces.findIndex(hasDigit), pieces.findLastIndex(hasDigit)];
  const readings = [];
  for (let start = first; start >= 0 && last - start < MAX_PIECES; start--) {
    for (let end = last + 1; end <= pieces.length && end - start <= MAX_PIECES; end++) {
      const words = [...pieces.slice(0, start), ...pieces.slice(end)];
      // A letter or two beside a number belong to it, unless they are a brand: 26 A is not 26X.
      if (pieces.slice(end).every(word => word.length > 2)) {
        readings.push({code: pieces.slice(start, end).join(''), words});
      }
    }
  }
  return readings;
}

/** TN-230 finds TN-230C, but never TN-2300. */
const addsLetters = (code: string, typed: string) =>
  code.startsWith(typed) && /^\D+$/.test(code.slice(typed.length));

/** Exact numbers first, and among them the original maker's, and "22" before the "21/22" pack. */
export async function searchCartridges(db: Db, typed: string) {
  const id = toGtin(typed) ?? normalizeCode(typed);
  const readings = readingsOf(typed);
  const candidates = (await cartridgeIndex(db))([id, ...readings.map(({code}) => stemOf(code))]);
  const matches = candidates.flatMap(entry => {
    const isRead = (agrees: (code: string, typed: string) => boolean) =>
      readings.some(
        ({code, words}) =>
          entry.codes.some(each => agrees(each, code)) &&
          words.every(word => entry.text.includes(word)),
      );
    const isExact = entry.ids.includes(id) || isRead((a, b) => a === b);
    return isExact || isRead(addsLetters) ? {...entry, isExact} : [];
  });
  return matches.sort(
    (a, b) =>
      Number(b.isExact) - Number(a.isExact) ||
      Number(b.isOriginal) - Number(a.isOriginal) ||
      Number(a.discontinued) - Number(b.discontinued) ||
      a.codes.length - b.codes.length,
  );
}

export async function priceCartridges(
  db: Db,
  companyId: string,
  matches: Awaited<ReturnType<typeof searchCartridges>>,
): Promise<FoundCartridge[]> {
  return (await productsAmong(db, companyId, matches)).map(([row, {isOriginal, printers}]) => ({
    product: toProduct(row),
    isOriginal,
    printers: printers.slice(0, PRINTERS_NAMED),
    printerCount: printers.length,
  }));
}
