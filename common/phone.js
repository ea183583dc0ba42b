import {
  findPhoneNumbersInText,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from 'libphonenumber-js/max';

const EXTENSION_MARK = ';ext=';
const DIGIT = /\p{Nd}/u;

const LENGTH_PROBLEMS = {
  NOT_A_NUMBER: 'That is not a phone number. Type its digits, with the area code.',
  INVALID_COUNTRY: 'Start the number with + and its country code, or choose your country.',
  TOO_SHORT: 'That number is too short. Include the area code.',
  TOO_LONG: 'That number is too long. Enter one number only.',
};

// Unicode lays each script's digits out as a run from 0 to 9.
function asciiDigit(digit) {
  const code = digit.codePointAt(0);
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((code - zero) % 10);
}

function tidy(input) {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, asciiDigit)
    .replace(/\s+/g, ' ')
    .replace(/^.*(?:wa\.me\/|whatsapp.*phone=)(?:\+|%2B)?(\d+).*$/i, '+$1')
    .trim();
}

function parse(text, country) {
  const number = parsePhoneNumberFromString(text, country);
  // Mexico dropped these mobile prefixes in 2019, but WhatsApp and address books still show them.
  const mexican = number?.number.match(/^\+52(?:1|01|044|045)(\d{10})$/);
  return mexican ? parsePhoneNumberFromString(`+52${mexican[1]}`) : number;
}

/**
 * Reads a number as people type or paste it.
 * Returns `{ number }` in E.164, followed by `;ext=` when it has an extension, or `{ problem }`.
 */
export function readPhone(input, homeCountry) {
  const country = homeCountry || undefined;
  const text = tidy(input);
  if (!text) return { problem: 'Enter a phone number.' };
  if (findPhoneNumbersInText(text, country).length > 1)
    return { problem: 'Enter one number only.' };

  const number = parse(text, country);
  if (number?.isValid()) return { number: joinExtension(number.number, number.ext) };
  return {
    problem:
      LENGTH_PROBLEMS[validatePhoneNumberLength(text, country)] ??
      'That number does not exist. Check its area code, or start with + and the country code.',
  };
}

export const joinExtension = (phone, extension) =>
  phone && extension ? `${phone}${EXTENSION_MARK}${extension}` : phone;

export function splitExtension(number) {
  const [phone = null, phoneExtension = null] = number?.split(EXTENSION_MARK) ?? [];
  return { phone, phoneExtension };
}

/** The number spaced for reading. `readPhone` reads it back unchanged. */
export function spellPhone(number) {
  if (!number) return '';
  const { phone, phoneExtension } = splitExtension(number);
  const spaced = parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
  return phoneExtension ? `${spaced} ext. ${phoneExtension}` : spaced;
}

/** Diallers read a comma as a pause before the extension. */
export const callLink = (number) => `tel:${number.replace(EXTENSION_MARK, ',')}`;

export function whatsappLink(number, greeting) {
  // WhatsApp knows Argentine mobiles only with the 9 that people leave out at home.
  const digits = splitExtension(number)
    .phone.replace(/^\+549?/, '+549')
    .slice(1);
  return `https://wa.me/${digits}?text=${encodeURIComponent(greeting)}`;
}
