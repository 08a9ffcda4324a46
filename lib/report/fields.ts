import { getBiteTime, getRemovalTime } from '@/lib/domain/biteTimes';
import type { Analysis, BiteDetail } from '@/lib/domain/entities';
import { formatAnalysisResult } from '@/lib/i18n/formatAnalysisResult';

import { html, type Html } from './html';
import type { ReportContext } from './reportData';

function formatTickCondition({ t }: ReportContext, tickIntact: boolean | null): string {
  if (tickIntact === null) {
    return t('terms.unknown');
  }
  return t(tickIntact ? 'biteForm.yes' : 'biteForm.no');
}

function renderAnalysis({ t, formatShortDate }: ReportContext, analysis: Analysis): Html {
  return html`<p>${formatAnalysisResult(t, analysis)} · ${formatShortDate(analysis)}</p>`;
}

export function renderFields(context: ReportContext, bite: BiteDetail): Html {
  const { t, formatMediumDateTime } = context;

  function renderField(label: string, value: string | null): Html {
    return html`<div>
      <p class="label">${label}</p>
      <p>${value ?? t('report.notRecorded')}</p>
    </div>`;
  }

  const removalTime = getRemovalTime(bite);
  const removalFields = [
    renderField(t(`terms.timeBases.${bite.timeBasis}`), formatMediumDateTime(getBiteTime(bite))),
    renderField(t('terms.removed'), removalTime && formatMediumDateTime(removalTime)),
    renderField(t('biteForm.removalMethod'), t(`terms.removalMethods.${bite.removalMethod}`)),
    renderField(t('report.fields.tickIntact'), formatTickCondition(context, bite.tickIntact)),
  ];
  const analysisField =
    bite.analyses.length > 0 &&
    html`<div>
      <p class="label">${t('report.fields.analysis')}</p>
      ${bite.analyses.map((analysis) => renderAnalysis(context, analysis))}
    </div>`;
  const placeField = renderField(t('biteForm.placeText'), bite.placeText);
  return html`<div class="fields">${removalFields}</div>
    <div class="fields">${placeField}${analysisField}</div>`;
}
