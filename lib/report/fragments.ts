// The small parts that several sections of the report share.
import { getDayOffset } from '@/lib/domain/biteTimes';
import { SEVERITIES, type Bite, type Symptom } from '@/lib/domain/entities';
import type { Time } from '@/lib/domain/recordedTime';

import { html, type Html, type HtmlContent } from './html';
import type { ReportContext } from './reportData';

export function formatDay({ t }: ReportContext, bite: Bite, time: Time): string {
  return t('terms.day', { dayOffset: getDayOffset(bite, time) });
}

/** A time before the bite, such as that of an old gallery photo, gets no day number. */
export function renderDayAndDate(context: ReportContext, bite: Bite, time: Time): Html {
  const hasDay = getDayOffset(bite, time) >= 0;
  return html`${hasDay && html`<strong class="day-number">${formatDay(context, bite, time)}</strong>`}
    <span class="day-date secondary">${context.formatMediumDate(time)}</span>`;
}

function renderSymptom(
  { t, formatSymptom, formatSymptomDetails }: ReportContext,
  symptom: Symptom,
): Html {
  const dots = SEVERITIES.map((grade) =>
    grade <= symptom.severity ? html`<i class="filled"></i>` : html`<i></i>`,
  );
  // The report uses the clinical term for a stiff neck.
  const text =
    symptom.code === 'stiff_neck'
      ? `${t('report.neckStiffness')} ${formatSymptomDetails(symptom)}`
      : formatSymptom(symptom);
  return html`<li><span class="severity">${dots}</span>${text}</li>`;
}

export function renderSymptomList(context: ReportContext, symptoms: Symptom[]): Html {
  return html`<ul class="symptoms">
    ${symptoms.map((symptom) => renderSymptom(context, symptom))}
  </ul>`;
}

/** WebKit ignores `break-after: avoid`, so the heading shares an unbreakable box with the first block. */
export function renderHeadedBlocks(heading: HtmlContent, blocks: Html[]): Html {
  return html`<div class="unbreakable">
      <h3>${heading}</h3>
      ${blocks.slice(0, 1)}
    </div>
    ${blocks.slice(1)}`;
}
