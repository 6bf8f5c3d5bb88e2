import {placeOrder} from '../../testing/client';
import {control, openApp, openTab, program, see, seeNo, tap, type} from './support/app';

async function checkOutChair(company) {
  await openApp(company.emails.buyer);
  await openTab('Shop');
  await type('Search products', 'task chair');
  await tap('Add Mesh Task Chair to cart');
  await openTab('Cart');
  await tap(/^Checkout/);
}

async function openApprovals() {
  const company = await program.newCompany();
  const buyer = await company.signIn('buyer');
  const order = await placeOrder(buyer, {'CHAIR-1': 1});
  await openApp(company.emails.approver);
  await tap(/1 order to approve/);
  return {
    company,
    buyer,
    order,
    statusNow: async () => (await buyer.get(`/orders/${order.id}`)).status,
  };
}

test('check 4: a $150 order over a $100 limit waits, and the approver is notified', async () => {
  const company = await program.newCompany();
  await checkOutChair(company);
  await tap('Submit for approval · $150.00');
  await see(/needs approval from Test Approver/);
  const approver = await company.signIn('approver');
  expect((await approver.get('/approvals')).items).toMatchObject([{status: 'pending_approval'}]);
  expect((await approver.get('/notifications')).items).toMatchObject([{type: 'approval_request'}]);
});

test('check 5: one tap approves and notifies; a second shows "Already decided"', async () => {
  const company = await program.newCompany();
  const [buyer, otherPhone] = [await company.signIn('buyer'), await company.signIn('approver')];
  const [first, second] = [
    await placeOrder(buyer, {'CHAIR-1': 1}),
    await placeOrder(buyer, {'CHAIR-1': 2}),
  ];
  await openApp(company.emails.approver);
  await tap(/2 orders to approve/);
  await tap(`Approve ${first.number}`);
  await seeNo(new RegExp(`^${first.number}`));
  expect((await buyer.get(`/orders/${first.id}`)).status).toBe('submitted');
  expect((await buyer.get('/notifications')).items).toMatchObject([{type: 'approval_result'}]);

  // A decided order leaves the list, so a second tap can only land on a card that is out of date.
  await otherPhone.post(`/orders/${second.id}/approve`);
  await tap(`Approve ${second.number}`);
  await see('Already decided');
  expect((await buyer.get('/notifications')).items).toHaveLength(2);
});

test('check 6: Reject is blocked without a reason, and rejects with one', async () => {
  const {order, statusNow} = await openApprovals();
  await tap(`Reject ${order.number}`);
  await type('Reason', '  ');
  expect(await control('Reject order')).toBeDisabled();
  await type('Reason', 'We have spare chairs');
  await tap('Reject order');
  await see('All caught up');
  expect(await statusNow()).toBe('rejected');
});

test('check 12: without a required PO number, Submit is disabled and the field says why', async () => {
  await checkOutChair(await program.newCompany({requires_po: 'yes'}));
  await see('Your company requires a PO number.');
  expect(await control('Submit for approval · $150.00')).toBeDisabled();
  await type('PO number', 'PO-7');
  expect(await control('Submit for approval · $150.00')).toBeEnabled();
});
