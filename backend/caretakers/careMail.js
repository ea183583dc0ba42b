import { signalChange } from '../core/bus.js';
import { updateRow } from '../core/database/rows.js';
import { found } from '../core/errors.js';
import { languages } from '../core/languages/index.js';
import { spend } from '../core/limits.js';
import { issueLink, spendLink } from '../core/links.js';
import { cancelMail, queueMail } from '../core/mail/queue.js';
import { digest } from '../core/secrets.js';

/** Sends the link that proves the address is the caretaker's. No alert goes there before that. */
export const askToConfirm = (services, link, address, language) =>
  services.transact(async (inside) => {
    await spend(inside, 'linksPerSender', link.ownerId);
    await spend(inside, 'linksPerMailbox', `care ${address}`);
    await updateRow(inside.db, 'careLinks', link.id, { pendingEmail: address });
    const token = await issueLink(
      inside,
      'careConfirm',
      link.ownerId,
      `${link.id} ${digest(address)}`,
    );
    const words = languages[language].care;
    const text = `${words.confirmLead}\n\n${inside.settings.publicUrl}/care-mail/confirm/${token}`;
    await queueMail(inside, [{ recipientId: link.id, address, subject: words.confirmTitle, text }]);
  });

export const confirmCareMail = (services, token) =>
  services.transact(async (inside) => {
    const { userId, subject } = await spendLink(inside, 'careConfirm', token);
    const [linkId, addressDigest] = subject.split(' ');
    const link = await updateRow(inside.db, 'careLinks', linkId, {
      email: ({ ref }) => ref('pendingEmail'),
      pendingEmail: null,
    });
    found(link?.email && digest(link.email) === addressDigest, 'link');
    await cancelMail(inside.db, { recipientId: linkId });
    signalChange(inside, [link, { id: userId }]);
  });

export async function linkByStopToken({ db }, stopToken) {
  const link = await db
    .selectFrom('careLinks')
    .innerJoin('caretakers', 'linkId', 'careLinks.id')
    .innerJoin('pets', 'pets.id', 'petId')
    .select(['careLinks.id', 'ownerId'])
    .where('stopToken', '=', stopToken)
    .executeTakeFirst();
  return found(link, 'link');
}

export const stopCareMail = (services, link) =>
  services.transact(async (inside) => {
    await updateRow(inside.db, 'careLinks', link.id, { email: null, pendingEmail: null });
    await cancelMail(inside.db, { recipientId: link.id });
    signalChange(inside, [link, { id: link.ownerId }]);
  });
