import {expect, test} from 'vitest';
import {DAY, shifted} from '@supply/contract/time';
import {placeOrder} from '../testing/client';
import {serverForFile} from '../testing/server-for-file';
import {phonesForFile} from './phones-for-file';

const server = await serverForFile();
const phoneOf = await phonesForFile(server);
// Mid-month, so that no run straddles two months.
server.clock.freezeAt('2026-05-20T17:00:00Z');

/** $500 in April and $53.44 in May, with $150 waiting and $400 open on two invoices. */
async function companyWithHistory() {
  const company = await server.newCompany({
    cost_centers: 'Front Desk|Lab',
    credit_limit: '5000',
    card_on_file: 'Visa 4242',
    rep_name: 'Test Representative',
    rep_email: 'rep@program.example',
    rep_phone: '800-555-0100',
  });
  const account_number = company.accountNumber;
  await server.load('prices', [{account_number, sku: 'COFFEE-1', price: '10.00'}]);
  server.clock.advance(-30 * DAY);
  const april = await placeOrder(await company.signIn('approver'), {'PAPER-1': 10});
  server.clock.advance(30 * DAY);
  const buyer = await company.signIn('buyer');
  const [depot] = (await buyer.get('/me')).addresses;
  await placeOrder(buyer, {'COFFEE-1': 3, 'PEN-1': 2}, {shipToId: depot.id, costCenter: 'Lab'});
  await placeOrder(buyer, {'CHAIR-1': 1});
  const inDays = days =>
    shifted(server.clock.now(), days * DAY)
      .toISOString()
      .slice(0, 10);
  const invoice = (invoice_number, dueIn, amount, paid, order_number = '') => ({
    account_number,
    invoice_number,
    issued: inDays(dueIn - 30),
    due: inDays(dueIn),
    amount,
    paid,
    order_number,
  });
  await server.load('invoices', [
    invoice('INV-1', -40, '75', '75'),
    invoice('INV-2', -2, '500', '200', april.number),
    invoice('INV-3', 20, '100', '0'),
  ]);
  return company;
}

const savedOn = phone => phone.page.evaluate(() => JSON.stringify(localStorage));

test('an approver follows the figures from Home to the orders behind them', async () => {
  const company = await companyWithHistory();
  const phone = await phoneOf(company.emails.approver);
  await phone.button(/^Open balance \$400\.00 Overdue \$300\.00/).waitFor();
  await phone.inspect('account-home');

  await phone.tap(/^May spend \$53\.44/);
  await phone.button(/^Savings \$7\.50/).waitFor();
  await phone.button(/^Awaiting approval \$150\.00/).waitFor();
  await phone.inspect('spend');
  await phone.tap('April 2026: $500.00, 1 order', 'radio');
  await phone.tap('See 1 order');
  await phone.button(/^SO-.*Test Approver.*\$500\.00/).waitFor();
  await phone.tap('Back');
  await phone.tap('Year', 'checkbox');
  await phone.button(/^Paper \$500\.00/).waitFor();
  await phone.tap(/^Tax \$3\.44/);
  await phone.button(/^SO-.*\$53\.44/).waitFor();
  expect(await phone.page.getByRole('button', {name: /^SO-/}).count()).toBe(1);
  await phone.tap('Back');
  await phone.tap('Cost center', 'radio');
  await phone.button(/^No cost center \$500\.00/).waitFor();
  await phone.tap('Buy again: Copy Paper');
  await phone.button('View cart').waitFor();
  await phone.inspect('spend-breakdown');

  await phone.tap('Choose dates');
  await phone.tap('May 2, 2026', 'checkbox');
  await phone.tap('Previous month');
  await phone.tap('April 10, 2026', 'checkbox');
  await phone.inspect('spend-dates');
  await phone.tap('Show Apr 10 – May 2, 2026');
  await phone.button(/^Apr 10 – May 2, 2026 \$500\.00/i).waitFor();
  await phone.tap('Back');

  await phone.tap(/^Open balance/);
  await phone.see('$4,546.56');
  await phone.see('Visa ending in 4242');
  await phone.inspect('billing');
  await phone.tap(/^Order SO-/);
  await phone.see('Copy Paper');
  await phone.open();
  await phone.tap('1 order to approve');
  await phone.button('Their limit $100.00 Spent this month $53.44').waitFor();
  await phone.inspect('requester-spend');
});

test('a buyer reads their rules, chooses defaults for checkout and signs out a lost phone', async () => {
  const company = await companyWithHistory();
  const lostPhone = await company.signIn('colleague');
  const phone = await phoneOf(company.emails.colleague);
  await phone.tap(/^May spend \$0\.00/);
  await phone.see('No spend to chart');
  await phone.inspect('spend-empty');

  await phone.tab('Account');
  await phone.see('Test Representative');
  await phone.inspect('account');
  await phone.tap(/^Test Company/);
  await phone.field(`QR code of account ${company.accountNumber}`).waitFor();
  await phone.inspect('account-code');
  await phone.tap('Close');

  await phone.tap(/^My buying rules/);
  await phone.button('E-mail your approver').waitFor();
  await phone.inspect('buying-rules');
  await phone.tap(/^Default cost center/);
  await phone.tap('Lab', 'radio');
  await phone.see('Checkout now starts with Lab');
  await phone.tap('Back');
  await phone.tap(/^Default ship-to/);
  await phone.tap(/^Depot/, 'radio');
  await phone.see('Checkout now starts with Depot');
  await phone.inspect('addresses');
  await phone.tap('Back');

  await phone.tap(/^Billing/);
  await phone.see('Terms: Net 30');
  await phone.inspect('billing-buyer');
  await phone.tap('Back');

  await phone.tap('Signed-in devices');
  await phone.see('In use now');
  await phone.inspect('devices');
  await phone.tap('Sign out Unknown device');
  await phone.tap('Yes, sign out');
  await phone.see('You are signed in nowhere else');
  expect((await lostPhone.send('GET', '/me')).status).toBe(401);

  await phone.open('shop/product?sku=PEN-1');
  await phone.tap('Add to cart');
  await phone.tab('Cart');
  await phone.tap(/^Checkout/);
  await phone.see('2 Example St');
  await phone.button(/Lab/).waitFor();
});

test('screens that were never visited open after a cold start offline, until sign-out', async () => {
  const company = await companyWithHistory();
  const phone = await phoneOf(company.emails.admin);
  await expect.poll(() => savedOn(phone)).toContain('signedInAt');
  // A phone holds the app itself, so only the API goes away.
  await phone.loseServer();
  await phone.open('account');
  await phone.see('Saved on this device');
  await phone.see('Your orders need no approval');
  await phone.tap(/^Spend/);
  await phone.tap('Quarter', 'checkbox');
  await phone.button(/^Apr 1 – May 20, 2026 \$553\.44/i).waitFor();
  await phone.see('Gel Pens');
  await phone.inspect('spend-offline');
  await phone.tap('Back');
  await phone.tap(/^Billing/);
  await phone.see('$300.00 left');
  await phone.tap(/^Paid/, 'radio');
  await phone.see('INV-1');
  await phone.tap('Back');
  await phone.tap('Signed-in devices');
  await phone.see('In use now');
  await phone.tap('Back');

  await phone.tap('Sign out');
  await phone.tap('Yes, sign out');
  await phone.see('Work e-mail');
  await expect.poll(() => savedOn(phone)).not.toMatch(/Test Company|INV-|totalCents/);
});
