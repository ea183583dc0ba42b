import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cityKey } from '../city.js';
import { email, optionalText, requiredText } from '../fields.js';
import { bearingBetween, metresBetween } from '../geo.js';
import { readTagCode, spellTagCode, TAG_ALPHABET, tagQrText } from '../tagCode.js';

fc.configureGlobal({ seed: 11, numRuns: 300 });

const codes = fc.string({ unit: fc.constantFrom(...TAG_ALPHABET), minLength: 8, maxLength: 8 });

test('a tag code reads the same however it is typed or scanned', () => {
  fc.assert(
    fc.property(codes, (code) => {
      const spellings = [
        ` ${spellTagCode(code).toLowerCase()} `,
        [...code].join(' '),
        spellTagCode(code).replace('-', '–'),
        code.replaceAll('0', 'O').replaceAll('1', 'l'),
        code.replaceAll('1', 'I'),
        tagQrText('https://pets.example.org', code),
        `http://127.0.0.1:3000/t/${code}/?s=key#write`,
      ];
      for (const typed of spellings) assert.equal(readTagCode(typed), code);
    }),
  );
});

test('what cannot be a tag code reads as none', () => {
  for (const typed of ['', 'ABCD123', 'ABCD12345', 'ABCD123U', 'https://example.org/ABCD1234']) {
    assert.equal(readTagCode(typed), null);
  }
});

test('cities match across case, spacing and Latin accents, in every script', () => {
  const same = [
    [' bogota', 'Bogotá'],
    ['SAO  PAULO', 'São Paulo'],
    ['istanbul', 'İSTANBUL'],
    ['lodz', 'Łódź'],
    ['GIESSEN', 'Gießen'],
    ['КИЇВ', 'київ'],
    ['ΑΘΗΝΑ', 'Αθήνα'],
    ['東京　', '東京'],
    ['L’Aquila', "l'aquila"],
  ];
  for (const [typed, clean] of same) assert.equal(cityKey(typed), cityKey(clean));
  const different = [
    ['York', 'New York'],
    ['Йорк', 'Иорк'],
    ['पुणे', 'पण'],
    ['かき', 'がき'],
  ];
  for (const [one, other] of different) assert.notEqual(cityKey(one), cityKey(other));
});

test("a city's key ignores case and padding for any letters", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'aZéÑßıİłØ çЖїΣςήق東-') }), (city) => {
      assert.equal(cityKey(` ${city.toUpperCase()}\t`), cityKey(city.toLowerCase()));
      assert.equal(cityKey(city.normalize('NFD')), cityKey(city));
    }),
  );
});

test('distance and bearing agree with known values', () => {
  const [london, paris] = [
    { lat: 51.5074, lng: -0.1278 },
    { lat: 48.8566, lng: 2.3522 },
  ];
  assert.equal(Math.round(metresBetween(london, paris) / 1000), 344);
  assert.equal(Math.round(bearingBetween(london, paris)), 148);
  assert.equal(
    Math.round(metresBetween({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })),
    111,
  );
});

test('text is tidied once and for all, and holds nothing that a database refuses', () => {
  const note = optionalText(1000, { multiline: true });
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'a é\n\r\t\0\u202E', '\uD83D', '🐕') }),
      (typed) => {
        const tidy = note.parse(typed);
        assert.equal(note.parse(tidy), tidy);
        assert.ok(tidy === null || (tidy.isWellFormed() && !tidy.includes('\0')));
      },
    ),
  );
});

test('length counts an emoji as one character, and blank is missing', () => {
  const name = requiredText(3, 'Enter a name.');
  assert.equal(name.parse(' 🐕🐕🐕 '), '🐕🐕🐕');
  assert.equal(name.safeParse('abcd').error.issues[0].message, 'Use at most 3 characters.');
  assert.equal(name.safeParse(' \u200B ').error.issues[0].message, 'Enter a name.');
});

test('an e-mail address is one address, in lower case', () => {
  assert.equal(email.parse(' Ana@Example.com\u200E'), 'ana@example.com');
  for (const typed of [
    'ana',
    'ana@example',
    'a@example.com, b@example.com',
    'a@example.com\nBcc: b@example.com',
  ]) {
    assert.equal(email.safeParse(typed).success, false);
  }
});
