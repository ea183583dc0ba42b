export const TABS = {
  Home: { path: '', icon: 'home-outline' },
  Alerts: { path: 'alerts', icon: 'bell-outline' },
  Walks: { path: 'walks', icon: 'walk' },
  Points: { path: 'points', icon: 'star-outline' },
};

/** Each inner screen's web address. E-mails link to some of these. */
export const PATHS = {
  Settings: 'settings',
  Unsent: 'unsent',
  AddPet: 'pets/new',
  Pet: 'pets/:petId',
  EditPet: 'pets/:petId/edit',
  ActivateTag: 'pets/:petId/activate',
  Tag: 'pets/:petId/tags/:code',
  Preview: 'pets/:petId/preview',
  Medical: 'pets/:petId/medical',
  AddEntry: 'pets/:petId/medical/new',
  EditEntry: 'pets/:petId/medical/:entryId',
  Caretaker: 'pets/:petId/caretaker',
  Walkers: 'pets/:petId/walkers',
  PetWalks: 'pets/:petId/walks',
  ScanHistory: 'pets/:petId/scans',
  ReportLost: 'pets/:petId/lost',
  LiveMap: 'pets/:petId/map',
  Scan: 'scans/:scanId',
  LostPet: 'lost/:alertId',
};

export const tabRoute = (screen) => ['Tabs', { screen }, { pop: true }];

export const goBack = (navigation) => navigation.goBack();

export const goHome = (navigation) => navigation.navigate(...tabRoute('Home'));

/** The arguments to `navigate` that open an alert. */
export function alertRoute({ id, kind, petId }) {
  if (kind === 'scan') return ['Scan', { scanId: id }];
  if (kind === 'sighting') return ['LiveMap', { petId }];
  if (kind === 'lost' || kind === 'slipped') return ['LostPet', { alertId: id }];
  return kind === 'test' ? ['Pet', { petId }] : tabRoute('Alerts');
}
