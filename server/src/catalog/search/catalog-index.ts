import {setImmediate as nextTurn} from 'node:timers/promises';
import {sql} from 'kysely';
import type {Db} from '../../platform/database/db';
import {isOriginalForAny} from '../../printers/supply-facts';
import {CodeTable} from './code-table';
import {categoryWords, readCodes, readDescription, readName, readWords} from './read-product';
import {Speller} from './speller';
import {IN, mergeWordTags} from './tags';
import {TermTableBuilder} from './term-table';

const BATCH_ROWS = 1000;
/** Other requests are served between turns. */
const ROWS_PER_TURN = 50;
const DESCRIPTION_CHARS = 500;

const brandsFitted = sql<string[] | null>`case when supply_type is not null then array(
  select distinct printers.brand from printer_supplies fit join printers on printers.id = fit.printer_id
  where fit.sku = products.sku) end`;

async function* allProducts(db: Db) {
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows = await productsAfter(db, after);
    for (let start = 0; start < rows.length; start += ROWS_PER_TURN) {
      yield rows.slice(start, start + ROWS_PER_TURN);
      await nextTurn();
    }
    after = rows.at(BATCH_ROWS - 1)?.sku;
  }
}

const productsAfter = (db: Db, sku: string) =>
  db
    .selectFrom('products')
    .select(['sku', 'name', 'brand', 'category', 'priceCents', 'partNumber', 'barcodes'])
    .select(['discontinued', 'replacedBy', 'original', brandsFitted.as('brandsFitted')])
    .select(sql<string | null>`left(description, ${DESCRIPTION_CHARS})`.as('description'))
    .where('sku', '>', sku)
    .orderBy('sku')
    .limit(BATCH_ROWS)
    .execute();

/** Numbers each distinct value, so that facets count into an array. */
class Labels {
  readonly names: string[] = [];
  readonly ofDoc: number[] = [];
  private readonly ids = new Map<string, number>();

  push(name: string) {
    const id = this.ids.get(name) ?? this.names.push(name) - 1;
    this.ids.set(name, id);
    this.ofDoc.push(id);
    return id;
  }
}

/** Reads the catalog into memory. A product's `doc` is its place in SKU order. */
export async function buildCatalogIndex(db: Db) {
  const wordTable = new TermTableBuilder(mergeWordTags);
  const codes = new CodeTable();
  const [brands, categories] = [new Labels(), new Labels()];
  const wordsOfCategory: ReturnType<typeof categoryWords>[] = [];
  const skus: string[] = [];
  const listPrices: number[] = [];
  const nameLengths: number[] = [];
  const accessoryPlaces: number[] = [];
  const originals = new Set<number>();
  const discontinued = new Map<number, {name: string; replacedBy: string | null}>();

  for await (const products of allProducts(db)) {
    for (const product of products) {
      const doc = skus.push(product.sku) - 1;
      const addCode = (code: string, tag: number) => codes.add(code, doc, tag);
      // A discontinued product is found by its codes alone.
      const addWord = (word: string, tag: number) =>
        product.discontinued || wordTable.add(word, doc, tag);
      const categoryId = categories.push(product.category);
      const category = (wordsOfCategory[categoryId] ??= categoryWords(product.category));
      const name = readName(product.name, category.ownForms, addWord, addCode);
      category.all.forEach(word => addWord(word, IN.category));
      readWords(product.brand, IN.brand, addWord);
      readDescription(product.description ?? '', addWord);
      readCodes(product, addCode);
      brands.push(product.brand);
      listPrices.push(product.priceCents);
      nameLengths.push(name.length);
      accessoryPlaces.push(name.accessoryPlaces);
      if (product.brandsFitted && isOriginalForAny(product, product.brandsFitted)) {
        originals.add(doc);
      }
      if (product.discontinued) {
        discontinued.set(doc, {name: product.name, replacedBy: product.replacedBy});
      }
    }
  }

  codes.pack();
  const words = wordTable.finish();
  return {
    skus,
    docOf: new Map(skus.map((sku, doc) => [sku, doc])),
    words,
    codes,
    speller: new Speller(words),
    brands,
    categories,
    listPrices: Int32Array.from(listPrices),
    nameLengths: Uint16Array.from(nameLengths),
    accessoryPlaces: Int32Array.from(accessoryPlaces),
    originals,
    discontinued,
  };
}

export type CatalogIndex = Awaited<ReturnType<typeof buildCatalogIndex>>;
