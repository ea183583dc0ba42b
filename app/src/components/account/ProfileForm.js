import { profileInput } from '@lost-pet/common/inputs';
import { saveProfile } from '../../hooks/useAccount';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { zoneOptions } from '../../utils/places';
import { LeaveGuard, SearchField, Submit, TextField } from '../forms';
import { Card } from '../ui';
import {
  contactShape,
  contactValues,
  CountryField,
  OwnPhoneField,
  OwnWhatsappField,
} from './ContactFields';

const schemaFor = (typed) => profileInput.extend(contactShape(typed));

export function ProfileForm({ me }) {
  const values = { ...contactValues(me), city: me.city ?? '', timeZone: me.timeZone };
  const form = useCheckedForm(schemaFor, values, (all, changed) => saveProfile(changed));
  return (
    <Card title="Your details">
      <TextField
        form={form}
        name="city"
        label="City"
        hint="You get its lost-pet alerts, and it gets yours."
      />
      <OwnPhoneField form={form} />
      <OwnWhatsappField form={form} />
      <CountryField form={form} />
      <SearchField form={form} name="timeZone" label="Home time zone" options={zoneOptions} />
      <Submit form={form} />
      <LeaveGuard form={form} />
    </Card>
  );
}
