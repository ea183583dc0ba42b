import {
  spellCredit,
  spellDate,
  spellDistance,
  spellDuration,
  spellKind,
  spellMoment,
  spellReach,
  spellStopwatch,
  spellWay,
} from '../src/utils/format';

test.each([
  ['999 m', spellDistance, 999.4],
  ['1 km', spellDistance, 999.5],
  ['1.23 km', spellDistance, 1234],
  ['123 km', spellDistance, 123_456],
  ['59 min', spellDuration, 3540],
  ['1 h 0 min', spellDuration, 3590],
  ['00:00', spellStopwatch, -500],
  ['59:59', spellStopwatch, 3_599_999],
  ['1:01:05', spellStopwatch, 3_665_000],
  ['2.00', spellCredit, 200],
  ['Sun 1 Mar 2026', spellDate, '2026-03-01'],
  ['Dog · Beagle', spellKind, { species: 'dog', breed: 'Beagle' }],
  ['Pet', spellKind, { species: 'other', breed: null }],
  ['Alert reached 1 neighbour', spellReach, { kind: 'lost', reachedCount: 1 }],
  ['Alert reached 3 neighbours', spellReach, { kind: 'lost', reachedCount: 3 }],
  ['Alert reached 0 walkers and partners', spellReach, { kind: 'slipped', reachedCount: 0 }],
])('spells "%s"', (text, spell, value) => {
  expect(spell(value)).toBe(text);
});

test('a way just west of north is north', () => {
  const here = { lat: 0, lng: 0 };
  expect(spellWay(here, { lat: 0.001, lng: -0.00001 })).toBe('111 m north of you');
  expect(spellWay(here, { lat: -0.001, lng: 0.001 })).toBe('157 m south-east of you');
});

test("days turn at the phone's midnight", () => {
  jest.useFakeTimers({ now: new Date(2026, 2, 3, 0, 30) });
  const moments = [
    [3, 0],
    [2, 23],
    [1, 23],
  ].map(([day, hour]) => spellMoment(new Date(2026, 2, day, hour, 5).toISOString()));
  jest.useRealTimers();
  expect(moments).toEqual(['Today, 00:05', 'Yesterday, 23:05', 'Sun 1 Mar 2026, 23:05']);
});
