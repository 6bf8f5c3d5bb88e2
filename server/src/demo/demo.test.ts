import {existsSync, mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {toGtin} from '@supply/contract/codes';
import {DAY, HOUR, SECOND} from '@supply/contract/time';
import {clientOf, eventually, OPERATOR_KEY, placeOrder, programAt} from '../../../testing/client';
import {scratchFolder} from '../../../testing/command';
import {CUSTOMERS} from './customers';
import {claimFolder, markSeeded} from './folder';
import {demoPage} from './page';
import {startDemo} from './start-demo';

const {path: root, remove} = scratchFolder();
let offsetMs = 0;
const demo = await startDemo({
  port: 0,
  folder: join(root, 'running'),
  operatorKey: OPERATOR_KEY,
  now: () => new Date(Date.now() + offsetMs),
});
afterAll(async () => {
  await demo.stop();
  remove();
});
const {db} = demo.ctx;
const program = programAt(demo.url);
const all = table => db.selectFrom(table).selectAll().execute();
const distinct = values => [...new Set(values)].sort();

test('the past sent no mail, lies in the past, and left only its last hours unread', async () => {
  expect(await all('outbox')).toEqual([]);
  expect((await program.nobody.get('/demo/mail')).items).toEqual([]);
  expect(
    (await all('orders'))
      .flatMap(order => order.history)
      .filter(step => new Date(step.at) > new Date()),
  ).toEqual([]);
  const unread = (await all('notifications')).filter(notice => !notice.read);
  expect(unread.length).toBeGreaterThan(0);
  expect(unread.filter(notice => Date.now() - notice.createdAt > 9 * HOUR)).toEqual([]);
});

test('the catalog has eight departments, and every product a barcode and a picture', async () => {
  const products = await all('products');
  expect(products.length).toBeGreaterThanOrEqual(300);
  expect(distinct(products.map(({category}) => category.split(' > ')[0]))).toHaveLength(8);
  const barcodes = products.map(product => product.barcodes[0]);
  expect(distinct(barcodes)).toHaveLength(products.length);
  expect(barcodes.filter(code => !code.startsWith('4') || !toGtin(code))).toEqual([]);
  for (const url of distinct(products.map(product => product.imageUrls[0]))) {
    expect([url, (await program.nobody.send('GET', `${url}?size=list`)).status]).toEqual([
      url,
      200,
    ]);
  }
  const onSale = products.filter(product => !product.discontinued).map(product => product.sku);
  const replacements = products
    .filter(product => product.discontinued)
    .map(product => product.replacedBy);
  expect(replacements.length).toBeGreaterThan(2);
  expect(onSale).toEqual(expect.arrayContaining(replacements));
});

test('six printer brands are there, and each saved printer fits what was ordered for it', async () => {
  const printers = await all('printers');
  expect(printers.length).toBeGreaterThanOrEqual(60);
  expect(distinct(printers.map(printer => printer.brand))).toEqual([
    'Brother',
    'Canon',
    'Epson',
    'HP',
    'Lexmark',
    'Xerox',
  ]);
  const fits = await all('printerSupplies');
  for (const {model, usualSupply} of CUSTOMERS.flatMap(customer => customer.printers)) {
    const printerId = printers.find(printer => printer.model === model).id;
    expect(fits).toContainEqual(expect.objectContaining({printerId, sku: usualSupply}));
  }
});

test.each(CUSTOMERS)(
  '$accountNumber has a year of orders, open ones and invoices',
  async ({accountNumber}) => {
    const ofCompany = async table =>
      (await all(table)).filter(row => row.companyId === accountNumber);
    const orders = await ofCompany('orders');
    expect(distinct(orders.map(order => order.status))).toEqual([
      'cancelled',
      'delivered',
      'pending_approval',
      'picked_up',
      'ready_for_pickup',
      'rejected',
      'shipped',
    ]);
    expect(distinct(orders.map(order => order.createdAt.getMonth()))).toHaveLength(12);
    const owed = (await ofCompany('invoices')).filter(
      invoice => invoice.paidCents < invoice.amountCents,
    );
    expect(owed.filter(invoice => invoice.paidCents > 0)).toHaveLength(1);
    expect(distinct(owed.map(invoice => new Date(invoice.due) < new Date()))).toEqual([
      false,
      true,
    ]);
  },
);

test('a buyer starts with lists and printers of their own and of the company', async () => {
  const buyer = await program.signIn('priya@harborlight.example');
  const lists = (await buyer.get('/lists')).items;
  expect(lists.map(({scope, items}) => `${scope} ${items.length}`).sort()).toEqual([
    'company 4',
    'company 6',
    'personal 4',
  ]);
  expect((await buyer.get('/saved-printers')).items).toHaveLength(4);
});

test('ten people are offered, and the new one has nothing', async () => {
  const {items} = await program.nobody.get('/demo/people');
  expect(items.map(person => person.role).join(' ')).toBe(
    `${'buyer approver admin '.repeat(3)}buyer`,
  );
  const newcomer = await program.signIn(items.at(-1).email);
  for (const path of ['/orders', '/notifications', '/saved-printers', '/lists']) {
    expect((await newcomer.get(path)).items).toEqual([]);
  }
});

test('new orders move along within minutes, and a ready one waits for the counter', async () => {
  const buyer = await program.signIn('maya@loonlake.example');
  const shipped = await placeOrder(buyer, {'PAP-1001': 1});
  const pickup = await placeOrder(buyer, {'PAP-1001': 1}, {storeId: 'MSP-01'});
  const reread = ({id}) => buyer.get(`/orders/${id}`);
  for (const [scans, seconds] of [40, 20, 20, 20, 20].entries()) {
    offsetMs += seconds * SECOND;
    demo.ctx.wake('demo-simulation');
    await eventually(async () => {
      const {status, shipments} = await reread(shipped);
      return status !== 'submitted' && (shipments[0]?.events.length ?? 0) >= scans;
    });
  }
  expect((await reread(shipped)).status).toBe('delivered');
  expect((await all('orders')).filter(order => order.status === 'shipped')).toHaveLength(6);
  const {status, pickupCode} = await reread(pickup);
  expect(status).toBe('ready_for_pickup');

  const {headers} = await fetch(`${demo.url}/demo/counter/MSP-01`, {redirect: 'manual'});
  const counter = clientOf(demo.url, headers.get('location').replace('/counter/#key=', ''));
  await counter.post(`/operator/orders/${pickup.id}/handover`, {pickupCode});
  expect((await reread(pickup)).status).toBe('picked_up');
});

test('the orders that began in transit arrive over the next days', async () => {
  await eventually(async () => {
    offsetMs += DAY / 4;
    demo.ctx.wake('demo-simulation');
    return (await all('orders')).every(order => order.status !== 'shipped');
  });
  expect(distinct((await all('shipments')).map(({events}) => events.length))).toEqual([4]);
});

test('what people typed stays text on the mail page', () => {
  const markup = '<img src=x> http://127.0.0.1:1/app/"onclick="x';
  const page = demoPage([], [{to: markup, subject: markup, text: markup}]);
  expect(page).not.toMatch(/<img|"onclick/);
  expect(page).toContain('&#60;img src=x&#62;');
});

test('a folder is emptied only if it is the demo’s own, unfinished or reset, and not in use', async () => {
  const withDatabase = name => {
    mkdirSync(join(root, name, 'database'), {recursive: true});
    return join(root, name);
  };
  const hasDatabase = name => existsSync(join(root, name, 'database'));
  await expect(claimFolder(withDatabase('real'), true)).rejects.toThrow("not the demo's");
  await expect(claimFolder(join(root, 'running'), true)).rejects.toThrow('Another process');
  expect([hasDatabase('real'), hasDatabase('running')]).toEqual([true, true]);

  await claimFolder(join(root, 'own'), false);
  expect([await claimFolder(withDatabase('own'), false), hasDatabase('own')]).toEqual([
    false,
    false,
  ]);
  await markSeeded(withDatabase('own'));
  expect([await claimFolder(join(root, 'own'), false), hasDatabase('own')]).toEqual([true, true]);
  expect([await claimFolder(join(root, 'own'), true), hasDatabase('own')]).toEqual([false, false]);
});
