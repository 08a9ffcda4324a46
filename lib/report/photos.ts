import { getDayOffset } from '@/lib/domain/biteTimes';
import { isSkinSymptom } from '@/lib/domain/checkInGroups';
import { clamp } from '@/lib/domain/clamp';
import type { Photo, Symptom } from '@/lib/domain/entities';
import type { ReportBite } from '@/lib/domain/personReport';
import { getPhotoTime } from '@/lib/domain/photo';
import { getEpochDay } from '@/lib/domain/recordedTime';

import { formatSectionTitle } from './biteNumbers';
import { joinParts, renderLegend } from './fragments';
import { html, type Html } from './html';
import type { ReportContext } from './reportContext';

const MAX_SINGLE_ROW_COUNT = 4;
const SPLIT_ROW_COUNT = 3;
const GAP_PERCENT = 1.5;
/** Limits the height of a row that its photos do not fill. */
const MIN_ROW_ASPECT_RATIO = 3;
/** `min` keeps a figure as wide as its caption. `max` keeps a panorama from shrinking its row. */
const FIGURE_ASPECT_RATIOS = { min: 0.7, max: 1.5 };

interface EncodedPhoto extends Photo {
  jpegBase64: string;
}

function getFigureAspectRatio({ width, height }: Photo): number {
  return clamp(width / height, FIGURE_ASPECT_RATIOS.min, FIGURE_ASPECT_RATIOS.max);
}

function splitIntoRows(photos: EncodedPhoto[]): EncodedPhoto[][] {
  const firstRowCount = photos.length <= MAX_SINGLE_ROW_COUNT ? photos.length : SPLIT_ROW_COUNT;
  return [photos.slice(0, firstRowCount), photos.slice(firstRowCount)].filter(
    (row) => row.length > 0,
  );
}

/** The skin symptoms of a check-in describe only a photo of the same date. */
function listPhotoSymptoms({ checkIns }: ReportBite, photo: Photo): Symptom[] {
  const checkIn = checkIns.find(({ id }) => id === photo.checkInId);
  return checkIn && getEpochDay(checkIn) === getEpochDay(getPhotoTime(photo))
    ? checkIn.symptoms.filter(isSkinSymptom)
    : [];
}

/** A time before the bite, such as that of an old gallery photo, gets no day number. */
function renderCaption(context: ReportContext, bite: ReportBite, photo: Photo): Html {
  const { formatDay, formatMediumDate, formatSymptom } = context;
  const time = getPhotoTime(photo);
  const date = formatMediumDate(time) + (photo.hasCaptureTime ? '' : '*');
  return html`<figcaption>
    ${getDayOffset(bite, time) >= 0 && html`<strong>${formatDay(bite, time)}</strong>`}
    <span class="secondary single-line">${date}</span>
    ${listPhotoSymptoms(bite, photo).map((symptom) => html`<p>${formatSymptom(symptom)}</p>`)}
  </figcaption>`;
}

/** Widths are proportional to the aspect ratios, which gives one height without cropping a rash. */
function renderRow(context: ReportContext, bite: ReportBite, photos: EncodedPhoto[]): Html {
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
      ${renderCaption(context, bite, photo)}
    </figure>`;
  });
  // A row can start a page, so it names its bite.
  const title = joinParts([context.t('report.photos.title'), formatSectionTitle(context, bite)]);
  return html`<div class="unbreakable">
    <p class="small photo-title">${title}</p>
    <div class="photo-row" style="gap: ${GAP_PERCENT}%">${figures}</div>
  </div>`;
}

export function renderPhotos(context: ReportContext, bite: ReportBite): Html {
  const { t, jpegsByPhotoId } = context;
  const photos = bite.photos.flatMap((photo) => {
    const jpegBase64 = jpegsByPhotoId.get(photo.id);
    return jpegBase64 === undefined ? [] : { ...photo, jpegBase64 };
  });
  const omittedCount = bite.photos.length - photos.length;
  const legend = [
    omittedCount > 0 && t('report.photos.omitted', { count: omittedCount }),
    photos.some(({ hasCaptureTime }) => !hasCaptureTime) && `* ${t('report.photos.entryDate')}`,
  ];
  return html`${splitIntoRows(photos).map((row) => renderRow(context, bite, row))}
  ${renderLegend(legend)}`;
}
