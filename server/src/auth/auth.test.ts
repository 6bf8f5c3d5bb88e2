import {expect, test} from 'vitest';
import {MINUTE} from '@supply/contract/time';
import {clientOf} from '../../../testing/client';
import {serverForFile} from '../../../testing/server-for-file';

const server = await serverForFile();
const post = (path, body, headers?) => server.nobody.send('POST', path, body, headers);
const newEmail = async () => (await server.newCompany()).emails.buyer;

test('an unknown address gets 404 and names the field', async () => {
  const {status, body} = await post('/auth/request', {email: 'nobody@nowhere.example'});
  expect([status, body.code, Object.keys(body.fields)]).toEqual([404, 'no_account', ['email']]);
});

test('a code signs in once, whatever the case and spacing of the address', async () => {
  const email = await newEmail();
  const typed = `  ${email.toUpperCase()} `;
  const {code} = await server.nextCode(email, () => post('/auth/request', {email: typed}));
  const {body} = await post('/auth/verify', {email: typed, code});
  expect((await clientOf(server.url, body.accessToken).get('/me')).user.email).toBe(email);
  expect((await post('/auth/verify', {email, code})).status).toBe(401);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code gives %i', async (tries, status) => {
  const email = await newEmail();
  const {code} = await server.nextCode(email);
  const wrong = code === '000000' ? '000001' : '000000';
  await Promise.all(Array.from({length: tries}, () => post('/auth/verify', {email, code: wrong})));
  expect((await post('/auth/verify', {email, code})).status).toBe(status);
});

test('a code lives ten minutes', async () => {
  const email = await newEmail();
  const {code} = await server.nextCode(email);
  server.clock.advance(10 * MINUTE);
  expect((await post('/auth/verify', {email, code})).status).toBe(401);
});

test('opening the link does not use it up; verifying does', async () => {
  const {link} = await server.nextCode(await newEmail());
  await (await fetch(link)).arrayBuffer();
  const token = link.split('#token=')[1];
  expect((await post('/auth/verify', {token})).status).toBe(200);
  expect((await post('/auth/verify', {token})).status).toBe(401);
});

test('requests are limited per address', async () => {
  const email = await newEmail();
  const replies = await Promise.all(Array.from({length: 12}, () => post('/auth/request', {email})));
  expect(replies.filter(reply => reply.status === 429)).toHaveLength(2);
});

test('an access token lives 15 minutes, and a refresh gives a new one', async () => {
  const user = await server.signIn(await newEmail());
  server.clock.advance(15 * MINUTE);
  expect((await user.send('GET', '/me')).status).toBe(401);
  const {body} = await post('/auth/refresh', {refreshToken: user.refreshToken});
  expect((await clientOf(server.url, body.accessToken).send('GET', '/me')).status).toBe(200);
});

test('a lost refresh reply may be retried, but later reuse ends the session', async () => {
  const {refreshToken} = await server.signIn(await newEmail());
  await post('/auth/refresh', {refreshToken});
  const retried = await post('/auth/refresh', {refreshToken});
  expect(retried.status).toBe(200);
  server.clock.advance(2 * MINUTE);
  expect((await post('/auth/refresh', {refreshToken})).status).toBe(401);
  expect((await clientOf(server.url, retried.body.accessToken).send('GET', '/me')).status).toBe(
    401,
  );
});

test('a browser gets its refresh token as an HttpOnly cookie only', async () => {
  const email = await newEmail();
  const {body, headers} = await post('/auth/verify', {
    email,
    code: (await server.nextCode(email)).code,
    cookie: true,
  });
  expect(Object.keys(body)).toEqual(['accessToken']);
  expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);
  expect(
    (await post('/auth/refresh', {}, {cookie: headers.get('set-cookie').split(';')[0]})).status,
  ).toBe(200);
});

test('signing out and deactivation both hold at once', async () => {
  const company = await server.newCompany();
  const [first, second] = [await company.signIn('buyer'), await company.signIn('buyer')];
  await post('/auth/sign-out', {refreshToken: first.refreshToken});
  expect((await first.send('GET', '/me')).status).toBe(401);
  expect((await second.send('GET', '/me')).status).toBe(200);
  await company.change('buyer', {active: 'no'});
  expect((await second.send('GET', '/me')).status).toBe(401);
  expect((await post('/auth/refresh', {refreshToken: second.refreshToken})).status).toBe(401);
});

test('a refresh within the same second still gives a different access token', async () => {
  server.clock.freezeAt(server.clock.now());
  const {accessToken, refreshToken} = await server.signIn(await newEmail());
  const renewed = await server.nobody.post('/auth/refresh', {refreshToken});
  expect(renewed.accessToken).not.toBe(accessToken);
});
