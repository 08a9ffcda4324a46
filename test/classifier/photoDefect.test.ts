import sharp from 'sharp';

import { INPUT_SIZE } from '@/lib/domain/classifier/modelShape';
import { findPhotoDefect } from '@/lib/domain/classifier/photoDefect';
import { computePhotoStatistics } from '@/lib/domain/classifier/photoStatistics';
import { DEGRADATIONS, degradePhoto } from '@/scripts/classifier/degradations';
import { createRandom } from '@/scripts/classifier/training/random';

const FINGER_ON_LENS = `
  <radialGradient id="glow" r="0.9"><stop stop-color="#ff7040"/><stop offset="1" stop-color="#c01808"/></radialGradient>
  <rect width="900" height="900" fill="url(#glow)"/>`;

function drawSpot(radius, color = '#301808') {
  return `<circle cx="450" cy="450" r="${radius}" fill="${color}"/>`;
}

function createImage(background, shapes = '') {
  return Buffer.from(
    `<svg width="900" height="900"><rect width="900" height="900" fill="${background}"/>${shapes}</svg>`,
  );
}

async function findDefect(image, noiseAmplitude = 0) {
  const pixels = await sharp(image).resize(INPUT_SIZE).removeAlpha().raw().toBuffer();
  const noise = createRandom('noise').getBytes(pixels.length);
  const noisyPixels = new Uint8ClampedArray(pixels).map(
    (value, index) => value + noiseAmplitude * (noise[index] / 127.5 - 1),
  );
  return findPhotoDefect(computePhotoStatistics(noisyPixels));
}

describe('findPhotoDefect', () => {
  it.each([
    ['a large spot on light skin', createImage('peachpuff', drawSpot(150))],
    ['a tiny spot on light skin', createImage('peachpuff', drawSpot(15))],
    ['a spot on dark skin', createImage('#553826', drawSpot(150))],
    ['a spot on white paper', createImage('white', drawSpot(150))],
    ['a tiny spot on white paper', createImage('white', drawSpot(15))],
  ])('accepts %s', async (_name, image) => {
    expect(await findDefect(image)).toBeNull();
  });

  it.each(['black', 'white', 'peachpuff'])('returns empty for solid %s', async (color) => {
    expect(await findDefect(createImage(color))).toBe('empty');
  });

  it.each([
    ['a black frame', 8, 'empty', createImage('#0c0c0c')],
    ['a black frame', 30, 'tooDark', createImage('#0c0c0c')],
    ['a finger on the lens', 0, 'empty', createImage('red', FINGER_ON_LENS)],
    ['a finger on the lens', 24, 'blurred', createImage('red', FINGER_ON_LENS)],
  ])('rejects %s with a noise amplitude of %i as %s', async (_name, amplitude, defect, image) => {
    expect(await findDefect(image, amplitude)).toBe(defect);
  });

  it('returns tooBright for a washed-out spot', async () => {
    expect(await findDefect(createImage('white', drawSpot(150, '#e8e8e8')))).toBe('tooBright');
  });

  it.each([
    ['defocused', 'blurred'],
    ['shaken', 'blurred'],
    ['darkened', 'tooDark'],
  ])('rejects a %s photo as %s', async (name, expectedDefect) => {
    const image = createImage('peachpuff', drawSpot(150));

    const degradedImage = await degradePhoto(image, DEGRADATIONS[name], createRandom(name));

    expect(await findDefect(degradedImage)).toBe(expectedDefect);
  });
});
