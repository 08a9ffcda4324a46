// A training scene is an SVG document whose coordinates run from -50 to 50 on both axes.
import type { Random } from './random';

type Range = [min: number, max: number];

export function pickColor(random: Random, hue: Range, saturation: Range, lightness: Range): string {
  return `hsl(${random.getNumber(...hue)}, ${random.getNumber(...saturation)}%, ${random.getNumber(...lightness)}%)`;
}

/** Fits the image into the scene. */
export function drawImage(image: Buffer, format: 'jpeg' | 'png'): string {
  return `<image x="-50" y="-50" width="100" height="100" href="data:image/${format};base64,${image.toString('base64')}"/>`;
}

export function fillScene(paint: string, opacity = 1): string {
  return `<rect x="-50" y="-50" width="100" height="100" fill="${paint}" opacity="${opacity}"/>`;
}

export function applyTransform(transform: string, content: string): string {
  return `<g transform="${transform}">${content}</g>`;
}

/** An ellipse that fades out from `solidFraction` of its radius. `id` is unique in the scene. */
export function drawSoftSpot(
  id: string,
  color: string,
  solidFraction: number,
  attributes: string,
): string {
  return `
    <radialGradient id="${id}">
      <stop offset="${solidFraction}" stop-color="${color}"/>
      <stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </radialGradient>
    <ellipse fill="url(#${id})" ${attributes}/>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}
