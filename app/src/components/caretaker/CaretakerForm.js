import { phoneIn } from '@lost-pet/common/fields';
import { caretakerInput } from '@lost-pet/common/inputs';
import { spellPhone } from '@lost-pet/common/phone';
import { formValues, useCheckedForm } from '../../hooks/useCheckedForm';
import { saveEdit } from '../../hooks/useServerData';
import { spellDate, today } from '../../utils/format';
import { spellZone, zoneOptions } from '../../utils/places';
import { LeaveGuard, PhoneField, SearchField, Submit, TextField } from '../forms';
import { Banner, Card } from '../ui';
import { CoverDates } from './CoverDates';

export function CaretakerForm({ me, petId, caretaker }) {
  const blank = { name: '', startsOn: today(), endsOn: null, timeZone: me.timeZone };
  const form = useCheckedForm(
    () => caretakerInput.safeExtend({ phone: phoneIn(me.country) }),
    { ...formValues(blank, caretaker), phone: spellPhone(caretaker?.phone) },
    (values) =>
      saveEdit({ kind: 'caretaker.create', id: petId, label: `Caretaker: ${values.name}`, values }),
  );
  const { startsOn, endsOn, timeZone } = form.watch();
  return (
    <Card>
      <TextField form={form} name="name" label="Name" autoCapitalize="words" />
      <PhoneField form={form} name="phone" label="Phone" country={me.country} />
      <CoverDates form={form} />
      <SearchField form={form} name="timeZone" label="Time zone" options={zoneOptions} />
      {endsOn >= startsOn && (
        <Banner
          tone="info"
          icon="calendar-check-outline"
          text={`Cover runs from the first moment of ${spellDate(startsOn)} to the last moment of ${spellDate(endsOn)}, ${spellZone(timeZone)} time.`}
        />
      )}
      <Submit form={form} />
      <LeaveGuard form={form} />
    </Card>
  );
}
