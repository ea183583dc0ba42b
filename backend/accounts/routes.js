import { z } from 'zod';
import * as field from '../../common/fields.js';
import {
  emailInput,
  HELPER_ROLES,
  profileInput,
  registerInput,
  ROLES,
  signInInput,
} from '../../common/inputs.js';
import { clientAddress, routesOf } from '../core/http/route.js';
import { bySecret, flag, maybeText, moment } from '../core/http/shapes.js';
import {
  confirmEmail,
  mailPasswordReset,
  resendConfirmation,
  resetPassword,
} from './mailedLinks.js';
import { endSessions } from './sessions.js';
import { register, signIn } from './signIn.js';
import { changeProfile, presentUser, requestRole } from './users.js';

const userShape = z.object({
  id: z.string(),
  email: z.string(),
  emailVerified: flag,
  emailAlerts: flag,
  phone: maybeText,
  phoneExtension: maybeText,
  whatsapp: maybeText,
  city: z.string(),
  country: maybeText,
  timeZone: z.string(),
  role: z.enum(ROLES),
  requestedRole: z.enum(HELPER_ROLES).nullable(),
  suspended: flag,
  pushToken: maybeText,
  createdAt: moment,
});

const signedInShape = z.object({ token: z.string(), user: userShape });
const presentSignedIn = ({ token, user }) => ({ token, user: presentUser(user) });

export function accountRoutes(app, services) {
  const route = routesOf(app);

  route(
    'POST /api/accounts/v1/register',
    {
      summary: 'Create an account',
      open: true,
      body: registerInput,
      status: 201,
      returns: signedInShape,
    },
    (request) => register(services, request.body, clientAddress(request)).then(presentSignedIn),
  );

  route(
    'POST /api/accounts/v1/login',
    { summary: 'Sign in', open: true, body: signInInput, returns: signedInShape },
    (request) => signIn(services, request.body, clientAddress(request)).then(presentSignedIn),
  );

  route('POST /api/accounts/v1/logout', { summary: 'Sign this device out' }, ({ user, session }) =>
    services.transact((inside) => endSessions(inside, user.id, session.id)),
  );

  route('GET /api/accounts/v1/me', { summary: 'Your account', returns: userShape }, ({ user }) =>
    presentUser(user),
  );

  route(
    'PATCH /api/accounts/v1/me',
    { summary: 'Change your contact details or settings', body: profileInput, returns: userShape },
    ({ user, body }) => changeProfile(services, user, body).then(presentUser),
  );

  route(
    'POST /api/accounts/v1/role-request',
    {
      summary: 'Ask for the walker or partner role, or withdraw the request with null',
      body: z.object({ role: z.enum(HELPER_ROLES, 'Ask for walker or partner.').nullable() }),
      returns: userShape,
    },
    ({ user, body }) => requestRole(services.db, user, body.role).then(presentUser),
  );

  route(
    'POST /api/accounts/v1/resend-confirmation',
    { summary: 'Send the confirmation link again' },
    ({ user }) => resendConfirmation(services, user),
  );

  route(
    'POST /api/accounts/v1/confirm',
    { summary: "Confirm an address with its link's token", open: true, body: bySecret },
    ({ body }) => confirmEmail(services, body.token),
  );

  route(
    'POST /api/accounts/v1/forgot-password',
    { summary: 'Send a password reset link', open: true, body: emailInput },
    (request) => mailPasswordReset(services, request.body.email, clientAddress(request)),
  );

  route(
    'POST /api/accounts/v1/reset-password',
    {
      summary: "Set a password with a reset link's token",
      open: true,
      body: bySecret.extend({ password: field.newPassword }),
    },
    ({ body }) => resetPassword(services, body.token, body.password),
  );
}
