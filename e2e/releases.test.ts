import {expect, test} from 'vitest';
import {recordedJson, RELEASES} from '../testing/releases/recorded';
import {serverForFile} from '../testing/server-for-file';
import {phonesForFile} from './phones-for-file';

const server = await serverForFile({data: null});
const phoneOf = await phonesForFile(server);

test.each(RELEASES)('the app state of release %s opens whole, offline', async version => {
  const phone = await phoneOf();
  await phone.page.goto(`${server.url}/health`);
  await phone.page.evaluate(
    entries => entries.forEach(([name, value]) => window.localStorage.setItem(name, value)),
    Object.entries(recordedJson(version, 'app-state.json')),
  );
  await phone.loseServer();
  await phone.open();
  await Promise.all(['Hello, Test Buyer', 'Breakroom', 'Front desk', 'SO-100001'].map(phone.see));
  await phone.tap('Ready to collect');
  await phone.see('Downtown Test Store');
  await phone.tab('Cart');
  // The server held two, and one more was queued.
  expect(await phone.field('Quantity of Gel Pens').inputValue()).toBe('3');
});
