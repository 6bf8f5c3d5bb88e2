// The main job on the built `supply serve`, loaded by `supply import`. PROGRAM_FILES may name a folder of
// real import files to use in place of the fixtures.
import {existsSync, readFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import Papa from 'papaparse';
import {afterAll, expect, test} from 'vitest';
import {startMailCatcher} from '../server/src/demo/mail-catcher';
import {programAt} from '../testing/client';
import {FROM_BUNDLE, scratchFolder, startServing, supply} from '../testing/command';
import {FIXTURES} from '../testing/server';
import {phonesForFile} from './phones-for-file';

const files = resolve(process.env.PROGRAM_FILES ?? FIXTURES);
const folder = scratchFolder();
const mail = await startMailCatcher();
const service = await startServing(
  {DATA_DIR: folder.path, SMTP_URL: mail.url},
  {entry: FROM_BUNDLE},
);
afterAll(async () => {
  await service.stop();
  await mail.stop();
  folder.remove();
});
const program = programAt(service.url, mail.mailTo);
const phoneOf = await phonesForFile(program);

async function buyerAndApprover() {
  const users = join(files, 'users.csv');
  if (!existsSync(users)) {
    return (await program.newCompany()).emails;
  }
  const buyer = Papa.parse(readFileSync(users, 'utf8'), {header: true}).data.find(
    row => row.role === 'buyer',
  );
  return {buyer: buyer.email, approver: buyer.approver_email};
}

test('a buyer signs in by mail, finds a product and orders over the limit; one tap approves it', async () => {
  expect(
    await supply(['import', files], service.settings, {entry: FROM_BUNDLE}).ended,
  ).toMatchObject({exitCode: 0});
  const emails = await buyerAndApprover();
  const buyer = await phoneOf(emails.buyer);
  await buyer.tap('Search products');
  await buyer.field('Search products').fill('task chiar');
  await buyer.see('Showing results for');
  await buyer.inspect('service-results');
  await buyer.tap(/^Add .*chair.* to cart/i);
  await buyer.field(/^Quantity of/).fill('5');
  await buyer.tap('View cart');
  await buyer.tap('Checkout');
  await buyer.field('PO number').fill('PO-1');
  await buyer.tap('Submit for approval');
  await buyer.see('It needs approval from');

  const approver = await phoneOf(emails.approver);
  await approver.tap('1 order to approve');
  await approver.tap(/^Approve SO-/);
  await approver.see('All caught up');
  const {items} = await (await program.signIn(emails.buyer)).get('/orders');
  expect(items).toMatchObject([{status: 'submitted', lines: [{qty: 5}]}]);
}, 240_000);
