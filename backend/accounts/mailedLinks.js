import { updateRow } from '../core/database/rows.js';
import { signalChange } from '../core/bus.js';
import { spend } from '../core/limits.js';
import { issueLink, readLink, revokeLinks, spendLink } from '../core/links.js';
import { queueMail } from '../core/mail/queue.js';
import { hashPassword } from './passwords.js';
import { endSessions } from './sessions.js';
import { userByEmail } from './users.js';

const LETTERS = {
  confirm: {
    subject: 'Confirm your e-mail address',
    lead: "Confirm this address, and Lost Pet Tracking can e-mail you when your pet's tag is scanned. The link works for 2 days.",
  },
  reset: {
    subject: 'Choose a new password',
    lead: 'Choose a new password for Lost Pet Tracking here. The link works for 1 hour.',
  },
};

export async function mailLink(inside, purpose, user) {
  const { subject, lead } = LETTERS[purpose];
  const link = `${inside.settings.publicUrl}/${purpose}/${await issueLink(inside, purpose, user.id)}`;
  const text = `${lead}\n\n${link}\n\nIf you did not ask for this, you can ignore it.`;
  await queueMail(inside, [{ recipientId: user.id, address: user.email, subject, text }]);
}

export const resendConfirmation = (services, user) =>
  services.transact(async (inside) => {
    if (user.emailVerified) return;
    await spend(inside, 'linksPerMailbox', `confirm ${user.email}`);
    await mailLink(inside, 'confirm', user);
  });

export const confirmEmail = (services, token) =>
  services.transact(async (inside) => {
    const { userId } = await spendLink(inside, 'confirm', token);
    signalChange(inside, [await updateRow(inside.db, 'users', userId, { emailVerified: true })]);
  });

/** Answers the same whether or not the address has an account. */
export const mailPasswordReset = (services, email, address) =>
  services.transact(async (inside) => {
    await spend(inside, 'linksPerSender', address);
    await spend(inside, 'linksPerMailbox', `reset ${email}`);
    const user = await userByEmail(inside.db, email);
    if (user) await mailLink(inside, 'reset', user);
  });

/** Also signs every device out, and confirms the address, since the link reached it. */
export async function resetPassword(services, token, password) {
  await readLink(services, 'reset', token);
  const passwordHash = await hashPassword(password);
  await services.transact(async (inside) => {
    const { userId } = await spendLink(inside, 'reset', token);
    await updateRow(inside.db, 'users', userId, { passwordHash, emailVerified: true });
    await revokeLinks(inside.db, 'reset', userId);
    await endSessions(inside, userId);
  });
}
