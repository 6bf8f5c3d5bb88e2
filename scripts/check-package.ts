// Installs the package outside the checkout, from its tarball and from a git URL, and runs the main job
// on each one's demo.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {placeOrder, programAt} from '../testing/client';
import {scratchFolder, startServing} from '../testing/command';
import {ROOT} from './freshness.mjs';

const scratch = scratchFolder();
const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--no-audit', '--no-fund', '--loglevel=error'], {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

async function runMainJob(program) {
  const page = await program.nobody.get('/app/');
  assert.equal((await program.nobody.send('GET', /src="([^"]+\.js)"/.exec(page)[1])).status, 200);
  const {items: people} = await program.nobody.get('/demo/people');
  const buyer = await program.signIn(people.find(person => person.role === 'buyer').email);
  const {user, approver} = await buyer.get('/me');
  const product = (await buyer.get('/products?q=copy+paper')).items.find(each => each.inStock);
  assert.equal((await program.nobody.send('GET', `${product.imageUrls[0]}?size=list`)).status, 200);
  const overLimit = Math.floor(user.spendLimitCents / product.priceCents) + 1;
  const order = await placeOrder(buyer, {[product.sku]: overLimit}, {poNumber: 'PO-1'});
  assert.equal(order.status, 'pending_approval');
  assert.equal(
    (await (await program.signIn(approver.email)).post(`/orders/${order.id}/approve`)).status,
    'submitted',
  );
}

async function check(name, source) {
  const cwd = join(scratch.path, name);
  mkdirSync(cwd);
  writeFileSync(join(cwd, 'package.json'), '{}');
  npm(cwd, 'install', source);
  const demo = await startServing({}, {command: 'demo', entry: ['node_modules/.bin/supply'], cwd});
  await runMainJob(programAt(demo.url)).finally(demo.stop);
  console.log(`Installed from ${name}: the demo runs the main job.`);
}

try {
  npm(ROOT, 'pack', '--pack-destination', scratch.path);
  await check('tarball', join(scratch.path, readdirSync(scratch.path)[0]));
  await check('git', `git+${pathToFileURL(ROOT)}`);
} finally {
  scratch.remove();
}
