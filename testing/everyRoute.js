import { issueLink } from '../backend/core/links.js';
import { digest } from '../backend/core/secrets.js';
import { setRedemption } from '../backend/points/ledger.js';
import {
  addEntry,
  caretakerDetails,
  newEmail,
  PARK,
  PASSWORD,
  photoForm,
  reportLost,
  setCaretaker,
  uploadPhoto,
  walkOf,
} from './actions.js';
import { petPicture } from './inputs.js';

const picture = await petPicture();

/** An owner with one of everything. All text that only the owner may read contains "Private". */
export async function furnish(world, city = 'Leeds') {
  const { owner, pet, code } = await world.taggedPet({}, { city });
  const walker = await world.walker();
  const labelPhotoUrl = await uploadPhoto(owner, picture);
  const lostAlert = await reportLost(owner, pet);
  const caretaker = await setCaretaker(owner, pet);
  const scan = await world.scan(code);
  await scan.locate();
  await scan.write({ note: 'Private note' });
  await owner.post(`/api/pets/v1/${pet.id}/walkers`, { email: walker.user.email });
  await setRedemption(world.db, true);

  const pendingEmail = newEmail();
  const token = caretaker.link.split('/').pop();
  const careLink = await world.db
    .updateTable('careLinks')
    .set({ pendingEmail })
    .where('token', '=', token)
    .returningAll()
    .executeTakeFirst();
  const link = (purpose, subject) => issueLink(world.services, purpose, owner.user.id, subject);
  return {
    ...{ owner, pet, code, walker, labelPhotoUrl, lostAlert, scan, careLink },
    entry: await addEntry(owner, pet, {
      title: 'Private entry',
      publicVisible: false,
      labelPhotoUrl,
    }),
    walk: await owner.post('/api/walks/v1', walkOf(pet)),
    spareCode: await world.mint(),
    confirm: await link('confirm'),
    reset: await link('reset'),
    preview: await link('preview', pet.id),
    careConfirm: await link('careConfirm', `${careLink.id} ${digest(pendingEmail)}`),
  };
}

// Routes by who may call them, each as `'METHOD pattern': [path values, body or query]`.

const forAnyone = ({ owner, code }) => ({
  'GET /health': [],
  'GET /api/server/v1': [],
  'POST /api/accounts/v1/register': [
    [],
    { email: newEmail(), password: PASSWORD, country: 'GB', timeZone: 'UTC' },
  ],
  'POST /api/accounts/v1/login': [[], { email: owner.user.email, password: PASSWORD }],
  'POST /api/accounts/v1/forgot-password': [[], { email: owner.user.email }],
  'GET /api/finder/v1/tags/:code': [[code]],
  'GET /t/*': [[code], { lang: 'en', s: '' }],
  'GET /T/*': [[code]],
  'POST /t/*': [[code], { note: 'Found', phone: '020 7946 0999' }],
  'POST /T/*': [[code]],
});

const forSecretHolders = ({ scan, careLink, code, confirm, reset, preview, careConfirm }) => ({
  'POST /api/accounts/v1/confirm': [[], { token: confirm }],
  'POST /api/accounts/v1/reset-password': [[], { token: reset, password: PASSWORD }],
  'GET /api/finder/v1/scans/:scanKey': [[scan.scanKey]],
  'POST /api/finder/v1/scans/:scanKey/location': [
    [scan.scanKey],
    { lat: 51, lng: 0, accuracyM: 9 },
  ],
  'POST /api/finder/v1/scans/:scanKey/message': [
    [scan.scanKey],
    { note: 'Hi', phone: '020 7946 0999' },
  ],
  'GET /preview/:token': [[preview]],
  'GET /preview/:token/:code.pdf': [[preview, code]],
  'GET /c/:token': [[careLink.token], { lang: 'en' }],
  'POST /c/:token': [[careLink.token], { scanId: scan.id, text: 'Coming' }],
  'GET /care-mail/confirm/:token': [[careConfirm]],
  'POST /care-mail/confirm/:token': [[careConfirm]],
  'GET /care-mail/stop/:token': [[careLink.stopToken]],
  'POST /care-mail/stop/:token': [[careLink.stopToken]],
  'GET /confirm/:token': [[confirm]],
  'POST /confirm/:token': [[confirm]],
  'GET /reset/:token': [[reset]],
  'POST /reset/:token': [[reset], { password: PASSWORD }],
});

const forOwnAccount = () => ({
  'GET /api/accounts/v1/me': [],
  'PATCH /api/accounts/v1/me': [
    [],
    {
      phone: '020 7946 0001',
      whatsapp: null,
      city: undefined,
      country: 'GB',
      timeZone: 'UTC',
      emailAlerts: true,
    },
  ],
  'POST /api/accounts/v1/role-request': [[], { role: 'partner' }],
  'POST /api/accounts/v1/resend-confirmation': [],
  'POST /api/photos/v1': [[], photoForm(picture)],
  'GET /api/pets/v1': [[], { limit: 20 }],
  'POST /api/pets/v1': [
    [],
    {
      id: undefined,
      name: 'Milo',
      species: 'cat',
      breed: 'Tabby',
      message: 'Shy',
      photoUrl: null,
      showPhone: true,
    },
  ],
  'GET /api/pets/v1/entrusted': [[], { limit: 20 }],
  'GET /api/alerts/v1': [[], { limit: 20, cursor: undefined }],
  'GET /api/alerts/v1/missed': [[], { since: '2020-01-01T00:00:00Z' }],
  'GET /api/alerts/v1/unread': [],
  'GET /api/alerts/v1/email': [],
  'POST /api/alerts/v1/seen': [[], { upTo: new Date().toISOString() }],
  'GET /api/points/v1': [[], { limit: 20 }],
  'POST /api/points/v1/convert': [[], { id: undefined, points: 1 }],
  'POST /api/accounts/v1/logout': [],
  'DELETE /api/accounts/v1/me': [[], { password: PASSWORD }],
});

const forNeighbours = ({ pet, lostAlert }) => ({
  'GET /api/lost/v1/alerts/:id': [[lostAlert.id]],
  'POST /api/lost/v1/:petId/sightings': [
    [pet.id],
    { id: undefined, at: undefined, ...PARK, note: 'Here' },
  ],
});

const forOwner = ({
  pet: { id: petId },
  code,
  spareCode,
  entry,
  scan,
  walk,
  walker,
  labelPhotoUrl,
}) => ({
  'GET /api/photos/v1/:token': [[labelPhotoUrl.split('/').pop()], { size: 'small' }],
  'GET /api/pets/v1/:id': [[petId]],
  'PATCH /api/pets/v1/:id': [[petId], { name: 'Lola', photoUrl: null, showWhatsapp: false }],
  'DELETE /api/pets/v1/:id': [[petId]],
  'GET /api/pets/v1/:id/walkers': [[petId]],
  'POST /api/pets/v1/:id/walkers': [[petId], { email: walker.user.email }],
  'DELETE /api/pets/v1/:id/walkers/:walkerId': [[petId, walker.user.id]],
  'POST /api/tags/v1/activate': [[], { code: spareCode, petId }],
  'POST /api/tags/v1/:code/retire': [[code]],
  'GET /api/medical/v1': [[], { petId, limit: 20 }],
  'POST /api/medical/v1': [
    [],
    { petId, kind: 'vet', title: 'Clinic', detail: 'Near', date: '2026-01-01', labelPhotoUrl },
  ],
  'PATCH /api/medical/v1/:id': [[entry.id], { publicVisible: true, labelPhotoUrl }],
  'DELETE /api/medical/v1/:id': [[entry.id]],
  'GET /api/caretakers/v1/:petId': [[petId]],
  'PUT /api/caretakers/v1/:petId': [[petId], caretakerDetails({ timeZone: 'UTC' })],
  'DELETE /api/caretakers/v1/:petId': [[petId]],
  'POST /api/caretakers/v1/:petId/apply-to-all': [[petId]],
  'POST /api/caretakers/v1/:petId/new-link': [[petId]],
  'POST /api/finder/v1/previews': [[], { petId }],
  'GET /api/scans/v1': [[], { petId, limit: 20 }],
  'GET /api/scans/v1/:id': [[scan.id]],
  'POST /api/scans/v1/:id/reply': [[scan.id], { quick: null, text: 'Coming' }],
  'POST /api/alerts/v1/test': [[], { petId }],
  'POST /api/lost/v1/:petId/report': [[petId], { city: 'York' }],
  'POST /api/lost/v1/:petId/slipped': [[petId]],
  'POST /api/lost/v1/:petId/found': [[petId]],
  'GET /api/lost/v1/:petId/route': [[petId]],
  'GET /api/walks/v1': [[], { petId, limit: 20 }],
  'POST /api/walks/v1': [[], walkOf({ id: petId })],
  'GET /api/walks/v1/:id': [[walk.id]],
});

const AUDIENCES = {
  anyone: forAnyone,
  secret: forSecretHolders,
  account: forOwnAccount,
  neighbour: forNeighbours,
  owner: forOwner,
};

/** A call that succeeds for the furnished owner, for every route: `{line, audience, values, input}`. */
export const everyCall = (furnished) =>
  Object.entries(AUDIENCES).flatMap(([audience, routesFor]) =>
    Object.entries(routesFor(furnished)).map(([line, [values = [], input]]) => ({
      line,
      audience,
      values,
      input,
    })),
  );

export function makeCall(client, { line, values, input }) {
  const [method, pattern] = line.split(' ');
  const remaining = [...values];
  const path = pattern.replace(/:\w+|\*/g, () => encodeURIComponent(remaining.shift()));
  if (method !== 'GET') return client.send(method, path, input);
  return client.send(
    method,
    `${path}?${new URLSearchParams(Object.entries(input ?? {}).filter(([, value]) => value !== undefined))}`,
  );
}
