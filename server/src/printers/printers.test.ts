import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {savedPrinterIdIn} from '@supply/contract/printer-labels';
import {MAX_OWN_PRINTERS} from '@supply/contract/saved-printers';
import {suppliesIn} from '@supply/contract/supplies';
import {placeOrder} from '../../../testing/client';
import {newPrinterBrand} from '../../../testing/printers';
import {serverForFile} from '../../../testing/server-for-file';

const server = await serverForFile();

async function setUp() {
  const company = await server.newCompany();
  return {company, buyer: await company.signIn('buyer'), ...(await newPrinterBrand(server))};
}
const savedOf = async user => (await user.get('/saved-printers')).items;

describe('the finder', () => {
  test('lists brands and pages through models, with what each takes', async () => {
    const {buyer, brand, sku} = await setUp();
    expect((await buyer.get('/printer-brands')).items).toContainEqual({name: brand, modelCount: 2});
    const first = await buyer.get(`/printers?brand=${brand}&limit=1`);
    expect(first).toMatchObject({total: 2, items: [{brand, model: 'ColorPress 1320'}]});
    expect(await buyer.get(`/printers?brand=${brand}&cursor=${first.nextCursor}`)).toMatchObject({
      items: [{model: 'ColorPress 1320n', compatibleSkus: [sku('MO-90')]}],
      nextCursor: null,
    });
    expect((await buyer.get(`/printers?sku=${sku('MO-90')}`)).total).toBe(1);
  });

  test('is right straight after an import, and after a change by another process', async () => {
    const {buyer, brand, sku} = await setUp();
    const find = async q => (await buyer.get(`/printers?brand=${brand}&q=${q}`)).items;
    expect(await find('7700')).toEqual([]);
    await server.load('printers', [{brand, model: 'Desk 7700', sku: sku('MO-90')}]);
    const [{id}] = await find('7700');
    await server.ctx.db.deleteFrom('printerSupplies').where('printerId', '=', id).execute();
    expect(await find('7700')).toEqual([]);
  });

  test("shows exactly the listed supplies at the account's price, and follows replacements", async () => {
    const {buyer, company, brand, sku, change} = await setUp();
    const account_number = company.accountNumber;
    await server.load('prices', [{account_number, sku: sku('CP-42K'), price: '36.00'}]);
    await change('CP-41K', {status: 'discontinued', replaced_by: sku('MO-90')});
    await change('MO-90', {status: 'discontinued', replaced_by: sku('CP-42K')});
    await change('CP-41C', {status: 'discontinued', replaced_by: sku('CP-41M')});
    await change('CP-41M', {status: 'discontinued', replaced_by: sku('CP-41C')});
    const [{id}] = (await buyer.get(`/printers?q=${brand} 1320`)).items;
    const {groups, compatibleSkus} = await buyer.get(`/printers/${id}`);

    expect(compatibleSkus).toHaveLength(9);
    const shown = suppliesIn(groups).map(supply => supply.product.sku);
    expect(shown.sort()).toEqual(compatibleSkus);
    expect(groups[0].supplies).toMatchObject([
      {yieldTier: 'standard', replacement: {sku: sku('CP-42K')}},
      {yieldTier: 'high', isOriginal: true, costPerPageCents: 0.8, isLowestCost: true},
      {yieldTier: 'high', isOriginal: false, costPerPageCents: 1, isLowestCost: false},
    ]);
    expect(groups[1].supplies[0].replacement).toBeNull();
    expect((await buyer.send('GET', `/printers/${randomUUID()}`)).status).toBe(404);
  });

  test('a cartridge number gives its cartridges, originals first, and their printers', async () => {
    const {buyer, brand} = await setUp();
    const supply = {supply_type: 'toner', part_number: 'QX226A'};
    const copy = await server.newProduct({...supply, sku: 'A-COPY', name: 'Refill for Desk 880'});
    const original = await server.newProduct({...supply, brand, name: `${brand} 26A, 500 pages`});
    await server.load(
      'printers',
      [copy, original].map(sku => ({brand, model: 'Desk 880', sku})),
    );
    const find = async q => (await buyer.get(`/cartridges?q=${encodeURIComponent(q)}`)).items;
    const skusOf = async q => (await find(q)).map(item => item.product.sku);

    expect(await find('qx 226-a')).toMatchObject([
      {product: {sku: original}, isOriginal: true, printers: [{model: 'Desk 880'}]},
      {product: {sku: copy}, isOriginal: false, printerCount: 1},
    ]);
    expect(await skusOf(`${brand} 26a toner`)).toEqual([original]);
    expect(await skusOf('qx226')).toEqual([original, copy]);
    for (const typed of ['TONER-K', 'tn730', 'Brother TN 730 black', '730', '040000000075']) {
      expect(await skusOf(typed)).toEqual(['TONER-K']);
    }
    for (const typed of ['tn73', 'tn731', 'qx226x', '26 x', 'hp tn730', 'desk 880', '500', '--']) {
      expect(await skusOf(typed)).toEqual([]);
    }
  });
});

describe('saved printers', () => {
  test('two of one model are saved, renamed and removed, and a repeat makes no third', async () => {
    const {buyer, save} = await setUp();
    expect(await savedOf(buyer)).toEqual([]);
    const id = await save(buyer, {id: randomUUID(), nickname: 'Front desk', location: 'Lobby'});
    const twin = await save(buyer, {nickname: 'Lab'});
    await save(buyer, {id, nickname: 'Front desk', location: 'Lobby'});
    await buyer.patch(`/saved-printers/${twin}`, {nickname: ' back office '});
    expect(await buyer.get('/saved-printers')).toMatchObject({
      items: [
        {nickname: 'back office', location: '', labelUrl: null},
        {nickname: 'Front desk', location: 'Lobby', canEdit: true, lastOrder: null},
      ],
      models: [{model: 'ColorPress 1320'}],
    });
    expect(
      (await buyer.send('PATCH', `/saved-printers/${id}`, {nickname: ' '})).body.fields,
    ).toEqual({nickname: 'Give the printer a nickname.'});
    await buyer.delete(`/saved-printers/${id}`);
    expect(await savedOf(buyer)).toMatchObject([{id: twin}]);
  });

  test('a personal printer is private; a shared one is read by the company and no other', async () => {
    const {buyer, company, save} = await setUp();
    const [approver, admin] = [await company.signIn('approver'), await company.signIn('admin')];
    const stranger = await (await server.newCompany()).signIn('admin');
    const own = await save(buyer, {nickname: 'Mine'});
    const shared = await save(approver, {nickname: 'Copy room', shared: true});
    const statusesFor = async (user, id) => [
      (await user.send('PATCH', `/saved-printers/${id}`, {shared: true})).status,
      (await user.send('DELETE', `/saved-printers/${id}`)).status,
    ];

    const [seen] = await savedOf(buyer);
    expect(seen).toMatchObject({id: shared, canEdit: false});
    expect(savedPrinterIdIn(seen.labelUrl)).toBe(shared);
    expect(await statusesFor(buyer, shared)).toEqual([403, 403]);
    expect(await statusesFor(admin, own)).toEqual([404, 404]);
    expect(await statusesFor(stranger, shared)).toEqual([404, 404]);
    expect(await savedOf(stranger)).toEqual([]);
    await expect(save(stranger, {id: shared, nickname: 'Taken'})).rejects.toThrow('409');
    await expect(save(buyer, {nickname: 'Ours', shared: true})).rejects.toThrow('403');
    expect((await buyer.send('PATCH', `/saved-printers/${own}`, {shared: true})).status).toBe(403);

    await admin.patch(`/saved-printers/${shared}`, {shared: false});
    expect(await savedOf(buyer)).toMatchObject([{id: own}]);
    expect(await savedOf(admin)).toMatchObject([{id: shared, nickname: 'Copy room'}]);
  });

  test('their number is bounded', async () => {
    const {buyer, save} = await setUp();
    for (let count = 0; count < MAX_OWN_PRINTERS; count++) {
      await save(buyer, {nickname: `Printer ${count}`});
    }
    await expect(save(buyer, {nickname: 'One more'})).rejects.toThrow('too_many_printers');
  });

  test('the last order counts for the printer that it was picked for, else for all it fits', async () => {
    const {buyer, company, sku, save} = await setUp();
    const [approver, colleague] = [
      await company.signIn('approver'),
      await company.signIn('colleague'),
    ];
    const front = await save(buyer, {nickname: 'A front'});
    const back = await save(buyer, {nickname: 'B back'});
    const shared = await save(approver, {nickname: 'C shared', shared: true});
    const lastSkus = async () => (await savedOf(buyer)).map(each => each.lastOrder?.skus.join());
    async function pick(user, part, savedPrinterId, qty = 1) {
      const edits = [
        {kind: 'cart.line', sku: sku(part), qty},
        {kind: 'printer.pick', sku: sku(part), savedPrinterId},
      ].map(change => ({id: randomUUID(), at: 0, change}));
      expect((await user.post('/sync', {sentAt: 0, edits})).refused).toEqual([]);
    }
    function order(user, part) {
      server.clock.advance(1000);
      return placeOrder(user, {[sku(part)]: 1, 'PEN-1': 1});
    }

    await order(buyer, 'CP-41K');
    await pick(colleague, 'CP-41M', front);
    await order(colleague, 'CP-41M');
    expect(await lastSkus()).toEqual(['CP-41K', 'CP-41K', 'CP-41K'].map(sku));

    await pick(buyer, 'CP-41C', back);
    await pick(buyer, 'CP-41C', front);
    const cyan = await order(buyer, 'CP-41C');
    await pick(colleague, 'CP-41Y', shared);
    await order(colleague, 'CP-41Y');
    expect(await lastSkus()).toEqual(['CP-41C', 'CP-41K', 'CP-41Y'].map(sku));
    await buyer.post(`/orders/${cyan.id}/cancel`);
    expect(await lastSkus()).toEqual(['CP-41K', 'CP-41K', 'CP-41Y'].map(sku));

    await pick(buyer, 'CP-41M', back);
    await pick(buyer, 'CP-41M', front, 2);
    await order(buyer, 'CP-41M');
    expect(await lastSkus()).toEqual(['CP-41M', 'CP-41M', 'CP-41Y'].map(sku));
  });

  test.each(['TONER-K', randomUUID(), 'https://shop.example/app/home/saved-printer?id=1'])(
    'a code that is no label names no printer (%#)',
    code => expect(savedPrinterIdIn(code)).toBeNull(),
  );
});
