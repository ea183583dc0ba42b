import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { signedInStorage } from '../testing/browser.js';
import { startWorld } from '../testing/world.js';

export { expect };

// The browser's own notes on a refusal or a lost connection, which tests cause on purpose.
const NETWORK_NOTE = /Failed to load resource|WebSocket connection to/;

function recordNotifications() {
  window.notified = [];
  if (!window.Notification) return;
  window.Notification = class extends Notification {
    constructor(...inputs) {
      super(...inputs);
      window.notified.push(this);
    }
  };
}

export const test = base.extend({
  env: [{}, { option: true }],

  async world({ env }, use) {
    const world = await startWorld({ env });
    await use(world);
    await world.stop();
  },

  /**
   * Opens a path in a browser of its own, signed in `as` someone or as a stranger. The test fails
   * if any page writes to the console, shows a dialog or calls an origin that it did not `mayCall`.
   */
  async visit({ browser: shared, world }, use) {
    const [contexts, faults] = [[], []];
    await use(
      async (
        path,
        { as, prepare, mayCall, mayLog = NETWORK_NOTE, browser = shared, ...options } = {},
      ) => {
        const context = await browser.newContext({
          baseURL: world.url,
          storageState: as && signedInStorage(as),
          ...options,
        });
        contexts.push(context);
        context.on('weberror', (fault) => faults.push(fault.error().stack));
        context.on('dialog', (dialog) => faults.push(`A dialog: ${dialog.message()}`));
        context.on(
          'console',
          (line) =>
            /error|warning/.test(line.type()) &&
            !mayLog.test(line.text()) &&
            faults.push(line.text()),
        );
        context.on(
          'request',
          (request) =>
            [world.url, mayCall].includes(new URL(request.url()).origin) ||
            faults.push(request.url()),
        );
        await context.addInitScript(recordNotifications);
        const page = await context.newPage();
        await prepare?.(page);
        await page.goto(path);
        return page;
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

const byRole = (role) => (page, name) =>
  page.getByRole(role, { name, exact: typeof name === 'string' });

export const [button, link, tab, toggle] = ['button', 'link', 'tab', 'switch'].map(byRole);
export const press = (page, name) => button(page, name).click();
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const words = (page, text) => page.getByText(text).filter({ visible: true });
export const sees = (page, text) => expect(words(page, text).first()).toBeVisible();
export const pins = (page) => button(page, /^Pin /);

export async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function choosePhoto(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose photo');
  await (
    await chooser
  ).setFiles(
    Buffer.isBuffer(file) ? { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: file } : file,
  );
}

export const standingAt = ({ lat, lng }) => ({
  permissions: ['geolocation', 'notifications'],
  geolocation: { latitude: lat, longitude: lng, accuracy: 20 },
});

export const notifications = (page) =>
  page.evaluate(() => window.notified.map(({ title, body }) => `${title}: ${body}`));

/** Closes the tab and opens the app again in the same browser. */
export async function reopen(page) {
  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto('/');
  return reopened;
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(found, page.url()).toEqual([]);
}

/** Fails on any text or control that reaches past the side of the screen. */
export async function expectNoOverflow(page) {
  const overflowing = await page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto], a, button, input, h1, h2, p, bdi')]
      .filter((element) => element.checkVisibility() && !element.closest('.leaflet-pane'))
      .filter(
        (element) =>
          element.getBoundingClientRect().right > innerWidth + 1 ||
          element.getBoundingClientRect().left < -1,
      )
      .map((element) => element.textContent),
  );
  expect.soft(overflowing, page.url()).toEqual([]);
}
