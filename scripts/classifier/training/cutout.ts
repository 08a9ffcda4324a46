// Separates an animal from a plain background, so that it can be composited onto other surfaces.
import sharp from 'sharp';

const SIZE = 256;
const PIXEL_COUNT = SIZE * SIZE;
/** A pixel within this RGB distance of enough border pixels has a background colour. */
const BACKGROUND_DISTANCE = 30;
const MIN_BORDER_MATCH_COUNT = 4;
const BORDER_SAMPLE_STEP = 9;
const LEAF_GREEN_MARGIN = 5;
const MIN_AREA_FRACTION = 0.06;
const MAX_BORDER_CONTACT_FRACTION = 0.05;

const PIXEL_INDICES = Array.from({ length: PIXEL_COUNT }, (_, index) => index);

function listNeighbors(index: number): number[] {
  const column = index % SIZE;
  return [
    column > 0 ? index - 1 : -1,
    column < SIZE - 1 ? index + 1 : -1,
    index - SIZE,
    index + SIZE,
  ].filter((neighbor) => neighbor >= 0 && neighbor < PIXEL_COUNT);
}

const BORDER_INDICES = PIXEL_INDICES.filter((index) => listNeighbors(index).length < 4);

function fillRegion(startIndices: number[], isIncluded: (index: number) => boolean): Set<number> {
  const region = new Set(startIndices.filter(isIncluded));
  // A Set's iterator also visits the values that the loop adds.
  for (const index of region) {
    for (const neighbor of listNeighbors(index)) {
      if (!region.has(neighbor) && isIncluded(neighbor)) {
        region.add(neighbor);
      }
    }
  }
  return region;
}

type Color = [red: number, green: number, blue: number];

function getColor(rgb: Buffer, index: number): Color {
  return [rgb.readUInt8(index * 3), rgb.readUInt8(index * 3 + 1), rgb.readUInt8(index * 3 + 2)];
}

function areColorsSimilar(first: Color, second: Color): boolean {
  const squaredDistance =
    (first[0] - second[0]) ** 2 + (first[1] - second[1]) ** 2 + (first[2] - second[2]) ** 2;
  return squaredDistance < BACKGROUND_DISTANCE ** 2;
}

function isLeafColor([red, green, blue]: Color): boolean {
  return green > red + LEAF_GREEN_MARGIN && green > blue + LEAF_GREEN_MARGIN;
}

function listForegroundIndices(rgb: Buffer): number[] {
  const borderColors = BORDER_INDICES.filter((_, index) => index % BORDER_SAMPLE_STEP === 0).map(
    (index) => getColor(rgb, index),
  );
  const background = fillRegion(BORDER_INDICES, (index) => {
    const color = getColor(rgb, index);
    const matches = borderColors.filter((borderColor) => areColorsSimilar(color, borderColor));
    return matches.length >= MIN_BORDER_MATCH_COUNT;
  });
  return PIXEL_INDICES.filter(
    (index) => !background.has(index) && !isLeafColor(getColor(rgb, index)),
  );
}

function findLargestRegion(indices: number[]): Set<number> {
  const unvisited = new Set(indices);
  let largestRegion = new Set<number>();
  for (const index of unvisited) {
    const region = fillRegion([index], (candidate) => unvisited.has(candidate));
    region.forEach((member) => unvisited.delete(member));
    largestRegion = region.size > largestRegion.size ? region : largestRegion;
  }
  return largestRegion;
}

/** Returns the subject as a trimmed, transparent PNG, or null when the background is not plain. */
export async function extractCutout(path: string): Promise<Buffer | null> {
  const { width, height } = await sharp(path).metadata();
  const rgb = await sharp(path).flatten().resize(SIZE, SIZE, { fit: 'fill' }).raw().toBuffer();
  const subject = findLargestRegion(listForegroundIndices(rgb));
  const contactCount = BORDER_INDICES.filter((index) => subject.has(index)).length;
  if (
    subject.size < PIXEL_COUNT * MIN_AREA_FRACTION ||
    contactCount > BORDER_INDICES.length * MAX_BORDER_CONTACT_FRACTION
  ) {
    return null;
  }
  const mask = Uint8Array.from(PIXEL_INDICES, (index) => (subject.has(index) ? 255 : 0));
  // The linear step moves the blurred edge inwards, which removes the fringe of background colour.
  const alpha = await sharp(mask, { raw: { width: SIZE, height: SIZE, channels: 1 } })
    .resize(width, height, { fit: 'fill' })
    .blur(Math.max(0.6, width / SIZE))
    .linear(2.5, -382)
    .toColorspace('b-w')
    .png()
    .toBuffer();
  const maskedImage = await sharp(path).flatten().joinChannel(alpha).png().toBuffer();
  return sharp(maskedImage)
    .trim({ background: 'transparent' })
    .resize(SIZE, SIZE, { fit: 'inside' })
    .toBuffer();
}
