import bwipjs from 'bwip-js';
import {afterAll, expect, test} from 'vitest';
import {eventually} from '../testing/client';
import {serverForFile} from '../testing/server-for-file';
import {fakeCamera} from './fake-camera';
import {phonesForFile} from './phones-for-file';

const server = await serverForFile();
const camera = await fakeCamera();
afterAll(camera.remove);
const phoneOf = await phonesForFile(server, camera.browserArgs);
const ALLOWED = {permissions: ['camera']};

const hold = async (bcid, text, look = {}) =>
  camera.pointAt(
    await bwipjs.toBuffer({bcid, text, scale: 3, includetext: true, padding: 80, ...look}),
  );

test('EAN-13, UPC-A, Code 128 and QR each add their item, once', async () => {
  const company = await server.newCompany();
  const phone = await phoneOf(company.emails.buyer, ALLOWED);
  const lookups = [];
  phone.page.on('request', request => request.url().includes('/scan?') && lookups.push(request));
  for (const [symbology, value, name] of [
    ['ean13', '2000000000022', 'Gel Pens'],
    ['upca', '040000000013', 'Copy Paper'],
    ['code128', 'CHAIR-1', 'Mesh Task Chair'],
    ['qrcode', 'https://id.example/01/00040000000037/10/LOT7', 'Ground Coffee'],
  ]) {
    await hold(symbology, value);
    await phone.tap(/^Scan/);
    await phone.see(name);
    if (symbology === 'upca') {
      await phone.inspect('scanner-quick-add');
    }
    await phone.tap('Add to cart');
    if (symbology === 'qrcode') {
      await phone.inspect('scanner');
    }
    await phone.tap('Back');
  }
  expect(lookups).toHaveLength(4);

  const buyer = await company.signIn('buyer');
  const lines = await eventually(async () => {
    const cart = await buyer.get('/cart');
    return cart.lines.length === 4 && cart.lines;
  });
  expect(Object.fromEntries(lines.map(({sku, qty}) => [sku, qty]))).toEqual({
    'PEN-1': 1,
    'PAPER-1': 1,
    'CHAIR-1': 1,
    'COFFEE-1': 1,
  });
});

test('faint bars on a dim label are read', async () => {
  const phone = await phoneOf((await server.newCompany()).emails.buyer, ALLOWED);
  await hold('upca', '040000000013', {barcolor: '505050', backgroundcolor: '686868', padding: 40});
  await phone.tap(/^Scan/);
  await phone.see('Copy Paper');
});

test('an address is looked up but never opened, and leaving frees the camera', async () => {
  const phone = await phoneOf((await server.newCompany()).emails.buyer, ALLOWED);
  await hold('qrcode', `https://elsewhere.example/${'offer'.repeat(20)}`);
  await phone.tap(/^Scan/);
  await phone.see('Item not found');
  await phone.inspect('scanner-not-found');
  expect(phone.context.pages().map(page => page.url())).toEqual([`${server.url}/app/home/scanner`]);

  const stream = await phone.page.locator('video').evaluateHandle(video => video.srcObject);
  expect(await stream.evaluate(({active}) => active)).toBe(true);
  await phone.tab('Cart');
  await eventually(() => stream.evaluate(({active}) => !active));
});

test('with the camera refused, a typed code works', async () => {
  const phone = await phoneOf((await server.newCompany()).emails.buyer, {
    permissions: [],
    viewport: {width: 320, height: 568},
  });
  await phone.tap(/^Scan/);
  await phone.see('No camera access');
  await phone.inspect('scanner-refused');
  await phone.field('SKU or barcode number').fill('toner-k');
  await phone.page.keyboard.press('Enter');
  await phone.see('Brother TN-730 Black Toner');
  await phone.inspect('scanner-small');
});
