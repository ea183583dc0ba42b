import { hash, verify } from '@node-rs/argon2';
import { limitFailures } from '../core/limits.js';
import { newSecret } from '../core/secrets.js';

// Keyboards differ in how they encode the same accented letter.
const canonical = (password) => password.normalize('NFKC');

export const hashPassword = (password) => hash(canonical(password));

let decoyHash;

/** Throws `refusal` unless the password is this user's. An unknown address takes just as long. */
export function checkPassword(services, { user, email, password, address }, refusal) {
  // Counted per password, so a reset opens an account that someone else's guesses have shut.
  const account = `${email} ${user?.passwordHash}`;
  const quotas = {
    passwordsPerPair: `${account} ${address}`,
    passwordsPerAddress: address,
    passwordsPerAccount: account,
  };
  return limitFailures(services, quotas, async () => {
    decoyHash ??= await hashPassword(newSecret());
    if (!(await verify(user?.passwordHash ?? decoyHash, canonical(password)))) throw refusal;
  });
}
