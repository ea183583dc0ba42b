import { petInput } from '@lost-pet/common/inputs';
import { readPhone, splitExtension } from '@lost-pet/common/phone';
import { useNavigation } from '@react-navigation/native';
import { profileEdit } from '../../hooks/useAccount';
import { formValues, useCheckedForm } from '../../hooks/useCheckedForm';
import { saveEdit } from '../../hooks/useServerData';
import { submitEdit } from '../../state/outbox';
import {
  contactShape,
  contactValues,
  CountryField,
  OwnPhoneField,
  OwnWhatsappField,
} from '../account/ContactFields';
import { ChoiceField, LeaveGuard, PhotoField, Submit, TextField, ToggleField } from '../forms';
import { Banner, Card, Text } from '../ui';

const SPECIES_OPTIONS = [
  { value: 'dog', label: 'Dog', icon: 'dog' },
  { value: 'cat', label: 'Cat', icon: 'cat' },
  { value: 'other', label: 'Other', icon: 'paw' },
];

const BLANK = {
  name: '',
  species: 'dog',
  breed: '',
  photoUrl: null,
  message: '',
  showPhone: true,
  showWhatsapp: true,
};

const schemaFor = (typed) => petInput.extend(contactShape(typed));

const part = (values, isWanted) =>
  Object.fromEntries(Object.entries(values).filter(([name]) => isWanted(name)));

function Contacts({ form }) {
  const { showPhone, showWhatsapp, phone, whatsapp, country } = form.watch();
  const { errors } = form.formState;
  const [called, messaged] = [phone, whatsapp].map(
    (typed) => splitExtension(readPhone(typed, country).number).phone,
  );
  return (
    <Card title="How a finder reaches you">
      <Text kind="detail">All your pets share the same numbers.</Text>
      <ToggleField form={form} name="showPhone" label="Show phone" />
      {(showPhone || errors.phone) && (
        <OwnPhoneField form={form} hint="Add a number, or finders get no Call button." />
      )}
      <ToggleField form={form} name="showWhatsapp" label="Show WhatsApp" />
      {(showWhatsapp || errors.whatsapp) && (
        <OwnWhatsappField form={form} hint="Add a number, or finders get no WhatsApp button." />
      )}
      {!showPhone && showWhatsapp && called && called === messaged && (
        <Banner text="Your WhatsApp number is the same as your hidden phone. A finder can see it in the WhatsApp link." />
      )}
      {showPhone || showWhatsapp ? (
        <CountryField form={form} />
      ) : (
        <Banner text="With both off, a finder can only send you a message or their location." />
      )}
    </Card>
  );
}

/** Adds a pet, or changes `pet`. The owner's numbers are edited here too, where they matter. */
export function PetForm({ me, pet }) {
  const navigation = useNavigation();
  const form = useCheckedForm(
    schemaFor,
    { ...formValues(BLANK, pet), ...contactValues(me) },
    async (all, changed) => {
      const contacts = part(changed, (name) => !(name in BLANK));
      if (Object.keys(contacts).length) await submitEdit(profileEdit(contacts));
      const values = part(pet ? changed : all, (name) => name in BLANK);
      await saveEdit({
        kind: pet ? 'pet.change' : 'pet.create',
        id: pet?.id,
        label: `${all.name}'s profile`,
        values,
        photoField: 'photoUrl',
      });
      navigation.goBack();
    },
  );
  return (
    <>
      <Card>
        <TextField form={form} name="name" label="Name" autoCapitalize="words" />
        <ChoiceField form={form} name="species" label="Species" options={SPECIES_OPTIONS} />
        <TextField form={form} name="breed" label="Breed" />
        <PhotoField form={form} name="photoUrl" label="Photo" />
        <TextField
          form={form}
          name="message"
          label="Message to the finder"
          multiline
          hint="Up to 280 characters. Neighbours see it too if your pet is lost."
        />
      </Card>
      <Contacts form={form} />
      <Submit form={form} />
      <LeaveGuard form={form} />
    </>
  );
}
