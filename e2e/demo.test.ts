import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {eventually, programAt} from '../testing/client';
import {FROM_BUNDLE, scratchFolder} from '../testing/command';
import {phonesForFile} from './phones-for-file';

const {path: root, remove} = scratchFolder();
const children = [];
afterAll(async () => {
  await Promise.all(children.map(child => child.stop('SIGKILL')));
  remove();
});

/** With a real service's settings about, which the demo must not use. */
function launch() {
  const child = spawn(process.execPath, [...FROM_BUNDLE, 'demo'], {
    cwd: root,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      PORT: '0',
      HOST: 'localhost',
      DATA_DIR: 'real',
      DATABASE_URL: `postgres:///real?host=${root}`,
    },
  });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  const exit = once(child, 'exit');
  const demo = {
    output: () => output,
    url: () => eventually(() => /(http:\S+)\/app\//.exec(output)?.[1], 110_000),
    async stop(signal) {
      child.kill(signal);
      return (await exit)[0];
    },
  };
  children.push(demo);
  return demo;
}

const interrupted = launch();
await eventually(() => existsSync(join(root, '.data/demo/database/PG_VERSION')), 110_000);
await interrupted.stop('SIGKILL');
const demo = launch();
const program = programAt(await demo.url());
const phoneOf = await phonesForFile(program);

test('an interrupted first start is made good, in the demo’s own folder and on loopback', () => {
  expect(demo.output()).toContain('Writing the demo data');
  expect(program.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect(existsSync(join(root, 'real'))).toBe(false);
});

test('a visitor picks a person, uses the caught code and finds a lived-in account', async () => {
  const phone = await phoneOf();
  await phone.see('2 orders to approve');
  await phone.inspect('demo-sign-in');
  await phone.tap(/Maya Lindqvist/);
  await phone.tap('Use this code');
  await phone.see('Ready for pickup');
  await phone.inspect('demo-home');
  await phone.open('shop/product?sku=WRI-1005');
  await phone.see(/Gel Pens/);
  const picture = phone.page.locator('img[src$="/pen/blue?size=detail"]').first();
  await expect.poll(() => picture.evaluate(image => image.naturalWidth)).toBe(720);
  await phone.inspect('demo-product');
});

test('the caught mail can be read, and a store’s counter opens from the same page', async () => {
  await program.nextCode('luis@prairiewind.example');
  const phone = await phoneOf();
  await phone.page.goto(`${program.url}/demo/`);
  await phone.text('To luis@prairiewind.example').click();
  await phone.page.getByRole('link', {name: /^http/}).waitFor();
  await phone.inspect('demo-page');
  const opened = phone.context.waitForEvent('page');
  await phone.tap(/West Loop/, 'link');
  await (
    await opened
  )
    .getByText(/Luis Herrera/)
    .first()
    .waitFor();
});

test('it stops cleanly, and a second start keeps what was done', async () => {
  const {refreshToken} = await program.signIn('sam@newleaf.example');
  expect(await demo.stop('SIGINT')).toBe(0);
  const again = launch();
  const {nobody} = programAt(await again.url());
  expect(again.output()).not.toContain('Writing the demo data');
  expect((await nobody.send('POST', '/auth/refresh', {refreshToken})).status).toBe(200);
});
