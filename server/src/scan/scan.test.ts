import {expect, test} from 'vitest';
import {serverForFile} from '../../../testing/server-for-file';

const server = await serverForFile();
const company = await server.newCompany();
const buyer = await company.signIn('buyer');
const scan = code => buyer.send('GET', `/scan?code=${encodeURIComponent(code)}`);
const skuOf = async code => (await scan(code)).body.sku;

test.each([
  ['a UPC-A as Android reports it', '040000000013', 'PAPER-1'],
  ['a UPC-A as iOS and browsers report it', '0040000000013', 'PAPER-1'],
  ['a barcode typed in its printed groups', '0 40000 00001 3', 'PAPER-1'],
  ['an EAN-13', '2000000000022', 'PEN-1'],
  ['a SKU', 'CHAIR-1', 'CHAIR-1'],
  ['a SKU in another case and punctuation', ' chair 1 ', 'CHAIR-1'],
  ['a discontinued SKU', 'PEN-OLD', 'PEN-OLD'],
  ['a Digital Link', 'https://id.example/01/00040000000037/10/LOT?17=300101', 'COFFEE-1'],
  [
    'a Digital Link in capitals, under a path',
    'HTTPS://A.EXAMPLE/01/X/01/040000000037',
    'COFFEE-1',
  ],
  ['a GS1-128 case label', '010004000000003710LOT7', 'COFFEE-1'],
  ['a GS1-128 case label on Android', ']C1010004000000003710LOT7', 'COFFEE-1'],
])('finds %s', async (_what, code, sku) => expect(await skuOf(code)).toBe(sku));

test.each([
  ['a wrong check digit', '040000000014'],
  ['a Digital Link with a wrong check digit', 'https://id.example/01/00040000000038'],
  ['a GTIN in the query of an address', 'https://a.example/?next=/01/00040000000037'],
  ['a part of a SKU', 'CHAIR'],
  ['a part number', 'TN-730'],
  ['a name', 'Mesh Task Chair'],
  ['wildcards', '%_'],
])('does not take %s for a match', async (_what, code) =>
  expect(await scan(code)).toMatchObject({status: 404, body: {message: 'Item not found.'}}),
);

test.each(['', ' ', 'a\0b', 'x'.repeat(1001)])('names the field of bad code %#', async code =>
  expect(await scan(code)).toMatchObject({status: 400, body: {fields: {code: expect.any(String)}}}),
);

test('each barcode of a product finds it, at the account price', async () => {
  const sku = await server.newProduct({upc: '049999000011|2099999000014'});
  await server.load('prices', [{account_number: company.accountNumber, sku, price: '7.50'}]);
  expect((await scan('049999000011')).body).toMatchObject({sku, priceCents: 750});
  expect(await skuOf('2099999000014')).toBe(sku);
});

test('a shared barcode gives the item that is still sold', async () => {
  await server.newProduct({sku: 'A-OLD', upc: '049999000028', status: 'discontinued'});
  await server.newProduct({sku: 'B-NEW', upc: '049999000028'});
  expect(await skuOf('049999000028')).toBe('B-NEW');
});

test('SKUs that differ only in punctuation each find themselves', async () => {
  await server.newProduct({sku: 'AB-12'});
  await server.newProduct({sku: 'AB1-2'});
  expect([await skuOf('AB-12'), await skuOf('AB1-2')]).toEqual(['AB-12', 'AB1-2']);
});
