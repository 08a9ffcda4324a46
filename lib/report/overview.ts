import { getBiteTime, getDayOffset } from '@/lib/domain/biteTimes';
import type { BiteDetail, Level } from '@/lib/domain/entities';
import { findLevelPeak } from '@/lib/domain/levelPeak';
import type { PersonGroup } from '@/lib/domain/personGroups';
import type { Time } from '@/lib/domain/recordedTime';

import { html, type Html } from './html';
import { renderLevelBadge } from './levelBadge';
import type { ReportContext } from './reportData';

function renderDatedLevel(context: ReportContext, level: Level, time: Time): Html {
  return html`${renderLevelBadge(context, level)}
    <p class="level-date secondary">${context.formatMediumDate(time)}</p>`;
}

function renderRow(context: ReportContext, bite: BiteDetail, biteNumber: number): Html {
  const { t, formatMediumDate, generatedAt } = context;
  const latestCheckIn = bite.checkIns.at(-1);
  const peak = findLevelPeak(bite.checkIns);
  const elapsedKey =
    bite.timeBasis !== 'bitten' ? 'report.overview.found' : 'report.overview.bitten';
  const elapsedText = t(elapsedKey, { count: getDayOffset(bite, generatedAt) });
  return html`<tr>
    <td class="secondary">${biteNumber}</td>
    <td>
      <strong>${formatMediumDate(getBiteTime(bite))}</strong>
      <p class="secondary">${elapsedText}</p>
    </td>
    <td>
      <strong>${t(`terms.bodySites.${bite.bodySite}`)}</strong>
      <p class="secondary">${bite.bodySiteText}</p>
    </td>
    <td>
      ${latestCheckIn ? renderDatedLevel(context, latestCheckIn.level, latestCheckIn) : t('terms.noCheckIn')}
    </td>
    <td>${peak ? renderDatedLevel(context, peak.level, peak.lastAt) : '–'}</td>
  </tr>`;
}

function renderPersonTable(
  context: ReportContext,
  { personName, bites }: PersonGroup<BiteDetail>,
): Html {
  const { t } = context;
  return html`<h3 class="person-heading">
      ${personName ?? t('report.unnamedPerson')}
      <span class="heading-note">${t('report.biteCount', { count: bites.length })}</span>
    </h3>
    <table class="overview">
      <thead>
        <tr>
          <th class="day-column">${t('report.columns.number')}</th>
          <th class="elapsed-column">${t('report.columns.date')}</th>
          <th>${t('biteForm.bodySite')}</th>
          <th class="level-column">${t('report.columns.latestCheckIn')}</th>
          <th class="level-column">${t('report.highestLevel')}</th>
        </tr>
      </thead>
      <tbody>
        ${bites.map((bite, index) => renderRow(context, bite, index + 1))}
      </tbody>
    </table>`;
}

export function renderOverview(context: ReportContext, groups: PersonGroup<BiteDetail>[]): Html {
  const { t } = context;
  return html`<div class="headline">
      <h2>${t('report.overview.title')}</h2>
      <p class="secondary">${t('report.overview.subtitle')}</p>
    </div>
    ${groups.map((group) => renderPersonTable(context, group))}`;
}
