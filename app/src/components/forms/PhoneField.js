import { readPhone, spellPhone } from '@lost-pet/common/phone';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, ButtonRow } from '../ui';
import { TextField } from './TextField';

/** Shows how the number was read. `trial` is `[label, linkFor]`, for a button that tries it out. */
export function PhoneField({ form, name, country, hint, trial, children, ...rest }) {
  const typed = useWatch({ control: form.control, name });
  const { number } = readPhone(typed, country);
  const reading = number && spellPhone(number) !== typed && `Reads as ${spellPhone(number)}`;
  return (
    <View>
      <TextField form={form} name={name} inputMode="tel" hint={typed ? reading : hint} {...rest} />
      <ButtonRow>
        {children}
        {number && trial && <Button look="text" label={trial[0]} url={trial[1](number)} />}
      </ButtonRow>
    </View>
  );
}
