import {expect, test} from 'vitest';
import {serverForFile} from '../testing/server-for-file';
import {phonesForFile} from './phones-for-file';

const server = await serverForFile();
const phoneOf = await phonesForFile(server);

test('an e-mailed link signs in after a tap, and the session outlives a reload', async () => {
  const {emails} = await server.newCompany();
  const phone = await phoneOf();
  await phone.field('Work e-mail').fill(emails.buyer);
  const {link} = await server.nextCode(emails.buyer, () => phone.tap('Send code'));
  await phone.see('Check your e-mail');
  await phone.inspect('sign-in-code');
  await phone.page.goto(link);
  await phone.button('Open in app').waitFor();
  await phone.inspect('sign-in-link');
  await phone.tap('Continue');
  await phone.see('Hello, Test Buyer');
  expect(phone.page.url()).not.toContain('token');
  await phone.open('orders');
  await phone.see('Your orders of the last 90 days show here.');
  await phone.inspect('orders-empty');
  expect(
    await phone.page.evaluate(() => document.cookie + JSON.stringify(localStorage)),
  ).not.toMatch(/token|supply_refresh/i);
});

test('a buyer orders over the limit and the approver approves with one tap', async () => {
  const company = await server.newCompany({
    requires_po: 'yes',
    cost_centers: 'Front Desk|Lab',
    card_on_file: 'Visa 4242',
  });
  const buyer = await phoneOf();
  await buyer.see('Work e-mail');
  await buyer.inspect('sign-in');
  await buyer.signIn(company.emails.buyer);
  await buyer.tap('Search products');
  await buyer.field('Search products').fill('copy paper');
  await buyer.tap(/^Copy Paper, Letter/);
  await buyer.see('Bright white');
  await buyer.field('Quantity of Copy Paper').fill('3');
  await buyer.tap('Add to cart');
  await buyer.tap('View cart');
  await buyer.see('Subtotal');
  await buyer.inspect('cart');
  await buyer.tap('Checkout');
  await buyer.see('goes to Test Approver for approval');
  await buyer.inspect('checkout');
  await buyer.field('PO number').fill('PO-1');
  await buyer.tap('Submit for approval');
  await buyer.see('It needs approval from Test Approver');
  await buyer.inspect('confirmation');

  const approver = await phoneOf(company.emails.approver);
  await approver.tap('1 order to approve');
  await approver.see('Test Buyer');
  await approver.inspect('approvals');
  await approver.tap(/^Approve SO-/);
  await approver.see('All caught up');

  await buyer.tap('View order');
  await buyer.page.reload();
  await buyer.see('Submitted');
  await buyer.inspect('order');
  await buyer.tap('Notifications, 1 unread');
  await buyer.see('approved your order');
  await buyer.inspect('notifications');
  await buyer.tap('Alerts');
  await buyer.inspect('alerts');
  expect((await (await company.signIn('buyer')).get('/orders')).items).toMatchObject([
    {status: 'submitted', poNumber: 'PO-1', totalCents: 15000},
  ]);
});
