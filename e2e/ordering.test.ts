import {expect, test} from 'vitest';
import {placeOrder} from '../testing/client';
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

test('very long names hold, from the cart to a rejection', async () => {
  const long = words => `${words} ${'Unbroken'.repeat(6)} of the Northern and Central Districts`;
  const company = await server.newCompany({name: long('Company'), cost_centers: long('Center')});
  await company.change('buyer', {name: long('Buyer')});
  await company.change('approver', {name: long('Approver')});
  const sku = await server.newProduct({
    name: long('Item').repeat(3),
    uom: 'Pallet of forty cartons',
    price: '987654.32',
  });
  const order = await placeOrder(
    await company.signIn('buyer'),
    {[sku]: 2},
    {costCenter: long('Center'), poNumber: 'W'.repeat(30)},
  );
  const buyer = await phoneOf(company.emails.buyer);
  await buyer.see(order.number);
  await buyer.inspect('long-home');
  await buyer.tap(new RegExp(`^${order.number}`));
  await buyer.tap('Cancel order');
  await buyer.inspect('long-cancel');
  await buyer.tap('Keep order');
  await buyer.open(`shop/product?sku=${sku}`);
  await buyer.tap('Add to cart');
  await buyer.inspect('long-product');
  await buyer.tab('Cart');
  await buyer.inspect('long-cart');
  await buyer.tap('Checkout');
  await buyer.see('for approval.');
  await buyer.inspect('long-checkout');
  await buyer.tab('Account');
  await buyer.inspect('long-account');

  const approver = await phoneOf(company.emails.approver);
  await approver.tap('1 order to approve');
  await approver.tap(`Reject ${order.number}`);
  await approver.field('Reason').fill(long('Reason'));
  await approver.inspect('long-reject');
  await approver.tap('Reject order');
  await approver.see('All caught up');
  await buyer.open(`orders/${order.id}`);
  await buyer.see(long('Reason'));
  await buyer.inspect('long-order');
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
