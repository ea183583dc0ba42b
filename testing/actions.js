import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, MINUTE } from '../common/time.js';
import { clientOf } from './client.js';

export const PASSWORD = 'correct horse';
export const OWNER_PHONE = '+442079460123';
export const OWNER_WHATSAPP = '+442079460456';
export const CARETAKER_PHONE = '+442079460789';
export const PARK = { lat: 51.5073, lng: -0.1657 };

export const newEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

export const signedIn = (url, { token, user }) =>
  Object.assign(clientOf(url, { authorization: `Bearer ${token}` }), { token, user });

export async function signUp(url, { email = newEmail(), ...profile } = {}) {
  const account = { email, password: PASSWORD, country: 'GB', timeZone: 'UTC' };
  const person = signedIn(url, await clientOf(url).post('/api/accounts/v1/register', account));
  if (Object.keys(profile).length) person.user = await person.patch('/api/accounts/v1/me', profile);
  return person;
}

export const signInAgain = async ({ url, user }) =>
  signedIn(
    url,
    await clientOf(url).post('/api/accounts/v1/login', { email: user.email, password: PASSWORD }),
  );

export const addPet = (owner, details) =>
  owner.post('/api/pets/v1', {
    name: 'Luna',
    species: 'dog',
    showPhone: true,
    showWhatsapp: true,
    ...details,
  });

export const addEntry = (owner, pet, details) =>
  owner.post('/api/medical/v1', {
    petId: pet.id,
    kind: 'allergy',
    title: 'Penicillin',
    publicVisible: true,
    ...details,
  });

export function photoForm(bytes, field = 'photo') {
  const form = new FormData();
  form.append(field, new Blob([bytes]), 'photo');
  return form;
}

export const uploadPhoto = async (owner, bytes) =>
  (await owner.post('/api/photos/v1', photoForm(bytes))).url;

/** The UTC date this many days from now. */
export const dayFromNow = (days) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10);

export const caretakerDetails = (details) => ({
  name: 'Pet Sitter',
  phone: CARETAKER_PHONE,
  startsOn: dayFromNow(-1),
  endsOn: dayFromNow(1),
  ...details,
});

export const setCaretaker = (owner, pet, details) =>
  owner.put(`/api/caretakers/v1/${pet.id}`, caretakerDetails(details));

export const reportLost = (owner, pet, city) =>
  owner.post(`/api/lost/v1/${pet.id}/report`, { city });

/** Scans a tag as a new stranger, who can go on to `locate` and `write`. */
export async function scanTag(url, code) {
  const finder = clientOf(url);
  const view = await finder.get(`/api/finder/v1/tags/${code}`);
  const path = `/api/finder/v1/scans/${view.scanKey}`;
  return {
    ...view,
    finder,
    path,
    id: view.scanKey?.split('_')[0],
    locate: (place = PARK) => finder.post(`${path}/location`, place),
    write: (message) => finder.post(`${path}/message`, message),
  };
}

const METRES_PER_DEGREE = 111_195.08;

export const north = ({ lat, lng }, metres) => ({ lat: lat + metres / METRES_PER_DEGREE, lng });

/** A straight walk at an even pace. */
export function walkOf(pet, { metres = 1200, count = 30, minutes = 15, endsAt = Date.now() } = {}) {
  const startsAt = endsAt - minutes * MINUTE;
  const points = Array.from({ length: count }, (unused, index) => {
    const share = index / (count - 1);
    return {
      ...north(PARK, metres * share),
      t: Math.round(startsAt + share * minutes * MINUTE),
      acc: 5,
    };
  });
  return {
    petId: pet.id,
    startedAt: new Date(startsAt).toISOString(),
    endedAt: new Date(endsAt).toISOString(),
    points,
  };
}

/** Polls until `check` gives something truthy, and returns that. */
export async function eventually(check, patienceMs = 20_000) {
  for (const giveUpAt = Date.now() + patienceMs; Date.now() < giveUpAt; await sleep(20)) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`This never held: ${check}`);
}
