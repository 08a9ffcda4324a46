// The backgrounds of composites: skin in several tones, fur, stone, paper, fabric and parts of other photos.
import sharp, { type Sharp } from 'sharp';

import type { Random } from './random';
import { applyTransform, drawImage, drawSoftSpot, fillScene, pickColor, repeatShape } from './svg';

export interface SurfacePhotos {
  skinPaths: string[];
  objectPaths: string[];
}

/** RGB gains that turn the mostly light skin of the photos into lighter and darker tones. */
const SKIN_TONE_GAINS = [
  [1.25, 1.25, 1.25],
  [1.2, 1.1, 1.05],
  [1.1, 1.1, 1.1],
  [1, 1, 1],
  [0.85, 0.74, 0.62],
  [0.58, 0.46, 0.38],
];

async function cropCorner(random: Random, path: string): Promise<Sharp> {
  const { width, height } = await sharp(path).metadata();
  const edge = Math.round(Math.min(width, height) * random.getNumber(0.22, 0.42));
  return sharp(path).extract({
    left: random.pickItem([0, width - edge]),
    top: random.pickItem([0, height - edge]),
    width: edge,
    height: edge,
  });
}

function drawHair(random: Random): string {
  const points = Array.from(
    { length: 3 },
    () => `${random.getNumber(-60, 60)} ${random.getNumber(-60, 60)}`,
  );
  return `<path d="M${points.slice(0, 1).join()} Q${points.slice(1).join()}" fill="none" opacity="0.6"
    stroke="${pickColor(random, [20, 40], [20, 50], [5, 70])}" stroke-width="${random.getNumber(0.15, 0.5)}"/>`;
}

export async function drawSkin(random: Random, { skinPaths }: SurfacePhotos): Promise<string> {
  const patch = await cropCorner(random, random.pickItem(skinPaths));
  const skin = await patch.linear(random.pickItem(SKIN_TONE_GAINS), [0, 0, 0]).jpeg().toBuffer();
  const radius = random.getNumber(12, 55);
  const redness = drawSoftSpot(
    'redness',
    pickColor(random, [345, 368], [50, 80], [42, 60]),
    0.1,
    `rx="${radius}" ry="${radius * random.getNumber(0.7, 1)}" opacity="${random.getNumber(0.3, 0.8)}"`,
  );
  const hairCount = random.getBoolean(0.25) ? random.getNumber(3, 40) : 0;
  return (
    drawImage(skin, 'jpeg') +
    (random.getBoolean(0.35) ? redness : '') +
    repeatShape(hairCount, () => drawHair(random))
  );
}

function drawPaper(random: Random): string {
  const maxSaturation = random.pickItem([8, 15, 55]);
  const shade = drawSoftSpot(
    'shade',
    'black',
    0,
    `cx="${random.getNumber(-70, 70)}" cy="60" rx="90" ry="110" opacity="${random.getNumber(0, 0.3)}"`,
  );
  return fillScene(pickColor(random, [0, 240], [0, maxSaturation], [50, 98])) + shade;
}

function drawFabric(random: Random): string {
  return `${drawPaper(random)}
    <pattern id="weave" width="2" height="2" patternUnits="userSpaceOnUse"
      patternTransform="rotate(${random.getNumber(0, 90)}) scale(${random.getNumber(0.8, 3.5)})">
      <ellipse cx="0.5" cy="0.5" rx="0.5" ry="${random.getNumber(0.2, 0.5)}"/>
      <ellipse cx="1.5" cy="1.2" rx="${random.getNumber(0.2, 0.5)}" ry="0.8" fill="white"/>
    </pattern>
    ${fillScene('url(#weave)', random.getNumber(0.15, 0.6))}`;
}

async function drawObjectPatch(random: Random, { objectPaths }: SurfacePhotos): Promise<string> {
  const patch = await cropCorner(random, random.pickItem(objectPaths));
  return (
    drawImage(await patch.jpeg().toBuffer(), 'jpeg') +
    fillScene('white', random.getNumber(0.1, 0.6))
  );
}

/** From fine plaster to coarse gravel. */
function drawStone(random: Random): string {
  return `${drawPaper(random)}
    <filter id="grain" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" numOctaves="3" baseFrequency="${random.getNumber(0.08, 0.6)}" seed="${random.getNumber(0, 999)}"/>
      <feColorMatrix values="3 0 0 0 -1.05  3 0 0 0 -1.08  3 0.2 0 0 -1.22  0 0 0 0 1"/>
    </filter>
    <g filter="url(#grain)" opacity="${random.getNumber(0.1, 0.9)}">${fillScene('grey')}</g>`;
}

function drawFur(random: Random): string {
  const lightness = random.getNumber(20, 80);
  const hairs = repeatShape(
    500,
    () =>
      `<path d="M${random.getNumber(-90, 50)} ${random.getNumber(-70, 70)} q20 ${random.getNumber(-6, 6)} 40 ${random.getNumber(-12, 12)}"
      fill="none" stroke-width="0.5" stroke="${pickColor(random, [20, 40], [5, 35], [lightness - 20, lightness + 20])}"/>`,
  );
  return (
    fillScene(pickColor(random, [0, 35], [10, 35], [lightness - 15, lightness])) +
    applyTransform(`rotate(${random.getNumber(0, 180)})`, hairs)
  );
}

/** A repeated entry is drawn more often. */
const SURFACES = [
  [drawSkin, drawSkin, drawSkin, drawSkin, drawFur, drawStone],
  [drawPaper, drawPaper, drawFabric, drawFabric, drawObjectPatch, drawStone],
].flat();

export async function drawSurface(random: Random, photos: SurfacePhotos): Promise<string> {
  return random.pickItem(SURFACES)(random, photos);
}

/** Bite marks and rashes, which the training photos lack. */
export function drawSkinMarks(random: Random): string {
  const count = random.pickItem([1, 1, 3, 8, 30]);
  const spread = count === 1 ? 12 : 45;
  const color = pickColor(random, [345, 372], [45, 75], [35, 62]);
  return repeatShape(count, (index) => {
    const radius = random.getNumber(3, 20) / Math.cbrt(count);
    return drawSoftSpot(
      `mark${index}`,
      color,
      random.getNumber(0, 0.5),
      `cx="${random.getNumber(-spread, spread)}" cy="${random.getNumber(-spread, spread)}"
       rx="${radius}" ry="${radius * random.getNumber(0.7, 1)}" opacity="${random.getNumber(0.5, 0.9)}"`,
    );
  });
}
