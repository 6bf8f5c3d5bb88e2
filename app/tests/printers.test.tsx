import {eventually, placeOrder} from '../../testing/client';
import {newPrinterBrand} from '../../testing/printers';
import {fillCart, newStore} from '../../testing/stores';
import {control, openApp, openTab, program, see, seeNo, setOffline, tap, type} from './support/app';

async function setUp() {
  const company = await program.newCompany();
  return {company, buyer: await company.signIn('buyer'), ...(await newPrinterBrand(program))};
}
const cartOf = async user => (await user.get('/cart')).lines.map(line => line.sku);

test('check 9: a brand, a model and Save show its cartridges, and list it under My printers', async () => {
  const company = await program.newCompany();
  await openApp(company.emails.buyer);
  await tap(/^Ink and toner finder/);
  await tap(/^Brother/);
  await type('Search Brother models', 'l2350');
  await tap(/^Brother HL-L2350DW/);
  await tap('Save to My printers');
  await type('Nickname', ' ');
  await see('Give the printer a nickname.');
  expect(await control('Save printer')).toBeDisabled();
  await type('Nickname', 'Front desk');
  await type('Location', 'Lobby');
  await tap('Save printer');
  await control('Edit Front desk');
  await see('Black · TN-730 · 1,200 pages');
  await see('Black · TN-760 · 3,000 pages');
  await see('2.67¢ per page');

  await openTab('Account');
  await see('My printers');
  await tap(/^Front desk/);
  await tap('Remove this printer');
  await tap('Remove printer');
  await see('Find what fits your printer, and save it');
});

test('a near model opens only once confirmed, and a set names the color that it lacks', async () => {
  const {company, buyer, brand, sku, change} = await setUp();
  await change('CP-41Y', {stock: '0'});
  await openApp(company.emails.buyer);
  await tap(/^Ink and toner finder/);
  await type('Model or cartridge number', `${brand} 1320dx`);
  await see('Not an exact match');
  await tap(`${brand} ColorPress 1320`);
  await seeNo('Full set');
  await tap('Yes, show its cartridges');
  await see('Nothing in stock covers yellow.');
  await tap('High yield', 'radio');
  await tap('Add a full set · $280.00');
  await eventually(async () => (await cartOf(buyer)).length === 3);
  expect(await cartOf(buyer)).toEqual(['CP-42K', 'CP-42C', 'CP-42M'].map(sku));
});

test('a set and a reorder take what only my store has, and a pickup set prefers my store', async () => {
  const {company, buyer, sku, change, save} = await setUp();
  await save(buyer, {nickname: 'Front desk'});
  await placeOrder(buyer, {[sku('CP-41Y')]: 1});
  await change('CP-41Y', {stock: '0'});
  const storeId = await newStore(program, {stock: {[sku('CP-41Y')]: 5, [sku('RE-42K')]: 5}});
  await fillCart(buyer, {}, {fulfillment: 'pickup', storeId});
  await openApp(company.emails.buyer);
  await tap(/^Front desk/);
  await tap('Add a full set · $196.00');
  await tap('Reorder for Front desk');
  await eventually(async () => (await buyer.get('/cart')).lines.some(line => line.qty === 2));
  expect(await cartOf(buyer)).toEqual(['RE-42K', 'CP-41C', 'CP-41M', 'CP-41Y'].map(sku));
});

test('one tap on Home reorders, also offline, and takes a replacement that fits', async () => {
  const {company, buyer, sku, change, save} = await setUp();
  await save(buyer, {nickname: 'Front desk'});
  await placeOrder(buyer, {[sku('CP-41K')]: 1});
  await change('CP-41K', {status: 'discontinued', replaced_by: sku('CP-42K')});
  await openApp(company.emails.buyer);
  await control('Reorder for Front desk');
  await setOffline(true);
  await tap('Reorder for Front desk');
  await openTab('Cart');
  await see('Fits Front desk');
  await setOffline(false);
  await eventually(async () => (await cartOf(buyer)).length > 0);
  expect(await cartOf(buyer)).toEqual([sku('CP-42K')]);
});

test('the cart says when a cartridge is for none of the printers, and still checks out', async () => {
  const {company, sku, save} = await setUp();
  await save(await company.signIn('approver'), {nickname: 'Copy room', shared: true});
  await openApp(company.emails.buyer);
  await tap(/^Ink and toner finder/);
  await type('Model or cartridge number', sku('MO-90'));
  await see(/^Fits .* ColorPress 1320n$/);
  await tap('Add MO-90 Black Toner to cart');
  await openTab('Cart');
  await see('Listed for none of your printers');
  await tap(/^Checkout/);
  await control(/^Submit/);
});
