import { cityKey } from '../../common/city.js';
import { phoneIn } from '../../common/fields.js';
import { splitExtension } from '../../common/phone.js';
import { signalChange } from '../core/bus.js';
import { updateRow } from '../core/database/rows.js';
import { invalid } from '../core/errors.js';
import { cancelAlertMail } from '../core/mail/queue.js';
import { matchCityAlerts } from '../lost/fanOut.js';
import { withdrawAlertsOf } from '../lost/lostAlerts.js';
import { withdrawAllTrustIn } from '../pets/entrusting.js';

export const userByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const presentUser = (user) => ({ ...user, ...splitExtension(user.phone) });

function readNumber(fieldName, typed, country) {
  if (typeof typed !== 'string') return typed;
  const { data, error } = phoneIn(country, { optional: true }).safeParse(typed);
  if (error) throw invalid(fieldName, error.issues[0].message);
  return data;
}

export function changeProfile(services, user, { city, ...changes }) {
  const { country = user.country } = changes;
  const whatsapp = readNumber('whatsapp', changes.whatsapp, country);
  const columns = {
    ...changes,
    phone: readNumber('phone', changes.phone, country),
    whatsapp: whatsapp && splitExtension(whatsapp).phone,
    ...(city !== undefined && { city: city ?? '', cityKey: cityKey(city ?? '') }),
  };
  return services.transact(async ({ db }) => {
    const changed = await updateRow(db, 'users', user.id, columns);
    if (changed.cityKey !== user.cityKey) await matchCityAlerts(db, changed);
    if (changes.emailAlerts === false) await cancelAlertMail(db, user.id);
    return changed;
  });
}

export const requestRole = (db, user, role) =>
  updateRow(db, 'users', user.id, { requestedRole: role === user.role ? null : role });

export const listRoleRequests = (db) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('requestedRole', 'is not', null)
    .orderBy('email')
    .execute();

export const grantRole = (services, userId, role) =>
  services.transact(async (inside) => {
    const user = await updateRow(inside.db, 'users', userId, { role, requestedRole: null });
    if (role === 'owner') await withdrawAllTrustIn(inside.db, userId);
    await matchCityAlerts(inside.db, user);
    signalChange(inside, [user]);
  });

export const setSuspended = (services, userId, suspended) =>
  services.transact(async (inside) => {
    await updateRow(inside.db, 'users', userId, { suspended });
    if (suspended) await withdrawAlertsOf(inside, userId);
  });
