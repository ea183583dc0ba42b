import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../../common/time.js';
import { CLAIM_MS, claimBundle, finishBundle, fold, holdBundle, retryBundle } from './bundles.js';
import { MAIL_CONNECTIONS, openTransport } from './transport.js';

// Past this many alerts a second, mail slows down so that it never delays a page or a push.
const SWAMPED_RATE = 300;
const SWAMPED_PAUSE_MS = 400;

/**
 * Sends queued mail. A letter leaves the queue only once the mail server has taken it, so a crash
 * can repeat a letter but never lose one. `show` prints account links when there is no mail server.
 */
export function startMailer(services, show) {
  const { log, settings } = services;
  const transport = openTransport(services);
  const lanes = new Set();
  const report = (err) => log.error({ err }, 'The mail queue could not be read or written');
  let stopped = false;
  let isSwamped = false;
  let alertsThisSecond = 0;

  async function deliver(letters) {
    const keepClaim = setInterval(() => holdBundle(services, letters).catch(report), CLAIM_MS / 3);
    const mail = fold(letters);
    try {
      await transport.send(mail);
    } catch ({ code, responseCode, command }) {
      log.warn({ code, responseCode }, 'An e-mail was not sent and will be tried again');
      const refusedForGood = responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command);
      return retryBundle(services, letters, { refusedForGood });
    } finally {
      clearInterval(keepClaim);
    }
    if (!settings.smtpUrl && !letters[0].petId) {
      show(`\nNo SMTP_URL is set, so this was not sent to ${mail.address}:\n${mail.text}`);
    }
    return finishBundle(services, letters);
  }

  async function work() {
    while (!stopped) {
      if (isSwamped) await sleep(SWAMPED_PAUSE_MS);
      const letters = await claimBundle(services);
      if (!letters) return;
      if (!letters.length) continue;
      wake();
      await deliver(letters);
    }
  }

  function wake() {
    if (stopped || lanes.size >= MAIL_CONNECTIONS) return;
    const lane = work()
      .catch(report)
      .finally(() => lanes.delete(lane));
    lanes.add(lane);
  }

  const poll = setInterval(() => {
    isSwamped = alertsThisSecond > SWAMPED_RATE;
    alertsThisSecond = 0;
    wake();
  }, SECOND);
  wake();

  return {
    wake,
    noteAlert() {
      alertsThisSecond += 1;
      isSwamped ||= alertsThisSecond > SWAMPED_RATE;
    },
    async stop() {
      stopped = true;
      clearInterval(poll);
      await Promise.all(lanes);
      transport.close();
    },
  };
}
