export const FOREST_WIDTH = 390;
export const FOREST_HEIGHT = 290;

interface Spruce {
  x: number;
  baseY: number;
  height: number;
  tierCount: number;
}

interface TreeLine {
  spacing: number;
  tierCount: number;
  getBaseY: (x: number) => number;
  getMaxHeight: (x: number) => number;
}

/** Maps `seed` to a repeatable value in [0, 1), so that the forest is the same on every launch. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 437.585) % 1;
}

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns jittered x coordinates that extend past both edges of the view box. */
function distributeAcrossWidth(spacing: number): number[] {
  return Array.from(
    { length: Math.ceil(FOREST_WIDTH / spacing) + 2 },
    (_, index) => (index - 1 + getNoise(index + spacing) * 0.6) * spacing,
  );
}

// Every subpath below runs clockwise: under the nonzero fill rule, opposite windings would cancel
// where the shapes of one merged path overlap.

function buildSprucePath({ x, baseY, height, tierCount }: Spruce): string {
  const tierHeight = height / tierCount;
  const topY = baseY - height;
  return Array.from({ length: tierCount }, (_, index) => {
    const bottomY = topY + (index + 1) * tierHeight;
    const apex = formatPoint(x, Math.max(topY, bottomY - tierHeight * 2.3));
    const halfWidth = (height * 0.25 * (index + 1.3)) / tierCount;
    const controlY = bottomY - tierHeight * 0.5;
    const tilt = (getNoise(x + index) - 0.5) * tierHeight * 0.25;
    return [
      `M${apex}`,
      `Q${formatPoint(x + halfWidth * 0.35, controlY)} ${formatPoint(x + halfWidth, bottomY + tilt)}`,
      `Q${formatPoint(x, bottomY + tierHeight * 0.4)} ${formatPoint(x - halfWidth, bottomY - tilt)}`,
      `Q${formatPoint(x - halfWidth * 0.35, controlY)} ${apex}z`,
    ].join('');
  }).join('');
}

function buildTreeLinePath({ spacing, tierCount, getBaseY, getMaxHeight }: TreeLine): string {
  const spruces = distributeAcrossWidth(spacing).map((x) => ({
    x,
    baseY: getBaseY(x),
    height: getMaxHeight(x) * (0.62 + getNoise(x) * 0.38),
    tierCount,
  }));
  const ridge = spruces.map(({ x, baseY, height }) => formatPoint(x, baseY - height * 0.2));
  const ground = `M${ridge.join('L')}V${FOREST_HEIGHT - 20}H${-spacing}z`;
  return ground + spruces.map(buildSprucePath).join('');
}

function buildGrassPath(baseY: number, maxHeight: number, spacing: number): string {
  return distributeAcrossWidth(spacing)
    .map((x) => {
      const tuftFactor = 0.65 + Math.sin(x / 9 + baseY) * 0.35;
      const height = maxHeight * tuftFactor * (0.55 + getNoise(x) * 0.45);
      const tip = formatPoint(x + (getNoise(x + 1) - 0.4) * height * 0.7, baseY - height);
      const controlY = baseY - height * 0.6;
      return [
        `M${formatPoint(x - 1.3, baseY)}`,
        `Q${formatPoint(x - 0.9, controlY)} ${tip}`,
        `Q${formatPoint(x + 0.9, controlY)} ${formatPoint(x + 1.3, baseY)}z`,
      ].join('');
    })
    .join('');
}

/** A stalk that leans to the right and ends in a seed head at (`x`, `y`). */
function buildStalkPath({ x, y }: { x: number; y: number }): string {
  return `M${x} ${y}q-5 14-4 36h-1.4q-.4-22 4.6-36zM${x - 0.6} ${y + 1}q-.6-7 6-11 .6 7-6 11z`;
}

const GRASS_STALKS = [
  { x: 206, y: 254 },
  { x: 214, y: 260 },
  { x: 262, y: 257 },
  { x: 270, y: 252 },
  { x: 278, y: 259 },
];

const NEAR_SPRUCES: Spruce[] = [
  { x: 2, baseY: 274, height: 66, tierCount: 6 },
  { x: 314, baseY: 272, height: 58, tierCount: 6 },
  { x: 329, baseY: 276, height: 46, tierCount: 5 },
  { x: 360, baseY: 270, height: 72, tierCount: 6 },
  { x: 343, baseY: 268, height: 100, tierCount: 8 },
  { x: 379, baseY: 268, height: 140, tierCount: 10 },
];

export const HILLS_PATH =
  'M0 204C34 194 62 195 98 203S168 200 200 198 252 208 284 203 348 172 390 170V280H0z';

export const FAR_FOREST_PATH = buildTreeLinePath({
  spacing: 4.5,
  tierCount: 2,
  getBaseY: (x) => 223 - x * 0.012 + Math.sin(x / 36 + 0.6) * 5,
  getMaxHeight: () => 16,
});

export const MIDDLE_FOREST_PATH = buildTreeLinePath({
  spacing: 7.5,
  tierCount: 4,
  getBaseY: (x) => 250 - Math.abs(x - 235) * 0.025,
  getMaxHeight: (x) => 33 - Math.cos((x - 235) / 62) * 10,
});

export const MEADOW_PATH = 'M0 250C70 242 130 252 200 248S320 236 390 242V280H0z';

export const NEAR_FOREST_PATH = [
  'M0 268C80 270 170 276 250 272S340 260 390 258V286H0z',
  ...NEAR_SPRUCES.map(buildSprucePath),
  buildGrassPath(275, 19, 2.5),
  ...GRASS_STALKS.map(buildStalkPath),
].join('');

export const FOREGROUND_PATH = 'M0 281C70 277 150 285 230 283S340 276 390 279V292H0z';
