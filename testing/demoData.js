import { updateRow } from '../backend/core/database/rows.js';
import { mintTags } from '../backend/tags/tags.js';
import { DAY, HOUR, MINUTE } from '../common/time.js';
import {
  addEntry,
  addPet,
  dayFromNow,
  OWNER_PHONE,
  PARK,
  reportLost,
  scanTag,
  setCaretaker,
  signUp,
  uploadPhoto,
  walkOf,
} from './actions.js';
import { petPicture } from './inputs.js';

const ENTRIES = [
  { kind: 'allergy', title: 'Chicken', detail: 'Please give no treats.' },
  { kind: 'medication', title: 'Thyroid tablets', detail: 'One every morning and evening.' },
  { kind: 'vet', title: 'The clinic by the park', detail: '020 7946 0555' },
  { kind: 'vaccine', title: 'Rabies', date: dayFromNow(-120), publicVisible: false },
];

const SIGHTINGS = [
  { lat: 51.5046, lng: -0.1712, note: 'Crossing the bridge, heading north' },
  { lat: 51.5079, lng: -0.1698, note: 'Under a bench' },
];

/** Fills a server through its own API. `skip(ms)` moves its clock, which ends where it began. */
export async function seedDemo({ url, db, skip }) {
  skip(-3 * HOUR);
  const owner = await signUp(url, {
    email: 'owner@example.com',
    city: 'London',
    timeZone: 'Europe/London',
    phone: OWNER_PHONE,
    whatsapp: OWNER_PHONE,
  });
  const neighbour = await signUp(url, { email: 'neighbour@example.com', city: 'London' });
  await updateRow(db, 'users', owner.user.id, { emailVerified: true });

  async function addTagged(details) {
    const [code] = await mintTags(db, 1);
    const pet = await addPet(owner, {
      ...details,
      photoUrl: await uploadPhoto(owner, await petPicture(details)),
    });
    await owner.post('/api/tags/v1/activate', { code, petId: pet.id });
    return [pet, code];
  }
  const [cat, catCode] = await addTagged({
    name: 'Milo',
    species: 'cat',
    message: 'Milo hides when he is scared. Please do not chase him.',
  });
  const [dog, dogCode] = await addTagged({
    name: 'Luna',
    breed: 'Beagle',
    message: 'Thank you for stopping. Luna is friendly, and calms down if you sit with her.',
  });

  for (const entry of ENTRIES) await addEntry(owner, dog, entry);
  const caretaker = await setCaretaker(owner, dog, { endsOn: dayFromNow(6) });
  for (const [daysAgo, metres] of [
    [3, 2640],
    [1, 1830],
    [0.2, 3120],
  ]) {
    await owner.post(
      '/api/walks/v1',
      walkOf(dog, { metres, minutes: metres / 75, endsAt: Date.now() - daysAgo * DAY }),
    );
  }

  skip(HOUR);
  const lostAlert = await reportLost(owner, cat);
  for (const sighting of SIGHTINGS) {
    skip(40 * MINUTE);
    await neighbour.post(`/api/lost/v1/${cat.id}/sightings`, sighting);
  }
  skip(30 * MINUTE);
  const scan = await scanTag(url, catCode);
  await scan.locate({ ...PARK, accuracyM: 45 });
  await scan.write({ note: 'He is with me at the café by the lake.', phone: '020 7946 0999' });
  skip(10 * MINUTE);
  return { owner, neighbour, dog, dogCode, cat, catCode, caretaker, lostAlert, scan };
}
