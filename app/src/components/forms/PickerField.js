import { cityKey as searchKey } from '@lost-pet/common/city';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '../../styles/theme';
import { spellDate } from '../../utils/format';
import { Dialog, Icon, loadedOnDemand, Row, Tap, Text } from '../ui';
import { Field, useField } from './Field';
import { Input } from './TextField';

const MOST_MATCHES = 20;

export const DayCalendar = loadedOnDemand(() => import('./DayCalendar'));

/** Looks like an input, and shows a value that is picked instead of typed. */
export function ValueButton({ label, text, icon, isActive, onPress }) {
  return (
    <Tap
      aria-label={`${label}: ${text ?? 'Choose'}`}
      style={[styles.value, isActive && styles.active]}
      onPress={onPress}
    >
      <Text color={!text && colors.faint} style={layout.fill}>
        {text ?? 'Choose'}
      </Text>
      {icon && <Icon name={icon} />}
    </Tap>
  );
}

function DialogField({ form, name, label, hint, icon, spell, canClear, children }) {
  const { value, onChange, problem } = useField(form, name);
  const [isOpen, setOpen] = useState(false);
  function pick(picked) {
    onChange(picked);
    setOpen(false);
  }
  const clear = canClear && value ? { label: 'Clear', onPress: () => pick(null) } : null;
  return (
    <Field label={label} hint={hint} problem={problem}>
      <ValueButton
        label={label}
        text={value && spell(value)}
        icon={icon}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} confirm={clear} onClose={() => setOpen(false)}>
          {children(value, pick)}
        </Dialog>
      )}
    </Field>
  );
}

function Search({ options, onPick }) {
  const [typed, setTyped] = useState('');
  const wanted = searchKey(typed);
  const matches = options.filter(({ value, label, detail = '' }) =>
    searchKey(`${label} ${detail} ${value}`).includes(wanted),
  );
  return (
    <View>
      <Input label="Search" placeholder="Search" autoFocus value={typed} onChangeText={setTyped} />
      {matches.slice(0, MOST_MATCHES).map(({ value, label, detail }) => (
        <Row key={value} title={label} detail={detail} onPress={() => onPick(value)} />
      ))}
      {!matches.length && (
        <Row title="Nothing matches" detail="Try another spelling, in English." />
      )}
      {matches.length > MOST_MATCHES && <Text kind="detail">Search to see the others.</Text>}
    </View>
  );
}

/** One of many `{value, label, detail}` options, found by typing. */
export function SearchField({ options, ...rest }) {
  const spell = (value) => options.find((option) => option.value === value)?.label ?? value;
  return (
    <DialogField icon="chevron-down" spell={spell} {...rest}>
      {(value, pick) => <Search options={options} onPick={pick} />}
    </DialogField>
  );
}

export function DateField(props) {
  return (
    <DialogField icon="calendar-outline" spell={spellDate} canClear {...props}>
      {(value, pick) => <DayCalendar first={value} last={value} onPick={pick} skipsYears />}
    </DialogField>
  );
}

const styles = StyleSheet.create({
  value: {
    ...layout.tightRow,
    minHeight: 48,
    paddingLeft: 12,
    paddingRight: space.s,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
  },
  active: { borderColor: colors.olive, backgroundColor: colors.greenTint },
});
