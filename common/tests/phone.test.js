import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { readSample, withSamples } from '../../testing/inputs.js';
import { callLink, joinExtension, readPhone, spellPhone, whatsappLink } from '../phone.js';

test('every sample number reads as expected, or names its problem', withSamples, () => {
  for (const { input, region, expected, extension } of readSample('phones.json')) {
    const { number = null, problem } = readPhone(input, region);
    assert.equal(number, joinExtension(expected, extension), input);
    assert.equal(Boolean(problem), !expected, input);
  }
});

test("any country's number survives the ways people write it", () => {
  const inScript = (zero) => (text) =>
    text.replace(/\d/g, (digit) => String.fromCodePoint(zero + Number(digit)));
  const habits = fc.constantFrom(
    (text) => `\u202A${text}\u202C`,
    (text) => ` Tel: ${text}. `,
    (text) => text.replaceAll(' ', '\u00A0'),
    (text) => text.replaceAll(' ', '‑'),
    (text) => text.replaceAll(' ', '.'),
    ...[0x660, 0x6f0, 0x966, 0x9e6, 0xff10].map(inScript),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...getCountries()),
      fc.constantFrom('NATIONAL', 'INTERNATIONAL'),
      habits,
      (country, format, habit) => {
        const example = getExampleNumber(country, examples);
        assert.equal(readPhone(habit(example.format(format)), country).number, example.number);
        assert.equal(readPhone(spellPhone(example.number)).number, example.number);
      },
    ),
    { seed: 12, numRuns: 500 },
  );
});

test('a number that cannot work says why', () => {
  const problemOf = (typed, country) => readPhone(typed, country).problem;
  assert.match(problemOf('555 0123', 'US'), /area code/);
  assert.match(problemOf('020 7946 0123'), /country/);
  assert.match(problemOf('020 7946 0123 / 020 7946 0456', 'GB'), /one number/);
  assert.match(problemOf('call me', 'GB'), /not a phone number/);
});

test('links dial the extension and use the form that WhatsApp knows', () => {
  assert.equal(callLink(readPhone('020 7946 0123 ext. 12', 'GB').number), 'tel:+442079460123,12');
  assert.equal(readPhone('+52 1 55 1234 5678').number, '+525512345678');
  assert.equal(
    whatsappLink('+541123456789', 'Hi & bye'),
    'https://wa.me/5491123456789?text=Hi%20%26%20bye',
  );
});
