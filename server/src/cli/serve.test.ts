import {afterAll, describe, expect, test} from 'vitest';
import {
  clientOf,
  eventually,
  OPERATOR_KEY,
  orderBody,
  programAt,
  submit,
} from '../../../testing/client';
import {FIXTURES} from '../../../testing/server';
import {scratchFolder, startServing, supply} from '../../../testing/command';
import {createDatabase} from '../../../testing/postgres';
import {startMailCatcher} from '../demo/mail-catcher';
import {readSettings} from '../platform/settings';

const mail = await startMailCatcher();
const folder = scratchFolder();
afterAll(async () => {
  await mail.stop();
  folder.remove();
});
const programOf = service => programAt(service.url, mail.mailTo);
const VALID = {SMTP_URL: mail.url, OPERATOR_KEY};

test.each([
  ['SMTP_URL', {SMTP_URL: ''}],
  ['OPERATOR_KEY', {OPERATOR_KEY: 'short'}],
  ['PORT', {PORT: 'http'}],
  ['DATABASE_URL', {DATABASE_URL: 'mysql://127.0.0.1/db'}],
  ['PUBLIC_URL', {HOST: '0.0.0.0'}],
  ['MAIL_FROM', {HOST: '0.0.0.0'}],
])('a missing or weak %s is named', (name, changes) => {
  expect(() => readSettings({...VALID, ...changes})).toThrow(name);
});

test('serve stops on a missing setting, without a stack trace', async () => {
  expect(await supply(['serve'], {SMTP_URL: mail.url}).ended).toEqual({
    exitCode: 1,
    output: 'OPERATOR_KEY must be set to a random secret of 32 characters or more\n',
  });
});

test('serve has no demo, guards its replies, logs no secrets and stops cleanly', async () => {
  const service = await startServing({
    ...VALID,
    DATA_DIR: folder.path,
    TRUST_PROXY: '127.0.0.1',
    REQUESTS_PER_MINUTE: '2',
  });
  const program = programOf(service);
  try {
    const {body, headers} = await program.nobody.send('GET', '/health');
    expect([body.demo, headers.get('x-content-type-options')]).toEqual([false, 'nosniff']);
    expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
    expect((await program.nobody.send('GET', '/demo/mail')).status).toBe(404);

    const forwarded = () =>
      program.nobody.send('GET', '/health', undefined, {'x-forwarded-for': '127.0.0.9'});
    const replies = [await forwarded(), await forwarded(), await forwarded()];
    expect(replies.map(reply => reply.body.code)).toEqual([
      undefined,
      undefined,
      'too_many_requests',
    ]);

    const {emails} = await program.newCompany();
    const {code, link} = await program.nextCode(emails.buyer);
    const tokens = await program.nobody.post('/auth/verify', {email: emails.buyer, code});
    await clientOf(service.url, tokens.accessToken).get('/me');
    const {exitCode, output} = await service.stop();
    expect(exitCode).toBe(0);
    expect(
      output
        .trim()
        .split('\n')
        .map(line => JSON.parse(line).route),
    ).toContain('/auth/verify');
    for (const secret of [
      `"${code}"`,
      link.split('=')[1],
      tokens.accessToken,
      tokens.refreshToken,
      OPERATOR_KEY,
    ]) {
      expect(output).not.toContain(secret);
    }
  } finally {
    await service.stop();
  }
});

describe.runIf(process.env.TEST_DATABASE_URL)('on PostgreSQL', () => {
  test('three processes behave as one', async () => {
    const database = await createDatabase(process.env.TEST_DATABASE_URL);
    const services = await Promise.all(
      [1, 2, 3].map(() => startServing({...VALID, DATABASE_URL: database.url})),
    );
    try {
      const [first, second, third] = services.map(programOf);
      expect((await supply(['import', FIXTURES], services[0].settings).ended).exitCode).toBe(0);
      const {emails} = await first.newCompany();

      const {code} = await second.nextCode(emails.buyer);
      const {refreshToken} = await third.nobody.post('/auth/verify', {email: emails.buyer, code});
      const {accessToken} = await first.nobody.post('/auth/refresh', {refreshToken});
      const buyers = services.map(({url}) => clientOf(url, accessToken));

      const asked = await Promise.all(
        [first, second, third].flatMap(({nobody}) =>
          [1, 2, 3, 4].map(() => nobody.send('POST', '/auth/request', {email: emails.admin})),
        ),
      );
      expect(asked.filter(reply => reply.status === 200)).toHaveLength(10);

      const search = () =>
        Promise.all(buyers.map(async buyer => (await buyer.get('/products?q=zeppelin')).total));
      expect(await search()).toEqual([0, 0, 0]);
      await second.newProduct({name: 'Zeppelin Paperweight'});
      expect(await search()).toEqual([1, 1, 1]);

      const body = await orderBody(buyers[0], {'CHAIR-1': 1});
      const orders = await Promise.all(
        [...buyers, ...buyers].map(buyer => submit(buyer, body, 'one-key')),
      );
      expect(new Set(orders.map(reply => reply.body.number))).toEqual(
        new Set([expect.stringMatching(/^SO-/)]),
      );

      await eventually(
        () => mail.mailTo(emails.approver).length > 0 && mail.mailTo(emails.admin).length >= 10,
      );
      await second.nobody.post('/auth/sign-out', {refreshToken});
      expect((await buyers[2].send('GET', '/me')).status).toBe(401);
      await Promise.all(services.map(service => service.stop()));
      expect([mail.mailTo(emails.approver).length, mail.mailTo(emails.admin).length]).toEqual([
        1, 10,
      ]);
    } finally {
      await Promise.all(services.map(service => service.stop()));
      await database.drop();
    }
  });
});
