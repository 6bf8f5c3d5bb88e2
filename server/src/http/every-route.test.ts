import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {z} from 'zod';
import {caseFor, nameOf, ROUTE_CASES} from '../../../testing/route-cases';
import {sendSample, setScene} from '../../../testing/scene';
import {serverForFile} from '../../../testing/server-for-file';
import {ENDPOINTS} from '../areas';

const server = await serverForFile();
const scene = await setScene(server);
const routes = ENDPOINTS.map(({route}) => [nameOf(route), route]);

test('every route has a stated rule and is in the OpenAPI file', async () => {
  expect(routes.map(([name]) => name).sort()).toEqual(Object.keys(ROUTE_CASES).sort());
  const {paths} = await server.nobody.get('/openapi.json');
  const documented = Object.values(paths)
    .flatMap(Object.values)
    .map(each => each.summary);
  expect(documented).toEqual(expect.arrayContaining(ENDPOINTS.map(({route}) => route.summary)));
});

describe('access', () => {
  test.each(routes)('%s', async (_name, route) => {
    const {statuses, sample} = caseFor(route);
    const replies = {};
    let input;
    for (const [caller, client] of Object.entries(scene.callers)) {
      input ??= await sample(scene);
      replies[caller] = await sendSample(client, route, input);
      // A call that went through may have used up what it was about.
      input = replies[caller].status === 200 && route.method !== 'GET' ? undefined : input;
    }
    expect(
      Object.fromEntries(Object.entries(replies).map(([caller, {status}]) => [caller, status])),
    ).toEqual(statuses);
    const seenBy = (...callers) => JSON.stringify(callers.map(caller => replies[caller].body));
    expect(seenBy('nobody', 'colleague', 'stranger', 'store')).not.toContain(scene.secret);
    expect(seenBy('nobody', 'colleague', 'stranger', 'store')).not.toContain(scene.buyerId);
    expect(seenBy('nobody', 'stranger')).not.toContain(scene.company.accountNumber);
  });
});

const cursorOf = position => Buffer.from(JSON.stringify(position)).toString('base64url');
const ODD_VALUES = [
  ...[
    '\0',
    'a\0b',
    '\ud800',
    '',
    ' ',
    '%',
    '_',
    '\\',
    "'",
    '"',
    '(',
    '*:&|!',
    '../..',
    '__proto__',
    'constructor',
    '😀',
    'İ',
    'a\r\nb',
    'x'.repeat(199),
    'x'.repeat(5000),
  ],
  ...[
    '0000-00-00',
    '0001-01-01',
    '9999-12-31',
    '2027-02-30',
    '2027-01-01T00:00:00+23:59',
    '00000000-0000-0000-0000-000000000000',
  ],
  ...[0, -1, 1.5, 2 ** 31, 2 ** 53 - 1, 1e308, null, true, [], [null], ['\0'], {}],
];
const ODD_CURSORS = [
  ...ODD_VALUES,
  ...ODD_VALUES.flatMap(odd => [
    [odd, odd],
    [odd, odd, odd],
    ['2027-01-01T00:00:00Z', odd],
    ['2027-01-01', odd],
    [1, odd],
    {offset: odd},
  ]),
].map(cursorOf);

const pathsIn = (value, path) =>
  typeof value === 'object' && value
    ? Object.entries(value).flatMap(([key, inner]) => [
        [...path, key],
        ...pathsIn(inner, [...path, key]),
      ])
    : [];

/** Every field in the sample, and every other that the route declares. */
const fieldsOf = (route, input) =>
  ['params', 'query', 'body']
    .filter(part => route[part])
    .flatMap(part => {
      const declared = Object.keys(
        z.toJSONSchema(route[part], {io: 'input', unrepresentable: 'any'}).properties,
      );
      return [
        ...declared.map(name => [part, name]),
        ...pathsIn(input[part], [part]).filter(path => path.length > 2),
      ];
    });

function withValue(input, [key, ...rest], value) {
  const copy = Array.isArray(input) ? [...input] : {...input};
  // An address cannot carry half of a surrogate pair.
  const sendable =
    key === 'params'
      ? typeof value === 'string'
        ? value.toWellFormed()
        : JSON.stringify(value)
      : value;
  copy[key] = rest.length > 0 ? withValue(copy[key], rest, sendable) : value;
  return copy;
}

function expectClear({status, body}, what) {
  expect(status, `${what} gave ${JSON.stringify(body).slice(0, 200)}`).toBeLessThan(500);
  if (status !== 200) {
    expect(body, what).toMatchObject({code: expect.any(String), message: expect.any(String)});
  }
}

describe('bad input', () => {
  const runsPerField = Number(process.env.RUNS_PER_FIELD ?? 8);

  test.each(routes.filter(([, route]) => route.params || route.query || route.body))(
    'odd values in %s',
    async (name, route) => {
      const {sample, insider} = caseFor(route);
      let input = await sample(scene);
      for (const [index, path] of fieldsOf(route, input).entries()) {
        const odd = fc.constantFrom(...(path.at(-1) === 'cursor' ? ODD_CURSORS : ODD_VALUES));
        const values = fc.sample(fc.oneof({arbitrary: odd, weight: 5}, fc.jsonValue()), {
          seed: name.length + index,
          numRuns: runsPerField,
        });
        for (const value of ['\0', 2 ** 53 - 1, ...values]) {
          const reply = await sendSample(
            scene.callers[insider],
            route,
            withValue(input, path, value),
          );
          expectClear(reply, `${path.join('.')} = ${JSON.stringify(value).slice(0, 60)}`);
          input = reply.status === 200 && route.method !== 'GET' ? await sample(scene) : input;
        }
      }
    },
  );

  test.each(routes.filter(([, route]) => route.body))(
    'malformed bodies for %s',
    async (_name, route) => {
      const {sample, insider} = caseFor(route);
      const input = await sample(scene);
      const bodies = {
        '{"a":': 400,
        '"text"': 400,
        '{"__proto__": {}}': 400,
        ['['.repeat(50_000) + ']'.repeat(50_000)]: 400,
        [`"${'x'.repeat(270_000)}"`]: 413,
      };
      for (const [body, status] of Object.entries(bodies)) {
        const reply = await sendSample(scene.callers[insider], route, {
          ...input,
          body,
          headers: {...input.headers, 'content-type': 'application/json'},
        });
        expectClear(reply, body.slice(0, 20));
        expect(reply.status).toBe(status);
      }
    },
  );
});
