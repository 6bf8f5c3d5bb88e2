import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {placeOrder, uniqueName} from '../../../testing/client';
import {serverForFile} from '../../../testing/server-for-file';
import {search} from './search/search';

const server = await serverForFile();
const item = (sku, name, columns = {}) => ({
  sku,
  name,
  brand: 'Testmark',
  category: 'Test Items',
  price: '10.00',
  stock: '5',
  part_number: '',
  upc: '',
  status: 'active',
  replaced_by: '',
  supply_type: '',
  original: '',
  ...columns,
});
const BINDERS = Array.from({length: 45}, (_unused, index) =>
  item(`BND-${index}`, `Ring Binder${', Wide'.repeat(index % 2)}`, {
    brand: ['Ringwell', 'Archivo', 'Ringwell'][index % 3],
    category: `Filing > ${index < 30 ? 'Ring' : 'Ring Large > View'}`,
    price: `${5 + (index % 9)}.00`,
    stock: index < 40 ? '5' : '0',
  }),
);
await server.load('products', [
  ...BINDERS,
  item('A-COMPAT', 'Toner TN135BK', {part_number: 'TN135BK', supply_type: 'toner'}),
  item('B-NAMED', 'Refilled TN-135 BK Toner'),
  item('C-MAKER', 'Brother Black High Yield Toner Cartridge', {
    part_number: 'TN-135BK',
    supply_type: 'toner',
    original: 'yes',
  }),
  item('D-CHIP', 'Reset Chip for TN-135BK'),
  item('LAP-1', 'Workline 14 Business Laptop, 16 GB, Silver'),
  item('LAP-2', 'Laptop Bag'),
  item('LAP-3', 'Charger for Laptop'),
  item('NOTES', 'Self-Stick Notes, Yellow'),
  item('CAFE', 'Café Crème Pods'),
  item('BATTERY', 'AA Battery'),
  item('PAD', 'Gel Mouse Pad'),
  item('BOARD', 'Cork Board, 2.5 ft'),
  item('OLDER', 'Quill', {status: 'discontinued', replaced_by: 'PEN-OLD', upc: '040000000099'}),
  item('GONE', 'Blotter', {status: 'discontinued', replaced_by: 'GONE-TOO'}),
  item('GONE-TOO', 'Inkpot', {status: 'discontinued', replaced_by: 'GONE'}),
]);
const buyer = await (await server.newCompany()).signIn('buyer');

const find = (query, user = buyer) =>
  user.get(`/products?${new URLSearchParams(typeof query === 'string' ? {q: query} : query)}`);
const skusOf = reply => reply.items.filter(hit => !hit.isSimilar).map(hit => hit.sku);
const skusFor = async (query, user?) => skusOf(await find(query, user));

describe('codes', () => {
  test.each(['tn135bk', 'TN-135 BK', 'tn 135bk'])(
    '%s lists all that share the number, the maker’s first',
    async q => expect(await skusFor(q)).toEqual(['C-MAKER', 'A-COMPAT', 'B-NAMED', 'D-CHIP']),
  );

  test.each([
    ['paper1', 'PAPER-1'],
    ['bnd 4', 'BND-4'],
    ['040000000013', 'PAPER-1'],
    ['0040000000013', 'PAPER-1'],
    ['0 40000 00001 3', 'PAPER-1'],
    ['04000000001', 'PAPER-1'],
    ['tn-76', 'TONER-KX'],
    ['coffee-', 'COFFEE-1'],
    ['brother tn730 toner', 'TONER-K'],
  ])('%s finds %s', async (q, sku) => expect((await skusFor(q))[0]).toBe(sku));

  test('a number is never corrected or dropped', async () => {
    expect((await find('brother tn-730 toner')).items.map(hit => hit.sku)).toEqual(['TONER-K']);
    for (const q of ['tn-731', 'tn731', 'brother tn-731 toner', 'cork board 25']) {
      expect(await find(q)).toMatchObject({total: 0, correctedQuery: null});
    }
  });

  test('a discontinued item is not listed, and its code leads to what is sold now', async () => {
    expect(await skusFor('ballpoint')).toEqual([]);
    expect(await skusFor({category: 'Writing'})).toEqual(['PEN-1']);
    for (const q of ['older', '040000000099']) {
      expect(await find(q)).toMatchObject({
        items: [{sku: 'PEN-1'}],
        discontinued: {sku: 'OLDER', replacedBy: 'PEN-1'},
      });
    }
    expect(await find('GONE')).toMatchObject({total: 0, discontinued: {replacedBy: null}});
    expect((await buyer.get('/products/OLDER')).replacement.sku).toBe('PEN-1');
    expect(await buyer.get('/products/GONE')).toMatchObject({replacement: null, shippableQty: 0});
  });
});

describe('words', () => {
  test.each([
    ['batteries', 'BATTERY'],
    ['cafe creme', 'CAFE'],
    ['CHAÎRS', 'CHAIR-1'],
    ['chair task mesh', 'CHAIR-1'],
    ['stapl', 'STAPLER-1'],
    ['mousepad', 'PAD'],
    ['16gb laptop', 'LAP-1'],
    ['sticky notes', 'NOTES'],
    ['printer paper', 'PAPER-1'],
    ['breakroom', 'COFFEE-1'],
  ])('%s finds %s as typed', async (q, sku) => {
    const reply = await find(q);
    expect([reply.items[0]?.sku, reply.correctedQuery, reply.isPartial]).toEqual([
      sku,
      null,
      false,
    ]);
  });

  test.each([
    ['stapelr', 'stapler', 'STAPLER-1'],
    ['grond cofee', 'ground coffee', 'COFFEE-1'],
    ['brohter tn-760', 'brother tn 760', 'TONER-KX'],
    ['stiky notes', 'sticky notes', 'NOTES'],
  ])('%s is corrected to %s', async (q, correctedQuery, sku) => {
    const reply = await find(q);
    expect([reply.correctedQuery, skusOf(reply)]).toEqual([correctedQuery, [sku]]);
  });

  test('the thing itself ranks above its accessories, unless one is asked for', async () => {
    expect((await skusFor('laptop'))[0]).toBe('LAP-1');
    expect((await skusFor('laptop bag'))[0]).toBe('LAP-2');
  });

  test('near matches are marked, and follow the full ones', async () => {
    expect((await find('gel pens')).items).toMatchObject([
      {sku: 'PEN-1', isSimilar: false},
      {sku: 'PAD', isSimilar: true},
    ]);
    expect(await find('turquoise stapler')).toMatchObject({
      isPartial: true,
      items: [{sku: 'STAPLER-1'}],
    });
  });

  test('any text gets an answer', async () => {
    const text = fc.oneof(fc.string({unit: 'grapheme'}), fc.string(), fc.lorem({maxCount: 20}));
    await fc.assert(
      fc.asyncProperty(text, async q => {
        const {status} = await buyer.send('GET', `/products?${new URLSearchParams({q})}`);
        expect(status).toBe(q.includes('\0') || q.trim().length > 200 ? 400 : 200);
      }),
      {seed: 3, numRuns: 60, examples: [['%'], ['constructor'], ['a'.repeat(200)]]},
    );
  });
});

describe('filters', () => {
  test('each facet counts with every filter but its own', async () => {
    const {total, facets} = await find({
      q: 'binder',
      category: 'Filing > Ring Large',
      brand: 'Archivo',
      inStock: true,
    });
    expect(total).toBe(3);
    expect(facets).toMatchObject({
      categories: [
        {value: 'Filing', count: 13},
        {value: 'Filing > Ring', count: 10},
        {value: 'Filing > Ring Large', count: 3},
        {value: 'Filing > Ring Large > View', count: 3},
      ],
      brands: [
        {value: 'Ringwell', count: 7},
        {value: 'Archivo', count: 3},
      ],
      prices: [
        {minPriceCents: 0, maxPriceCents: 999, count: 2},
        {minPriceCents: 1000, count: 1},
      ],
      inStock: 3,
    });
    expect((await find({category: 'Filing > Ring'})).total).toBe(30);
  });

  test('price filters and sorting use the caller’s own contract prices', async () => {
    const company = await server.newCompany();
    const user = await company.signIn('buyer');
    const cheap = {q: 'binder', maxPriceCents: 100};
    expect(await skusFor(cheap, user)).toEqual([]);
    const price = {account_number: company.accountNumber, sku: 'BND-8', price: '1.00'};
    await server.load('prices', [price]);
    expect(await skusFor(cheap, user)).toEqual(['BND-8']);
    expect(await skusFor(cheap)).toEqual([]);
    expect((await find({q: 'binder', sort: 'price_asc'}, user)).items[0]).toMatchObject({
      priceCents: 100,
      listPriceCents: 1300,
    });
    await server.load('prices', [{...price, price: '99.00'}]);
    expect((await skusFor({q: 'binder', sort: 'price_desc'}, user))[0]).toBe('BND-8');
  });

  test('in stock follows orders and cancellations', async () => {
    const sku = await server.newProduct({stock: '1'});
    const inStock = {q: sku, inStock: true};
    expect(await skusFor(inStock)).toEqual([sku]);
    const order = await placeOrder(buyer, {[sku]: 1});
    expect(await skusFor(inStock)).toEqual([]);
    await buyer.post(`/orders/${order.id}/cancel`);
    expect(await skusFor(inStock)).toEqual([sku]);
  });

  test('a store filter lists what that store has now', async () => {
    const [{id: storeId}] = (await buyer.get('/stores')).items;
    const here = {q: 'binder', storeId};
    expect(await skusFor(here)).toEqual([]);
    await server.load('store-stock', [{store_id: storeId, sku: 'BND-44', qty: '2'}]);
    expect(await skusFor(here)).toEqual(['BND-44']);
    await server.load('store-stock', [{store_id: storeId, sku: 'BND-44', qty: '0'}]);
    expect(await skusFor(here)).toEqual([]);
  });
});

test('what the company has bought leads and says so, from approval until cancellation', async () => {
  const company = await server.newCompany();
  const [user, approver] = [await company.signIn('buyer'), await company.signIn('approver')];
  const first = async who => (await find('pens', who)).items[0];
  const sku = await server.newProduct({name: 'Fine Felt Pens', price: '200.00'});
  const order = await placeOrder(user, {[sku]: 1});
  expect(await first(user)).toMatchObject({sku: 'PEN-1', boughtBefore: false});
  await approver.post(`/orders/${order.id}/approve`);
  expect(await first(approver)).toMatchObject({sku, boughtBefore: true});
  expect(await first(buyer)).toMatchObject({sku: 'PEN-1', boughtBefore: false});
  await user.post(`/orders/${order.id}/cancel`);
  expect(await first(user)).toMatchObject({sku: 'PEN-1'});
});

test.each(['relevance', 'price_asc', 'price_desc'])(
  'paging by %s neither repeats nor skips, through an import and an order',
  async sort => {
    const user = await (await server.newCompany()).signIn('buyer');
    const query = {q: 'binder', sort, limit: 7};
    let page = await find(query, user);
    const seen = skusOf(page);
    await server.newProduct({sku: uniqueName('A-')});
    await placeOrder(user, {'BND-39': 1});
    while (page.nextCursor) {
      page = await find({...query, cursor: page.nextCursor}, user);
      seen.push(...skusOf(page));
    }
    expect(seen.sort()).toEqual(BINDERS.map(({sku}) => sku).sort());
  },
);

test('a cursor that was not ours is refused', async () => {
  for (const position of ['[1,2]', '{}']) {
    const cursor = Buffer.from(position).toString('base64url');
    expect((await buyer.send('GET', `/products?cursor=${cursor}`)).status).toBe(400);
  }
});

test('an index that another process holds is current straight after an import', async () => {
  // Each database handle has its own index, as each process does.
  const elsewhere = server.ctx.db.withSchema('public');
  const findThere = async q => skusOf(await search(elsewhere, 'any', {q, limit: 5}));
  const sku = await server.newProduct({name: 'Zither'});
  expect(await findThere('zither')).toEqual([sku]);
  await server.newProduct({sku, name: 'Xylophone'});
  expect([await findThere('zither'), await findThere('xylophone')]).toEqual([[], [sku]]);
});
