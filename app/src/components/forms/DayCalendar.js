import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { colors, layout, radius } from '../../styles/theme';
import { spellDate } from '../../utils/format';
import { IconButton, Tap, Text } from '../ui';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

// The library's own header and days are under 44 points and poorly labelled on the web.
function MonthHeader({ month, addMonth, skipsYears }) {
  return (
    <View>
      <View style={styles.line}>
        {skipsYears && (
          <IconButton
            label="Previous year"
            icon="chevron-double-left"
            onPress={() => addMonth(-12)}
          />
        )}
        <IconButton label="Previous month" icon="chevron-left" onPress={() => addMonth(-1)} />
        <Text kind="name" aria-live="polite" style={styles.cell}>
          {month.toString(skipsYears ? 'MMM yyyy' : 'MMMM yyyy')}
        </Text>
        <IconButton label="Next month" icon="chevron-right" onPress={() => addMonth(1)} />
        {skipsYears && (
          <IconButton label="Next year" icon="chevron-double-right" onPress={() => addMonth(12)} />
        )}
      </View>
      <View aria-hidden style={styles.line}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} kind="small" style={styles.cell}>
            {weekday}
          </Text>
        ))}
      </View>
    </View>
  );
}

const YearHeader = (props) => <MonthHeader {...props} skipsYears />;

const Range = createContext();

function Day({ date: { dateString: day, day: number }, state }) {
  const { first, last, onPick } = useContext(Range);
  const isEdge = day === first || day === last;
  const isInside = day > first && day < last;
  return (
    <Tap
      aria-label={`${spellDate(day)}${isEdge ? ', chosen' : ''}`}
      style={[
        styles.day,
        state === 'today' && styles.today,
        isInside && styles.inside,
        isEdge && styles.edge,
      ]}
      onPress={() => onPick(day)}
    >
      <Text color={isEdge && colors.white} maxFontSizeMultiplier={1.5}>
        {number}
      </Text>
    </Tap>
  );
}

/** A month to pick days from, marking those from `first` to `last`. */
export default function DayCalendar({ skipsYears, ...range }) {
  return (
    <Range value={range}>
      <Calendar
        current={range.first ?? undefined}
        firstDay={1}
        hideExtraDays
        customHeader={skipsYears ? YearHeader : MonthHeader}
        dayComponent={Day}
        theme={CALENDAR_THEME}
      />
    </Range>
  );
}

const CALENDAR_THEME = { weekVerticalMargin: 1, 'stylesheet.calendar.main': { container: {} } };

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', minHeight: 28 },
  cell: { ...layout.fill, ...layout.centred },
  day: { alignSelf: 'stretch', minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  today: { borderWidth: 1, borderColor: colors.olive, borderRadius: radius.control },
  inside: { backgroundColor: colors.greenTint },
  edge: { backgroundColor: colors.olive, borderRadius: radius.control },
});
