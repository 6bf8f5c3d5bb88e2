// Run once for each release, after `npm run build`: npx tsx testing/releases/record.ts VERSION
// Saves a database and the app's stored state as that release writes them. Later releases must open both.
import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {launchBrowser, openPhone} from '../../e2e/browser';
import {OPERATOR_KEY, placeOrder} from '../client';
import {scratchFolder, supply} from '../command';
import {makeChanges} from '../edits';
import {startTestServer} from '../server';
import {fillCart} from '../stores';

const folder = join(import.meta.dirname, process.argv[2]);
mkdirSync(folder);
const scratch = scratchFolder();
const server = await startTestServer({settings: {dataDir: scratch.path}});
const company = await server.newCompany({cost_centers: 'Lab', credit_limit: '1000'});
const [buyer, approver] = [await company.signIn('buyer'), await company.signIn('approver')];

const shipped = await placeOrder(buyer, {'PAPER-1': 3}, {poNumber: 'PO-1', costCenter: 'Lab'});
await approver.post(`/orders/${shipped.id}/approve`);
await server.operator.post(`/operator/orders/${shipped.id}/tracking`, {
  carrier: 'UPS',
  trackingNumber: '1Z1',
  at: new Date().toISOString(),
  code: 'in_transit',
});
const pickup = await placeOrder(buyer, {'TONER-K': 1}, {storeId: 'S1'});
await server.operator.post(`/operator/orders/${pickup.id}/ready`);
const [printer] = (await buyer.get('/printers')).items;
await buyer.post('/saved-printers', {printerId: printer.id, nickname: 'Front desk'});
const listId = crypto.randomUUID();
const changes = [
  {kind: 'list.create', listId, scope: 'personal', name: 'Breakroom'},
  {kind: 'list.item', listId, sku: 'COFFEE-1', qty: 2, note: 'Medium roast'},
];
await makeChanges(buyer, changes);
await fillCart(buyer, {'PEN-1': 2});

const browser = await launchBrowser();
const phone = await openPhone(browser, server);
await phone.signIn(company.emails.buyer);
await Promise.all(['Breakroom', 'Front desk', pickup.number].map(phone.see));
await phone.page.waitForLoadState('networkidle');
await phone.context.setOffline(true);
await phone.tab('Cart');
await phone.tap(/^More of/);
await phone.page.waitForFunction(() =>
  Object.keys(globalThis.localStorage).some(key => key.includes('edit')),
);
const appState = await phone.page.evaluate(() => ({...globalThis.localStorage}));
await browser.close();

const today = new Date().toISOString().slice(0, 10);
const paths = [
  '/me',
  '/cart',
  '/lists',
  '/saved-printers',
  '/notifications',
  `/orders/${shipped.id}`,
  `/orders/${pickup.id}`,
  `/account/spend?from=2020-01-01&to=${today}`,
  '/products?q=toner',
];
const replies = Object.fromEntries(
  await Promise.all(paths.map(async path => [path, await buyer.get(path)])),
);
const save = (name, value) =>
  writeFileSync(join(folder, name), `${JSON.stringify(value, null, 1)}\n`);
save('app-state.json', appState);
save('replies.json', {at: new Date(), email: company.emails.buyer, replies});
const settings = {DATA_DIR: scratch.path, PORT: new URL(server.url).port, OPERATOR_KEY};
console.log((await supply(['backup', join(folder, 'database.tar.gz')], settings).ended).output);
await server.stop();
scratch.remove();
