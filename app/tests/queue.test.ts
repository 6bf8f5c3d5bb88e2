import fc from 'fast-check';
import {DAY, MINUTE} from '@supply/contract/time';
import {programAt} from '../../testing/client';
import {quantities} from '../../testing/edits';
import {selectCart} from '../src/features/cart';
import {copySaved} from '../src/features/copies';
import {createStore} from '../src/features/create-store';
import {selectLists} from '../src/features/lists';
import {editQueued} from '../src/features/queue';
import {sessionExpired, signedIn, signedOut} from '../src/features/session';
import {ApiError} from '../src/services/api-error';
import {drainQueue} from '../src/sync/drain-queue';

const program = programAt(process.env.TEST_API_URL);
const SKUS = ['PEN-1', 'PAPER-1', 'COFFEE-1'];

function newStorage(values = new Map()) {
  return {
    values,
    getAllKeys: async () => [...values.keys()].reverse(),
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}

async function start(storage, userId?) {
  const app = createStore(storage);
  await new Promise(resolve => app.persistor.subscribe(() => resolve(null)));
  const act = (...actions) => {
    actions.forEach(app.store.dispatch);
    return app.persistor.flush();
  };
  await (userId ? act(signedIn(userId)) : act());
  return {...app, act, state: app.store.getState};
}

const line = (sku, qty) => editQueued({kind: 'cart.line', sku, qty}, {sku, priceCents: 1});
const cartOf = app => quantities(selectCart(app.state()).lines);

const postAs = user => async body => {
  const reply = await user.send('POST', '/sync', body);
  if (reply.status !== 200) {
    throw new ApiError(reply.status, reply.body);
  }
  return reply.body;
};

describe('the queue', () => {
  test('an edit is saved before it is sent, and a refused one is dropped with a message', async () => {
    const buyer = await (await program.newCompany()).signIn('buyer');
    const storage = newStorage();
    const app = await start(storage, 'ann');
    // The server refuses the first, and cannot even read the second.
    [line('PEN-OLD', 1), line('PEN-1', 5000), line('PEN-1', 2)].forEach(app.store.dispatch);
    const onRefused = jest.fn();
    const post = jest.fn(async body => {
      const saved = (await start(newStorage(new Map(storage.values)))).state().queue;
      expect(saved).toEqual(expect.arrayContaining(body.edits.map(expect.objectContaining)));
      return postAs(buyer)(body);
    });
    await drainQueue({...app, post, onRefused}, false);
    expect(onRefused.mock.calls).toEqual([
      ['Ballpoint Pens, Blue, 12 Pack is discontinued.'],
      [expect.any(String)],
    ]);
    expect(app.state().queue).toEqual([]);
    expect(cartOf(app)).toEqual({'PEN-1': 2});
  });

  test.each([0, 429, 500])('status %i keeps the edits queued', async status => {
    const app = await start(newStorage(), 'ann');
    await app.act(line('PEN-1', 2));
    const post = () => Promise.reject(new ApiError(status));
    await expect(drainQueue({...app, post, onRefused: jest.fn()}, false)).rejects.toThrow();
    expect(app.state().queue).toHaveLength(1);
  });

  test('an expired session keeps the cart and the queue, for the same user only', async () => {
    const storage = newStorage();
    const copy = copySaved({key: 'profile', data: 'private', savedAt: 0});
    await (await start(storage, 'ann')).act(line('PEN-1', 2), copy, sessionExpired());
    expect([...storage.values.values()].join()).not.toContain('private');
    const ann = await start(storage, 'ann');
    expect(cartOf(ann)).toEqual({'PEN-1': 2});
    await ann.act(sessionExpired());
    expect(cartOf(await start(storage, 'bob'))).toEqual({});
    expect([...storage.values.values()].join()).not.toContain('PEN-1');
  });

  test('an unreadable value costs the queue nothing', async () => {
    const storage = newStorage();
    await (await start(storage, 'ann')).act(line('PEN-1', 2));
    storage.values.set('supply:copies', '{"cut off');
    expect(cartOf(await start(storage))).toEqual({'PEN-1': 2});
  });

  test('copies make way for newer ones, but not those needed offline', async () => {
    const app = await start(newStorage(), 'ann');
    const keys = ['["orders","recent"]', 'older', 'newer'];
    await app.act(...keys.map((key, savedAt) => copySaved({key, savedAt, data: 'x'.repeat(4e5)})));
    expect(Object.keys(app.state().copies)).toEqual([keys[0], 'newer']);
  });
});

describe('two tabs that have not yet heard of each other', () => {
  test("keep each other's edits", async () => {
    const storage = newStorage();
    const [one, other] = [await start(storage, 'ann'), await start(storage)];
    await one.act(line('PEN-1', 1));
    await other.act(line('PAPER-1', 2));
    await one.act(line('PEN-1', 3));
    await other.reload();
    expect(cartOf(other)).toEqual({'PEN-1': 3, 'PAPER-1': 2});
    expect(cartOf(await start(storage))).toEqual({'PEN-1': 3, 'PAPER-1': 2});
  });

  test('cannot undo a sign-out or leave data behind it', async () => {
    const storage = newStorage();
    const [one, other] = [await start(storage, 'ann'), await start(storage)];
    await other.act(line('PEN-1', 1));
    await one.act(signedOut());
    await other.act(line('PEN-1', 2), sessionExpired());
    await other.reload();
    await other.act();
    expect(other.state()).toMatchObject({session: {status: 'signed-out'}, queue: []});
    expect([...storage.values.values()].join()).not.toMatch(/PEN-1|ann/);
  });
});

describe('two phones editing one cart and one list', () => {
  const sku = fc.constantFrom(...SKUS);
  const qty = fc.integer({min: 0, max: 4});
  const change = fc.oneof(
    fc.record({kind: fc.constant('cart.line'), sku, qty}),
    fc.record({kind: fc.constant('list.item'), sku, qty}),
    fc.record({kind: fc.constant('list.rename'), name: fc.constantFrom('Lab', 'Desk', 'Hall')}),
  );
  const mishap = fc.constantFrom('sync', 'lose request', 'lose reply', 'replay', 'restart');
  const steps = fc.array(fc.tuple(fc.nat(1), fc.oneof(change, mishap)), {
    minLength: 10,
    maxLength: 30,
  });
  const skew = fc.integer({min: -400 * DAY, max: 400 * DAY});

  // Edits are dated a minute apart in the past, so that which is the latest never depends on load.
  let trueTime = Date.now() - 30 * DAY;

  async function phoneOf(user, skewMs, refusals) {
    const storage = newStorage();
    const sent = [];
    const post = body => postAs(user)({...body, sentAt: Date.now() + skewMs});
    const lost = () => Promise.reject(new ApiError(0));
    const drain = (send, allLists = false) =>
      drainQueue(
        {
          ...phone.app,
          post: body => sent.push(body) && send(body),
          onRefused: message => refusals.push(message),
        },
        allLists,
      );
    const drainInVain = send => expect(drain(send)).rejects.toMatchObject({status: 0});
    const phone = {
      app: await start(storage, 'ann'),
      edit(made) {
        const action = editQueued(made, {sku: made.sku, priceCents: 1});
        action.payload.at = (trueTime += MINUTE) + skewMs;
        phone.app.store.dispatch(action);
      },
      pull: () => drain(post, true),
      sync: () => drain(post),
      'lose request': () => drainInVain(lost),
      'lose reply': () => drainInVain(body => post(body).then(lost)),
      // The network delivers recent requests late: first in order, which may be news, then again.
      async replay() {
        const late = sent.filter(body => body.edits.length > 0).slice(-2);
        const deliver = async bodies => {
          let reply;
          for (const body of bodies) {
            reply = await post({...body, allLists: true});
            refusals.push(...reply.refused);
          }
          return reply;
        };
        expect(await deliver(late)).toEqual(await deliver(late.slice(0, 1)));
      },
      async restart() {
        await phone.app.act();
        phone.app = await start(storage);
      },
    };
    return phone;
  }

  test('always converge on the latest writes, and apply no edit twice', async () => {
    const company = await program.newCompany();
    const users = [await company.signIn('buyer'), await company.signIn('buyer')];
    await fc.assert(
      fc.asyncProperty(steps, fc.tuple(skew, skew), async (script, skews) => {
        const refusals = [];
        const phones = await Promise.all(users.map((user, i) => phoneOf(user, skews[i], refusals)));
        const listId = crypto.randomUUID();
        phones[0].edit({kind: 'list.create', listId, scope: 'personal', name: 'New'});
        SKUS.forEach(each => phones[0].edit({kind: 'cart.line', sku: each, qty: 0}));
        await phones[0].sync();
        await phones[1].pull();

        let {version} = phones[0].app.state().cart;
        const latest = {name: 'New', 'cart.line': new Map(), 'list.item': new Map()};
        for (const [index, step] of script) {
          if (typeof step === 'string') {
            await phones[index][step]();
            continue;
          }
          phones[index].edit(step.kind === 'cart.line' ? step : {...step, listId});
          latest[step.kind]?.set(step.sku, step);
          latest.name = step.name ?? latest.name;
          version += Number(step.kind === 'cart.line');
        }
        for (const phone of [...phones, phones[0]]) {
          await phone.pull();
        }

        const [one, other] = phones.map(({app}) => ({
          queue: app.state().queue,
          cart: selectCart(app.state()),
          list: selectLists(app.state()).find(list => list.id === listId),
        }));
        phones[0].edit({kind: 'list.delete', listId});
        await phones[0].sync();
        const expected = kind =>
          quantities([...latest[kind].values()].filter(made => made.qty > 0));
        expect(other).toEqual(one);
        expect(one).toMatchObject({queue: [], cart: {version}, list: {name: latest.name}});
        expect(quantities(one.cart.lines)).toEqual(expected('cart.line'));
        expect(quantities(one.list.items)).toEqual(expected('list.item'));
        expect(refusals).toEqual([]);
      }),
      {seed: 11, numRuns: 20},
    );
  });
});
