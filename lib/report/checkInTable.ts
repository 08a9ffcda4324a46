import { getDayOffset } from '@/lib/domain/biteTimes';
import type { BiteDetail, CheckInDetail } from '@/lib/domain/entities';
import { RED_RASH_DIAMETER_CM } from '@/lib/domain/level';
import { listRashMeasurements } from '@/lib/domain/symptomHistory';

import { renderSymptomList } from './fragments';
import { html, type Html } from './html';
import { renderLevelBadge } from './levelBadge';
import type { ReportContext } from './reportData';

/** The bars of a table share the scale `fullBarCm`, so that growth shows down the column. */
function renderDiameter(context: ReportContext, diameterCm: number, fullBarCm: number): Html {
  const widthPercent = Math.round((diameterCm / fullBarCm) * 100);
  return html`<p class="diameter">${context.formatDiameter(diameterCm)}</p>
    <div class="diameter-bar" style="width: ${widthPercent}%"></div>`;
}

export function renderCheckInTable(context: ReportContext, bite: BiteDetail): Html | null {
  if (bite.checkIns.length === 0) {
    return null;
  }
  const { t, formatMediumDate, formatTime } = context;
  const diameters = listRashMeasurements(bite.checkIns).map(({ diameterCm }) => diameterCm);
  const hasDiameters = diameters.length > 0;
  const fullBarCm = Math.max(RED_RASH_DIAMETER_CM, ...diameters);

  function renderRow(checkIn: CheckInDetail): Html {
    const diameter = listRashMeasurements([checkIn]).map(({ diameterCm }) =>
      renderDiameter(context, diameterCm, fullBarCm),
    );
    return html`<tr>
      <td><strong>${getDayOffset(bite, checkIn)}</strong></td>
      <td>${formatMediumDate(checkIn)}<span class="secondary">, ${formatTime(checkIn)}</span></td>
      <td>${renderLevelBadge(context, checkIn.level)}</td>
      <td>${checkIn.symptoms.length > 0 ? renderSymptomList(context, checkIn.symptoms) : '–'}</td>
      ${hasDiameters && html`<td>${diameter}</td>`}
    </tr>`;
  }

  return html`<h3>${t('biteDetail.checkIns')}</h3>
    <table>
      <thead>
        <tr>
          <th class="day-column">${t('report.columns.day')}</th>
          <th class="date-column">${t('report.columns.date')}</th>
          <th class="level-column">${t('report.columns.level')}</th>
          <th>${t('report.columns.symptoms')}</th>
          ${hasDiameters && html`<th class="diameter-column">${t('report.columns.diameter')}</th>`}
        </tr>
      </thead>
      <tbody>
        ${bite.checkIns.map(renderRow)}
      </tbody>
    </table>`;
}
