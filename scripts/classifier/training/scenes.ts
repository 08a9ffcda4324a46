import sharp from 'sharp';

import { INPUT_SIZE } from '@/lib/domain/classifier/modelShape';

import type { Random } from './random';
import { applyTransform, drawImage, drawSoftSpot } from './svg';

/** Rotates, mirrors, stretches and shifts `content`. `scale` is a fraction of the scene's edge. */
function transformRandomly(random: Random, scale: number, content: string): string {
  const scaleX = scale * random.getNumber(0.85, 1.1) * random.pickItem([1, -1]);
  return applyTransform(
    `translate(${random.getNumber(-9, 9)} ${random.getNumber(-9, 9)}) rotate(${random.getNumber(0, 360)}) scale(${scaleX} ${scale})`,
    content,
  );
}

/** Positions `subject` near the centre, above its shadow. */
export function positionSubject(random: Random, scale: number, subject: string): string {
  return `
    <filter id="shadow" color-interpolation-filters="sRGB">
      <feDropShadow dx="${scale * random.getNumber(-4, 4)}" dy="${scale * random.getNumber(0, 5)}"
        stdDeviation="${scale * random.getNumber(1, 4)}" flood-opacity="${random.getNumber(0.1, 0.6)}"/>
    </filter>
    <g filter="url(#shadow)">${transformRandomly(random, scale, subject)}</g>`;
}

export async function drawPhoto(path: string): Promise<string> {
  return drawImage(
    await sharp(path).resize(INPUT_SIZE, INPUT_SIZE).jpeg({ quality: 95 }).toBuffer(),
    'jpeg',
  );
}

/** Shrinks the photo and fades it into a blurred copy of its top edge. */
export async function drawDistantPhoto(random: Random, path: string): Promise<string> {
  const extension = await sharp(path)
    .resize(32, 32)
    .extract({ left: 0, top: 0, width: 32, height: 4 })
    .blur(6)
    .png()
    .toBuffer();
  const photo = `
    <mask id="fade">${drawSoftSpot('disc', 'white', 0.85, 'rx="52" ry="52"')}</mask>
    <g mask="url(#fade)">${await drawPhoto(path)}</g>`;
  return (
    applyTransform('scale(1.2 12)', drawImage(extension, 'png')) +
    transformRandomly(random, random.getNumber(0.3, 1.2), photo)
  );
}

/** Returns packed RGB with the flaws of a phone photo: low resolution, poor light and JPEG artefacts. */
export async function renderScene(random: Random, scene: string): Promise<Uint8Array<ArrayBuffer>> {
  const size = Math.round(random.getNumber(90, INPUT_SIZE));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-49 -49 98 98">${scene}</svg>`;
  const jpeg = await sharp(Buffer.from(svg))
    .blur(random.getNumber(0.3, 1))
    .modulate({ brightness: random.getNumber(0.8, 1.1), saturation: random.getNumber(0.7, 1.15) })
    .jpeg({ quality: Math.round(random.getNumber(55, 95)) })
    .toBuffer();
  return new Uint8Array(await sharp(jpeg).resize(INPUT_SIZE).raw().toBuffer());
}
