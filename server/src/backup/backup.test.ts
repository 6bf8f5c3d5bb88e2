import {existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {clientOf, OPERATOR_KEY, placeOrder} from '../../../testing/client';
import {scratchFolder, supply} from '../../../testing/command';
import {startTestServer} from '../../../testing/server';
import {unpack} from './unpack';

const {path: folder, remove} = scratchFolder();
afterAll(remove);
const at = (...names) => join(folder, ...names);
// Nothing listens on port 0.
const run = (args, settings) => supply(args, {PORT: '0', ...settings}).ended;

test('orders, sessions and media survive a live backup, then one with no server', async () => {
  const original = await startTestServer({settings: {dataDir: at('original')}});
  mkdirSync(at('original', 'media'), {recursive: true});
  writeFileSync(at('original', 'media', 'logo.png'), 'picture');
  const buyer = await (await original.newCompany()).signIn('buyer');
  const order = await placeOrder(buyer, {'PEN-1': 2});
  const live = await run(['backup', at('live.tgz')], {
    DATA_DIR: at('original'),
    PORT: new URL(original.url).port,
    OPERATOR_KEY,
  });
  const misdirected = await run(['backup', at('none.tgz')], {DATA_DIR: at('original')});
  await placeOrder(buyer, {'PEN-1': 1});
  await original.stop();
  expect(live).toMatchObject({exitCode: 0, output: expect.stringContaining('the server at')});
  expect(misdirected).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('Set HOST and PORT'),
  });
  expect(existsSync(at('none.tgz'))).toBe(false);
  expect(statSync(at('live.tgz')).mode & 0o777).toBe(0o600);

  const done = {exitCode: 0};
  expect(await run(['restore', at('live.tgz')], {DATA_DIR: at('second')})).toMatchObject(done);
  expect(await run(['backup', at('still.tgz')], {DATA_DIR: at('second')})).toMatchObject(done);
  await unpack(at('still.tgz'), at('third'));

  const restored = await startTestServer({data: null, settings: {dataDir: at('third')}});
  const {items} = await clientOf(restored.url, buyer.accessToken)
    .get('/orders')
    .finally(restored.stop);
  expect(items.map(item => item.number)).toEqual([order.number]);
  expect(readFileSync(at('third', 'media', 'logo.png'), 'utf8')).toBe('picture');

  const whole = readFileSync(at('still.tgz'));
  writeFileSync(at('cut.tgz'), whole.subarray(0, whole.length / 10));
  await expect(unpack(at('cut.tgz'), at('fourth'))).rejects.toThrow('could not be restored');
  expect(readdirSync(at('fourth'))).toEqual([]);
}, 300_000);

test('a restore refuses a folder that is in use, and a file that is no backup', async () => {
  writeFileSync(at('notes.txt'), 'not a backup');
  await expect(unpack(at('notes.txt'), folder)).rejects.toThrow('is not empty');
  await expect(unpack(at('notes.txt'), at('fresh'))).rejects.toThrow('could not be restored');
});

test('on PostgreSQL the command points to pg_dump', async () => {
  const settings = {DATABASE_URL: 'postgres://database.invalid/supply'};
  expect(await run(['backup', at('none.tgz')], settings)).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('pg_dump'),
  });
});
