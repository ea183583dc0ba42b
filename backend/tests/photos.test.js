import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { MAX } from '../../common/sizes.js';
import { addEntry, addPet, photoForm, uploadPhoto } from '../../testing/actions.js';
import { petPicture, samplePath, withSamples } from '../../testing/inputs.js';
import { startWorld } from '../../testing/world.js';

const world = await startWorld();
after(world.stop);

const owner = await world.signUp();
const picture = await petPicture();
const statusOf = async (client, url) => (await client.send('GET', url)).status;
const stored = async (bytes) => (await owner.send('GET', await uploadPhoto(owner, bytes))).bytes;
const refusalOf = async (bytes, field) =>
  (await owner.send('POST', '/api/photos/v1', photoForm(bytes, field))).body.error;

test('every sample photo is stored as a clean JPEG in both sizes', withSamples, async () => {
  for (const name of await readdir(samplePath('photos'))) {
    const url = await uploadPhoto(owner, await readFile(samplePath('photos', name)));
    const [large, small] = [
      await owner.send('GET', url),
      await owner.send('GET', `${url}?size=small`),
    ];
    for (const { bytes } of [large, small]) {
      const { format, exif, xmp, icc, iptc, space } = await sharp(bytes).metadata();
      assert.deepEqual(
        [format, space, exif ?? xmp ?? icc ?? iptc],
        ['jpeg', 'srgb', undefined],
        name,
      );
    }
    assert.ok(small.bytes.length <= 30_000, name);
  }
});

test('a photo is turned upright and loses its position', async () => {
  const sideways = await sharp(picture)
    .resize(300, 200)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { width, height, exif } = await sharp(await stored(sideways)).metadata();
  assert.deepEqual([width, height, exif], [200, 300, undefined]);
});

test('what is not a usable photo is refused with its cause', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['', 'plain text', svg, picture.subarray(0, 200)])
    assert.match(await refusalOf(bytes), /not a photo/);
  assert.match(await refusalOf(picture, 'file'), /multipart field "photo"/);
  assert.match(await refusalOf(Buffer.alloc(MAX.photoBytes + 1)), /over 25 MB/);

  const huge = Buffer.from(await sharp(picture).jpeg().toBuffer());
  const frameHeader = huge.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) huge.writeUInt16BE(11_000, frameHeader + offset);
  assert.match(await refusalOf(huge), /over 120 megapixels/);
});

test('a label is served to others only while its entry is visible', async () => {
  const labelPhotoUrl = await uploadPhoto(owner, picture);
  const entry = await addEntry(owner, await addPet(owner), { labelPhotoUrl });
  const shown = await world.stranger().send('GET', labelPhotoUrl);
  assert.deepEqual([shown.status, shown.headers.get('cache-control')], [200, 'no-store']);
  await owner.patch(`/api/medical/v1/${entry.id}`, { publicVisible: false });
  assert.equal(await statusOf(world.stranger(), labelPhotoUrl), 404);
  assert.equal(await statusOf(await world.signUp(), labelPhotoUrl), 404);
  assert.equal(await statusOf(owner, labelPhotoUrl), 200);
});

test('a replaced or deleted photo is gone', async () => {
  const [first, second] = [await uploadPhoto(owner, picture), await uploadPhoto(owner, picture)];
  const pet = await addPet(owner, { photoUrl: first });
  await owner.patch(`/api/pets/v1/${pet.id}`, { photoUrl: second });
  assert.deepEqual([await statusOf(owner, first), await statusOf(owner, second)], [404, 200]);
  await owner.delete(`/api/pets/v1/${pet.id}`);
  assert.equal(await statusOf(owner, second), 404);
});

test("a pet cannot use an outside address or another person's upload", async () => {
  const theirs = await uploadPhoto(await world.signUp(), picture);
  for (const photoUrl of [theirs, 'https://example.org/dog.jpg'])
    await assert.rejects(addPet(owner, { photoUrl }), /400.*photo was not found/);
});
