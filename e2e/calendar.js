import { differenceInCalendarMonths, format, parse, parseISO } from 'date-fns';
import { press, words } from './fixtures.js';

/** Turns the calendar to a YYYY-MM-DD date and presses it. */
export async function pickDay(page, day) {
  const date = parseISO(day);
  const shown = parse(await words(page, /^[A-Z][a-z]+ \d{4}$/).textContent(), 'MMMM yyyy', date);
  const months = differenceInCalendarMonths(date, shown);
  for (let turn = 0; turn < Math.abs(months); turn += 1)
    await press(page, months < 0 ? 'Previous month' : 'Next month');
  await press(page, new RegExp(`^${format(date, 'EEE d MMM yyyy')}`));
}
