import {afterAll, afterEach, expect} from 'vitest';
import {launchBrowser, openPhone} from './browser';

/** Returns `phoneOf(email?, contextOptions?)`. Each test's phones must end with no problems. */
export async function phonesForFile(program, browserArgs?) {
  const browser = await launchBrowser(browserArgs);
  const phones = [];
  afterEach(async ({task}) => {
    const used = phones.splice(0);
    for (const {page} of task.result.state === 'fail' ? used : []) {
      console.log(`At ${page.url()}:\n${await page.locator('body').innerText()}`);
    }
    await Promise.all(used.map(phone => phone.context.close()));
    expect(used.flatMap(phone => phone.problems)).toEqual([]);
  });
  afterAll(() => browser.close());
  return async (email?, contextOptions?) => {
    const phone = await openPhone(browser, program, contextOptions);
    phones.push(phone);
    if (email) {
      await phone.signIn(email);
    }
    return phone;
  };
}
