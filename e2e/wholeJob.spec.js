import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { PARK, PASSWORD } from '../testing/actions.js';
import { browserPath } from '../testing/browser.js';
import { petPicture } from '../testing/inputs.js';
import { runCommand, serveByCommand, tempFolder } from '../testing/processes.js';
import {
  choosePhoto,
  expect,
  fillIn,
  link,
  pins,
  press,
  sees,
  standingAt,
  test,
} from './fixtures.js';

const FRAME = 480;

const decoder = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: await readFile(decoder) } });

const addressIn = async (picture) => (await readBarcodes(picture))[0].text;

/** The first tag on a printed sheet, as a camera would frame it. */
async function firstTagOf(pdf) {
  const document = await (await PDFiumLibrary.init()).loadDocument(pdf);
  const { data, width, height } = await document.getPage(0).render({ scale: 3, render: 'bitmap' });
  return sharp(data, { raw: { width, height, channels: 4 } }).extract({
    left: 90,
    top: 60,
    width: FRAME,
    height: FRAME,
  });
}

async function browserSeeing(picture, folder) {
  const video = join(folder, 'camera.y4m');
  const light = await picture.clone().extractChannel(1).raw().toBuffer();
  await writeFile(video, [
    `YUV4MPEG2 W${FRAME} H${FRAME} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    light,
    Buffer.alloc(light.length / 2, 128),
  ]);
  return chromium.launch({
    executablePath: browserPath,
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`],
  });
}

test('a minted, printed tag is activated by camera, scanned by a stranger, and alerts its owner', async ({
  visit,
}) => {
  const DATA_DIR = await tempFolder();
  const server = await serveByCommand({ DATA_DIR });
  await runCommand(['tags', 'mint', '1', '--pdf', 'tags.pdf', '--trial'], {
    DATA_DIR,
    PUBLIC_URL: server.url,
  });
  const printed = await firstTagOf(await readFile(join(DATA_DIR, 'tags.pdf')));
  const browser = await browserSeeing(printed, DATA_DIR);

  const app = await visit(server.url, { browser, mayCall: server.url, permissions: ['camera'] });
  await press(app, 'Create an account');
  await fillIn(app, { 'E-mail': 'owner@example.com', Password: PASSWORD });
  await press(app, 'Create account');
  await sees(app, 'This server sends no e-mail');
  await press(app, 'Add pet');
  await fillIn(app, { Name: 'Luna', 'Phone number': '(020) 7946-0123' });
  await choosePhoto(app, await petPicture());
  await press(app, 'Save');
  await press(app, /Activate Luna's tag/);
  await press(app, 'Scan with camera');
  await press(app, 'Done');

  const finder = await visit(await addressIn(await printed.png().toBuffer()), {
    mayCall: server.url,
    ...standingAt(PARK),
  });
  await expect(link(finder, 'Call')).toHaveAttribute('href', 'tel:+442079460123');
  await expect(finder.getByRole('img', { name: 'Luna' })).toHaveJSProperty('naturalWidth', 360);
  await expect(app.getByRole('alert')).toContainText('location not shared');
  await press(finder, 'Share my location');
  await press(app, /finder shared a location/);
  await expect(pins(app)).toHaveCount(1);
  await sees(app, '51.50730, -0.16570');
  await Promise.all([browser.close(), server.stop()]);
});

test("the spare on screen and on paper both hold the tag's address", async ({ world, visit }) => {
  const { owner, pet, code } = await world.taggedPet();
  const app = await visit(`/pets/${pet.id}/tags/${code}`, { as: owner });
  const { bytes } = await world
    .stranger()
    .send('GET', await link(app, 'Print a spare').getAttribute('href'));
  const pictures = [
    await app.getByRole('img', { name: "This tag's QR code" }).screenshot(),
    await (await firstTagOf(bytes)).png().toBuffer(),
  ];
  for (const picture of pictures)
    expect(await addressIn(picture)).toBe(`${world.url}/t/${code}`.toUpperCase());
});
