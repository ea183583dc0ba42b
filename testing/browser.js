import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** The Chromium or Chrome to test with, if this machine has one. */
export const browserPath = [
  process.env.CHROME_PATH,
  ...NAMES.map((name) => which.sync(name, { nothrow: true })),
  MAC_CHROME,
  chromium.executablePath(),
].find((path) => path && existsSync(path));

/** Browser storage in which this person is signed in to the web app. */
export const signedInStorage = ({ url, user, token }) => ({
  cookies: [],
  origins: [{ origin: url, localStorage: [{ name: 'session.v1', value: `${user.id} ${token}` }] }],
});
