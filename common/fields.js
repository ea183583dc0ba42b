import { isSupportedCountry } from 'libphonenumber-js/max';
import { z } from 'zod';
import { readPhone } from './phone.js';
import { MAX, MIN_PASSWORD } from './sizes.js';

// Control characters, halves of surrogate pairs and direction overrides are never meant as text.
const NOT_TEXT = /(?![\n\t])[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
const NOTHING_VISIBLE = /^[\s\p{Cf}]*$/u;

function tidyText(value, multiline) {
  const text = value.replace(/\r\n?/g, '\n').replace(NOT_TEXT, '').normalize('NFC').trim();
  if (NOTHING_VISIBLE.test(text)) return '';
  return multiline ? text.replace(/\n{3,}/g, '\n\n') : text.replace(/\s+/g, ' ');
}

/** Text of at most `max` characters, where an emoji's two halves count as one. */
export const text = (max, { missing = 'Enter some text.', multiline = false } = {}) =>
  z
    .string(missing)
    .overwrite((value) => tidyText(value, multiline))
    .refine((value) => [...value].length <= max, `Use at most ${max} characters.`)
    .meta({ maxLength: max });

export const requiredText = (max, missing) => text(max, { missing }).min(1, missing);

/** Left out stays left out; blank or null becomes null. */
export const optionalText = (max, options) =>
  text(max, options)
    .nullable()
    .transform((value) => value || null)
    .optional();

export const id = z.guid('That is not a valid id.').toLowerCase();

export const toggle = z.boolean('Use true or false.');

export const email = z
  .string('Enter your e-mail address.')
  .max(254, 'That e-mail address is too long.')
  .overwrite((value) =>
    value
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase(),
  )
  .refine(
    (value) => z.regexes.html5Email.test(value) && /@.+\./.test(value),
    'Enter an e-mail address such as name@example.com.',
  );

export const password = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(MAX.password, `Use at most ${MAX.password} characters.`);

export const newPassword = password.min(MIN_PASSWORD, `Use at least ${MIN_PASSWORD} characters.`);

export const country = z
  .string('Choose a country.')
  .trim()
  .toUpperCase()
  .refine(isSupportedCountry, 'Use a two-letter country code such as GB.');

function isTimeZone(timeZone) {
  try {
    return /^[A-Za-z]/.test(timeZone) && Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const timeZone = z
  .string('Choose a time zone.')
  .trim()
  .refine(isTimeZone, 'Use a time zone name such as Europe/Lisbon.');

const isPlausibleYear = (value) => value >= '1970' && value < '2200';
const YEAR_PROBLEM = 'Use a year between 1970 and 2199.';

export const day = z.iso.date('Give a date as YYYY-MM-DD.').refine(isPlausibleYear, YEAR_PROBLEM);

/** An ISO 8601 time, read as epoch milliseconds. */
export const moment = z.iso
  .datetime({ offset: true, error: 'Give a time such as 2027-01-31T09:30:00Z.' })
  .refine(isPlausibleYear, YEAR_PROBLEM)
  .transform((value) => Date.parse(value));

const between = (least, most, name) => {
  const problem = `${name} must be a number from ${least} to ${most}.`;
  return z.number(problem).min(least, problem).max(most, problem);
};

export const latitude = between(-90, 90, 'Latitude');
export const longitude = between(-180, 180, 'Longitude');
export const accuracy = between(0, 20_000_000, 'Accuracy');
export const epochMs = between(0, 7_000_000_000_000, 'A time in milliseconds');

/** A number as typed. `phoneIn` reads it once the country is known. */
export const typedPhone = z.string('Enter a phone number.').max(120, 'That number is too long.');

/** Reads a typed number into E.164. With `optional`, blank becomes null. */
export const phoneIn = (homeCountry, { optional = false } = {}) =>
  typedPhone.transform((typed, context) => {
    if (optional && NOTHING_VISIBLE.test(typed)) return null;
    const { number, problem } = readPhone(typed, homeCountry);
    if (problem) context.addIssue({ code: 'custom', message: problem });
    return number;
  });
