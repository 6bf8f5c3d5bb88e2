import {afterAll, afterEach, expect} from 'vitest';
import {launchBrowser, openPhone} from './browser';

/** Returns `phoneOf(email?, contextOptions?)`. Each test's phones must end with no problems. */
export async function phonesForFile(program, browserArgs?) {
  const browser = await launchBrowser(browserArgs);
  const phones = [];
  afterEach(async () => {
    const used = phones.splice(0);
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
