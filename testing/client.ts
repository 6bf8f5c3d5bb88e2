import Papa from 'papaparse';

export const OPERATOR_KEY = 'an-operator-key-that-is-for-tests-only';

export async function eventually(check, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await check();
    if (value) {
      return value;
    }
    if (Date.now() > deadline) {
      throw new Error(`Still not true after ${timeoutMs} ms: ${check}`);
    }
    await new Promise(resolve => setTimeout(resolve, 20));
  }
}

/** Calls the API with one bearer token. `send` gives `{status, body}`; the others throw unless 200. */
export function clientOf(url, bearer?) {
  async function send(method, path, body?, headers = {}) {
    const isRaw = typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(bearer && {authorization: `Bearer ${bearer}`}),
        ...(body !== undefined && {'content-type': isRaw ? 'text/csv' : 'application/json'}),
        ...headers,
      },
      body: isRaw ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('application/json');
    const bytes = Buffer.from(await response.arrayBuffer());
    const receivedAt = performance.now();
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(String(bytes)) : String(bytes),
      receivedAt,
    };
  }
  const succeed = method => async (path, body?, headers?) => {
    const reply = await send(method, path, body, headers);
    if (reply.status !== 200) {
      throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
    }
    return reply.body;
  };
  return {
    send,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
}

export const uniqueName = prefix => `${prefix}${Math.random().toString(36).slice(2, 10)}`;

/** `{'PEN-1': 2}` as request lines. */
export const linesOf = quantities => Object.entries(quantities).map(([sku, qty]) => ({sku, qty}));

/** Quotes as the app does, and returns the body that would submit the quote. */
export async function orderBody(user, quantities, options = {}) {
  const request = {
    lines: linesOf(quantities),
    fulfillment: options.storeId ? 'pickup' : 'ship',
    ...options,
  };
  const {lines, totalCents} = await user.post('/checkout/quote', request);
  return {
    payment: 'account',
    ...request,
    lines: lines.map(({sku, qty, unitPriceCents}) => ({sku, qty, unitPriceCents})),
    totalCents,
  };
}

export const submit = (user, body, key = uniqueName('key-')) =>
  user.send('POST', '/orders', body, {'idempotency-key': key});

export const placeOrder = async (user, quantities, options?) =>
  user.post('/orders', await orderBody(user, quantities, options), {
    'idempotency-key': uniqueName('key-'),
  });

/** Everything that a test does to a server, over HTTP alone. `mailTo` lists an address's mail, newest first. */
export function programAt(
  url,
  mailTo = async email =>
    (await clientOf(url).get(`/demo/mail?to=${encodeURIComponent(email)}`)).items,
) {
  const nobody = clientOf(url);
  const operator = clientOf(url, OPERATOR_KEY);
  const load = (kind, rows) =>
    operator.post(`/operator/import/${kind}`, Array.isArray(rows) ? Papa.unparse(rows) : rows);

  /** Runs `ask`, then waits for the sign-in mail that it causes. */
  async function nextCode(email, ask = () => nobody.post('/auth/request', {email})) {
    const newest = async () =>
      (await mailTo(email)).find(mail => mail.subject.includes('sign-in code'));
    const before = (await newest())?.text;
    await ask();
    const mail = await eventually(async () => {
      const latest = await newest();
      return latest?.text !== before && latest;
    });
    return {code: /\d{6}/.exec(mail.subject)[0], link: /http\S+/.exec(mail.text)[0]};
  }

  async function signIn(email) {
    const tokens = await nobody.post('/auth/verify', {email, code: (await nextCode(email)).code});
    return {...clientOf(url, tokens.accessToken), ...tokens, email};
  }

  /**
   * A company of its own, so that tests share a server and nothing else: a buyer and a colleague with
   * $100 limits, their approver, and an admin. Its default address is taxed at 0%, its depot at 6.875%.
   */
  async function newCompany(columns = {}) {
    const accountNumber = uniqueName('T-');
    const account = {account_number: accountNumber};
    const emails = Object.fromEntries(
      ['buyer', 'colleague', 'approver', 'admin'].map(name => [
        name,
        `${name}@${accountNumber.toLowerCase()}.example`,
      ]),
    );
    const person = (key, name, role, limit, approver) => ({
      email: emails[key],
      name,
      ...account,
      role,
      spend_limit: limit,
      approver_email: approver ?? '',
      default_ship_to: 'Main office',
      active: 'yes',
    });
    const people = {
      buyer: person('buyer', 'Test Buyer', 'buyer', '100', emails.approver),
      colleague: person('colleague', 'Test Colleague', 'buyer', '100', emails.approver),
      approver: person('approver', 'Test Approver', 'approver', '2500', emails.admin),
      admin: person('admin', 'Test Admin', 'admin', '10000'),
    };
    await load('companies', [
      {
        ...account,
        name: 'Test Company',
        requires_po: 'no',
        terms: 'Net 30',
        time_zone: 'America/Chicago',
        ...columns,
      },
    ]);
    await load('addresses', [
      {
        ...account,
        label: 'Main office',
        line1: '1 Example St',
        city: 'Portland',
        region: 'OR',
        postal: '97201',
      },
      {
        ...account,
        label: 'Depot',
        line1: '2 Example St',
        city: 'Minneapolis',
        region: 'MN',
        postal: '55401',
      },
    ]);
    await load('users', Object.values(people));
    return {
      accountNumber,
      emails,
      signIn: key => signIn(emails[key]),
      /** Changes one person as the back office would. */
      change: (key, changes) => load('users', [Object.assign(people[key], changes)]),
    };
  }

  /** A product of its own, for tests that change a price or count stock. Returns its SKU. */
  async function newProduct(columns = {}) {
    const row = {
      sku: uniqueName('SKU-'),
      name: 'Test Item',
      brand: 'Testmark',
      category: 'Test Items',
      price: '10.00',
      stock: '100',
      ...columns,
    };
    await load('products', [row]);
    return row.sku;
  }

  return {url, nobody, operator, load, mailTo, nextCode, signIn, newCompany, newProduct};
}
