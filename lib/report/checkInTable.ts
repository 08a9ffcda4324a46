import type { BiteDetail, CheckInDetail } from '@/lib/domain/entities';
import { getLargestDiameter } from '@/lib/domain/largestDiameter';
import { RED_RASH_DIAMETER_CM } from '@/lib/domain/level';
import { splitIntoRuns, type Run } from '@/lib/domain/splitIntoRuns';

import { needsCourse } from './course';
import {
  EMPTY_CELL,
  formatDateRange,
  formatNumberRange,
  formatNumberRanges,
  getDayNumber,
  renderNote,
} from './fragments';
import { html, type Html } from './html';
import { renderLevelBadge } from './levelBadge';
import type { ReportContext } from './reportContext';

/** This many consecutive check-ins without symptoms share a row. */
const MIN_SHARED_ROW_COUNT = 3;

/** The bars of a table share the scale `fullBarCm`, so that growth shows down the column. */
function renderDiameterBar(checkIn: CheckInDetail, fullBarCm: number): Html | null {
  const widthPercent = Math.round((getLargestDiameter(checkIn.symptoms) / fullBarCm) * 100);
  return widthPercent === 0
    ? null
    : html`<span class="diameter-bar"><i style="width: ${widthPercent}%"></i></span>`;
}

function renderSharedRow(context: ReportContext, bite: BiteDetail, run: Run<CheckInDetail>): Html {
  const { items: checkIns, first, last } = run;
  const days = formatNumberRanges(checkIns.map((checkIn) => getDayNumber(bite, checkIn)));
  return html`<tr>
    <td class="emphasis">
      ${formatNumberRange(getDayNumber(bite, first), getDayNumber(bite, last))}
    </td>
    <td>${formatDateRange(context, first, last)}</td>
    <td>${renderLevelBadge(context, first.level)}</td>
    <td class="secondary">
      ${context.t('report.checkInsOnDays', { count: checkIns.length, days })}
    </td>
  </tr>`;
}

export function renderCheckInTable(context: ReportContext, bite: BiteDetail): Html {
  const { t, formatMediumDate, formatSymptom, formatTime } = context;
  if (bite.checkIns.length === 0) {
    return html`<p class="secondary">${t('terms.noCheckIn')}</p>`;
  }
  const largestDiameterCm = getLargestDiameter(bite.checkIns.flatMap(({ symptoms }) => symptoms));
  const fullBarCm = Math.max(RED_RASH_DIAMETER_CM, largestDiameterCm);
  const hasCourse = needsCourse(context);

  /** The course holds the notes when there is one. */
  function hasNoteRow({ note }: CheckInDetail): boolean {
    return !hasCourse && note !== '';
  }

  function renderRow(checkIn: CheckInDetail): Html {
    const symptomText = checkIn.symptoms.map(formatSymptom).join('; ');
    const noteRow =
      hasNoteRow(checkIn) &&
      html`<tr class="note-row">
        <td></td>
        <td colspan="3">
          <p class="small">
            ${t('report.checkInNote', { dayOffset: getDayNumber(bite, checkIn) })}
          </p>
          ${renderNote(checkIn.note)}
        </td>
      </tr>`;
    return html`<tr>
        <td class="emphasis">${getDayNumber(bite, checkIn)}</td>
        <td>${formatMediumDate(checkIn)}<span class="secondary">, ${formatTime(checkIn)}</span></td>
        <td>${renderLevelBadge(context, checkIn.level)}</td>
        <td>${renderDiameterBar(checkIn, fullBarCm)}${symptomText || EMPTY_CELL}</td>
      </tr>
      ${noteRow}`;
  }

  const rows = splitIntoRuns(bite.checkIns, (...neighbours) =>
    neighbours.every((checkIn) => checkIn.level === 'green' && !hasNoteRow(checkIn)),
  ).map((run) =>
    run.items.length >= MIN_SHARED_ROW_COUNT
      ? renderSharedRow(context, bite, run)
      : run.items.map(renderRow),
  );
  const barHeading =
    largestDiameterCm > 0 &&
    html`<span class="diameter-bar">${t('report.columns.diameter')}</span>`;
  return html`<table>
    <thead>
      <tr>
        <th class="day-column">${t('report.columns.day')}</th>
        <th class="time-column">${t('report.columns.checkIn')}</th>
        <th class="level-column">${t('report.columns.level')}</th>
        <th>${barHeading} ${t('report.columns.symptoms')}</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}
