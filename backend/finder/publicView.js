import { MEDICAL_KINDS } from '../../common/inputs.js';
import { callLink, splitExtension, whatsappLink } from '../../common/phone.js';
import { fill } from '../core/languages/index.js';
import { photoUrlOf } from '../photos/photos.js';

/** The query for a pet's medical entries. `publicView` picks the visible ones. */
export const entriesOf = (db, petId) =>
  db
    .selectFrom('medicalEntries')
    .select(['kind', 'title', 'detail', 'date', 'medicalEntries.photoId', 'publicVisible'])
    .where('medicalEntries.petId', '=', petId)
    .orderBy('medicalEntries.createdAt');

export const contactLinks = (phone, whatsapp, greeting) => ({
  phone: splitExtension(phone).phone,
  whatsapp: splitExtension(whatsapp).phone,
  callUrl: phone && callLink(phone),
  whatsappUrl: whatsapp && whatsappLink(whatsapp, greeting),
});

const byUrgency = (a, b) => MEDICAL_KINDS.indexOf(a.kind) - MEDICAL_KINDS.indexOf(b.kind);

/** Decides what a stranger may see. The page, the JSON and the preview show this and nothing else. */
export function publicView({ pet, owner, caretaker }, entries, words) {
  const { name, species, breed, message, status } = pet;
  const greeting = fill(words.tag.greeting, { name });
  return {
    pet: { name, species, breed, message, status, photoUrl: photoUrlOf(pet.photoId) },
    owner: contactLinks(
      pet.showPhone ? owner.phone : null,
      pet.showWhatsapp ? owner.whatsapp : null,
      greeting,
    ),
    caretaker: caretaker && {
      name: caretaker.name,
      ...contactLinks(caretaker.phone, caretaker.phone, greeting),
    },
    medical: entries
      .filter((entry) => entry.publicVisible)
      .map(({ kind, title, detail, date, photoId }) => ({
        kind,
        title,
        detail,
        date,
        labelPhotoUrl: photoUrlOf(photoId),
      }))
      .sort(byUrgency),
  };
}

export const publicViewOf = async ({ db }, household, words) =>
  publicView(household, await entriesOf(db, household.pet.id).execute(), words);
