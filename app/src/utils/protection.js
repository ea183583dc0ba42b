import { DAY } from '@lost-pet/common/time';
import { counted, spellDate } from './format';

const SOON_MS = 2 * DAY;

export const isReachable = (pet, me) =>
  Boolean((pet.showPhone && me.phone) || (pet.showWhatsapp && me.whatsapp));

const passed = (title, detail) => ({ isOk: true, title, detail });
const failed = (title, detail, fix) => ({ isOk: false, title, detail, fix });

const MAIL_CHECKS = {
  working: passed('E-mail alerts work', 'They reach you when the app is closed.'),
  unconfirmed: failed('E-mail is not confirmed', 'Send the confirmation link again.', 'resend'),
  off: failed('E-mail alerts are off', 'Turn them on to hear when the app is closed.', 'mailOn'),
  failing: failed(
    'E-mail is not getting through',
    'The server keeps trying. Keep the app open meanwhile.',
  ),
  no_server: failed(
    'This server sends no e-mail',
    'Only its operator can change that. Keep the app open to hear at once.',
  ),
};

const LINK_GAPS = {
  not_opened: 'has not opened the link',
  opened: 'has no e-mail alerts',
  email_failing: 'is not receiving e-mail',
};

function caretakerChecks(caretaker, now) {
  if (!caretaker?.link || caretaker.phase === 'after') return [];
  const { name, active, linkState, startsOn, endsOn, endsAt } = caretaker;
  const period = active
    ? `Covering until ${spellDate(endsOn)}.`
    : `Cover starts on ${spellDate(startsOn)}.`;
  const gap = LINK_GAPS[linkState];
  const checks = [
    gap
      ? failed(`${name} ${gap}`, `${period} They could miss a scan.`, 'Caretaker')
      : passed(`${name} gets alerts`, period),
  ];
  if (active && Date.parse(endsAt) - now < SOON_MS) {
    checks.push(
      failed(
        'Cover ends soon',
        `Extend it if you will not be back by ${spellDate(endsOn)}.`,
        'Caretaker',
      ),
    );
  }
  return checks;
}

/** Each link between a scan and the people who must hear of it, with the `fix` for a broken one. */
export const protectionChecks = ({ pet, me, permission, mailState, caretaker, now }) => [
  pet.tags.length
    ? passed('Tag active', `${counted(pet.tags.length, 'tag')} will alert you when scanned.`)
    : failed('No active tag', 'Activate one, so a finder can reach you.', 'ActivateTag'),
  isReachable(pet, me)
    ? passed('Finders can reach you', 'Your number is one tap away.')
    : failed('Finders cannot call you', 'Add a number and show it on the page.', 'EditPet'),
  permission === 'granted'
    ? passed('Notifications allowed', 'This device shows each scan.')
    : failed('Notifications not allowed', 'Allow them on this device.', 'notify'),
  ...(mailState ? [MAIL_CHECKS[mailState]] : []),
  ...caretakerChecks(caretaker, now),
];
