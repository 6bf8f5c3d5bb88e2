// Every screen, with each name that a feed or a person supplies far longer than usual.
import {randomUUID} from 'node:crypto';
import {test} from 'vitest';
import {placeOrder} from '../testing/client';
import {makeChanges} from '../testing/edits';
import {serverForFile} from '../testing/server-for-file';
import {fillCart, newStore} from '../testing/stores';
import {phonesForFile} from './phones-for-file';

const server = await serverForFile();
const phoneOf = await phonesForFile(server);

const long = (word, most = 100) =>
  `${word} ${'Unbroken'.repeat(5)} of the Northern and Central Districts`.slice(0, most).trim();
const code = word => word.padEnd(64, 'W');

const sku = await server.newProduct({
  sku: code('SKU'),
  name: long('Item').repeat(3),
  brand: long('Brand'),
  category: `${long('Aisle')} > ${long('Shelf')}`,
  uom: 'Pallet of forty cartons',
  price: '987654.32',
  stock: '100000',
  description: long('About').repeat(3),
  part_number: code('PART1'),
  supply_type: 'toner',
  color: 'Black',
  page_yield: '1000000',
});
const scarce = await server.newProduct({name: long('Cyan'), supply_type: 'toner', color: 'Cyan'});
await server.load(
  'printers',
  [sku, scarce].map(fits => ({brand: long('Maker'), model: `${long('Model')} 7700`, sku: fits})),
);
const storeId = await newStore(server, {
  name: long('Store'),
  address: long('Street'),
  city: long('City'),
  stock: {[sku]: 100_000},
});

async function longCompany() {
  const company = await server.newCompany({
    name: long('Company'),
    cost_centers: long('Center'),
    terms: long('Terms'),
    credit_limit: '9999999999',
    card_on_file: 'American Express Corporate Platinum 4242',
    rep_name: long('Rep'),
    rep_email: `${code('rep')}@program.example`,
  });
  const label = long('Address');
  await server.load('addresses', [
    {
      account_number: company.accountNumber,
      label,
      line1: long('Line'),
      city: long('City'),
      region: 'OR',
      postal: '97201',
    },
  ]);
  for (const key of ['buyer', 'approver', 'admin']) {
    await company.change(key, {name: long(key), default_ship_to: label});
  }
  return company;
}

const orderOf = (user, options = {}) =>
  placeOrder(
    user,
    {[sku]: 999},
    {costCenter: long('Center'), poNumber: 'W'.repeat(30), ...options},
  );

/** Opens each address, waits for its text and inspects it. */
async function visit(phone, screens) {
  for (const [name, [path, text]] of Object.entries(screens)) {
    await phone.open(path);
    await phone.see(text);
    await phone.inspect(`long-${name}`);
  }
}

test('from the catalog to a rejection', async () => {
  const company = await longCompany();
  const order = await orderOf(await company.signIn('buyer'));
  const buyer = await phoneOf(company.emails.buyer);
  await visit(buyer, {
    home: ['', order.number],
    shop: ['shop', long('Aisle')],
    results: ['shop?q=unbroken', '2 results'],
  });
  await buyer.tap('Filters');
  await buyer.inspect('long-filters');
  await buyer.open('home/scanner');
  await buyer.field('SKU or barcode number').fill(sku);
  await buyer.tap('Look up');
  await buyer.see('Quick add');
  await buyer.inspect('long-quick-add');
  await buyer.tap('Add to cart');
  await visit(buyer, {
    product: [`shop/product?sku=${sku}`, long('Model')],
    cart: ['cart', 'Estimated tax'],
    checkout: ['cart/checkout', 'for approval.'],
    confirmation: [`cart/confirmation?id=${order.id}`, 'It needs approval'],
    orders: ['orders', order.number],
  });
  await buyer.tap(new RegExp(`^${order.number}`));
  await buyer.tap('Cancel order');
  await buyer.inspect('long-cancel');

  const approver = await phoneOf(company.emails.approver);
  await visit(approver, {approvals: ['home/approvals', 'Their limit']});
  await approver.tap(`Reject ${order.number}`);
  await approver.field('Reason').fill(long('Reason'));
  await approver.inspect('long-reject');
  await approver.tap('Reject order');
  await approver.see('All caught up');
  await visit(buyer, {
    order: [`orders/${order.id}`, long('Reason')],
    notifications: ['home/notifications', long('Reason')],
  });
});

test('in the account', async () => {
  const company = await longCompany();
  const api = await company.signIn('admin');
  const order = await orderOf(api);
  await server.operator.post(`/operator/orders/${order.id}/tracking`, {
    carrier: long('Carrier', 60),
    trackingNumber: code('1Z'),
    at: new Date().toISOString(),
    code: 'in_transit',
    text: long('Event'),
  });
  await server.load('invoices', [
    {
      account_number: company.accountNumber,
      invoice_number: code('INV'),
      issued: '2020-01-01',
      due: '2020-02-01',
      amount: '999999999.99',
      paid: '123456789.01',
      order_number: order.number,
    },
  ]);
  const {email} = api;
  const {code: typed} = await server.nextCode(email);
  await server.nobody.post('/auth/verify', {email, code: typed, deviceName: long('Phone', 80)});
  const admin = await phoneOf(email);
  await visit(admin, {
    figures: ['', 'Overdue'],
    account: ['account', 'open balance'],
    addresses: ['account/addresses', long('Line')],
    billing: ['account/billing', code('INV')],
    devices: ['account/devices', long('Phone', 80)],
    shipment: [`orders/${order.id}`, code('1Z')],
    spend: ['account/spend', 'Buy again'],
  });
  await admin.tap(/^Aisle/);
  await admin.see(order.number);
  await admin.inspect('long-matching-orders');
  await admin.tab('Account');
  await admin.tap(/^Company/);
  await admin.inspect('long-account-code');
  await visit(await phoneOf(company.emails.buyer), {rules: ['account/buying-rules', 'Tax']});
});

test('in lists and printers', async () => {
  const company = await longCompany();
  const api = await company.signIn('admin');
  const listId = randomUUID();
  await makeChanges(api, [
    {kind: 'list.create', listId, scope: 'company', name: long('List', 60)},
    {kind: 'list.item', listId, sku, qty: 999, note: long('Note')},
  ]);
  const [model] = (await api.get('/printers?q=7700')).items;
  const settings = {nickname: long('Desk', 60), location: long('Room', 60), shared: true};
  const {id} = await api.post('/saved-printers', {printerId: model.id, ...settings});
  await orderOf(api);
  const phone = await phoneOf(api.email);
  await visit(phone, {
    lists: ['home/lists', long('List', 60)],
    list: [`home/list?id=${listId}`, long('Note')],
    finder: ['home/finder', long('Maker')],
    cartridges: [`home/finder?q=${sku}`, 'Cartridges with this number'],
    models: [`home/models?brand=${long('Maker')}`, long('Model')],
    printer: [`home/printer?id=${model.id}`, 'Full set'],
    printers: ['home/printers', 'Company printers'],
    'saved-printer': [`home/saved-printer?id=${id}`, 'Last ordered'],
    label: [`home/printer-label?id=${id}`, 'Scan to order'],
  });
  await phone.tap('Back');
  await phone.tap(/^List Unbroken/);
  await phone.tap('Delete list');
  await phone.inspect('long-delete-list');
});

test('from the store picker to the counter', async () => {
  const company = await longCompany();
  const api = await company.signIn('admin');
  const collector = {name: long('Runner', 80), email: `${code('runner')}@runner.example`};
  const order = await orderOf(api, {storeId, collector});
  await server.operator.post(`/operator/orders/${order.id}/ready`);
  await orderOf(api, {storeId});
  await fillCart(api, {[sku]: 1, [scarce]: 1}, {fulfillment: 'pickup', storeId});
  const phone = await phoneOf(api.email, {permissions: []});
  await visit(phone, {
    pickups: ['', 'Ready to collect'],
    'store-picker': ['cart/store-picker', 'Has 1 of 2 items'],
    'cart-missing': ['cart', 'is short of'],
    'product-pickup': [`shop/product?sku=${sku}`, 'in stock at'],
    progress: [`orders/${order.id}`, 'Show pickup pass'],
    pass: [`orders/pickup-pass?id=${order.id}`, 'Show this at the counter'],
  });

  await phone.page.goto(`${server.url}/counter/`);
  await phone.see('Store key');
  await phone.inspect('counter-key');
  await phone
    .field('Store key')
    .fill((await server.operator.post(`/operator/stores/${storeId}/keys`)).url);
  await phone.tap('Open the counter');
  await phone.see('To be collected by');
  await phone.inspect('long-counter');
});
