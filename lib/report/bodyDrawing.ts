// The figure of components/illustrations/body/Figure.tsx, as markup.
import { ARTWORK_COLORS } from '@/constants/artworkColors';
import {
  BACK_CURLS_PATH,
  DETAIL_PATHS,
  EAR_PATH,
  FACE_PATH,
  HAIR_PATH,
  HEM_PATHS,
  OUTLINE_PATH,
  SHIRT_PATHS,
  SHORTS_PATH,
  SILHOUETTE_PATH,
  SMILE_PATH,
} from '@/constants/bodyFigure';
import type { BodyView } from '@/lib/domain/entities';

import { html, type Html } from './html';

const { figureSkin, hair, ink, shirt, shorts } = ARTWORK_COLORS.light;

function renderMirrored(half: Html): Html {
  return html`${half}<g transform="scale(-1 1)">${half}</g>`;
}

const HEAD_DETAILS: Record<BodyView, Html> = {
  front: html`${renderMirrored(html`<path d="${EAR_PATH}" fill="${figureSkin}" stroke="none" />`)}
    <path d="${FACE_PATH}" fill="${figureSkin}" />
    ${renderMirrored(html`<circle cx="5.8" cy="33.5" r="0.8" />`)}
    <path d="${SMILE_PATH}" />`,
  back: html`<path d="${BACK_CURLS_PATH}" stroke-width="0.8" />`,
};

/** `clipId` must be unique in the document. */
export function renderBodyDrawing(view: BodyView, clipId: string): Html {
  const fills = html`<path d="${SILHOUETTE_PATH}" fill="${figureSkin}" />
    <g clip-path="url(#${clipId})">
      <path d="${SHIRT_PATHS[view]}" fill="${shirt}" />
      <path d="${SHORTS_PATH}" fill="${shorts}" />
    </g>`;
  const lines = html`<path d="${OUTLINE_PATH}${HEM_PATHS[view]}" />
    <path d="${DETAIL_PATHS[view]}" stroke-width="0.8" />`;
  return html`<clipPath id="${clipId}"><path d="${SILHOUETTE_PATH}" /></clipPath>
    ${renderMirrored(fills)}
    <g
      fill="none"
      stroke="${ink}"
      stroke-width="1.6"
      stroke-linecap="round"
      stroke-linejoin="round"
    >
      ${renderMirrored(lines)}
      <path d="${HAIR_PATH}" fill="${hair}" />
      ${HEAD_DETAILS[view]}
    </g>`;
}
