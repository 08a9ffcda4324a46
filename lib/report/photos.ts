import { clamp } from '@/lib/domain/clamp';
import type { Photo } from '@/lib/domain/entities';
import { getPhotoTime } from '@/lib/domain/photo';

import { renderDayAndDate, renderHeadedBlocks } from './fragments';
import { html, type Html } from './html';
import type { EmbeddedPhoto, ReportBite, ReportContext } from './reportData';

const MAX_SINGLE_ROW_COUNT = 4;
const SPLIT_ROW_COUNT = 3;
const GAP_PERCENT = 1.5;
/** Limits the height of a row that its photos do not fill. */
const MIN_ROW_ASPECT_RATIO = 3;
/** `min` keeps a figure as wide as its caption. `max` keeps a panorama from shrinking its row. */
const FIGURE_ASPECT_RATIOS = { min: 0.7, max: 1.5 };

function getFigureAspectRatio({ width, height }: Photo): number {
  return clamp(width / height, FIGURE_ASPECT_RATIOS.min, FIGURE_ASPECT_RATIOS.max);
}

function splitIntoRows(photos: EmbeddedPhoto[]): EmbeddedPhoto[][] {
  return photos.length <= MAX_SINGLE_ROW_COUNT
    ? [photos]
    : [photos.slice(0, SPLIT_ROW_COUNT), photos.slice(SPLIT_ROW_COUNT)];
}

/** Widths are proportional to the aspect ratios, which gives one height without cropping a rash. */
function renderRow(context: ReportContext, bite: ReportBite, photos: EmbeddedPhoto[]): Html {
  const rowAspectRatio = photos.reduce((sum, photo) => sum + getFigureAspectRatio(photo), 0);
  const availablePercent = 100 - GAP_PERCENT * (photos.length - 1);
  const scale = availablePercent / Math.max(rowAspectRatio, MIN_ROW_ASPECT_RATIO);
  const figures = photos.map((photo) => {
    const aspectRatio = getFigureAspectRatio(photo);
    return html`<figure style="width: ${aspectRatio * scale}%">
      <img
        alt=""
        style="aspect-ratio: ${aspectRatio}"
        src="data:image/jpeg;base64,${photo.jpegBase64}"
      />
      <figcaption>${renderDayAndDate(context, bite, getPhotoTime(photo))}</figcaption>
    </figure>`;
  });
  return html`<div class="unbreakable">
    <div class="photo-row" style="gap: ${GAP_PERCENT}%">${figures}</div>
  </div>`;
}

export function renderPhotos(context: ReportContext, bite: ReportBite): Html | null {
  if (bite.photos.length === 0) {
    return null;
  }
  const { t } = context;
  const omittedCount = bite.photos.length - bite.embeddedPhotos.length;
  const omissionNote =
    omittedCount > 0 &&
    html`<span class="heading-note">${t('report.photos.omitted', { count: omittedCount })}</span>`;
  return renderHeadedBlocks(
    html`${t('report.photos.title')} ${omissionNote}`,
    splitIntoRows(bite.embeddedPhotos).map((photos) => renderRow(context, bite, photos)),
  );
}
