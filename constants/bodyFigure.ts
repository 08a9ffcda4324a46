import type { BodyView } from '@/lib/domain/entities';

/** Stored pins use these coordinates, so the figure's proportions must not change. */
export const FIGURE_BOUNDS = { x: -78, y: 0, width: 156, height: 320 };
export const FIGURE_VIEW_BOX = `${FIGURE_BOUNDS.x} ${FIGURE_BOUNDS.y} ${FIGURE_BOUNDS.width} ${FIGURE_BOUNDS.height}`;

// Each path describes the half at x ≥ 0, which the figure mirrors. Filled paths extend to x = -1,
// so that the halves overlap without an antialiasing seam.

const OUTLINE_SEGMENTS = {
  shoulder: 'M7.5 42V52C7.5 58 16 59.8 24.5 62.3C33 64.8 37 71 39.3 80',
  outerArm: 'C42 92 45 106 48.5 117C53.5 128 56.5 144 60.5 158',
  thumb: 'C64.5 160 69 164 71.5 168.5C73 171.5 70 173.5 67.8 171.2L65.2 168.5',
  fingers: 'L68.6 179C71 187.5 60.5 191.5 56.5 184.5C53.5 179 52.5 170 51.5 162',
  innerArm: 'C47 150 39.5 138 35.5 123C31.5 113 27.5 103 24.5 92',
  flank: 'C25 108 25 130 27 150Q29.8 170 31 194',
  outerLeg: 'L28.6 194.3C28 206 26 218 25.5 230C25.5 238 27.3 246 27 257C26.5 271 22 284 21.3 297',
  foot: 'C21.5 303 28 306 29 310.5C29.8 315 24 315.5 18.5 315.5C13 315.5 9.5 315 9.7 310C10 305 11 302 11 297',
  innerLeg: 'C11 284 7.3 271 7.3 257C7.3 247 8.7 240 8 231C7.5 220 6 208 5.4 197L3.4 197.2 1 177H0',
};

export const OUTLINE_PATH = Object.values(OUTLINE_SEGMENTS).join('');
export const SILHOUETTE_PATH = `${OUTLINE_PATH}H-1V42Z`;

// The filled paths below overshoot the outline and are clipped to the silhouette.

export const NECK_SHADOW_PATH = 'M-1 42H9V51Q5 55.5-1 55.5Z';
export const SHORTS_PATH = 'M-1 153Q14 153 30 149.5L34 193.7-1 197.7Z';

// The neckline is higher at the back.
export const NECK_PATHS: Record<BodyView, string> = {
  front: 'M-1 73C8 73 13 68 14 58V40H-1Z',
  back: 'M-1 65Q10 65 14 59.5V40H-1Z',
};
export const SHIRT_PATHS: Record<BodyView, string> = {
  front: 'M-1 73C8 73 13 68 14 58L23 60C21.5 72 21 85 24.5 93L30 149.5Q14 153-1 153Z',
  back: 'M-1 65Q10 65 14 59L23 60C21.5 72 21 85 24.5 93L30 149.5Q14 153-1 153Z',
};

const SHARED_HEMS_PATH = 'M22.8 62C21.4 73 21.2 85 24.5 93M0 153Q13 153 27 150M5.4 197L28.6 194.3';
export const HEM_PATHS: Record<BodyView, string> = {
  front: `M0 73C8 73 12.6 68 13.9 59.3${SHARED_HEMS_PATH}`,
  back: `M0 65Q10 65 14 59.3${SHARED_HEMS_PATH}`,
};

const FINGERS_PATH = 'M58.3 179l2.6 8M62.4 177.5l2.8 8.5';
/** Fingers, elbow, knee and pocket. */
export const DETAIL_PATHS: Record<BodyView, string> = {
  front: `${FINGERS_PATH}M39.5 121.5l5.5-2M13 232q4 3.5 8 0M17 153q1 10 11 12`,
  back: `${FINGERS_PATH}M40.5 121q3 2 5-1.5M12.5 231h8.5M9 162l13-1v10l-6 3.5-7-2.5z`,
};

// The paths of the head are whole, except for the ear.

export const EAR_PATH = 'M14 31.5C20.5 28 20.5 39.5 12.5 40Z';
export const FACE_PATH =
  'M-15 31Q-11.5 28-11 22.5Q-5 25.5 1 21.5Q6 25.5 11.5 22Q11.5 28 15 31C15 43 8 51 0 51S-15 43-15 31Z';
export const SMILE_PATH = 'M-4 41.5Q0 44.8 4 41.5';

export const HAIR_PATH =
  'M-11 46A7 7 0 0 1-21 38.5A8 8 0 0 1-22 24A9 9 0 0 1-13 10A11 11 0 0 1 3 6A10 10 0 0 1 17 13A8.5 8.5 0 0 1 22.5 25A8 8 0 0 1 21 38.5A7 7 0 0 1 11 46Q6 51 0 47.5Q-6 51-11 46Z';
export const BACK_CURLS_PATH = 'M-12 22q1 5 6 4M2 16q4 3 8-1M-5 35q3 3 6 0M6 29q5 1 6-4';
