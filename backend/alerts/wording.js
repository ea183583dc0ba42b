import { googleMapsLink, spellCoordinates } from '../../common/geo.js';
import { spellPhone } from '../../common/phone.js';
import { spellMoment } from '../core/days.js';
import { fill, languages } from '../core/languages/index.js';

/** The title and body for `{event, pet, note, phone, place, city}`. Coordinates stay off lock screens. */
export function wordAlert(language, { event, pet, note, phone, place, city }) {
  const words = languages[language].alert;
  const [title, sentence] = words[event];
  const parts = sentence
    ? [fill(sentence, { city })]
    : [
        note && `“${note}”`,
        phone && fill(words.callBack, { phone: spellPhone(phone) }),
        place ? words.located : words.notLocated,
      ];
  return { title: fill(title, { name: pet.name }), body: parts.filter(Boolean).join(' ') };
}

function placeLines(words, place) {
  if (!place) return [];
  const margin = place.accuracyM ? ` (± ${place.accuracyM} m)` : '';
  return [`${words.where}: ${spellCoordinates(place)}${margin}`, googleMapsLink(place)];
}

/** The e-mail of an alert, in the reader's language and time zone. */
export function wordMail(publicUrl, recipient, { title, body }, { at, place, path, event }) {
  const { mail: words, caution, locale } = languages[recipient.language];
  const { link } = recipient;
  const lines = [
    title,
    body,
    '',
    `${words.when}: ${spellMoment(at, recipient.timeZone, locale)}`,
    ...placeLines(words, place),
    `${words.open}: ${publicUrl}${link ? `/c/${link.token}` : path}`,
  ];
  const stop = `${words.stop}: ${publicUrl}${link ? `/care-mail/stop/${link.stopToken}` : '/settings'}`;
  return {
    subject: title,
    text: lines.join('\n'),
    footer: event === 'test' ? stop : `${caution}\n${stop}`,
  };
}
