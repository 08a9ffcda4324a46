// Pictures that are drawn at run time, so that the repository needs no photo.
import sharp from 'sharp';

import { clickButton } from './pageActions';

const WIDTH = 1200;
const HEIGHT = 1600;
const LEGS_PATH =
  'M20-48L52-70 66-108 60-132M30-32L72-44 104-72 116-96M36-12L80-4 114 18 128 44M38 8L74 36 92 78 92 108';

const TICK_ON_SKIN_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
  <radialGradient id="skin" r="0.8"><stop stop-color="#ecc0a0"/><stop offset="1" stop-color="#c48c68"/></radialGradient>
  <radialGradient id="redness"><stop stop-color="#cf5548" stop-opacity="0.75"/><stop offset="1" stop-color="#d8705c" stop-opacity="0"/></radialGradient>
  <radialGradient id="body" cx="0.4" cy="0.55" r="0.65"><stop stop-color="#b9562a"/><stop offset="1" stop-color="#5e2410"/></radialGradient>
  <filter id="texture">
    <feTurbulence baseFrequency="0.03 0.05" numOctaves="3"/>
    <feDiffuseLighting surfaceScale="3" lighting-color="#ffd9bd"><feDistantLight azimuth="225" elevation="40"/></feDiffuseLighting>
  </filter>
  <filter id="shadow" x="-1" y="-1" width="3" height="3"><feDropShadow dx="5" dy="6" stdDeviation="4" flood-color="#4a2010" flood-opacity="0.5"/></filter>
  <rect width="100%" height="100%" fill="url(#skin)"/>
  <rect width="100%" height="100%" filter="url(#texture)" opacity="0.3"/>
  <circle cx="630" cy="730" r="260" fill="url(#redness)"/>
  <g transform="translate(600 810) rotate(22)" filter="url(#shadow)">
    <g fill="none" stroke="#33180d" stroke-width="8" stroke-linecap="round" stroke-linejoin="round">
      <path d="${LEGS_PATH}"/><path d="${LEGS_PATH}" transform="scale(-1 1)"/>
      <path d="M-8-68L-10-100M0-68V-98M8-68L10-100"/>
    </g>
    <path d="M0-66C30-66 56-16 56 28C56 68 30 88 0 88S-56 68-56 28C-56-16-30-66 0-66Z" fill="url(#body)"/>
    <path d="M-20 22Q-28 44-20 66M0 28V70M20 22Q28 44 20 66" fill="none" stroke="#5e2410" stroke-width="3" opacity="0.5"/>
    <ellipse cy="-28" rx="31" ry="40" fill="#24110a"/>
    <ellipse cx="-11" cy="-34" rx="5" ry="13" fill="#ffffff" opacity="0.22"/>
  </g>
</svg>`;

export function generateTickImage() {
  return sharp(Buffer.from(TICK_ON_SKIN_SVG)).jpeg({ quality: 90 }).toBuffer();
}

const DEFECT_EDITS = {
  blurred: (image) => image.blur(40),
  tooDark: (image) => image.linear(0.08, 0),
  tooBright: (image) => image.linear(0.1, 232),
  empty: (image) => image.linear(0, 128),
};

export async function generateUnusableImage(defect) {
  return DEFECT_EDITS[defect](sharp(await generateTickImage())).toBuffer();
}

export function generateBlankImage(background) {
  return sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Clicks `buttonName` and selects the JPEG `buffer` in the picker that it opens. */
export async function pickImage(page, buttonName, buffer) {
  const pendingChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await pendingChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Makes the webcam show the JPEG `buffer` from the next page load on. */
export function setWebcamImage(page, buffer) {
  return page.addInitScript(
    (imageUrl) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const image = Object.assign(new Image(), { src: imageUrl });
        await image.decode();
        const { width, height } = image;
        const canvas = Object.assign(document.createElement('canvas'), { width, height });
        // A canvas stream emits a frame only when the canvas is drawn.
        setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 250);
        return canvas.captureStream();
      };
    },
    `data:image/jpeg;base64,${buffer.toString('base64')}`,
  );
}
