// For every route: who gets which status, and a valid call. The access test, the bad-input test and the
// route benchmark all run from this table, and a route that is missing here fails them.
import {linesOf, orderBody, uniqueName} from './client';
import {syncOf} from './edits';

const CALLERS = [
  'nobody',
  'buyer',
  'colleague',
  'approver',
  'admin',
  'stranger',
  'store',
  'operator',
];
const rule = (...statuses) =>
  Object.fromEntries(CALLERS.map((caller, index) => [caller, statuses[index]]));

const OPEN = rule(200, 200, 200, 200, 200, 200, 200, 200);
const USERS = rule(401, 200, 200, 200, 200, 200, 401, 401);
const APPROVERS = rule(401, 403, 403, 200, 200, 200, 401, 401);
const STORE = rule(401, 401, 401, 401, 401, 401, 200, 200);
const OPERATOR = rule(401, 401, 401, 401, 401, 401, 401, 200);
// The rest are about something that is the buyer's.
const OWNER_ALONE = rule(401, 200, 404, 404, 404, 404, 401, 401);
const BUYER_AND_ABOVE = rule(401, 200, 404, 200, 200, 404, 401, 401);
const BUYER_ACTS = rule(401, 200, 403, 403, 403, 404, 401, 401);
const DECIDERS = rule(401, 403, 403, 200, 200, 404, 401, 401);

const withQuery = query => () => ({query});
const about = (make, body?) => async scene => ({
  params: {id: (await make(scene)).id},
  body: body?.(scene),
});
const placed = scene => scene.order();
const waiting = scene => scene.order(scene.overLimit);
const pickup = scene => scene.pickup();
const atStore = scene => ({params: {id: scene.storeId}});
const taxRates = () => ({params: {kind: 'tax-rates'}, body: 'region,rate_percent\nWY,4\n'});
const newSession = async scene => ({
  body: {refreshToken: (await scene.program.signIn(await scene.newUser())).refreshToken},
});

export const ROUTE_CASES = {
  'GET /health': [OPEN],
  'GET /media/*': [OPEN, () => ({params: {'*': 'drawings/ream'}, query: {size: 'list'}})],
  'POST /auth/request': [OPEN, async scene => ({body: {email: await scene.newUser()}})],
  'POST /auth/verify': [
    OPEN,
    async scene => {
      const email = await scene.newUser();
      return {body: {email, code: (await scene.program.nextCode(email)).code}};
    },
  ],
  'POST /auth/refresh': [OPEN, newSession],
  'POST /auth/sign-out': [OPEN, newSession],

  'GET /me': [USERS],
  'PATCH /me/defaults': [USERS, () => ({body: {costCenter: null}})],
  'GET /account/spend': [USERS, withQuery({period: 'year'})],
  'GET /account/spend/top-items': [USERS, withQuery({period: 'year'})],
  'GET /account/people/:id/spend': [DECIDERS, scene => ({params: {id: scene.buyerId}})],
  'GET /account/balance': [APPROVERS],
  'GET /account/invoices': [APPROVERS],
  'GET /account/devices': [USERS],
  'DELETE /account/devices/:id': [OWNER_ALONE, about(scene => scene.otherDevice())],
  'DELETE /account/other-devices': [USERS],

  'GET /products': [USERS, scene => ({query: {q: scene.words}})],
  'GET /products/:sku': [USERS, ({sku}) => ({params: {sku}})],
  'GET /scan': [USERS, scene => ({query: {code: scene.sku}})],
  'GET /cart': [USERS],
  'GET /lists': [USERS],
  'POST /sync': [USERS, ({sku}) => ({body: syncOf([{kind: 'cart.line', sku, qty: 2}])})],

  'POST /checkout/quote': [
    USERS,
    scene => ({body: {lines: linesOf(scene.lines), fulfillment: 'ship'}}),
  ],
  'POST /orders': [
    USERS,
    async scene => ({
      headers: {'idempotency-key': uniqueName('key-')},
      body: await orderBody(scene.callers.buyer, scene.lines),
    }),
  ],
  'GET /orders': [USERS, withQuery({scope: 'all'})],
  'GET /approvals': [USERS],
  'GET /orders/:id': [BUYER_AND_ABOVE, about(placed)],
  'GET /orders/:id/reorder': [BUYER_AND_ABOVE, about(placed)],
  'POST /orders/:id/approve': [DECIDERS, about(waiting)],
  'POST /orders/:id/reject': [DECIDERS, about(waiting, () => ({reason: 'Not now'}))],
  'POST /orders/:id/cancel': [BUYER_ACTS, about(placed)],
  'PUT /orders/:id/collector': [
    BUYER_ACTS,
    about(pickup, () => ({collector: {name: 'Test Runner', email: 'runner@scene.example'}})),
  ],
  'GET /notifications': [USERS],
  'POST /notifications/read': [USERS],
  'PATCH /notifications/prefs': [USERS, () => ({body: {shipping: true}})],

  'GET /stores': [USERS, ({postal}) => ({query: {postal}})],
  'GET /stores/:id': [USERS, atStore],
  'GET /stores/:id/stock': [
    USERS,
    scene => ({...atStore(scene), query: {sku: Object.keys(scene.lines)}}),
  ],
  'POST /stores/availability': [USERS, scene => ({body: {lines: linesOf(scene.lines)}})],

  'GET /printers': [USERS, scene => ({query: {q: scene.printer}})],
  'GET /printers/:id': [USERS, scene => ({params: {id: scene.printerId}})],
  'GET /printer-brands': [USERS],
  'GET /cartridges': [USERS, scene => ({query: {q: scene.cartridge}})],
  'GET /saved-printers': [USERS],
  'POST /saved-printers': [USERS, ({printerId}) => ({body: {printerId, nickname: 'Front desk'}})],
  'PATCH /saved-printers/:id': [
    OWNER_ALONE,
    about(
      scene => scene.savePrinter(),
      () => ({location: 'Hall'}),
    ),
  ],
  'DELETE /saved-printers/:id': [OWNER_ALONE, about(scene => scene.savePrinter())],

  'GET /counter/orders': [STORE, ({storeId}) => ({query: {storeId}})],
  'POST /operator/orders/:id/ready': [STORE, about(pickup)],
  'POST /operator/orders/:id/cannot-fill': [
    STORE,
    about(
      scene => scene.scarcePickup(),
      scene => ({skus: [scene.scarceSku]}),
    ),
  ],
  'POST /operator/orders/:id/handover': [
    STORE,
    async scene => {
      const {id, pickupCode} = await scene.readyPickup();
      return {params: {id}, body: {pickupCode}};
    },
  ],
  // Those who are let in are told that it is too early.
  'POST /operator/orders/:id/reshelve': [
    {...STORE, store: 409, operator: 409},
    about(scene => scene.readyPickup()),
  ],

  'POST /operator/stores/:id/keys': [OPERATOR, atStore],
  'GET /operator/stores/:id/keys': [OPERATOR, atStore],
  'DELETE /operator/stores/:id/keys/:keyId': [
    OPERATOR,
    async scene => ({params: {id: scene.storeId, keyId: (await scene.newKey()).id}}),
  ],
  'GET /operator/orders': [OPERATOR, withQuery({status: 'submitted'})],
  'POST /operator/orders/:id/accept': [OPERATOR, about(placed)],
  'POST /operator/orders/:id/tracking': [
    OPERATOR,
    about(placed, () => ({
      carrier: 'UPS',
      trackingNumber: uniqueName('1Z'),
      at: new Date().toISOString(),
      code: 'in_transit',
      text: 'On its way',
    })),
  ],
  'POST /operator/import/:kind': [OPERATOR, taxRates],
  'POST /operator/import/:kind/progress': [OPERATOR, taxRates],
  // A database in memory or on PostgreSQL has no files to send.
  'GET /operator/backup': [{...OPERATOR, operator: 409}],
};

export const nameOf = ({method, path}) => `${method} ${path}`;

export function caseFor(route) {
  if (!ROUTE_CASES[nameOf(route)]) {
    throw new Error(`State who may call ${nameOf(route)} in testing/route-cases.ts.`);
  }
  const [statuses, sample = () => ({})] = ROUTE_CASES[nameOf(route)];
  const insider =
    ['admin', 'buyer', 'operator'].find(caller => statuses[caller] === 200) ?? 'operator';
  return {statuses, sample, insider};
}
