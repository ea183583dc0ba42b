import { Refusal } from '../core/errors.js';
import { spend } from '../core/limits.js';
import { newId } from '../core/secrets.js';
import { mailLink } from './mailedLinks.js';
import { checkPassword, hashPassword } from './passwords.js';
import { openSession } from './sessions.js';
import { userByEmail } from './users.js';

const ADDRESS_TAKEN = 'That e-mail address already has an account. Sign in instead.';

export async function register(services, { email, password, country, timeZone }, address) {
  await spend(services, 'registrations', address);
  const passwordHash = await hashPassword(password);
  return services.transact(async (inside) => {
    const user = await inside.db
      .insertInto('users')
      .values({
        id: newId(),
        email,
        passwordHash,
        country,
        timeZone: timeZone ?? 'UTC',
        createdAt: inside.now(),
      })
      .onConflict((clash) => clash.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!user) throw new Refusal(409, ADDRESS_TAKEN, { fields: { email: ADDRESS_TAKEN } });
    await mailLink(inside, 'confirm', user);
    return openSession(inside, user.id);
  });
}

export async function signIn(services, { email, password }, address) {
  const user = await userByEmail(services.db, email);
  const refusal = new Refusal(401, 'The e-mail address or password is wrong.');
  await checkPassword(services, { user, email, password, address }, refusal);
  return services.transact(async (inside) => {
    const signedIn = await openSession(inside, user.id);
    // A reset that landed while the old password was being checked must not be outlived.
    if (signedIn.user.passwordHash !== user.passwordHash) throw refusal;
    return signedIn;
  });
}
