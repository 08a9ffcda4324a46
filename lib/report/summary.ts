import { getAttachmentMinutes, getDayOffset } from '@/lib/domain/biteTimes';
import type { BiteDetail, Level } from '@/lib/domain/entities';
import { findLevelPeak, type LevelPeak } from '@/lib/domain/levelPeak';
import type { Time } from '@/lib/domain/recordedTime';
import { describeStoredRisk } from '@/lib/i18n/formatRisk';

import { formatDay, renderSymptomList } from './fragments';
import { html, type Html } from './html';
import { renderLevelBadge } from './levelBadge';
import type { ReportContext } from './reportData';

interface Status {
  label: string;
  level: Level;
  dateText: string;
  details: Html;
}

function renderFact(label: string, value: string): Html {
  return html`<div class="fact">
    <p class="label">${label}</p>
    <p class="fact-value">${value}</p>
  </div>`;
}

function renderRisk({ t }: ReportContext, bite: BiteDetail): Html {
  const risk = describeStoredRisk(t, bite);
  if (risk === null) {
    return html`<p class="fact-absent">${t('report.notRecorded')}</p>`;
  }
  return html`<p class="risk-district">${risk.title}</p>
    <p class="risk-status">${risk.subtitle}</p>
    ${bite.riskStatus === 'no_risk' && html`<p class="label">${t('risk.caveats.no_risk')}</p>`}`;
}

function renderFacts(context: ReportContext, bite: BiteDetail): Html {
  const { t, formatDuration, generatedAt } = context;
  const attachmentMinutes = getAttachmentMinutes(bite);
  const elapsedFact = renderFact(
    t(bite.timeBasis !== 'bitten' ? 'report.summary.sinceFound' : 'report.summary.sinceBite'),
    t('report.summary.dayCount', { count: getDayOffset(bite, generatedAt) }),
  );
  const attachmentFact =
    attachmentMinutes !== null &&
    renderFact(t('report.summary.attachment'), formatDuration(attachmentMinutes));
  return html`<div class="summary-row facts">
    ${elapsedFact} ${attachmentFact}
    <div>
      <p class="label">${t('report.summary.risk')}</p>
      ${renderRisk(context, bite)}
    </div>
  </div>`;
}

function formatCheckInDate(context: ReportContext, bite: BiteDetail, time: Time): string {
  return `${context.formatMediumDate(time)} · ${formatDay(context, bite, time)}`;
}

function formatPeakDates(context: ReportContext, bite: BiteDetail, peak: LevelPeak): string {
  if (peak.checkInCount === 1) {
    return formatCheckInDate(context, bite, peak.firstAt);
  }
  return context.t('report.summary.peakDates', {
    count: peak.checkInCount,
    firstDate: context.formatMediumDate(peak.firstAt),
    lastDate: context.formatMediumDate(peak.lastAt),
  });
}

function renderStatus(context: ReportContext, { label, level, dateText, details }: Status): Html {
  return html`<div class="status">
    <p class="label">${label}</p>
    <p class="status-level">
      ${renderLevelBadge(context, level)} <span class="status-date">${dateText}</span>
    </p>
    ${details}
  </div>`;
}

function renderStatuses(context: ReportContext, bite: BiteDetail): Html[] {
  const { t } = context;
  const latestCheckIn = bite.checkIns.at(-1);
  const peak = findLevelPeak(bite.checkIns);
  if (!latestCheckIn || !peak) {
    return [renderFact(t('report.summary.currentSymptoms'), t('terms.noCheckIn'))];
  }
  const isPeakLatest = peak.checkInCount === 1 && peak.level === latestCheckIn.level;
  return [
    renderStatus(context, {
      label: t('report.summary.currentSymptoms'),
      level: latestCheckIn.level,
      dateText: formatCheckInDate(context, bite, latestCheckIn),
      details: renderSymptomList(context, latestCheckIn.symptoms),
    }),
    renderStatus(context, {
      label: t('report.highestLevel'),
      level: peak.level,
      dateText: formatPeakDates(context, bite, peak),
      details: isPeakLatest
        ? html`<p class="secondary">${t('report.summary.peakIsLatest')}</p>`
        : renderSymptomList(context, peak.symptoms),
    }),
  ];
}

export function renderSummary(context: ReportContext, bite: BiteDetail): Html {
  return html`<div class="summary unbreakable">
    ${renderFacts(context, bite)}
    <div class="summary-row">${renderStatuses(context, bite)}</div>
  </div>`;
}
