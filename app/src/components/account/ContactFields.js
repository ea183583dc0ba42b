import * as field from '@lost-pet/common/fields';
import { callLink, spellPhone, whatsappLink } from '@lost-pet/common/phone';
import { countryOptions } from '../../utils/places';
import { PhoneField, SearchField } from '../forms';
import { Button } from '../ui';

export const contactValues = (me) => ({
  phone: spellPhone(me.phone),
  whatsapp: spellPhone(me.whatsapp),
  country: me.country,
});

export function contactShape({ country }) {
  const number = field.phoneIn(country, { optional: true });
  return { phone: number, whatsapp: number, country: field.country.nullable() };
}

export const CountryField = ({ form }) => (
  <SearchField
    form={form}
    name="country"
    label="Country"
    hint="For numbers typed without a country code."
    options={countryOptions}
  />
);

export const OwnPhoneField = ({ form, hint }) => (
  <PhoneField
    form={form}
    name="phone"
    label="Phone number"
    autoComplete="tel"
    country={form.watch('country')}
    hint={hint}
    trial={['Try calling it', callLink]}
  />
);

export function OwnWhatsappField({ form, hint }) {
  const [phone, whatsapp, country] = form.watch(['phone', 'whatsapp', 'country']);
  return (
    <PhoneField
      form={form}
      name="whatsapp"
      label="WhatsApp number"
      country={country}
      hint={hint}
      trial={['Try WhatsApp', (number) => whatsappLink(number, 'Test')]}
    >
      {Boolean(phone) && phone !== whatsapp && (
        <Button
          look="text"
          label="Same as my phone"
          onPress={() =>
            form.setValue('whatsapp', phone, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </PhoneField>
  );
}
