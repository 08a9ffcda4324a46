// Simulates the faults of a close-up that is taken with one hand. Lengths are in pixels at PHOTO_SIZE.
import sharp, { type Sharp } from 'sharp';

import type { Random } from './training/random';

const PHOTO_SIZE = 900;

const MAX_NOISE_AMPLITUDE = 12;

export type Degradation = (image: Sharp, random: Random) => Sharp;

function defocusImage(image: Sharp, random: Random): Sharp {
  return image.blur(random.getNumber(8, 24));
}

/** Convolves the image with a line at a random angle. */
function shakeImage(image: Sharp, random: Random): Sharp {
  const radius = Math.round(random.getNumber(15, 45));
  const angle = random.getNumber(0, Math.PI);
  const size = 2 * radius + 1;
  const kernel = Array.from({ length: size * size }, () => 0);
  for (let distance = -radius; distance <= radius; distance += 1) {
    const x = radius + Math.round(distance * Math.cos(angle));
    const y = radius + Math.round(distance * Math.sin(angle));
    kernel[y * size + x] = 1;
  }
  return image.convolve({ width: size, height: size, kernel });
}

function darkenImage(image: Sharp, random: Random): Sharp {
  return image.linear(random.getNumber(0.05, 0.35), 0);
}

export const DEGRADATIONS: Record<string, Degradation> = {
  defocused: defocusImage,
  shaken: shakeImage,
  darkened: darkenImage,
};

function addSensorNoise(pixels: Uint8Array, random: Random): Uint8ClampedArray {
  const amplitude = random.getNumber(0, MAX_NOISE_AMPLITUDE);
  const noise = random.getBytes(pixels.length);
  return new Uint8ClampedArray(pixels).map(
    (value, index) => value + amplitude * ((noise[index] ?? 0) / 127.5 - 1),
  );
}

/** Returns the central square of the photo at `path` as a JPEG with `degradation` and sensor noise. */
export async function degradePhoto(
  path: string,
  degradation: Degradation,
  random: Random,
): Promise<Buffer> {
  const image = sharp(path, { autoOrient: true }).resize(PHOTO_SIZE, PHOTO_SIZE).flatten();
  const { data, info } = await degradation(image, random)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(addSensorNoise(data, random), { raw: info }).jpeg({ quality: 90 }).toBuffer();
}
