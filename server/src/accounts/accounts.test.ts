import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {afterEach, describe, expect, test} from 'vitest';
import {orderStatus, PLACED_STATUSES} from '@supply/contract/order-states';
import {DAY, HOUR} from '@supply/contract/time';
import {placeOrder, uniqueName} from '../../../testing/client';
import {serverForFile} from '../../../testing/server-for-file';
import {inTransaction} from '../platform/transaction';
import {DEPTH} from './spend/leaders';
import {spendRollUpJob} from './spend/roll-up';

const server = await serverForFile();
const {db} = server.ctx;
const rollUp = () => spendRollUpJob.run(server.ctx);

// Late on 14 March in Chicago, and already the 15th in UTC.
const NOW = '2025-03-15T03:00:00Z';
server.clock.freezeAt(NOW);
afterEach(() => server.clock.freezeAt(NOW));

const PEOPLE = ['buyer', 'colleague', 'approver', 'admin'];

async function newTeam(columns?) {
  const company = await server.newCompany(columns);
  const people = {};
  for (const key of PEOPLE) {
    const client = await company.signIn(key);
    people[key] = {...client, id: (await client.get('/me')).user.id};
  }
  const changeCompany = changes =>
    db.updateTable('companies').set(changes).where('id', '=', company.accountNumber).execute();
  return {...company, ...people, changeCompany};
}

const statusOf = async (client, path, method = 'GET', body?) =>
  (await client.send(method, path, body)).status;

describe('spend', () => {
  const SEES = {
    buyer: ['buyer'],
    colleague: ['colleague'],
    approver: ['approver', 'buyer'],
    admin: PEOPLE,
  };
  const ZONES = ['America/Chicago', 'UTC', 'Asia/Kathmandu', 'Pacific/Kiritimati'];
  const between = (min, max) => fc.integer({min, max});
  const anyMoment = fc.oneof(
    between(0, 200 * 24).map(hours => Date.UTC(2024, 8, 20) + hours * HOUR),
    // Around the turn of a month, where the company's calendar and UTC disagree.
    fc
      .tuple(between(9, 15), between(-60, 60))
      .map(([month, quarters]) => Date.UTC(2024, month) + (quarters * HOUR) / 4),
  );
  const dateOf = at => new Date(at).toISOString().slice(0, 10);
  const anyDay = anyMoment.map(dateOf);
  const anyOrder = fc.record({
    by: fc.constantFrom(...PEOPLE),
    at: anyMoment,
    firstStatus: fc.constantFrom(...orderStatus.options),
    status: fc.constantFrom(...orderStatus.options),
    costCenter: fc.constantFrom('Lab', 'Front Desk', null),
    taxCents: between(0, 5000),
    lines: fc.array(
      fc.record({
        sku: fc.constantFrom('PAPER-1', 'PEN-1', 'COFFEE-1', 'PEN-OLD'),
        category: fc.constantFrom('Paper', 'Writing', 'Tax'),
        qty: between(1, 999),
        unitPriceCents: between(0, 1e9),
        listPriceCents: between(0, 1e9),
      }),
      {minLength: 1, maxLength: 4},
    ),
  });

  const sum = (rows, valueOf = row => row.totalCents) =>
    rows.reduce((total, row) => total + valueOf(row), 0);
  const lineTotal = line => line.qty * line.unitPriceCents;
  const orderTotal = order => sum(order.lines, lineTotal) + order.taxCents;
  function sumsBy(rows, keyOf, valueOf = row => row.totalCents) {
    const sums = new Map();
    rows.forEach(row => sums.set(keyOf(row), (sums.get(keyOf(row)) ?? 0) + valueOf(row)));
    return sums;
  }

  const insertOrder = (team, order) =>
    inTransaction(server.ctx, async tx => {
      const companyId = team.accountNumber;
      const {id} = await tx.db
        .insertInto('orders')
        .values({
          userId: team[order.by].id,
          companyId,
          status: order.firstStatus,
          fulfillment: 'ship',
          place: '{}',
          lines: '[]',
          history: '[]',
          costCenter: order.costCenter,
          payment: 'account',
          subtotalCents: sum(order.lines, lineTotal),
          taxCents: order.taxCents,
          totalCents: orderTotal(order),
          idempotencyKey: uniqueName('key-'),
          requestHash: '',
          createdAt: new Date(order.at),
          updatedAt: new Date(order.at),
        })
        .returning('id')
        .executeTakeFirstOrThrow();
      const lines = order.lines.map(({category, ...line}, position) => ({
        ...line,
        orderId: id,
        position,
        companyId,
        name: line.sku,
        uom: 'Each',
        categoryPath: [category, 'Other'],
        imageUrl: '',
      }));
      await tx.db.insertInto('orderLines').values(lines).execute();
      return id;
    });

  function expectPlainSums(spend, orders, dayOf, team) {
    const placed = orders.filter(order => PLACED_STATUSES.includes(order.status));
    const waiting = orders.filter(order => order.status === 'pending_approval');
    const lines = placed.flatMap(order => order.lines);
    expect(spend).toMatchObject({
      totalCents: sum(placed, orderTotal),
      orderCount: placed.length,
      taxCents: sum(placed, order => order.taxCents),
      savingsCents: sum(lines, line => line.qty * (line.listPriceCents - line.unitPriceCents)),
      pending: {totalCents: sum(waiting, orderTotal), orderCount: waiting.length},
    });
    for (const breakdown of [spend.months, spend.costCenters, spend.people]) {
      expect(sum(breakdown)).toBe(spend.totalCents);
    }
    expect(sum(spend.categories) + spend.taxCents).toBe(spend.totalCents);
    expect([
      sumsBy(spend.months, row => row.month),
      sumsBy(spend.costCenters, row => row.name),
      sumsBy(spend.people, row => row.id),
      sumsBy(spend.categories, row => row.name),
      sumsBy(spend.items, row => row.product.sku),
    ]).toEqual([
      sumsBy(placed, order => dayOf(order).slice(0, 7), orderTotal),
      sumsBy(placed, order => order.costCenter, orderTotal),
      sumsBy(placed, order => team[order.by].id, orderTotal),
      sumsBy(lines, line => line.category, lineTotal),
      sumsBy(lines, line => line.sku, lineTotal),
    ]);
  }

  test('for random orders and every role, each breakdown sums to the headline and equals a plain sum', async () => {
    const scenario = fc.record({
      orders: fc.array(anyOrder, {maxLength: 30, size: 'max'}),
      rollUpAfter: between(0, 60),
      views: fc.array(
        fc.record({timeZone: fc.constantFrom(...ZONES), days: fc.tuple(anyDay, anyDay)}),
        {minLength: 3, maxLength: 3},
      ),
    });
    const property = fc.asyncProperty(scenario, async ({orders, rollUpAfter, views}) => {
      const team = await newTeam();
      await team.change('colleague', {approver_email: team.emails.admin});
      const ids = [];
      const steps = [
        ...orders.map(order => async () => ids.push(await insertOrder(team, order))),
        ...orders.map(
          ({status}, index) =>
            () =>
              db.updateTable('orders').set({status}).where('id', '=', ids[index]).execute(),
        ),
      ];
      steps.splice(rollUpAfter, 0, rollUp);
      for (const step of steps) {
        await step();
      }
      for (const {timeZone, days} of [
        ...views,
        {...views[1], days: [-DAY, DAY].map(ms => dateOf((orders[0]?.at ?? 0) + ms))},
        {...views[0], days: ['1970-01-01', '2999-12-31']},
      ]) {
        await team.changeCompany({timeZone});
        const [from, to] = [...days].sort();
        const calendar = new Intl.DateTimeFormat('sv', {timeZone});
        const dayOf = order => calendar.format(order.at);
        for (const key of PEOPLE) {
          const seen = orders.filter(
            order => SEES[key].includes(order.by) && dayOf(order) >= from && dayOf(order) <= to,
          );
          const read = path => team[key].get(`${path}?from=${from}&to=${to}`);
          const {items} = await read('/account/spend/top-items');
          expectPlainSums({...(await read('/account/spend')), items}, seen, dayOf, team);
        }
      }
    });
    await fc.assert(property, {seed: 4, numRuns: 12, endOnFailure: true});
  });

  test('top items equal a plain ranking when months hold more products than their leaders', async () => {
    const skus = Array.from({length: 4 * DEPTH}, (_unused, n) => `RANKED-${100 + n}`);
    const product = {name: 'Item', brand: 'Testmark', category: 'Paper', price: 1, stock: 1};
    await server.load(
      'products',
      skus.map(sku => ({sku, ...product})),
    );
    const orderOf = (month, prices, day = 10) => ({
      by: 'buyer',
      at: Date.UTC(2024, 9 + month, day),
      firstStatus: 'submitted',
      taxCents: 0,
      lines: prices.map(([n, unitPriceCents]) => ({
        sku: skus[n],
        category: 'Paper',
        qty: 1,
        unitPriceCents,
        listPriceCents: 0,
      })),
    });
    const oneOffs = month => Array.from({length: DEPTH}, (_unused, n) => [DEPTH * month + n, 100]);
    const steady = skus.length - 1;
    const favourites = Array.from({length: 10}, (_unused, n) => [steady - 1 - n, 1000 + n]);
    const team = await newTeam();
    const orders = [];
    async function addAndCheck(added, {isRolledUp, first, from = '2024-10-01'}) {
      for (const order of added) {
        orders.push(order);
        await insertOrder(team, order);
      }
      await (isRolledUp && rollUp());
      const lines = orders.filter(({at}) => at >= Date.parse(from)).flatMap(order => order.lines);
      const plain = [...sumsBy(lines, line => line.sku, lineTotal)]
        .sort(([skuA, a], [skuB, b]) => b - a || (skuA < skuB ? -1 : 1))
        .slice(0, 10);
      expect(plain[0][0]).toBe(skus[first]);
      for (const key of ['buyer', 'approver', 'admin']) {
        const {items} = await team[key].get(`/account/spend/top-items?from=${from}`);
        expect(items.map(item => [item.product.sku, item.totalCents])).toEqual(plain);
      }
    }
    const months = [0, 1, 2];
    // The steady product leads no month, yet costs most.
    await addAndCheck(
      months.map(month => orderOf(month, [...oneOffs(month), [steady, 99]])),
      {isRolledUp: true, first: steady},
    );
    await addAndCheck(
      months.map(month => orderOf(month, favourites)),
      {isRolledUp: true, first: steady - 10},
    );
    await addAndCheck([orderOf(1, [[steady, 2800]])], {isRolledUp: false, first: steady});
    // October's leaders were all bought before the chosen dates.
    const early = oneOffs(0).map(([n]) => [n, 5000]);
    await addAndCheck([orderOf(0, early, 3)], {
      isRolledUp: true,
      first: steady,
      from: '2024-10-06',
    });
  });

  test('follows an order through approval and cancellation', async () => {
    const {buyer, approver} = await newTeam();
    const figures = async () => {
      const {totalCents, pending, categories} = await buyer.get('/account/spend');
      await rollUp();
      return [totalCents, pending.totalCents, categories.length];
    };
    const order = await placeOrder(buyer, {'CHAIR-1': 1});
    expect(await figures()).toEqual([0, 15000, 0]);
    await approver.post(`/orders/${order.id}/approve`);
    expect(await figures()).toEqual([15000, 0, 1]);
    await buyer.post(`/orders/${order.id}/cancel`);
    expect(await figures()).toEqual([0, 0, 0]);
    expect(await figures()).toEqual([0, 0, 0]);
  });

  test('counts each order once when several roll-ups run beside submits', async () => {
    const {admin, approver} = await newTeam();
    const orderAndRollUp = buyer => placeOrder(buyer, {'PEN-1': 1, 'PAPER-1': 1}).then(rollUp);
    await Promise.all(Array.from({length: 6}, () => [admin, approver].map(orderAndRollUp)).flat());
    await rollUp();
    expect(await db.selectFrom('spendChanges').selectAll().execute()).toEqual([]);
    expect(await admin.get('/account/spend')).toMatchObject({totalCents: 72000, taxCents: 0});
  });

  test("periods end on the company's today, and a backward range is refused", async () => {
    server.clock.freezeAt('2025-09-01T03:00:00Z');
    const {buyer} = await newTeam();
    const starts = {
      month: '2025-08-01',
      quarter: '2025-07-01',
      year: '2025-01-01',
      last12: '2024-09-01',
    };
    for (const [period, from] of Object.entries(starts)) {
      expect(await buyer.get(`/account/spend?period=${period}`)).toMatchObject({
        from,
        to: '2025-08-31',
        totalCents: 0,
      });
    }
    const refusal = await buyer.send('GET', '/account/spend?from=2025-02-02&to=2025-02-01');
    expect(refusal).toMatchObject({status: 400, body: {fields: {from: expect.any(String)}}});
  });

  test("a requester's figures go only to those who may see their orders", async () => {
    const team = await newTeam();
    const {buyer, colleague, approver, admin} = team;
    await placeOrder(buyer, {'PEN-1': 2});
    await placeOrder(buyer, {'CHAIR-1': 1});
    const path = `/account/people/${buyer.id}/spend`;
    expect(await approver.get(path)).toMatchObject({spendLimitCents: 10000, totalCents: 2000});
    expect(await statusOf(colleague, path)).toBe(403);
    expect(await statusOf((await newTeam()).admin, path)).toBe(404);

    await team.change('buyer', {approver_email: team.emails.admin});
    expect(await statusOf(approver, path)).toBe(404);
    expect((await approver.get('/account/spend')).totalCents).toBe(0);
    expect((await admin.get(path)).totalCents).toBe(2000);
  });
});

describe('billing', () => {
  const bill = (team, rows) =>
    server.load(
      'invoices',
      rows.map(([invoice_number, due, amount, paid, order_number = '']) => ({
        account_number: team.accountNumber,
        invoice_number,
        issued: '2025-01-01',
        due,
        amount,
        paid,
        order_number,
      })),
    );

  test('available credit is the limit, less the open balance, less account orders not invoiced', async () => {
    const team = await newTeam({credit_limit: '300', card_on_file: 'Visa 4242'});
    const invoiced = await placeOrder(team.buyer, {'PAPER-1': 1});
    await placeOrder(team.buyer, {'PEN-1': 3});
    await placeOrder(team.buyer, {'PEN-1': 1}, {payment: 'card'});
    await placeOrder(team.buyer, {'CHAIR-1': 1});
    await bill(team, [
      ['DUE-TODAY', '2025-03-14', '50', '0', invoiced.number],
      ['LATE', '2025-03-13', '300', '60.50'],
      ['OVERPAID', '2025-02-01', '10', '12'],
    ]);
    expect(await team.approver.get('/account/balance')).toEqual({
      creditLimitCents: 30000,
      openBalanceCents: 28950,
      overdueCents: 23950,
      overdueCount: 1,
      uninvoicedCents: 3000,
      availableCreditCents: -1950,
    });
    expect((await team.approver.get('/account/invoices')).items).toMatchObject([
      {number: 'DUE-TODAY', status: 'open', leftCents: 5000, orderId: invoiced.id},
      {number: 'LATE', status: 'overdue', leftCents: 23950, orderId: null},
      {number: 'OVERPAID', status: 'paid', leftCents: 0},
    ]);
    expect((await placeOrder(team.buyer, {'PEN-1': 1})).status).toBe('submitted');
  });

  test('what is not invoiced stays exact through any mix of orders, invoices and roll-ups', async () => {
    const step = fc.tuple(
      fc.constantFrom('order', 'order', 'cancel', 'invoice', 'invoice', 'withdraw', 'rollUp'),
      fc.nat(5),
      fc.constantFrom('A', 'B', 'C'),
    );
    const property = fc.asyncProperty(
      fc.array(step, {minLength: 20, maxLength: 20}),
      async steps => {
        const team = await newTeam({card_on_file: 'Visa 4242'});
        const orders = [];
        const invoiced = new Map();
        for (const [action, n, invoice] of steps) {
          const order = orders[n % orders.length];
          if (action === 'order') {
            orders.push(
              await placeOrder(team.admin, {[sku]: n + 1}, {payment: n ? 'account' : 'card'}),
            );
          } else if (action === 'cancel' && order?.status === 'submitted') {
            Object.assign(order, await team.admin.post(`/orders/${order.id}/cancel`));
          } else if (action === 'invoice') {
            await bill(team, [[invoice, '2025-04-01', '1', '0', order?.number]]);
            invoiced.set(invoice, order);
          } else if (action === 'withdraw' && invoiced.delete(invoice)) {
            await server.load('invoices', [
              {account_number: team.accountNumber, invoice_number: invoice, remove: 'yes'},
            ]);
          } else {
            await rollUp();
          }
          const owed = orders
            .filter(each => each.status === 'submitted' && each.payment === 'account')
            .filter(each => ![...invoiced.values()].includes(each));
          expect((await team.admin.get('/account/balance')).uninvoicedCents).toBe(
            owed.reduce((total, each) => total + each.totalCents, 0),
          );
        }
      },
    );
    const sku = await server.newProduct({stock: '10000'});
    await fc.assert(property, {seed: 9, numRuns: 8, endOnFailure: true});
  });

  test('an order that is rolled up before its invoice commits is not left uninvoiced', async () => {
    const team = await newTeam();
    const {number} = await placeOrder(team.admin, {'PEN-1': 1});
    const invoice = {
      number: 'A',
      issued: '2025-01-01',
      due: '2025-04-01',
      amountCents: 1,
      paidCents: 0,
    };
    let rollingUp;
    await inTransaction(server.ctx, async tx => {
      await tx.db
        .insertInto('invoices')
        .values({...invoice, companyId: team.accountNumber, orderNumber: number})
        .execute();
      rollingUp = rollUp();
      await sleep(100);
    });
    await rollingUp;
    expect(await team.admin.get('/account/balance')).toMatchObject({uninvoicedCents: 0});
  });

  test('unpaid invoices page from the earliest due', async () => {
    const team = await newTeam();
    await bill(team, [
      ['C', '2025-04-01', '1', '0'],
      ['B', '2025-02-01', '1', '0'],
      ['A', '2025-02-01', '1', '0'],
      ['PAID', '2025-01-01', '1', '1'],
    ]);
    const path = '/account/invoices?status=open&status=overdue&limit=2';
    const first = await team.admin.get(path);
    expect(first.items).toMatchObject([{number: 'A'}, {number: 'B'}]);
    expect(await team.admin.get(`${path}&cursor=${first.nextCursor}`)).toMatchObject({
      items: [{number: 'C'}],
      nextCursor: null,
    });
  });

  test('a status filter lists the invoices that show that status', async () => {
    const team = await newTeam();
    await bill(team, [
      ['DUE-TODAY', '2025-03-14', '1', '0'],
      ['LATE', '2025-03-13', '2', '1'],
      ['PAID-EARLY', '2025-04-01', '1', '1'],
      ['PAID-LATE', '2025-01-01', '1', '2'],
    ]);
    const listed = async query =>
      (await team.admin.get(`/account/invoices?${query}`)).items.map(
        each => `${each.number} ${each.status}`,
      );
    expect(await listed('status=open')).toEqual(['DUE-TODAY open']);
    expect(await listed('status=overdue')).toEqual(['LATE overdue']);
    expect(await listed('status=paid&status=overdue')).toEqual([
      'PAID-EARLY paid',
      'LATE overdue',
      'PAID-LATE paid',
    ]);
  });

  test('is closed to buyers and other companies, and links only orders that the caller may see', async () => {
    const [team, other] = [await newTeam(), await newTeam()];
    const [admins, strangers] = [
      await placeOrder(team.admin, {'PEN-1': 1}),
      await placeOrder(other.admin, {'PEN-1': 1}),
    ];
    await bill(team, [
      ['2', '2025-04-01', '10', '0', admins.number],
      ['1', '2025-04-01', '10', '0', strangers.number],
    ]);
    const linksOf = async user =>
      (await user.get('/account/invoices')).items.map(invoice => invoice.orderNumber);
    expect(await linksOf(team.admin)).toEqual([admins.number, null]);
    expect(await linksOf(team.approver)).toEqual([null, null]);
    expect(await linksOf(other.admin)).toEqual([]);
    expect(await other.admin.get('/account/balance')).toMatchObject({
      openBalanceCents: 0,
      uninvoicedCents: 1000,
      availableCreditCents: null,
    });

    await team.change('approver', {role: 'buyer'});
    for (const path of ['/account/balance', '/account/invoices']) {
      expect(await statusOf(team.buyer, path)).toBe(403);
      expect(await statusOf(team.approver, path)).toBe(403);
    }
  });
});

describe('profile', () => {
  test("a user's defaults outlive an import, and lapse when the company drops them", async () => {
    const team = await newTeam({cost_centers: 'Lab|Front Desk'});
    const {buyer} = team;
    const [depot, office] = (await buyer.get('/me')).addresses;
    await buyer.patch('/me/defaults', {shipToId: depot.id});
    await buyer.patch('/me/defaults', {costCenter: 'Lab'});
    await team.change('buyer', {spend_limit: '250'});
    expect((await buyer.patch('/me/defaults', {})).user).toMatchObject({
      spendLimitCents: 25000,
      defaultShipToId: depot.id,
      defaultCostCenter: 'Lab',
    });

    await team.changeCompany({costCenters: ['Front Desk']});
    await db.updateTable('addresses').set({retired: true}).where('id', '=', depot.id).execute();
    expect((await buyer.get('/me')).user).toMatchObject({
      defaultShipToId: office.id,
      defaultCostCenter: null,
    });
  });

  test("another company's address and an unknown cost center are refused", async () => {
    const {buyer} = await newTeam();
    const [foreign] = (await (await newTeam()).buyer.get('/me')).addresses;
    expect(await statusOf(buyer, '/me/defaults', 'PATCH', {shipToId: foreign.id})).toBe(404);
    expect(await statusOf(buyer, '/me/defaults', 'PATCH', {costCenter: 'Lab'})).toBe(400);
  });

  test('a deactivation holds at once, and shows to the people whom that person approved for', async () => {
    const team = await newTeam();
    expect((await team.buyer.get('/me')).approver.available).toBe(true);
    await team.change('approver', {active: 'no'});
    expect((await team.buyer.get('/me')).approver.available).toBe(false);
    expect(await statusOf(team.approver, '/account/spend')).toBe(401);
  });
});

describe('devices', () => {
  test('a user signs out their own devices, at once, and nobody else can', async () => {
    const team = await newTeam();
    const {buyer, admin} = team;
    server.clock.advance(1000);
    const [tablet, laptop] = [await team.signIn('buyer'), await team.signIn('buyer')];
    const {items} = await tablet.get('/account/devices');
    expect(items).toHaveLength(3);
    const path = `/account/devices/${items.find(device => device.current).id}`;
    const {nextCursor} = await tablet.get('/account/devices?limit=2');
    expect((await buyer.get(`/account/devices?cursor=${nextCursor}`)).items).toMatchObject([
      {current: true},
    ]);

    expect(await statusOf(admin, path, 'DELETE')).toBe(404);
    await buyer.delete(path);
    expect([await statusOf(tablet, '/me'), await statusOf(laptop, '/me')]).toEqual([401, 200]);
    await buyer.delete('/account/other-devices');
    const statuses = await Promise.all([laptop, buyer, admin].map(user => statusOf(user, '/me')));
    expect(statuses).toEqual([401, 200, 200]);
  });

  test('a device whose session has lapsed is not listed', async () => {
    const team = await newTeam();
    server.clock.advance(61 * DAY);
    const buyer = await team.signIn('buyer');
    expect((await buyer.get('/account/devices')).items).toMatchObject([{current: true}]);
  });
});
