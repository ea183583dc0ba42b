import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { newAddress } from '../../testing/client.js';
import { everyCall, furnish, makeCall } from '../../testing/everyRoute.js';
import { startWorld } from '../../testing/world.js';

const world = await startWorld();
after(world.stop);

const oddText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    "'; drop table pets; --",
    '%',
    '__proto__',
    'constructor',
    'x'.repeat(5000),
    '0000-00-00',
    '9999-12-31',
    '2199-12-31T23:59:59-23:59',
    '1e309',
    '-1',
    '99999999999999999999',
    '00000000-0000-0000-0000-000000000000',
  ),
  fc.string({ unit: 'binary', maxLength: 12 }),
);

/** As JSON text, since JSON.stringify cannot write some of these. */
const oddJson = fc.oneof(
  fc.constantFrom(
    'null',
    'true',
    '-0',
    '0.5',
    '1e308',
    '-1e999',
    '9007199254740993',
    '2147483648',
    '"\\ud800"',
    '[]',
    '{"length":1e9}',
    '{"toString":1}',
    '{"__proto__":{"a":1}}',
    `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
    '{"cut',
  ),
  oddText.map((text) => JSON.stringify(text)),
  fc.json({ maxDepth: 2 }),
);

/** The call with one of its parts made odd. */
function spoil(call, place, text, json) {
  const names = Object.keys(call.input ?? {});
  const index = place % (call.values.length + names.length + 1);
  if (index < call.values.length) return { ...call, values: call.values.with(index, text) };
  const name = names[index - call.values.length];
  if (call.line.startsWith('GET'))
    return { ...call, input: { ...call.input, [name ?? 'cursor']: text } };
  const value = name === 'points' && place % 2 ? [{ lat: 0, lng: 0, t: 'ODD', acc: 'ODD' }] : 'ODD';
  return {
    ...call,
    input: name
      ? JSON.stringify({ ...call.input, [name]: value }).replaceAll('"ODD"', () => json)
      : json,
  };
}

// Guesses are counted, mail leaves by itself, and a page is still opened when its form is refused.
const unchanging = ({ line }) =>
  world.dump(
    'counters',
    'mail',
    'photos',
    ...(line.includes('/api/') ? [] : ['scans', 'alerts', 'careLinks']),
  );

for (const [index, { line }] of everyCall(await furnish(world)).entries()) {
  test(`${line} answers odd input without a fault, and a refusal writes nothing`, async () => {
    await world.db.deleteFrom('users').execute();
    const furnished = await furnish(world);
    const call = everyCall(furnished)[index];
    const holds = fc.asyncProperty(fc.nat(100), oddText, oddJson, async (...oddness) => {
      const before = await unchanging(call);
      const { status } = await makeCall(
        furnished.owner.with({ 'x-forwarded-for': newAddress() }),
        spoil(call, ...oddness),
      );
      assert.ok(status < 500, world.logged.at(-1));
      if (status >= 400) assert.equal(await unchanging(call), before);
    });
    await fc.assert(holds, {
      seed: 15 + index,
      numRuns: 20 + 10 * Object.keys(call.input ?? {}).length,
      endOnFailure: true,
    });
  });
}
