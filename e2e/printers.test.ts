import {expect, test} from 'vitest';
import {placeOrder} from '../testing/client';
import {newPrinterBrand} from '../testing/printers';
import {serverForFile} from '../testing/server-for-file';
import {phonesForFile} from './phones-for-file';

const server = await serverForFile();
const phoneOf = await phonesForFile(server);
const {brand, sku, save} = await newPrinterBrand(server);
const cartOf = user => async () => (await user.get('/cart')).lines.map(line => line.sku);

test('from a typed model to a full set in the cart', async () => {
  const company = await server.newCompany();
  const phone = await phoneOf(company.emails.buyer);
  await phone.tap('Ink and toner finder');
  await phone.see(brand);
  await phone.inspect('finder');
  await phone.tap(brand);
  await phone.field(`Search ${brand} models`).fill('1320dx');
  await phone.see('Not an exact match');
  await phone.inspect('finder-models');
  await phone.tap(/ColorPress 1320 /);
  await phone.inspect('finder-near');
  await phone.tap('No, keep looking');
  await phone.tap('Back');

  await phone.field('Model or cartridge number').fill('cp 41');
  await phone.see('CP-41C Cyan Toner');
  await phone.inspect('finder-cartridges');
  await phone.field('Model or cartridge number').fill('colorpres1320');
  await phone.tap(/ColorPress 1320 9 supplies/);
  await phone.tap('High yield', 'radio');
  await phone.inspect('printer');
  await phone.tap('Add a full set');
  await expect
    .poll(cartOf(await company.signIn('buyer')))
    .toEqual(['CP-42K', 'CP-42C', 'CP-42M', 'CP-41Y'].map(sku));

  await phone.tap('Save to My printers');
  await phone.field('Nickname').fill('Front desk');
  await phone.inspect('printer-save');
  await phone.tap('Save printer');
  await phone.button('Edit Front desk').waitFor();
  await phone.tap('View cart');
  await phone.see('Fits Front desk');

  await phone.tab('Shop');
  await phone.field('Search products').fill('colorpress 1320n');
  await phone.tap(/Supplies that fit the .* ColorPress 1320n/);
  await phone.tap(/^MO-90 Black Toner/);
  await phone.see('Fits these printers');
});

test('a saved printer that this phone never opened works offline', async () => {
  const company = await server.newCompany();
  const buyer = await company.signIn('buyer');
  await save(buyer, {nickname: 'Front desk', location: 'Lobby'});
  await save(buyer, {nickname: 'Lab', location: 'Second floor'});
  await placeOrder(buyer, {[sku('CP-41K')]: 1});
  const phone = await phoneOf(company.emails.buyer);
  await phone.see('Second floor');

  await phone.context.setOffline(true);
  await phone.tap(/^Lab/);
  await phone.tap('Cyan', 'checkbox');
  await phone.tap('Add CP-42C Cyan Toner to cart');
  await phone.inspect('saved-printer-offline');
  await phone.context.setOffline(false);
  await expect.poll(cartOf(buyer)).toEqual([sku('CP-42C')]);

  await placeOrder(buyer, {[sku('CP-42C')]: 1});
  expect((await buyer.get('/saved-printers')).items).toMatchObject([
    {nickname: 'Front desk', lastOrder: {skus: [sku('CP-41K')]}},
    {nickname: 'Lab', lastOrder: {skus: [sku('CP-42C')]}},
  ]);
});

test("an approver shares a printer and prints its label, which opens it for the company's people", async () => {
  const company = await server.newCompany();
  const nickname = 'Copy <b>room</b>';
  const approver = await company.signIn('approver');
  await save(approver, {nickname, location: 'Third floor'});
  const phone = await phoneOf(company.emails.approver);
  await phone.tap('See all printers');
  await phone.field('Nickname, location or model').fill('third');
  await phone.inspect('printers');
  await phone.tap(/^Copy <b>/);
  await phone.tap(/^Edit Copy/);
  await phone.tap('Share with the company', 'radio');
  await phone.inspect('printer-edit');
  await phone.tap('Save printer');
  await phone.tap('QR label');
  await phone.inspect('printer-label');
  await phone.tap('Print label');
  const sheet = phone.page.frameLocator('iframe').locator('body');
  expect(await sheet.textContent()).toContain(`${nickname}${brand} ColorPress 1320Third floor`);
  expect(await sheet.locator('svg').count()).toBe(1);

  const [{labelUrl}] = (await approver.get('/saved-printers')).items;
  const colleague = await phoneOf();
  await colleague.page.goto(labelUrl);
  await colleague.signIn(company.emails.buyer);
  await colleague.see('CP-41K black Toner');
  await colleague.inspect('saved-printer');

  const stranger = await phoneOf((await server.newCompany()).emails.admin);
  await stranger.page.goto(labelUrl);
  await stranger.see('Printer not found');
});
