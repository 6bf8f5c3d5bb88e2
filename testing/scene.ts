import {randomUUID} from 'node:crypto';
import {clientOf, placeOrder, uniqueName} from './client';
import {makeChanges} from './edits';

/** What the sample calls name, as the fixtures have it. Two of `sku` stay within a $100 limit. */
const FIXTURE_CATALOG = {
  sku: 'PEN-1',
  overLimit: {'PAPER-1': 3},
  lines: {'PEN-1': 1, 'PAPER-1': 1},
  storeId: 'S1',
  postal: '55402',
  words: 'paper',
  printer: 'l2350',
  cartridge: 'TN-730',
};

/** One company with something of everything, its people, and the callers who must not see it. */
export async function setScene(program, catalog = FIXTURE_CATALOG, company?) {
  company ??= await program.newCompany();
  const [buyer, colleague, approver, admin] = await Promise.all(
    ['buyer', 'colleague', 'approver', 'admin'].map(company.signIn),
  );
  const newKey = () => program.operator.post(`/operator/stores/${catalog.storeId}/keys`);
  const secret = uniqueName('PRIVATE-');
  const order = (quantities = {[catalog.sku]: 1}, options = {}) =>
    placeOrder(buyer, quantities, {poNumber: secret, ...options});
  const pickup = () => order(undefined, {storeId: catalog.storeId});
  const [printer] = (await buyer.get(`/printers?q=${catalog.printer}`)).items;
  const savePrinter = () =>
    buyer.post('/saved-printers', {printerId: printer.id, nickname: secret});

  const scarceSku = await program.newProduct();
  await order(catalog.overLimit);
  await savePrinter();
  await makeChanges(buyer, [
    {kind: 'list.create', listId: randomUUID(), scope: 'personal', name: secret},
  ]);

  return {
    ...catalog,
    program,
    company,
    /** In the buyer's orders, lists and printers, and nowhere else. */
    secret,
    buyerId: (await buyer.get('/me')).user.id,
    printerId: printer.id,
    callers: {
      nobody: program.nobody,
      buyer,
      colleague,
      approver,
      admin,
      stranger: await (await program.newCompany()).signIn('admin'),
      store: clientOf(program.url, (await newKey()).key),
      operator: program.operator,
    },
    order,
    pickup,
    newKey,
    savePrinter,
    scarceSku,
    async scarcePickup() {
      await program.load('store-stock', [{store_id: catalog.storeId, sku: scarceSku, qty: 100}]);
      return order({[scarceSku]: 1}, {storeId: catalog.storeId});
    },
    /** A session of the buyer's other than the one that the samples use. */
    async otherDevice() {
      const others = async () =>
        (await buyer.get('/account/devices')).items.find(device => !device.current);
      return (await others()) ?? company.signIn('buyer').then(others);
    },
    async readyPickup() {
      const {id} = await pickup();
      await program.operator.post(`/operator/orders/${id}/ready`);
      return buyer.get(`/orders/${id}`);
    },
    /** Someone new, whose sign-in limits are untouched. */
    async newUser() {
      const email = `${uniqueName('user')}@scene.example`;
      await program.load('users', [
        {
          email,
          name: 'Test User',
          account_number: company.accountNumber,
          role: 'buyer',
          spend_limit: '1',
          default_ship_to: 'Main office',
        },
      ]);
      return email;
    },
  };
}

/** Sends a route's sample input, `{params, query, body, headers}`, as one caller. */
export function sendSample(
  caller,
  {method, path},
  {params = {}, query = {}, body = undefined, headers = {}},
) {
  const address = path.replace(/:(\w+)|\*/g, (match, name) =>
    name ? encodeURIComponent(params[name]) : params[match],
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value]
      .flat()
      .map(each => [name, typeof each === 'object' ? JSON.stringify(each) : String(each)]),
  );
  return caller.send(method, `${address}?${new URLSearchParams(pairs)}`, body, headers);
}
