import {once} from 'node:events';
import {mkdirSync, writeFileSync} from 'node:fs';
import {request} from 'node:http';
import {join} from 'node:path';
import {json} from 'node:stream/consumers';
import {sql} from 'kysely';
import {afterAll, describe, expect, test} from 'vitest';
import {eventually, OPERATOR_KEY, placeOrder, uniqueName} from '../../../testing/client';
import {scratchFolder, supply} from '../../../testing/command';
import {csvOf, SAMPLES, tableOf} from '../../../testing/import-samples';
import {serverForFile} from '../../../testing/server-for-file';
import {KINDS} from './kinds';
import {limitsOf} from './limits';
import {runImport} from './run-import';

const server = await serverForFile();
const {load, ctx} = server;
const company = await server.newCompany();
const buyer = await company.signIn('buyer');

const send = (kind, file, query = '') =>
  server.operator.send('POST', `/operator/import/${kind}${query}`, file);
const select = async query =>
  (await sql.raw(`select ${query}`).execute(ctx.db)).rows.map(Object.values);
const stockOf = sku => select(`on_hand, held from stock where sku = '${sku}' order by location_id`);

describe('the samples', () => {
  test.each(Object.keys(SAMPLES))(
    '%s: a dry run foretells the load and writes nothing',
    async kind => {
      const {changes, ...foretold} = (await send(kind, SAMPLES[kind], '?dryRun=true')).body;
      expect(foretold.added).toBeGreaterThan(1);
      expect(changes).toHaveLength(foretold.added + foretold.changed);
      expect(await load(kind, SAMPLES[kind])).toEqual({...foretold, dryRun: false});
    },
  );

  test.each([
    ['invoices', `count(*) from invoices where company_id = 'A-1'`, 0],
    ['prices', `count(*) from contract_prices where company_id = 'A-1'`, 0],
    ['users', `active from users where email = 'buyer@a1.example'`, false],
    ['addresses', `retired from addresses where company_id = 'A-1'`, true],
    ['companies', `retired from companies where id = 'A-1'`, true],
    ['store-stock', `on_hand from stock where location_id = 'B1'`, 0],
    ['stores', `retired from stores where id = 'B1'`, true],
    ['printers', `count(*) from printer_supplies where sku in ('TN-0', 'TN-1')`, 2],
    ['products', `discontinued from products where sku = 'CAFÉ-1'`, true],
    ['tax-rates', `count(*) from tax_rates where region = 'QUÉBEC'`, 0],
  ])('%s: a row is removed by its key, once, and can come back', async (kind, query, removed) => {
    const [header, row] = tableOf(SAMPLES[kind]);
    const {key} = KINDS[kind];
    const removal = csvOf([
      [...key, 'remove'],
      [...key.map(name => row[header.indexOf(name)]), 'yes'],
    ]);
    const before = await select(query);
    expect(await load(kind, removal)).toMatchObject({removed: 1, added: 0, changed: 0});
    expect(await select(query)).toEqual([[removed]]);
    expect(await load(kind, removal)).toMatchObject({removed: 0, unchanged: 1});
    await load(kind, SAMPLES[kind]);
    expect(await select(query)).toEqual(before);
  });

  test('a partial file changes one day of a store, and does not bring a removed store back', async () => {
    await load('stores', 'store_id,remove\nB2,yes');
    await load('stores', 'store_id,sun\nB2,11:00-17:00');
    expect(
      await select(`retired, week -> 0 as mon, week -> 6 as sun from stores where id = 'B2'`),
    ).toEqual([[true, {opens: 480, closes: 1200}, {opens: 660, closes: 1020}]]);
  });

  test('a printers file replaces the supplies of the printers that it names', async () => {
    const summary = await load('printers', 'brand,model,sku\nOCÉ,laser-200 duplex,TN-1');
    expect(summary).toMatchObject({added: 0, removed: 1, unchanged: 1});
    expect(
      await select(`model, sku from printers join printer_supplies on id = printer_id
        where sku in ('TN-0', 'TN-1') order by 1`),
    ).toEqual([
      ['Jet 5', 'TN-1'],
      ['Laser 200, Duplex', 'TN-1'],
    ]);
  });
});

test('a left-out column keeps its value and a blank cell clears it', async () => {
  const sku = await server.newProduct({description: 'Kept', uom: 'Box', upc: '040000000976'});
  const file = [{sku, price: '12.00', uom: '', upc: '040000000969'}];
  expect((await send('products', csvOf(file), '?dryRun=1')).body.changes).toEqual([
    {row: 2, key: sku, outcome: 'changed', columns: ['uom', 'price', 'upc']},
  ]);
  await load('products', file);
  expect(await buyer.get(`/products/${sku}`)).toMatchObject({
    name: 'Test Item',
    description: 'Kept',
    inStock: true,
    priceCents: 1200,
    uom: 'Each',
    upc: '040000000969',
  });
  expect(await select(`gtin from product_barcodes where sku = '${sku}'`)).toEqual([
    ['00040000000969'],
  ]);
});

test('an unknown column beside all the required ones is ignored and named', async () => {
  const summary = await load('tax-rates', 'region,rate_percent,Notes\nWI,5,checked');
  expect(summary).toMatchObject({added: 1, ignoredColumns: ['Notes']});
});

test('a SKU that lost its leading zeros is not taken for a new product', async () => {
  await server.newProduct({sku: '004711'});
  await expect(server.newProduct({sku: '4711'})).rejects.toThrow('without its leading zeros');
});

test('a bad last row undoes the batches before it', async () => {
  const sku = await server.newProduct();
  const file = `sku,stock\n${`${sku},7\n`.repeat(4500)}PEN-1,many`;
  expect((await send('products', file)).body.problems).toMatchObject([
    {row: 4502, column: 'stock'},
  ]);
  expect(await stockOf(sku)).toEqual([[100, 0]]);
});

test('orders keep their holds and their own copies', async () => {
  const sku = await server.newProduct();
  await load('store-stock', [{store_id: 'S1', sku, qty: 9}]);
  const order = await placeOrder(buyer, {[sku]: 2}, {storeId: 'S1'});
  await load('products', [{sku, name: 'Renamed', price: '99'}]);
  await load('products', [{sku, remove: 'yes'}]);
  await load('store-stock', [{store_id: 'S1', sku, remove: 'yes'}]);
  expect((await buyer.get(`/orders/${order.id}`)).lines).toMatchObject([
    {name: 'Test Item', unitPriceCents: 1000},
  ]);
  expect(await stockOf(sku)).toEqual([
    [100, 0],
    [0, 2],
  ]);
});

describe('users', () => {
  test('a partial file can name a new approver, but not a buyer', async () => {
    const {emails} = await server.newCompany();
    const naming = approver => csvOf([{email: emails.buyer, approver_email: approver}]);
    expect((await send('users', naming(emails.colleague))).body.message).toContain('is a buyer');
    expect(await load('users', naming(emails.admin))).toMatchObject({changed: 1});
    expect(
      await select(`a.email, u.name from users u join users a on a.id = u.approver_id
        where u.email = '${emails.buyer}'`),
    ).toEqual([[emails.admin, 'Test Buyer']]);
  });

  test('nobody takes orders, an address or an approver into another company', async () => {
    const {accountNumber, emails} = await server.newCompany();
    const move = (email, more) =>
      send('users', csvOf([{email, account_number: accountNumber, ...more}]));
    const settled = {default_ship_to: 'Depot', approver_email: emails.admin};
    await placeOrder(buyer, {'PEN-1': 1});
    expect((await move(buyer.email, settled)).body.message).toContain('has ordered for');
    expect((await move(company.emails.approver, settled)).body.message).toContain('moves this');
    expect((await move(company.emails.colleague)).body.message).toContain('moves this');
    expect((await move(company.emails.colleague, settled)).body.changed).toBe(1);
  });
});

test('imports at once, in one process or in two, add a row once', async () => {
  const file = `region,rate_percent\n${uniqueName('R')},5`;
  const otherProcess = {...ctx, db: ctx.db.withoutPlugins()};
  const summaries = await Promise.all([
    ...Array.from({length: 12}, () => load('tax-rates', file)),
    runImport(otherProcess, 'tax-rates', file),
  ]);
  expect(summaries.filter(summary => summary.added)).toHaveLength(1);
});

test.runIf(!ctx.embedded)('ordering goes on while an import is writing', async () => {
  const [ordered, blocked] = [await server.newProduct(), await server.newProduct()];
  const rows = [ordered, blocked].map(sku => ({sku, name: 'Renamed', stock: 50}));
  let importing;
  await ctx.db.transaction().execute(async tx => {
    await sql`select from products where sku = ${blocked} for no key update`.execute(tx);
    importing = load('products', rows);
    const waiting = `1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await eventually(async () => (await select(waiting)).length);
    expect((await placeOrder(buyer, {[ordered]: 1})).status).toBe('submitted');
  });
  expect((await importing).changed).toBe(2);
  expect(await stockOf(ordered)).toEqual([[50, 1]]);
});

describe('requests', () => {
  test('too many rows are refused', async () => {
    const {status, body} = await send('products', `sku\n${'A\n'.repeat(limitsOf(ctx).rows + 1)}`);
    expect([status, body.code]).toEqual([413, 'file_too_large']);
  });

  test('too many bytes are refused before they are sent', async () => {
    const upload = request(`${server.url}/operator/import/products`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${OPERATOR_KEY}`,
        'content-type': 'text/csv',
        'content-length': limitsOf(ctx).bytes + 1,
      },
    });
    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    expect([response.statusCode, (await json(response)).code]).toEqual([413, 'file_too_large']);
    upload.destroy();
  });

  test('a misspelt option or a JSON body loads nothing', async () => {
    expect((await send('tax-rates', 'region,rate_percent\nTX,5', '?dry_run=1')).status).toBe(400);
    expect((await send('tax-rates', {region: 'TX'})).status).toBe(415);
  });
});

describe('supply import', () => {
  const {path: folder, remove} = scratchFolder();
  afterAll(remove);
  const run = (...args) =>
    supply(['import', ...args], {PORT: new URL(server.url).port, OPERATOR_KEY}).ended;
  function folderWith(files) {
    const path = join(folder, uniqueName('files-'));
    mkdirSync(path);
    Object.entries(files).forEach(([name, text]) => writeFileSync(join(path, name), text));
    return path;
  }

  test('sends a folder in order, with progress, and stops at a refusal', async () => {
    const products = 'CLI-1,Item,Acme,Things,1,1\n'.repeat(10_000);
    const path = folderWith({
      'Store_Stock 2027.CSV': 'store_id,sku,qty\nS1,CLI-1,4',
      'products.csv': `sku,name,brand,category,price,stock\n${products}`,
      'products.xlsx': 'passed over',
      'prices.csv': 'account_number,sku,price\nA-1,CLI-1,1.001\nA-1,PEN-1,free',
      'invoices.csv': SAMPLES.invoices,
    });
    const {exitCode, output} = await run(path);
    expect(output.match(/^.* unchanged\n/gm).join('')).toBe(
      'products: 1 added, 0 changed, 0 removed, 9,999 unchanged\n' +
        'store-stock: 1 added, 0 changed, 0 removed, 0 unchanged\n',
    );
    expect(output).toMatch(
      /10,000 rows, reading 50%[^]*Row 2, price: "1.001"[^]*Row 3, price[^]*Not sent: invoices.csv/,
    );
    expect(exitCode).toBe(1);
  });

  test('shows a dry run of a file with any name', async () => {
    const file = join(folderWith({'list.txt': 'sku\tprice\nPEN-1\t11'}), 'list.txt');
    const {exitCode, output} = await run(file, '--kind', 'products', '--dry-run');
    expect([exitCode, output]).toEqual([0, expect.stringContaining('Row 2, PEN-1: changed price')]);
    expect((await buyer.get('/products/PEN-1')).priceCents).toBe(1000);
  });

  test('sends nothing from a folder with a misnamed file', async () => {
    const path = folderWith({'tax-rates.csv': SAMPLES['tax-rates'], 'prodcts.csv': ''});
    expect(await run(path)).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^.*prodcts.csv is not named after a kind.*\n$/),
    });
  });
});
