// The small parts that several sections of the report share.
import { getDayOffset, type BiteTimeFields } from '@/lib/domain/biteTimes';
import { getEpochDay, getWallClock, type Time } from '@/lib/domain/recordedTime';
import { splitIntoRuns } from '@/lib/domain/splitIntoRuns';

import { html, type Html } from './html';
import type { ReportContext } from './reportContext';

export const EMPTY_CELL = '–';

/** Joins the parts that are present. */
export function joinParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatNumberRange(first: number, last: number): string {
  return first === last ? `${first}` : `${first}–${last}`;
}

/** 1–3, 7 */
export function formatNumberRanges(numbers: number[]): string {
  const sortedNumbers = [...new Set(numbers)].sort((first, second) => first - second);
  return splitIntoRuns(sortedNumbers, (previousNumber, number) => number === previousNumber + 1)
    .map(({ first, last }) => formatNumberRange(first, last))
    .join(', ');
}

/** 4 Jun to 22 Jun 2027, or one date when both times have it. */
export function formatDateRange(context: ReportContext, firstTime: Time, lastTime: Time): string {
  const { t, formatMediumDate, formatShortDate } = context;
  if (getEpochDay(firstTime) === getEpochDay(lastTime)) {
    return formatMediumDate(lastTime);
  }
  const isSameYear = getWallClock(firstTime).getFullYear() === getWallClock(lastTime).getFullYear();
  const [firstDate, lastDate] = [
    isSameYear ? formatShortDate(firstTime) : formatMediumDate(firstTime),
    formatMediumDate(lastTime),
  ].map((date) => date.replaceAll(' ', '\u00a0'));
  return t('report.dateRange', { firstDate, lastDate });
}

export function renderNote(note: string): Html {
  return html`<p class="note">${note}</p>`;
}

/** The small print below a figure or table, made of the `sentences` that are present. */
export function renderLegend(sentences: (string | false)[]): Html | null {
  const lines = sentences.filter(Boolean).map((sentence) => html`<p>${sentence}</p>`);
  return lines.length === 0 ? null : html`<div class="small legend">${lines}</div>`;
}

/** The number of `formatDay`, for a table cell. */
export function getDayNumber(bite: BiteTimeFields, time: Time): number {
  return Math.max(0, getDayOffset(bite, time));
}
