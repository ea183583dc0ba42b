import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

const { SAMPLES_DIR } = process.env;

/** Options for a test that reads real inputs from the folder that SAMPLES_DIR names. */
export const withSamples = { skip: !SAMPLES_DIR && 'SAMPLES_DIR is not set' };

export const samplePath = (...parts) => join(SAMPLES_DIR, ...parts);
export const readSample = (...parts) => JSON.parse(readFileSync(samplePath(...parts), 'utf8'));

export const MARKUP = '<img src=x onerror="alert(1)">&\'';

const EARS = {
  dog: 'M200 190C90 150 40 380 130 430c60-40 70-140 70-240zm240 0c110-40 160 190 70 240-60-40-70-140-70-240z',
  cat: 'M165 280 150 90l150 90zm310 0 15-190-150 90z',
};

/** A drawn portrait as a JPEG. `grain` makes it as hard to compress as a photograph. */
export async function petPicture({ species = 'dog', side = 640, grain = 0 } = {}) {
  const [coat, ears, sky] =
    species === 'dog' ? ['#D9A05B', '#8A5A2B', '#CFE3D0'] : ['#8C8F99', '#5D606B', '#F6DFC0'];
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 640 640" width="${side}" height="${side}">
    <rect width="640" height="640" fill="${sky}"/><ellipse cx="320" cy="660" rx="190" ry="200" fill="${coat}"/>
    <path d="M190 490q130 80 260 0v36q-130 80-260 0z" fill="#3F616C"/><circle cx="320" cy="588" r="30" fill="#fff"/>
    <ellipse cx="320" cy="330" rx="165" ry="175" fill="${coat}"/><path d="${EARS[species]}" fill="${ears}"/>
    <ellipse cx="320" cy="410" rx="90" ry="72" fill="#FBF1E1"/><path d="M298 432h44v26a22 22 0 0 1-44 0z" fill="#E37B86"/>
    <g fill="#2B2119"><circle cx="255" cy="305" r="19"/><circle cx="385" cy="305" r="19"/><ellipse cx="320" cy="375" rx="32" ry="23"/></g>
    <g fill="#fff"><circle cx="262" cy="298" r="6"/><circle cx="392" cy="298" r="6"/></g>
    <path d="M268 418q26 28 52-14 26 42 52 14" fill="none" stroke="#2B2119" stroke-width="8" stroke-linecap="round"/></svg>`;
  const noise = { type: 'gaussian', mean: 128, sigma: grain };
  const speckle = await sharp({ create: { width: 500, height: 500, channels: 3, noise } })
    .resize(side, side)
    .png()
    .toBuffer();
  return sharp(Buffer.from(drawing))
    .composite([{ input: speckle, blend: 'overlay' }])
    .jpeg({ quality: 90 })
    .toBuffer();
}
