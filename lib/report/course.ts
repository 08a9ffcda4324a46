import type { CheckInDay, DaySymptom } from '@/lib/domain/checkInDays';
import { isSkinSymptom } from '@/lib/domain/checkInGroups';
import type { DoctorVisit } from '@/lib/domain/entities';
import { splitIntoRuns, type Run } from '@/lib/domain/splitIntoRuns';

import { formatBiteNumbers, listCheckedBites, renderBiteNumber } from './biteNumbers';
import { EMPTY_CELL, formatDateRange, renderNote } from './fragments';
import { html, type Html } from './html';
import { renderLevelBadge } from './levelBadge';
import type { ReportContext } from './reportContext';

/** Only a longer course may continue on the next page. */
const MAX_UNBROKEN_ROW_COUNT = 12;

/** Days without symptoms or notes share a row, unless a visit lies between them. */
function canShareRow(previousDay: CheckInDay, day: CheckInDay): boolean {
  return (
    previousDay.closingVisit === day.closingVisit &&
    [previousDay, day].every(({ level, notes }) => level === 'green' && notes.length === 0)
  );
}

function renderSymptomCell(context: ReportContext, symptoms: DaySymptom[]): Html {
  const lines = symptoms.map((symptom) => {
    const bite = symptom.bite && context.bitesById.get(symptom.bite.id);
    return html`<p class="course-symptom ${symptom.isAdviceReason && 'emphasis'}">
      ${bite ? renderBiteNumber(bite) : null} ${context.formatSymptom(symptom)}
    </p>`;
  });
  return html`<td>${lines.length > 0 ? lines : EMPTY_CELL}</td>`;
}

function renderDayRows(
  context: ReportContext,
  { items: days, first, last }: Run<CheckInDay>,
  hasCheckedColumn: boolean,
): Html {
  const { t } = context;
  const { level, symptoms, notes } = first;
  const wholeBodySymptoms = symptoms.filter(({ bite }) => bite === null);
  const skinSymptoms = symptoms.filter(({ bite }) => bite !== null);
  const symptomCells =
    days.length > 1
      ? html`<td colspan="2" class="secondary">
          ${t('report.course.dayCount', { count: days.length })}
        </td>`
      : [renderSymptomCell(context, wholeBodySymptoms), renderSymptomCell(context, skinSymptoms)];
  const checkedBites = days.flatMap((day) => listCheckedBites(context, day));
  const noteRow =
    notes.length > 0 &&
    html`<tr class="note-row">
      <td class="small">${t('terms.note')}</td>
      <td colspan="${hasCheckedColumn ? 4 : 3}">${notes.map(renderNote)}</td>
    </tr>`;
  return html`<tr>
      <td>${formatDateRange(context, first, last)}</td>
      <td>${renderLevelBadge(context, level)}</td>
      ${symptomCells}
      ${hasCheckedColumn && html`<td class="secondary">${formatBiteNumbers(checkedBites)}</td>`}
    </tr>
    ${noteRow}`;
}

/** The note of `visit` is among the findings. */
function renderVisitRow(
  context: ReportContext,
  visit: DoctorVisit,
  hasCheckedColumn: boolean,
): Html {
  return html`<tr class="visit-row">
    <td>${context.formatMediumDate(visit)}</td>
    <td colspan="${hasCheckedColumn ? 4 : 3}">${context.t('doctorVisit.title')}</td>
  </tr>`;
}

/** False when the check-in table of the only selected bite holds every check-in and every symptom. */
export function needsCourse({ bites, hasSeveralSections }: ReportContext): boolean {
  const selectedBite = bites.find(({ isSelected }) => isSelected);
  const groupIds = new Set(selectedBite?.checkIns.map(({ groupId }) => groupId));
  const otherCheckIns = bites.flatMap((bite) => (bite === selectedBite ? [] : bite.checkIns));
  return (
    hasSeveralSections ||
    otherCheckIns.some(
      ({ groupId, symptoms }) => !groupIds.has(groupId) || symptoms.some(isSkinSymptom),
    )
  );
}

/** One table of the person's check-ins, their notes and the visits, across all bites. */
export function renderCourse(context: ReportContext): Html | null {
  const { t, bites, days, visits } = context;
  if (days.length === 0 || !needsCourse(context)) {
    return null;
  }
  const hasCheckedColumn = days.some((day) => listCheckedBites(context, day).length < bites.length);
  const entries = [
    ...splitIntoRuns(days, canShareRow).map((run) => ({
      at: run.first.at,
      rows: renderDayRows(context, run, hasCheckedColumn),
    })),
    ...visits.map((visit) => ({
      at: visit.at,
      rows: renderVisitRow(context, visit, hasCheckedColumn),
    })),
  ].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));

  return html`<div class="course ${entries.length <= MAX_UNBROKEN_ROW_COUNT && 'unbreakable'}">
    <h3>${t('report.course.title')}</h3>
    <table>
      <thead>
        <tr>
          <th class="date-column">${t('report.columns.date')}</th>
          <th class="level-column">${t('report.columns.level')}</th>
          <th>${t('report.columns.wholeBody')}</th>
          <th class="skin-column">${t('report.columns.skin')}</th>
          ${hasCheckedColumn && html`<th class="checked-column">${t('report.columns.checked')}</th>`}
        </tr>
      </thead>
      <tbody>
        ${entries.map(({ rows }) => rows)}
      </tbody>
    </table>
  </div>`;
}
