import {existsSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {delimiter, join} from 'node:path';
import {chromium} from 'playwright-core';
import {overflowingText} from './overflow';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const SHOTS = join(import.meta.dirname, 'shots');
const isApi = url => !url.pathname.startsWith('/app/');

export function launchBrowser(args = []) {
  const onPath = process.env.PATH.split(delimiter).flatMap(folder =>
    BROWSER_NAMES.map(name => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath) {
    throw new Error('The journeys need Chromium on PATH, or CHROMIUM_PATH.');
  }
  return chromium.launch({executablePath, args: ['--disable-quic', ...args]});
}

/** A browser at phone size with storage of its own. `problems` collects crashes and calls to other hosts. */
export async function openPhone(browser, program, contextOptions = {}) {
  const context = await browser.newContext({
    viewport: {width: 390, height: 844},
    hasTouch: true,
    ...contextOptions,
  });
  context.setDefaultTimeout(30_000);
  const page = await context.newPage();
  const problems = [];
  page.on('pageerror', error => problems.push(error.message));
  page.on('request', request => {
    if (/^https?:/.test(request.url()) && !request.url().startsWith(program.url)) {
      problems.push(`Request to ${request.url()}`);
    }
  });

  // Screens lower in a stack stay in the page, hidden.
  const byRole = (role, name) => page.getByRole(role, {name}).first();
  const text = content => page.getByText(content).filter({visible: true}).first();
  const field = label => page.getByLabel(label).filter({visible: true}).first();

  async function accessibilityFindings() {
    await page.evaluate(AXE);
    const {violations} = await page.evaluate(() =>
      globalThis.axe.run({resultTypes: ['violations']}),
    );
    return violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);
  }

  const phone = {
    page,
    context,
    problems,
    text,
    field,
    button: name => byRole('button', name),
    tap: (name, role = 'button') => byRole(role, name).click(),
    tab: name => byRole('tab', name).click(),
    see: content => text(content).waitFor(),
    open: (path = '') => page.goto(`${program.url}/app/${path}`),
    /** As on a phone without a network, the app itself still loads. */
    loseServer: () => context.route(isApi, request => request.abort()),
    regainServer: () => context.unroute(isApi),

    async signIn(email) {
      await field('Work e-mail').fill(email);
      const {code} = await program.nextCode(email, () => phone.tap('Send code'));
      await field('Six-digit code').fill(code);
      await byRole('tab', 'Home').waitFor();
    },

    /**
     * Saves the screen to `e2e/shots` in both themes and on a small phone, also with doubled text. It fails on
     * a serious axe finding, and on text that runs off the small screen or out of its control.
     */
    async inspect(name) {
      const viewport = page.viewportSize();
      async function check(variant, find) {
        await page.waitForTimeout(350);
        await page.screenshot({path: join(SHOTS, `${name}-${variant}.png`)});
        problems.push(...(await find()).map(finding => `${name} (${variant}): ${finding}`));
      }
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({colorScheme});
        await check(colorScheme, accessibilityFindings);
      }
      await page.setViewportSize({width: 320, height: 640});
      await check('narrow', () => page.evaluate(overflowingText));
      const largeText = await page.addStyleTag({content: 'html {font-size: 200%}'});
      // The app reads the text size again when the window changes.
      await page.setViewportSize({width: 320, height: 641});
      await check('large', () => page.evaluate(overflowingText));
      await largeText.evaluate(tag => tag.remove());
      await page.setViewportSize(viewport);
    },
  };
  await phone.open();
  return phone;
}
