import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addEntry, addPet } from '../../testing/actions.js';
import { startWorld } from '../../testing/world.js';

const world = await startWorld();
after(world.stop);

const activate = (owner, pet, code) =>
  owner.send('POST', '/api/tags/v1/activate', { code, petId: pet.id });

async function ownerWithPet() {
  const owner = await world.signUp();
  return [owner, await addPet(owner)];
}

test('an omitted toggle is off, and a change leaves the other fields alone', async () => {
  const owner = await world.signUp();
  const pet = await owner.post('/api/pets/v1', { name: ' Luna ', species: 'cat', message: 'Shy' });
  assert.deepEqual(
    [pet.name, pet.showPhone, pet.showWhatsapp, pet.status],
    ['Luna', false, false, 'safe'],
  );
  assert.deepEqual(await owner.patch(`/api/pets/v1/${pet.id}`, { showPhone: true }), {
    ...pet,
    showPhone: true,
  });
  assert.equal((await addEntry(owner, pet, { publicVisible: undefined })).publicVisible, false);
});

test('bad fields are each named', async () => {
  const owner = await world.signUp();
  const { status, body } = await owner.send('POST', '/api/pets/v1', {
    name: 'x'.repeat(41),
    species: 'fish',
    message: 'x'.repeat(281),
  });
  assert.equal(status, 400);
  assert.deepEqual(body.fields, {
    name: 'Use at most 40 characters.',
    species: 'Choose one of: dog, cat, other.',
    message: 'Use at most 280 characters.',
  });
});

test("a resend creates nothing twice, and cannot take another person's record", async () => {
  const [owner, id] = [await world.signUp(), randomUUID()];
  const [pet] = await Promise.all([addPet(owner, { id }), addPet(owner, { id })]);
  await Promise.all([addEntry(owner, pet, { id }), addEntry(owner, pet, { id })]);
  assert.equal((await owner.get('/api/pets/v1')).items.length, 1);
  assert.equal((await owner.get(`/api/medical/v1?petId=${id}`)).items.length, 1);
  await assert.rejects(addPet(await world.signUp(), { id }), /409/);
});

test('pages run newest first with no gap or repeat', async () => {
  const owner = await world.signUp();
  for (const name of 'ABCDE') await addPet(owner, { name });
  const names = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, next } = await owner.get(`/api/pets/v1?limit=2${cursor && `&cursor=${cursor}`}`);
    names.push(items.map((pet) => pet.name).join(''));
    cursor = next;
  }
  assert.deepEqual(names, ['ED', 'CB', 'A']);
});

test('medical entries are changed and deleted', async () => {
  const [owner, pet] = await ownerWithPet();
  const entry = await addEntry(owner, pet, { kind: 'vaccine', date: '2026-02-28' });
  const path = `/api/medical/v1/${entry.id}`;
  assert.deepEqual(await owner.patch(path, { detail: 'Yearly' }), { ...entry, detail: 'Yearly' });
  assert.equal((await owner.send('PATCH', path, { date: '2026-02-30' })).status, 400);
  await owner.delete(path);
  assert.deepEqual((await owner.get(`/api/medical/v1?petId=${pet.id}`)).items, []);
});

test('of simultaneous activations exactly one wins, and earns 100 points', async () => {
  const code = await world.mint();
  const rivals = await Promise.all([ownerWithPet(), ownerWithPet(), ownerWithPet()]);
  const answers = await Promise.all(rivals.map((rival) => activate(...rival, code.toLowerCase())));
  assert.deepEqual(answers.map(({ body }) => body.state ?? body.error).sort(), [
    'Tag already activated',
    'Tag already activated',
    'active',
  ]);
  const balances = await Promise.all(rivals.map(([owner]) => owner.get('/api/points/v1')));
  assert.deepEqual(balances.map(({ balance }) => balance).sort(), [0, 0, 100]);
});

test('an unknown code says so, and guessing is stopped', async () => {
  const guesser = await ownerWithPet();
  for (let guess = 0; guess < 10; guess += 1) {
    const { status, body } = await activate(...guesser, guess ? `ZZZZZZZ${guess}` : 'nonsense!');
    assert.deepEqual([status, body.error], [404, 'Unknown code']);
  }
  assert.equal((await activate(...guesser, await world.mint())).status, 429);
});

test('a pet can wear two tags, and a retired one never comes back', async () => {
  const { owner, pet, code } = await world.taggedPet();
  const spare = await world.mint();
  await activate(owner, pet, spare);
  assert.equal((await owner.post(`/api/tags/v1/${code}/retire`)).state, 'retired');
  assert.equal((await activate(owner, pet, code)).status, 409);
  await assert.rejects(world.scan(code), /This tag is not active/);
  assert.equal((await world.scan(spare)).pet.name, 'Luna');
});

test('deleting a pet retires its tags', async () => {
  const { owner, pet, code } = await world.taggedPet();
  await owner.delete(`/api/pets/v1/${pet.id}`);
  const tag = (await world.rows('tags')).find((each) => each.code === code);
  assert.deepEqual([tag.state, tag.petId], ['retired', null]);
});
