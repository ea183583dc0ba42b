import { PATHS, TABS } from '../src/navigation/routes';
import {
  fireEvent,
  inTouch,
  launch,
  launchAs,
  phone,
  press,
  pressLabelled,
  screen,
  see,
  waitFor,
} from './support/app';
import {
  addEntry,
  PARK,
  reportLost,
  scanTag,
  setCaretaker,
  signUp,
  taggedPet,
  walkOf,
} from './support/backend';

/** What each screen shows once its data has loaded. */
const LANDMARKS = {
  Home: 'Your pets',
  Alerts: "Luna's finder sent a message",
  Walks: 'Verified',
  Points: 'Tag activated',
  Settings: 'E-mail alerts',
  Unsent: 'Nothing is waiting',
  AddPet: 'How a finder reaches you',
  Pet: 'Finders can reach you',
  EditPet: 'Delete pet',
  ActivateTag: 'Scan with camera',
  Tag: 'Print a spare',
  Preview: 'What a finder sees',
  Medical: 'Penicillin',
  AddEntry: 'Save',
  EditEntry: 'Delete entry',
  // A day of its calendar, which loads last.
  Caretaker: '28',
  Walkers: 'Entrust',
  PetWalks: 'Verified',
  ScanHistory: /^Scan at/,
  ReportLost: 'What neighbours see',
  LiveMap: /^Sighting at/,
  Scan: 'Open in Google Maps',
  LostPet: 'Report Sighting',
};

let owner, neighbour, ids;

beforeAll(async () => {
  const { pet, code, ...household } = await taggedPet({ city: 'London' });
  [owner, neighbour] = [household.owner, await signUp({ city: 'London' })];
  const entry = await addEntry(owner, pet, { date: '2025-03-01' });
  await setCaretaker(owner, pet);
  await owner.post('/api/walks/v1', walkOf(pet));
  const alert = await reportLost(owner, pet, 'London');
  await neighbour.post(`/api/lost/v1/${pet.id}/sightings`, { ...PARK, note: 'By the lake' });
  const scan = await scanTag(code);
  // A zero is what `value && <View />` would leave outside a Text.
  await scan.locate({ ...PARK, accuracyM: 0 });
  await scan.write({ note: 'She is with me', phone: '020 7946 0999' });
  ids = { petId: pet.id, code, entryId: entry.id, scanId: scan.id, alertId: alert.id };
  // A later sign-in has missed no alerts, so no banner repeats a landmark.
  owner = await globalThis.host.actions.signInAgain(owner);
});

function open(name, person = owner) {
  if (name in TABS) return launchAs(person, { tab: name });
  const params = Object.entries(ids).filter(([param]) => PATHS[name].includes(`:${param}`));
  return launchAs(person, { stack: [{ name, params: Object.fromEntries(params) }] });
}

/** A phone throws on these. The web and the test renderer do not. */
const bareStrings = (nodes) =>
  [nodes ?? []].flat().flatMap((node) => {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : bareStrings(node.children);
  });

test.each(Object.keys({ ...TABS, ...PATHS }))('%s draws', async (name) => {
  await open(name);
  await screen.findAllByText(LANDMARKS[name]);
  await inTouch();
  expect(bareStrings(screen.toJSON())).toEqual([]);
});

test.each([
  ['Date', 'EditEntry', 'Mar 2025'],
  ['Country', 'Settings', 'Albania'],
])('the %s dialog draws', async (field, name, landmark) => {
  await open(name);
  await pressLabelled(new RegExp(`^${field}: `));
  await see(landmark);
  expect(bareStrings(screen.toJSON())).toEqual([]);
});

test('Sign in draws', async () => {
  launch();
  await see('Welcome back');
  expect(bareStrings(screen.toJSON())).toEqual([]);
});

test("the preview keeps the server's pages, and hands Call and WhatsApp to the phone", async () => {
  await open('Preview');
  const view = await screen.findByTestId('web-view');
  expect(await owner.get(view.props.url)).toContain('Luna');

  const inSpanish = `${view.props.url}?lang=es`;
  const outside = ['tel:+442079460123', 'https://wa.me/442079460456'];
  for (const url of [inSpanish, ...outside]) fireEvent(view, 'follow', url);
  await waitFor(() => expect(phone.opened).toEqual(outside));
  expect(screen.getByTestId('web-view').props.url).toBe(inSpanish);
});

test("a sighting carries the phone's position", async () => {
  const place = { lat: 51.51, lng: -0.17 };
  await open('LostPet', neighbour);
  await phone.moveAlong([{ ...place, t: Date.now(), acc: 8 }]);
  await press('Report Sighting');
  await waitFor(async () => {
    const { items } = await owner.get(`/api/lost/v1/${ids.petId}/route`);
    expect(items.at(-1)).toMatchObject({ kind: 'sighting', ...place });
  });
});
