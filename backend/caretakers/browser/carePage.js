import { notificationPermission, notify } from '../../../common/browser/notify.js';
import { openLiveSocket } from '../../../common/liveSocket.js';

// A period starts and ends without any message, so the page also looks for itself.
const LOOK_AGAIN_MS = 60_000;

const versionOf = ({ id, version }) => `${id} ${version}`;
const alertsIn = (page) => JSON.parse(page.getElementById('duties').dataset.alerts);
const shown = new Set(alertsIn(document).map(versionOf));

function announce(alert) {
  if (shown.has(versionOf(alert))) return;
  shown.add(versionOf(alert));
  const banner = Object.assign(document.createElement('a'), {
    className: 'banner reply',
    href: '#duties',
    textContent: `${alert.title}. ${alert.body}`,
  });
  document.getElementById('news').replaceChildren(banner);
  notify({ ...alert, tag: alert.id, url: location.href });
}

/** Swaps in a part's new markup, keeping what was typed, opened or focused in it. */
function swap(part, fresh) {
  if (part.outerHTML === fresh.outerHTML) return;
  const twinOf = ({ id }) => id && fresh.querySelector(`[id="${id}"]`);
  for (const { id, value, open } of part.querySelectorAll('input[id], details[id]')) {
    Object.assign(twinOf({ id }) ?? {}, { value, open });
  }
  const focused = twinOf(document.activeElement);
  part.replaceWith(fresh);
  if (focused) focused.focus();
}

let newestLook = 0;

async function refresh() {
  const look = (newestLook += 1);
  const response = await fetch(`?lang=${document.documentElement.lang}`).catch(() => null);
  if (response?.status === 404) return location.replace(location.pathname);
  if (!response?.ok) return;
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  if (look !== newestLook) return;
  alertsIn(page).reverse().forEach(announce);
  for (const part of document.querySelectorAll('[data-live]'))
    swap(part, page.getElementById(part.id));
}

function showPermission() {
  for (const element of document.querySelectorAll('[data-permission]')) {
    element.hidden = element.dataset.permission !== notificationPermission();
  }
}

showPermission();
document.querySelector('button[data-permission]').onclick = () =>
  Notification.requestPermission().then(showPermission);

const socket = openLiveSocket(location.origin, location.pathname.split('/')[2], {
  onReady: refresh,
  onRefresh: refresh,
  onRefused: refresh,
  onPush({ title, body, data }) {
    announce({ title, body, ...data });
    refresh();
  },
});
document.addEventListener('visibilitychange', socket.check);
setInterval(refresh, LOOK_AGAIN_MS);
