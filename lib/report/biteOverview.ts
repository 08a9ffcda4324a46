import { getBiteTime } from '@/lib/domain/biteTimes';
import { isSkinSymptom } from '@/lib/domain/checkInGroups';
import type { ReportBite } from '@/lib/domain/personReport';
import { isRashRecord } from '@/lib/domain/rashRecords';
import { formatRecordCount } from '@/lib/i18n/formatRecordCount';

import { renderBiteNumber } from './biteNumbers';
import { renderBodyMap } from './bodyMap';
import { EMPTY_CELL, getDayNumber, joinParts, renderLegend } from './fragments';
import { html, type Html } from './html';
import type { ReportContext } from './reportContext';

/** The height of the figure in table rows. Only a longer table may continue on the next page. */
const FIGURE_ROW_COUNT = 10;

function formatTitle({ t, bites }: ReportContext): string {
  const recordCount = formatRecordCount(t, bites);
  return bites.some(isRashRecord) ? t('report.bites.withRashes', { recordCount }) : recordCount;
}

/** Returns an empty string when nothing is known. */
function formatRemoval({ t }: ReportContext, bite: ReportBite): string {
  const { removalMethod, tickIntact } = bite;
  return joinParts([
    removalMethod !== 'unknown' && t(`terms.removalMethods.${removalMethod}`),
    tickIntact !== null && t(tickIntact ? 'report.bites.whole' : 'report.bites.notWhole'),
  ]);
}

/** Among several bites, those with a skin symptom are bold. */
function isEmphasized({ bites }: ReportContext, { checkIns }: ReportBite): boolean {
  return bites.length > 1 && checkIns.some(({ symptoms }) => symptoms.some(isSkinSymptom));
}

function renderTable(context: ReportContext): Html {
  const { t, bites, generatedAt, formatBodySite, formatMediumDate } = context;
  const timeLabels = [...new Set(bites.map(({ timeBasis }) => t(`terms.timeBases.${timeBasis}`)))];
  const hasMixedTimeBases = timeLabels.length > 1;
  const hasRemoval = bites.some((bite) => formatRemoval(context, bite) !== '');

  function renderRow(bite: ReportBite): Html {
    const timeLabel = t(`terms.timeBases.${bite.timeBasis}`);
    return html`<tr class="${isEmphasized(context, bite) && 'emphasis'}">
      <td>${renderBiteNumber(bite)}</td>
      <td>${formatBodySite(bite)} <span class="small exact-spot">${bite.bodySiteText}</span></td>
      <td class="single-line">
        ${formatMediumDate(getBiteTime(bite))}
        <span class="small">${hasMixedTimeBases && timeLabel}</span>
      </td>
      <td class="numeric">${getDayNumber(bite, generatedAt)}</td>
      ${hasRemoval && html`<td>${formatRemoval(context, bite) || EMPTY_CELL}</td>`}
    </tr>`;
  }

  return html`<table>
    <thead>
      <tr>
        <th class="number-column">${t('report.columns.number')}</th>
        <th>${t('biteForm.bodySite')}</th>
        <th>${hasMixedTimeBases ? t('report.columns.date') : timeLabels}</th>
        <th class="numeric">${t('report.columns.daysAgo')}</th>
        ${hasRemoval && html`<th>${t('biteForm.removal')}</th>`}
      </tr>
    </thead>
    <tbody>
      ${bites.map(renderRow)}
    </tbody>
  </table>`;
}

/** The body figure beside the table of the bites. */
export function renderBiteOverview(context: ReportContext): Html {
  const { t, bites, omittedBiteCount } = context;
  const legend = [
    bites.some((bite) => isEmphasized(context, bite)) && t('report.bites.emphasis'),
    omittedBiteCount > 0 && t('report.bites.omitted', { count: omittedBiteCount }),
  ];
  return html`<div class="bite-overview ${bites.length <= FIGURE_ROW_COUNT && 'unbreakable'}">
    ${renderBodyMap(context)}
    <div class="bite-table">
      <h3>${formatTitle(context)}</h3>
      ${renderTable(context)} ${renderLegend(legend)}
    </div>
  </div>`;
}
