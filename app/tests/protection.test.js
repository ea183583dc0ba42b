import { isReachable, protectionChecks } from '../src/utils/protection';

const PROTECTED = {
  pet: { tags: [{ code: 'ABCD2345' }], showPhone: true, showWhatsapp: false },
  me: { phone: '+442079460123', whatsapp: null },
  permission: 'granted',
  mailState: 'working',
  now: Date.parse('2026-06-02T12:00:00Z'),
};
const CARETAKER = {
  name: 'Sam',
  link: 'https://pets.test/c/link',
  active: true,
  startsOn: '2026-06-01',
  endsOn: '2026-06-10',
  endsAt: '2026-06-11T00:00:00Z',
};

const gaps = (changes) =>
  protectionChecks({ ...PROTECTED, ...changes }).filter(({ isOk }) => !isOk);
const caretakerWho = (changes) => ({ caretaker: { ...CARETAKER, ...changes } });

test('a protected pet passes every check', () => {
  const checks = protectionChecks({ ...PROTECTED, caretaker: CARETAKER });
  expect(checks.map(({ isOk }) => isOk)).toEqual(Array(5).fill(true));
});

test.each([
  ['No active tag', 'ActivateTag', { pet: { ...PROTECTED.pet, tags: [] } }],
  ['Finders cannot call you', 'EditPet', { me: {} }],
  ['Notifications not allowed', 'notify', { permission: 'undetermined' }],
  ['E-mail is not confirmed', 'resend', { mailState: 'unconfirmed' }],
  ['E-mail alerts are off', 'mailOn', { mailState: 'off' }],
  ['E-mail is not getting through', undefined, { mailState: 'failing' }],
  ['This server sends no e-mail', undefined, { mailState: 'no_server' }],
  ['Sam has not opened the link', 'Caretaker', caretakerWho({ linkState: 'not_opened' })],
  ['Sam has no e-mail alerts', 'Caretaker', caretakerWho({ linkState: 'opened' })],
  ['Cover ends soon', 'Caretaker', caretakerWho({ endsAt: '2026-06-04T00:00:00Z' })],
])('"%s" is reported alone, with its fix', (title, fix, changes) => {
  expect(gaps(changes)).toMatchObject([{ title, fix }]);
});

test('a caretaker whose time is over is no gap', () => {
  expect(gaps(caretakerWho({ active: false, phase: 'after', linkState: 'not_opened' }))).toEqual(
    [],
  );
});

test('a number counts only while its own toggle is on', () => {
  const me = { whatsapp: '+442079460456' };
  expect(isReachable({ showPhone: true }, me)).toBe(false);
  expect(isReachable({ showWhatsapp: true }, me)).toBe(true);
});
