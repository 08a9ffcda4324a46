// The animals of composites. Each fills the scene; the caller scales and positions it.
import sharp from 'sharp';

import type { Random } from './random';
import { applyTransform, drawImage, drawSoftSpot, pickColor, repeatShape } from './svg';

export async function drawCutout(random: Random, cutout: Buffer): Promise<string> {
  const image = sharp(cutout).modulate({
    brightness: random.getNumber(0.45, 1.1),
    saturation: random.getNumber(0.5, 1.1),
  });
  // Ticks and other animals get the same brown, so that colour alone separates nothing.
  if (random.getBoolean(0.4)) {
    image.tint(pickColor(random, [8, 30], [20, 60], [20, 30]));
  }
  return drawImage(await image.toBuffer(), 'png');
}

/** A nymph is a pale, translucent amber. */
export async function drawPaleCutout(random: Random, cutout: Buffer): Promise<string> {
  const image = sharp(cutout)
    .modulate({ lightness: random.getNumber(0, 18) })
    .tint(pickColor(random, [24, 40], [30, 60], [35, 50]))
    .blur(random.getNumber(1.5, 4));
  return `<g opacity="${random.getNumber(0.8, 0.95)}">${drawImage(await image.toBuffer(), 'png')}</g>`;
}

/** A glossy ellipsoid around the origin. */
function drawBody(random: Random, color: string, radiusX: number, radiusY: number): string {
  const highlight = drawSoftSpot(
    'highlight',
    'white',
    random.getNumber(0, 0.5),
    `cx="${radiusX * random.getNumber(-0.5, 0.5)}" cy="${radiusY * random.getNumber(-0.5, 0.5)}"
     rx="${radiusX * random.getNumber(0.1, 0.45)}" ry="${radiusY * random.getNumber(0.1, 0.45)}"
     opacity="${random.getNumber(0.1, 0.7)}"`,
  );
  return `
    <radialGradient id="shading" fx="${random.getNumber(0.3, 0.7)}" fy="${random.getNumber(0.3, 0.7)}">
      <stop offset="0.3" stop-opacity="0"/>
      <stop offset="1" stop-color="#201005" stop-opacity="${random.getNumber(0.3, 0.7)}"/>
    </radialGradient>
    <ellipse rx="${radiusX}" ry="${radiusY}" fill="${color}"/>
    <ellipse rx="${radiusX}" ry="${radiusY}" fill="url(#shading)"/>
    ${highlight}`;
}

/** Pairs of jointed legs that fan out from the origin. */
function drawLegs(random: Random, pairCount: number, length: number, color: string): string {
  const width = random.getNumber(1.4, 2.8);
  return repeatShape(pairCount * 2, (index) => {
    const angle = -55 + (100 * Math.floor(index / 2)) / (pairCount - 1) + random.getNumber(-14, 14);
    return applyTransform(
      `scale(${index % 2 === 0 ? 1 : -1} 1) rotate(${angle})`,
      `<path d="M0 0 h${length * 0.6} l${length * 0.25} ${random.getNumber(-4, 6)} l${length * 0.15} ${random.getNumber(-6, 9)}"
        fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`,
    );
  });
}

/** A grey, olive or tan body, with the scutum, mouthparts and eight legs at one end. */
export function drawEngorgedTick(random: Random): string {
  const bodyColor = random.pickItem([
    pickColor(random, [25, 55], [10, 40], [35, 72]),
    pickColor(random, [20, 40], [25, 55], [30, 65]),
    pickColor(random, [190, 340], [2, 14], [25, 68]),
  ]);
  const shellColor = pickColor(random, [5, 25], [25, 65], [7, 26]);
  const grooves = repeatShape(3, (index) => {
    const offset = (index - 1) * random.getNumber(8, 14);
    return `<path d="M${offset} ${random.getNumber(-20, 5)} q${offset * 0.6} 15 0 30" fill="none"
      stroke="black" stroke-width="2" stroke-linecap="round" opacity="${random.getNumber(0, 0.18)}"/>`;
  });
  return `
    ${applyTransform('translate(0 -27)', drawLegs(random, 4, random.getNumber(24, 42), shellColor))}
    ${drawBody(random, bodyColor, random.getNumber(25, 33), 40)}
    ${grooves}
    <ellipse cy="-31" rx="${random.getNumber(7, 13)}" ry="${random.getNumber(9, 14)}" fill="${shellColor}"/>
    <ellipse cy="-44" rx="3.5" ry="${random.getNumber(2, 7)}" fill="${shellColor}"/>`;
}

/** A small, dark body that the scutum half covers, with spread or curled legs. */
export function drawAdultTick(random: Random): string {
  const bodyColor = pickColor(random, [5, 28], [30, 75], [10, 38]);
  const shellColor = pickColor(random, [5, 25], [25, 65], [7, 26]);
  const radiusX = random.getNumber(17, 23);
  return `
    ${applyTransform('translate(0 -6)', drawLegs(random, 4, random.getNumber(28, 50), shellColor))}
    ${applyTransform('translate(0 6)', drawBody(random, bodyColor, radiusX, 28))}
    <ellipse cy="-9" rx="${radiusX * 0.62}" ry="${random.getNumber(13, 17)}" fill="${shellColor}"/>
    <ellipse cy="-28" rx="4" ry="${random.getNumber(4, 9)}" fill="${shellColor}"/>`;
}

/** A brown insect with a banded abdomen, from narrow like a flea to broad like a bed bug. */
export function drawInsect(random: Random): string {
  const color = pickColor(random, [8, 32], [40, 75], [12, 42]);
  const radiusX = random.getNumber(13, 28);
  const radiusY = 32;
  const bandOpacity = random.getNumber(0.15, 0.5);
  const bands = repeatShape(8, (index) => {
    const y = -22 + index * 6.5;
    const halfWidth = radiusX * Math.sqrt(1 - (y / radiusY) ** 2);
    return `<path d="M${-halfWidth} ${y} Q0 ${y + 5} ${halfWidth} ${y}" fill="none" stroke="black" stroke-width="1.6" opacity="${bandOpacity}"/>`;
  });
  const legColor = pickColor(random, [20, 38], [35, 65], [25, 55]);
  return `
    <g opacity="${random.getNumber(0.3, 1)}" transform="translate(0 -14)">${drawLegs(random, 3, random.getNumber(20, 40), legColor)}</g>
    <path d="M-16 -50 l7 10 l9 5 l9 -5 l7 -10" fill="none" stroke="${legColor}" stroke-width="${random.getNumber(0, 1.4)}"/>
    <ellipse cy="-23" rx="${random.getNumber(9, 15)}" ry="8" fill="${color}"/>
    <ellipse cy="-33" rx="6" ry="6" fill="${color}"/>
    ${applyTransform('translate(0 12)', drawBody(random, color, radiusX, radiusY) + bands)}`;
}

/** Like a tick it has eight legs, but they are long and its body has a waist. */
export function drawSpider(random: Random): string {
  const color = pickColor(random, [15, 40], [15, 60], [10, 48]);
  const legWidth = random.getNumber(0.9, 2.2);
  const legs = repeatShape(8, (index) => {
    const angle = -62 + 38 * Math.floor(index / 2) + random.getNumber(-12, 12);
    const bend = Math.sign(angle) * random.getNumber(0, 10);
    const path = `d="M0 0 h${random.getNumber(17, 27)} l14 ${bend} l10 ${bend * 1.5}" fill="none" stroke-width="${legWidth}"`;
    return applyTransform(
      `scale(${index % 2 === 0 ? 1 : -1} 1) rotate(${angle})`,
      `<path ${path} stroke="${color}"/><path ${path} stroke="black" stroke-dasharray="3 7" opacity="0.4"/>`,
    );
  });
  const radius = random.getNumber(8, 14);
  const speckles = repeatShape(
    random.getNumber(0, 40),
    () =>
      `<circle cx="${radius * random.getNumber(-0.65, 0.65)}" cy="${radius * random.getNumber(-0.8, 0.8)}"
      r="${random.getNumber(0.5, 1.8)}" fill="${random.pickItem(['black', 'wheat'])}" opacity="0.5"/>`,
  );
  return `${legs}
    <ellipse rx="6" ry="7.5" fill="${color}"/>
    ${applyTransform(`translate(0 ${radius + 5})`, drawBody(random, color, radius, radius * 1.2) + speckles)}`;
}
