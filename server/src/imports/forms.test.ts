import {readFileSync} from 'node:fs';
import {deflateRawSync} from 'node:zlib';
import {sql} from 'kysely';
import iconv from 'iconv-lite';
import {describe, expect, test} from 'vitest';
import {importKind} from '@supply/contract/imports';
import {csvOf, rewritten, SAMPLES, tableOf} from '../../../testing/import-samples';
import {serverForFile} from '../../../testing/server-for-file';
import {KINDS} from './kinds';

const server = await serverForFile({data: null});
for (const [kind, csv] of Object.entries(SAMPLES)) {
  await server.load(kind, csv);
}

const send = (kind, file, query = '') =>
  server.operator.send('POST', `/operator/import/${kind}${query}`, file);
const select = async query =>
  (await sql.raw(`select ${query}`).execute(server.ctx.db)).rows.map(Object.values);

test('the clean samples are stored as they were written', async () => {
  expect(await select('region, rate_ppm from tax_rates order by 2')).toEqual([
    ['*', 60_000],
    ['MA', 62_500],
    ['QUÉBEC', 99_750],
  ]);
  expect(
    await select(
      `name, brand, description, price_cents, on_hand, barcodes from products join stock using (sku)
      where sku = 'CAFÉ-1' and location_id = ''`,
    ),
  ).toEqual([
    [
      'Café Crème™; 12" tin, O’Brien’s',
      'Müller',
      'Dark roast.\nGround fine.',
      123_450,
      12_000,
      ['040000000990', '2000000000992'],
    ],
  ]);
  expect(await select(`gtin from product_barcodes where sku = 'TN-1'`)).toEqual([
    ['00000123456784'],
  ]);
  expect(
    await select('brand, sku from printers join printer_supplies on id = printer_id order by 1, 2'),
  ).toEqual([
    ['Acme', 'TN-1'],
    ['Océ', 'TN-0'],
    ['Océ', 'TN-1'],
  ]);
  expect(
    await select('postal, lng, week -> 4 as fri, week -> 6 as sun from stores order by id'),
  ).toEqual([
    ['00961', -66.155, {opens: 480, closes: 1290}, null],
    ['02114-1234', -71.0686, {opens: 480, closes: 1290}, null],
  ]);
  expect(await select(`on_hand from stock where location_id = 'B1'`)).toEqual([[1500]]);
  expect(
    await select('requires_po, cost_centers, credit_limit_cents from companies order by id'),
  ).toEqual([
    [true, ['Front Desk', 'Größe'], 25_000_000],
    [false, [], null],
  ]);
  expect(
    await select(`u.name, u.spend_limit_cents, a.email, city, postal from users u
      join users a on a.id = u.approver_id join addresses on addresses.id = u.default_ship_to_id`),
  ).toEqual([['José Núñez', 10_050, 'admin@a1.example', 'Mayagüez', '00680']]);
  expect(await select('price_cents from contract_prices order by 1')).toEqual([[4450], [110_025]]);
  expect(await select(`issued, paid_cents from invoices where company_id = 'A-1'`)).toEqual([
    ['2026-12-28', 100_010],
  ]);
});

const MONEY = ['price', 'credit_limit', 'spend_limit', 'amount', 'paid'];
const COUNTS = ['stock', 'qty', 'page_yield'];
const DECIMALS = [...MONEY, 'rate_percent', 'lat', 'lng'];
const FLAGS = ['original', 'requires_po', 'tax_exempt', 'active'];
const DATES = ['issued', 'due', 'closed_dates'];

const cells = (columns, rewrite, options?) => table =>
  csvOf(rewritten(table, columns, rewrite), options);
const headings =
  rewrite =>
  ([header, ...rows]) =>
    csvOf([header.map(rewrite), ...rows]);
const encoded = (encoding, addBOM, options?) => table =>
  iconv.encode(csvOf(table, options), encoding, {addBOM});
const flags = (yes, no) => cells(FLAGS, cell => (cell === 'yes' ? yes : no));
const localized = (locale, options) => cell => Number(cell).toLocaleString(locale, options);
const dates = format => cells(DATES, cell => cell.replace(/(\d+)-(\d+)-(\d+)/g, format));

const FORMS = {
  'the same file again': csvOf,
  semicolons: table => csvOf(table, {delimiter: ';'}),
  tabs: table => csvOf(table, {delimiter: '\t'}),
  'every cell quoted': table => csvOf(table, {quotes: true}),
  'UTF-8 with a BOM': encoded('utf8', true, {quotes: true}),
  "Excel's Unicode text": encoded('utf16le', true, {delimiter: '\t', newline: '\r\n'}),
  'UTF-16 big-endian': encoded('utf16be', true),
  'Windows-1252': encoded('windows-1252', false),
  'decomposed accents': table => csvOf(table).normalize('NFD'),
  CRLF: table => `${csvOf(table)}\n`.replaceAll('\n', '\r\n'),
  CR: table => csvOf(table).replaceAll('\n', '\r'),
  'mixed line endings': table => csvOf(table).replace('\n', '\r\n'),
  'title rows': table => `Export; of "all", today\nRun by,Name\n\n${csvOf(table)}`,
  'a sep= line': table => `sep=;\n${csvOf(table, {delimiter: ';'})}`,
  'blank rows': table => csvOf(table.flatMap(row => [[''], row, row.map(() => '')])),
  'empty columns at the end': table => csvOf(table.map(row => [...row, '', ''])),
  'padded cells': table => csvOf(table.map(row => row.map(cell => ` ${cell}\u00a0`))),
  'the header repeated': table => csvOf([...table.slice(0, 2), table[0], ...table.slice(2)]),
  'upper-case headers': headings(name => name.toUpperCase()),
  'spaced headers': headings(name => ` ${name.replaceAll('_', ' ')} `),
  'columns in another order': table => csvOf(table.map(row => row.toReversed())),
  '$1,234.50': cells(MONEY, localized('en-US', {style: 'currency', currency: 'USD'})),
  '12,000': cells(COUNTS, localized('en-US', {})),
  '6.25%': cells(['rate_percent'], cell => `${cell}%`),
  'decimal commas': cells(DECIMALS, cell => cell.replace('.', ','), {delimiter: ';'}),
  '1.234,50': cells(
    [...DECIMALS, ...COUNTS],
    localized('de-DE', {minimumFractionDigits: 2, maximumFractionDigits: 6}),
    {delimiter: ';'},
  ),
  'TRUE and FALSE': flags('TRUE', 'FALSE'),
  'Y and N': flags('Y', 'N'),
  'leading zeros dropped': cells(['postal', 'upc'], cell => cell.replace(/^0+|-/g, '')),
  'codes kept as ="007"': cells(['postal', 'upc'], cell => `="${cell}"`),
  'dates that can only be month-first': dates('$2/$3/$1'),
  'dates that can only be day-first': dates('$3.$2.$1'),
  'dates with a time': dates('$& 00:00:00'),
};

const WORKBOOK = Buffer.concat([Buffer.from('PK\x03\x04\x14\0'), deflateRawSync(SAMPLES.products)]);

// The clean sample is stored, so a value that is read in any other way shows as a change.
describe.each(importKind.options)('%s', kind => {
  const table = tableOf(SAMPLES[kind]);
  const rows = table.length - 1;
  const forms = Object.entries(FORMS).filter(
    ([, write]) => write === csvOf || write(table) !== csvOf(table),
  );

  test.each(forms)('reads %s', async (_name, write) => {
    expect((await send(kind, write(table))).body).toEqual({
      kind,
      dryRun: false,
      rows,
      added: 0,
      changed: 0,
      removed: 0,
      unchanged: rows,
      ignoredColumns: [],
    });
  });

  test('refuses a workbook', async () => {
    const {status, body} = await send(kind, WORKBOOK);
    expect([status, body.message]).toEqual([422, expect.stringContaining('.xlsx')]);
  });

  test('counts a repeated row once, and refuses one key with two values', async () => {
    expect((await send(kind, csvOf([...table, table[1]]))).body.unchanged).toBe(rows + 1);
    const marked = table.map((row, index) => [...row, index ? '' : 'remove']);
    const {body} = await send(kind, csvOf([...marked, [...table[1], 'yes']]));
    expect(body.problems).toEqual([
      {row: rows + 2, column: 'remove', message: expect.stringContaining('also on row 2')},
    ]);
  });
});

/** The sample's first row with one cell replaced. */
function withCell(kind, column, cell, options?) {
  const [header, row] = tableOf(SAMPLES[kind]);
  return csvOf([header, row.with(header.indexOf(column), cell)], options);
}

test.each([
  ['products', 'upc', '7.34646E+11', 'Format the column as Text'],
  ['products', 'upc', '040000000991', 'check digit'],
  ['products', 'sku', '1,23457E+12', 'lost its digits'],
  ['products', 'price', '1.005', 'fraction of a cent'],
  ['products', 'price', '€5.00', 'not a number'],
  ['products', 'price', '-1', 'out of range'],
  ['products', 'price', '1,23,4', 'not a number'],
  ['products', 'stock', '2.5', 'whole number'],
  ['products', 'name', '#N/A', "spreadsheet's error"],
  ['products', 'name', 'Caf\ufffd', 'garbled'],
  ['products', 'name', 'CafÃ©', 'garbled'],
  ['products', 'name', 'a\x1b[31mb', 'unprintable'],
  ['products', 'price', '1.23E+05', 'lost digits'],
  ['products', 'name', '', 'blank'],
  ['products', 'name', 'x'.repeat(501), 'at most 500'],
  ['products', 'category', 'Paper > > Copy', 'empty level'],
  ['products', 'replaced_by', 'NOPE', 'another product'],
  ['products', 'sku', 'tn-1', 'another letter case'],
  ['tax-rates', 'rate_percent', '0.06', '% sign'],
  ['printers', 'model', '--', 'no letters or digits'],
  ['printers', 'sku', 'NOPE', 'load the products first'],
  ['stores', 'mon', '9:00-5:00', '24-hour clock'],
  ['stores', 'mon', '10:00-25:00', 'not a span of hours'],
  ['stores', 'time_zone', 'EST', 'not a time zone'],
  ['stores', 'time_zone', 'America/Nowhere', 'not a time zone'],
  ['stores', 'time_zone', 'US/Pacific-New', 'database lacks'],
  ['stores', 'lat', '91', 'out of range'],
  ['store-stock', 'store_id', 'NOPE', 'load the stores first'],
  ['companies', 'requires_po', 'maybe', 'yes or no'],
  ['companies', 'card_on_file', 'Visa 4242424242424242', 'The value is not a card label'],
  ['addresses', 'account_number', 'NOPE', 'load the companies first'],
  ['users', 'approver_email', 'buyer@a1.example', 'their own orders'],
  ['users', 'approver_email', 'nobody@a1.example', 'nobody in this file'],
  ['users', 'approver_email', 'left@a2.example', 'another company'],
  ['users', 'default_ship_to', 'Dock', "this company's addresses"],
  ['invoices', 'issued', '01/02/2027', 'could be 2027-01-02 or 2027-02-01'],
  ['invoices', 'issued', '13/12/27', 'could be 2027-12-13 or 2013-12-27'],
  ['invoices', 'issued', '2027-02-30', 'YYYY-MM-DD'],
  ['invoices', 'issued', '46297', 'YYYY-MM-DD'],
])('%s refuses %s of %j', async (kind, column, cell, words) => {
  const {status, body} = await send(kind, `Title\n\n${withCell(kind, column, cell)}`);
  expect([status, body.code]).toEqual([422, 'import_refused']);
  expect(body.problems).toEqual([{row: 4, column, message: expect.stringContaining(words)}]);
});

test.each([
  ['', 'no header row'],
  ['sku,prise\nTN-1,5', 'Rename it to price'],
  ['sku,Unit Price\nTN-1,5', 'Rename it to price'],
  ['sku,cost\nTN-1,5', '"cost" is not a column'],
  ['name,price\nToner,5', 'Row 1, sku: The header lacks'],
  ['sku,price,Price\nTN-1,5,6', 'has it twice'],
  ['sku,name\nTN-1,Toner, black', 'Row 2: The row has more cells'],
  ['sku,name,color\nTN-0,Old toner,\nTN-1,Toner, large,', 'Row 3: The row has more cells'],
  ['sku,name\nTN-1,"Toner\nTN-0,Old', 'Row 2: A quoted cell'],
  ['sku;price\nTN-1;1,234', 'could mean 1234 or 1.234'],
  ['sku;stock\nTN-1;1.000', 'could mean 1 or 1000'],
  ['sku,price\nTN-1,5\nTN-1,6', 'Row 3, price: "TN-1" is also on row 2'],
  ['sku,price\nNEW,5', 'add: name, brand, category, stock'],
])('products refuses the file %j', async (file, words) => {
  const {status, body} = await send('products', file);
  expect([status, body.message]).toEqual([422, expect.stringContaining(words)]);
});

test.each([
  ['issued', '28-Dec-26', {}, '2026-12-28'],
  ['issued', 'December 28, 2026', {}, '2026-12-28'],
  ['issued', '1/2/2027', {dates: 'month-first'}, '2027-01-02'],
  ['issued', '1/2/27', {dates: 'day-first'}, '2027-02-01'],
  ['amount', '19.989999999999998', {}, 1999],
  ['amount', '1.10025E+03', {}, 110_025],
  ['amount', '$ -', {}, 0],
  ['amount', '1 234,50', {}, 123_450],
  ['mon', '9am – 5:30 PM', {}, {opens: 540, closes: 1050}],
  ['mon', '12pm-12am', {}, {opens: 720, closes: 1440}],
  ['time_zone', 'america/chicago', {}, 'America/Chicago'],
  ['postal', 'K1A 0B1', {}, 'K1A 0B1'],
])('reads %s of %j', (column, cell, notation, value) => {
  const columns = {...KINDS.invoices.columns, ...KINDS.stores.columns};
  expect(columns[column].read(cell, notation)).toEqual(value);
});

test.each(['utf8', 'windows-1252', 'utf-16'])(
  'reads a long %s file whose only accent is at its end',
  async encoding => {
    // Quoted line ends and an odd row length make the file's pieces end at every kind of place.
    const row = 'TN-1,Toner,"a ""b""\r\nc"\r\n';
    const file = `sku,name,description\r\n${row.repeat(15_000)}CAFÉ-1,Café,\r\n`;
    const {body} = await send('products', iconv.encode(file, encoding), '?dryRun=true');
    expect(body.changes.map(change => [change.row, change.key])).toEqual([
      [2, 'TN-1'],
      [15_002, 'CAFÉ-1'],
    ]);
  },
);

test('the examples in the docs load', async () => {
  const page = readFileSync(new URL('../../../docs/imports.md', import.meta.url), 'utf8');
  const examples = [...page.matchAll(/^### (\S+)[^]*?```csv\n([^`]*)```/gm)];
  expect(examples.map(([, kind]) => kind)).toEqual(importKind.options);
  for (const [, kind, csv] of examples) {
    expect((await server.load(kind, csv)).rows).toBeGreaterThan(0);
  }
});
