import {expect, test} from 'vitest';
import {placeOrder} from '../testing/client';
import {serverForFile} from '../testing/server-for-file';
import {phonesForFile} from './phones-for-file';

const server = await serverForFile();
const phoneOf = await phonesForFile(server);

const BINDERS = 1000;
await server.load(
  'products',
  Array.from({length: BINDERS}, (_unused, index) => ({
    sku: `BND-${String(index).padStart(4, '0')}`,
    name: `Ring Binder, Style ${index}`,
    brand: ['Ringwell', 'Archivo', 'Testmark'][index % 3],
    category: `Filing > ${index % 2 ? 'Binders' : 'View Binders'}`,
    price: (3 + (index % 40)).toFixed(2),
    stock: index % 10 === 9 ? 0 : 12,
    image_urls: '/media/drawings/binder|/media/drawings/folder',
  })),
);

test('a buyer browses, searches with a typo, filters, and adds from the row and the page', async () => {
  const company = await server.newCompany();
  await server.load('prices', [
    {account_number: company.accountNumber, sku: 'BND-0301', price: '1.25'},
  ]);
  await placeOrder(await company.signIn('colleague'), {'BND-0301': 1});
  const phone = await phoneOf(company.emails.buyer);
  await phone.tab('Shop');
  await phone.see('1,000 items');
  await phone.inspect('shop');

  await phone.field('Search products').fill('bindres');
  await phone.see('Showing results for binder');
  await phone.see('Bought before');
  await phone.tap('Add Ring Binder, Style 301 to cart');
  await phone.tap('More of Ring Binder, Style 301');
  await phone.inspect('shop-results');

  await phone.tap('Filters');
  await phone.tap('Archivo (333)', 'checkbox');
  await phone.field('To ($)').fill('2');
  await phone.see('Show 1 result');
  await phone.inspect('shop-filters');
  await phone.tap('Show 1 result');
  await phone.tap(/^Ring Binder, Style 301/);
  await phone.see('Only 11 left');
  await phone.see('2 already in your cart');
  await phone.tap('Picture 2 of 2', 'radio');
  await phone.inspect('product');

  await phone.page.goBack();
  await phone.tap('Remove Archivo');
  await phone.tap('Remove Up to $2');
  await phone.field('Search products').fill('zzzzqq');
  await phone.see('Nothing found');
  await phone.inspect('shop-nothing');
  await phone.tap('Browse categories');
  await phone.button('bindres').waitFor();

  await phone.open('shop/product?sku=PEN-OLD');
  await phone.see('Gel Pens');
  await phone.inspect('product-discontinued');
});

test('scrolling a thousand results keeps few rows mounted', async () => {
  const phone = await phoneOf((await server.newCompany()).emails.buyer);
  await phone.open('shop?category=Filing');
  await phone.see('1,000 results in Filing');
  const rows = phone.page.getByText(/^SKU BND-/);
  await phone.page.mouse.move(195, 500);
  await expect
    .poll(
      async () => {
        // At the very end a wheel fires no scroll event, and a busy browser has no idle time for more rows.
        await phone.page.mouse.wheel(0, -40);
        await phone.page.mouse.wheel(0, 3000);
        return (await rows.allInnerTexts()).some(text => text >= 'SKU BND-0150');
      },
      {timeout: 60_000, interval: 200},
    )
    .toBe(true);
  await expect.poll(() => rows.count(), {timeout: 30_000}).toBeLessThan(80);
}, 120_000);
