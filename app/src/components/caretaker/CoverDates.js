import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/theme';
import { spellDate } from '../../utils/format';
import { DayCalendar, Field, useField, ValueButton } from '../forms';

const LABELS = { startsOn: 'Start date', endsOn: 'End date' };

/** A tap on the calendar sets the date whose button is lit. After the start comes the end. */
export function CoverDates({ form }) {
  const edges = { startsOn: useField(form, 'startsOn'), endsOn: useField(form, 'endsOn') };
  const { startsOn, endsOn } = edges;
  const [picking, setPicking] = useState(endsOn.value ? 'endsOn' : 'startsOn');
  function pick(day) {
    edges[picking].onChange(day);
    setPicking('endsOn');
    if (picking === 'endsOn' || endsOn.problem) form.trigger('endsOn');
  }
  return (
    <Field
      problem={
        endsOn.problem && (endsOn.value ? endsOn.problem : 'Choose the end date on the calendar.')
      }
    >
      <View style={layout.wrap}>
        {Object.entries(edges).map(([name, { value }]) => (
          <View key={name} style={styles.edge}>
            <Field label={LABELS[name]}>
              <ValueButton
                label={LABELS[name]}
                text={value && spellDate(value)}
                isActive={picking === name}
                onPress={() => setPicking(name)}
              />
            </Field>
          </View>
        ))}
      </View>
      <DayCalendar first={startsOn.value} last={endsOn.value} onPick={pick} />
    </Field>
  );
}

const styles = StyleSheet.create({ edge: { flexGrow: 1, flexBasis: 120 } });
