import { precompiledInsert } from '../core/database/precompiled.js';
import { queueMail } from '../core/mail/queue.js';
import { wordAlert, wordMail } from './wording.js';

const storeAlerts = precompiledInsert((db, rows) =>
  db
    .insertInto('alerts')
    .values(rows)
    .onConflict((clash) =>
      clash.columns(['id', 'recipientId']).doUpdateSet(({ ref }) => ({
        title: ref('excluded.title'),
        body: ref('excluded.body'),
        version: ref('excluded.version'),
        at: ref('excluded.at'),
      })),
    ),
);

/** What a tap on the notification needs. */
export const pushData = ({ id, kind, petId, version }) => ({ id, kind, petId, version });

/** Whether the sender accepted it. A sender that throws has not. */
export async function sendPush({ push, log, mailer }, token, { title, body }, data) {
  mailer.noteAlert();
  try {
    return Boolean(token) && (await push.send(token, title, body, data)) === 'accepted';
  } catch (err) {
    log.error({ err }, 'A push was not sent');
    return false;
  }
}

/**
 * Stores each notice's alert and e-mail for its recipients in the caller's transaction, and pushes
 * once that commits. A notice is `{id, kind, version?, recipients, news, urgent?, mailOnly?}`.
 */
export async function announce(inside, notices) {
  const at = inside.now();
  const [alerts, tokens, letters] = [[], [], []];
  for (const { id, kind, version = 1, recipients, news, urgent, mailOnly } of notices) {
    const petId = news.pet.id;
    for (const recipient of recipients) {
      const { title, body } = wordAlert(recipient.language, news);
      if (!mailOnly) {
        alerts.push({ id, recipientId: recipient.id, petId, kind, title, body, version, at });
        tokens.push(recipient.pushToken);
      }
      if (recipient.alertAddress) {
        const { subject, text, footer } = wordMail(
          inside.settings.publicUrl,
          recipient,
          { title, body },
          news,
        );
        const { alertAddress: address, coverEndsAt: expiresAt } = recipient;
        letters.push({
          recipientId: recipient.id,
          petId,
          address,
          subject,
          text,
          footer,
          urgent,
          expiresAt,
        });
      }
    }
  }
  await storeAlerts(inside, alerts);
  inside.afterCommit(() =>
    alerts.forEach((alert, index) => sendPush(inside, tokens[index], alert, pushData(alert))),
  );
  await queueMail(inside, letters);
}
