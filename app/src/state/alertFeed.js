import pLimit from 'p-limit';
import { z } from 'zod';
import { fetchMissedAlerts } from '../api/alerts';
import { showNotification } from '../utils/notifications';
import { accountStore, currentAccount } from './session';

const MOST_SHOWN_SINGLY = 3;
const MOST_REMEMBERED = 300;
const LEDGER = 'seen/alerts';

const ledgerShape = z.object({
  checkedAt: z.iso.datetime().optional(),
  versions: z.record(z.string(), z.number()),
});

/** Alerts on the open app's banner, newest last, until they are dismissed. */
export const useBanners = accountStore({ banners: [] });

export const dismissBanner = (id) =>
  useBanners.setState(({ banners }) => ({ banners: banners.filter((alert) => alert.id !== id) }));

function addBanner(alert) {
  dismissBanner(alert.id);
  useBanners.setState(({ banners }) => ({
    banners: [...banners, alert].slice(-MOST_SHOWN_SINGLY),
  }));
}

const summaryOf = (alerts, hasMore) => ({
  id: 'summary',
  kind: 'summary',
  title: `${alerts.length}${hasMore ? '+' : ''} new alerts`,
  body: `Latest: ${alerts.at(-1).title}`,
});

const inTurn = pLimit(1);

/** Shows those of these alerts, oldest first, whose version this device has not shown yet. */
const showOnce = (account, alerts, { checkedAt, hasMore } = {}) =>
  inTurn(async () => {
    const ledger = (await account.storage.read(LEDGER, ledgerShape)) ?? { versions: {} };
    if (account !== currentAccount()) return;
    const fresh = alerts.filter(({ id, version }) => version > (ledger.versions[id] ?? 0));
    for (const alert of fresh.length > MOST_SHOWN_SINGLY ? [summaryOf(fresh, hasMore)] : fresh) {
      const { id, kind, petId, title, body } = alert;
      addBanner(alert);
      await showNotification({ title, body, data: { id, kind, petId, userId: account.userId } });
    }
    const versions = [
      ...Object.entries(ledger.versions),
      ...fresh.map(({ id, version }) => [id, version]),
    ];
    await account.storage.write(LEDGER, {
      checkedAt: checkedAt ?? ledger.checkedAt,
      versions: Object.fromEntries(versions.slice(-MOST_REMEMBERED)),
    });
  });

export function receivePush(account, { title, body, data }) {
  const alert = { ...data, title, body };
  // Browser tabs share the ledger, but each has a banner of its own.
  addBanner(alert);
  return showOnce(account, [alert]);
}

export async function catchUp(account) {
  const ledger = await account.storage.read(LEDGER, ledgerShape);
  const { items, next, checkedAt } = await fetchMissedAlerts(ledger?.checkedAt, account.token);
  const stillOpen = items.filter((alert) => !alert.outcome).reverse();
  await showOnce(account, stillOpen, { checkedAt, hasMore: Boolean(next) });
}
