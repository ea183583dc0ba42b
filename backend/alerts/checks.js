import { spend } from '../core/limits.js';
import { isMailFailing } from '../core/mail/queue.js';
import { newId } from '../core/secrets.js';
import { lockOwnedPet } from '../pets/access.js';
import { householdOf } from '../pets/household.js';
import { announce } from './announce.js';

export const MAIL_STATES = ['no_server', 'unconfirmed', 'off', 'failing', 'working'];

/** Whether an alert would reach this person by e-mail, or the first thing in its way. */
export async function mailState({ db, settings }, user) {
  if (!settings.smtpUrl) return 'no_server';
  if (!user.emailVerified) return 'unconfirmed';
  if (!user.emailAlerts) return 'off';
  return (await isMailFailing(db, user.id)) ? 'failing' : 'working';
}

/** Sends a test down the path that a scan takes, and says who it went to. */
export const sendTestAlert = (services, ownerId, petId) =>
  services.transact(async (inside) => {
    await lockOwnedPet(inside, ownerId, petId);
    await spend(inside, 'testAlerts', ownerId);
    const { pet, owner, caretaker, guardians } = await householdOf(inside, petId);
    const news = { event: 'test', pet, at: inside.now(), path: `/pets/${petId}` };
    await announce(inside, [
      { id: newId(), kind: 'test', recipients: guardians, news, urgent: true },
    ]);
    const isMailed = (guardian) => Boolean(services.settings.smtpUrl && guardian?.alertAddress);
    return {
      email: isMailed(owner),
      caretaker: Boolean(caretaker),
      caretakerEmail: isMailed(caretaker),
    };
  });
