import { TZDate } from '@date-fns/tz';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../common/time.js';

/** Formats to the minute. Formatting is slow and scans come in runs, so the last result is kept. */
function zonedFormat(options) {
  const formats = new LRUCache({ max: 1000 });
  return (ms, timeZone, locale) => {
    const key = `${locale} ${timeZone}`;
    let entry = formats.get(key);
    if (!entry) {
      entry = { format: new Intl.DateTimeFormat(locale, { ...options, timeZone }) };
      formats.set(key, entry);
    }
    const minute = Math.floor(ms / MINUTE);
    if (entry.minute !== minute) Object.assign(entry, { minute, text: entry.format.format(ms) });
    return entry.text;
  };
}

const numericDay = zonedFormat({ year: 'numeric', month: '2-digit', day: '2-digit' });

/** The date there, as YYYY-MM-DD, which is how Swedish writes it. */
export const dayIn = (ms, timeZone) => numericDay(ms, timeZone, 'sv');

export const spellMoment = zonedFormat({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
  timeZoneName: 'short',
});

const longDay = zonedFormat({ dateStyle: 'long' });

export const spellDay = (day, locale) => longDay(Date.parse(day), 'UTC', locale);

const midnights = new LRUCache({
  max: 10_000,
  memoMethod(key) {
    const [day, daysLater, timeZone] = key.split(' ');
    const [year, month, date] = day.split('-').map(Number);
    return new TZDate(year, month - 1, date + Number(daysLater), timeZone).getTime();
  },
});

export const startOfDayIn = (day, timeZone) => midnights.memo(`${day} 0 ${timeZone}`);
export const endOfDayIn = (day, timeZone) => midnights.memo(`${day} 1 ${timeZone}`);

export const startOfWeekIn = (ms, timeZone) => startOfISOWeek(new TZDate(ms, timeZone)).getTime();

/** Where a moment lies against a period of whole days: 'before', 'during' or 'after'. */
export function phaseOf({ startsOn, endsOn, timeZone }, ms) {
  const today = dayIn(ms, timeZone);
  if (today < startsOn) return 'before';
  return today > endsOn ? 'after' : 'during';
}
