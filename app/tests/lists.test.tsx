import notifee from '@notifee/react-native';
import {screen, waitFor} from '@testing-library/react-native';
import {eventually, placeOrder} from '../../testing/client';
import {cartOf, listsOf, makeChanges} from '../../testing/edits';
import {store} from '../src/features/store';
import {control, openApp, openTab, program, see, seeNo, setOffline, tap, type} from './support/app';

const PENS = 'Gel Pens, Black, 12 Pack';

async function newList(user, scope, items) {
  const listId = crypto.randomUUID();
  const changes = [
    {kind: 'list.create', listId, scope, name: 'Front desk'},
    ...Object.entries(items).map(([sku, qty]) => ({kind: 'list.item', listId, sku, qty})),
  ];
  await makeChanges(user, changes);
}

async function newBuyer() {
  const company = await program.newCompany();
  return {company, buyer: await company.signIn('buyer')};
}

test('check 1: a list is created, gets two items, is renamed and is deleted', async () => {
  const {buyer} = await newBuyer();
  await openApp(buyer.email);
  await tap(/No lists yet/);
  await tap('New list');
  await tap('Create list');
  await see('Give the list a name.');
  await type('List name', ' Breakroom ');
  await tap('Create list');
  await see('Nothing on this list yet');

  await openTab('Shop');
  for (const name of ['Ground Coffee', 'Gel Pens']) {
    await type('Search products', name);
    await tap(new RegExp(`^${name}`));
    await tap('Add to list');
    await tap(/^Breakroom/);
    await tap('Back');
  }
  await openTab('Home');
  await see('Personal · 2 items');

  await tap('Rename list');
  await type('List name', 'Kitchen');
  await tap('Save name');
  await see('Kitchen');
  await seeNo('Breakroom');
  await waitFor(async () =>
    expect(await listsOf(buyer)).toMatchObject([
      {name: 'Kitchen', scope: 'personal', items: [{sku: 'COFFEE-1'}, {sku: 'PEN-1'}]},
    ]),
  );

  await tap('Delete list');
  await tap('Yes, delete it');
  await see('No lists yet');
  await seeNo('Kitchen');
  await eventually(async () => (await listsOf(buyer)).length === 0);
});

test('check 10: a delivered event updates the timeline and the status, and sends a push', async () => {
  const {buyer} = await newBuyer();
  const {id, number} = await placeOrder(buyer, {'PEN-1': 1});
  const track = (code, hour, text) =>
    program.operator.post(`/operator/orders/${id}/tracking`, {
      carrier: 'UPS',
      trackingNumber: '1Z5R89390357567127',
      at: `2026-03-02T${hour}:00:00Z`,
      code,
      text,
    });
  await track('in_transit', 10, 'Left the depot');
  await openApp(buyer.email);
  await tap(new RegExp(number));
  await see('1Z5R89390357567127');
  await see('Shipped');
  await control('Notifications, 2 unread');

  await track('delivered', 15, 'Left at the front desk');
  await setOffline(true);
  await setOffline(false);
  await see(/Left at the front desk/);
  await see('Delivered');
  expect((await buyer.get(`/orders/${id}`)).status).toBe('delivered');
  await waitFor(() =>
    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        title: `Order ${number}: delivered`,
        body: expect.stringContaining('UPS 1Z5R89390357567127'),
      }),
    ),
  );
});

test('check 11: a quantity edited offline syncs on reconnect, and the banner clears', async () => {
  const {buyer} = await newBuyer();
  await newList(buyer, 'personal', {'PEN-1': 2});
  const qtyOnServer = async () => (await listsOf(buyer))[0].items[0].qty;
  await openApp(buyer.email);
  await tap(/^Front desk/);
  await setOffline(true);
  await see(/You are offline/);
  await tap(`More of ${PENS}`);
  await screen.findByDisplayValue('3');
  expect(await qtyOnServer()).toBe(2);
  await setOffline(false);
  await seeNo(/You are offline/);
  await eventually(async () => (await qtyOnServer()) === 3);
});

test('a buyer orders from a company list, cannot change it, and skips what is discontinued', async () => {
  const {company, buyer} = await newBuyer();
  const items = {'PEN-1': 2, 'COFFEE-1': 3, 'PEN-OLD': 1};
  await newList(await company.signIn('approver'), 'company', items);
  await openApp(buyer.email);
  await tap(/^Front desk/);
  await see(/Read-only/);
  expect(screen.queryAllByRole('button', {name: /^(Rename|Delete|Remove|More of)/})).toEqual([]);
  await tap(`Select ${PENS}`, 'checkbox');
  await tap('Add selected (1)');
  await see('1 item added to your cart');
  await tap('Close');
  await tap('Add all to cart');
  await see('Discontinued · Replaced by PEN-1');
  await waitFor(async () => expect(await cartOf(buyer)).toEqual({'PEN-1': 4, 'COFFEE-1': 3}));
});

test('a list is made from a product, and a note is not lost without a question', async () => {
  const approver = await (await program.newCompany()).signIn('approver');
  await openApp(approver.email);
  await openTab('Shop');
  await type('Search products', 'Gel Pens');
  await tap(/^Gel Pens/);
  await tap('Add to list');
  await tap('New list');
  await type('List name', 'Lab');
  await tap('Company', 'radio');
  await tap('Create list');
  await openTab('Home');
  await tap(/^Lab/);
  await tap(`Add note for ${PENS}`);
  await type('Note', 'Fine tip only');
  await tap('Close');
  await tap('Keep editing');
  await tap('Save note');
  await tap(`Remove ${PENS}`);
  await tap('Undo');
  await waitFor(() => expect(store.getState().queue).toEqual([]));
  expect(await listsOf(approver)).toMatchObject([
    {name: 'Lab', scope: 'company', items: [{sku: 'PEN-1', qty: 1, note: 'Fine tip only'}]},
  ]);
});

test("Reorder fills the cart at today's prices and says what it skipped", async () => {
  const {buyer} = await newBuyer();
  const dearer = await program.newProduct({name: 'Dearer item'});
  const gone = await program.newProduct({name: 'Gone item'});
  const {number} = await placeOrder(buyer, {[dearer]: 3, [gone]: 1});
  await program.newProduct({sku: dearer, name: 'Dearer item', price: '11.00'});
  await program.newProduct({sku: gone, name: 'Gone item', status: 'discontinued'});
  await openApp(buyer.email);
  await tap(new RegExp(number));
  await tap('Reorder');
  expect(await control(/^Gone item/)).toHaveTextContent(/Discontinued/);
  await tap('View cart');
  await control('Checkout · $33.00');
});
