import type { CheckInDay } from '@/lib/domain/checkInDays';
import { buildReportFindings, type ReportFindings } from '@/lib/domain/reportFindings';

import { formatBiteNumbers, listCheckedBites } from './biteNumbers';
import { renderFindingSymptoms } from './findingSymptoms';
import { joinParts, renderNote } from './fragments';
import { html, type Html, type HtmlContent } from './html';
import { renderBadge } from './levelBadge';
import type { ReportContext } from './reportContext';
import { renderRiskSummary } from './riskSummary';

function renderRow(label: string, date: string | null, content: HtmlContent): Html {
  return html`<div class="finding-row">
    <div class="finding-label">
      <p class="small">${label}</p>
      ${date !== null && html`<p class="emphasis">${date}</p>`}
    </div>
    <div>${content}</div>
  </div>`;
}

/** Such a day must not be labelled as the latest. */
function precedesOmittedCheckIn({ lastOmittedAt }: ReportContext, day: CheckInDay): boolean {
  return lastOmittedAt !== undefined && day.at <= lastOmittedAt;
}

function renderSymptomRow(context: ReportContext, findings: ReportFindings, day: CheckInDay): Html {
  const isLatest = day === findings.latestSymptomDay && !precedesOmittedCheckIn(context, day);
  return renderRow(
    context.t(isLatest ? 'report.findings.latestSymptoms' : 'report.columns.symptoms'),
    context.formatMediumDate(day),
    renderFindingSymptoms(context, day),
  );
}

function renderOpenAdvice(context: ReportContext, findings: ReportFindings): Html | null {
  const { t, openUrgency } = context;
  if (openUrgency === undefined) {
    return null;
  }
  const level = openUrgency === 'doctorVisit' ? 'yellow' : 'red';
  const title = t(level === 'red' ? 'advice.doctorPromptly.title' : 'advice.doctorVisit.title');
  const warning =
    openUrgency === 'possibleEmergency' &&
    html`<strong>${t('advice.possibleEmergency.warning')}</strong>`;
  const rows = findings.openAdviceDays.map((day) => renderSymptomRow(context, findings, day));
  return html`<div class="findings advice advice-${level}">
    <div class="advice-title">
      ${renderBadge(level, title)}
      <p>${warning} ${t('report.findings.openAdvice')}</p>
    </div>
    ${rows}
  </div>`;
}

/** Returns null when the box of the open advice holds them. */
function renderLatestSymptoms(context: ReportContext, findings: ReportFindings): Html | null {
  const { latestSymptomDay, openAdviceDays } = findings;
  return latestSymptomDay && !openAdviceDays.includes(latestSymptomDay)
    ? renderSymptomRow(context, findings, latestSymptomDay)
    : null;
}

/** Returns null when the latest check-in is that of the latest symptoms. */
function renderLatestCheckIn(context: ReportContext, { latestDay }: ReportFindings): Html | null {
  const { t, bites, openUrgency } = context;
  if (!latestDay) {
    return renderRow(t('report.columns.symptoms'), null, t('terms.noCheckIn'));
  }
  if (latestDay.level !== 'green') {
    return null;
  }
  const checkedBites = listCheckedBites(context, latestDay);
  const result = joinParts([
    t('terms.levels.green'),
    checkedBites.length < bites.length &&
      t('report.findings.checked', { numbers: formatBiteNumbers(checkedBites) }),
  ]);
  return renderRow(
    t(
      precedesOmittedCheckIn(context, latestDay)
        ? 'report.columns.checkIn'
        : 'report.findings.latestCheckIn',
    ),
    context.formatMediumDate(latestDay),
    html`<p>${result}</p>
      ${openUrgency !== undefined && html`<p class="finding-caption">${t('advice.noAllClear')}</p>`}`,
  );
}

function renderVisits(context: ReportContext, { visits }: ReportFindings): Html[] {
  const { t, formatMediumDate } = context;
  return visits.map((visit) =>
    renderRow(t('doctorVisit.title'), formatMediumDate(visit), [
      visit.note !== '' && renderNote(visit.note),
      visit.closedAdviceDays.map(
        (day) =>
          html`<div class="closed-advice">
            <p class="finding-caption">
              ${t('report.findings.beforeVisit', { date: formatMediumDate(day) })}
            </p>
            ${renderFindingSymptoms(context, day)}
          </div>`,
      ),
    ]),
  );
}

/** The top of a person's first page: open advice, the latest symptoms, visits and the TBE risk. */
export function renderFindings(context: ReportContext): Html {
  const findings = buildReportFindings(context, context.generatedAt);
  const rows = [
    renderLatestSymptoms(context, findings),
    renderLatestCheckIn(context, findings),
    renderVisits(context, findings),
    renderRow(context.t('report.risk'), null, renderRiskSummary(context)),
  ];
  return html`${renderOpenAdvice(context, findings)}
    <div class="findings">${rows}</div>`;
}
