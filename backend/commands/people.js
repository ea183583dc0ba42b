import * as field from '../../common/fields.js';
import { ROLES } from '../../common/inputs.js';
import { grantRole, listRoleRequests, setSuspended, userByEmail } from '../accounts/users.js';
import { OperatorError } from '../core/errors.js';
import { withServices } from './environment.js';

const withUser = (typedEmail, work) =>
  withServices(async (services) => {
    const user = await userByEmail(services.db, field.email.safeParse(typedEmail).data ?? '');
    if (!user) throw new OperatorError(`No account has the address ${typedEmail}.`);
    console.log(await work(services, user));
  });

export const listRequests = () =>
  withServices(async ({ db }) => {
    const lines = (await listRoleRequests(db)).map(({ email, requestedRole, emailVerified }) =>
      [email, requestedRole, emailVerified ? 'confirmed' : 'not confirmed'].join('\t'),
    );
    console.log(lines.join('\n') || 'No role requests.');
  });

export function grant(email, typedRole) {
  const role = typedRole.trim().toLowerCase();
  if (!ROLES.includes(role))
    throw new OperatorError(`The role must be one of: ${ROLES.join(', ')}.`);
  return withUser(email, async (services, user) => {
    await grantRole(services, user.id, role);
    return `${user.email} now has the ${role} role.`;
  });
}

const suspending = (suspended) => (email) =>
  withUser(email, async (services, user) => {
    await setSuspended(services, user.id, suspended);
    return `${user.email} is ${suspended ? 'suspended' : 'restored'}.`;
  });

export const suspend = suspending(true);
export const restore = suspending(false);
