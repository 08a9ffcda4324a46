import { getAttachmentMinutes, getBiteTime, getRemovalTime } from '@/lib/domain/biteTimes';
import type { BiteDetail } from '@/lib/domain/entities';
import { formatAnalysisResult } from '@/lib/i18n/formatAnalysisResult';
import { describeStoredRisk } from '@/lib/i18n/formatRisk';

import { joinParts } from './fragments';
import { html, type Html, type HtmlContent } from './html';
import type { ReportContext } from './reportContext';

/** About 100 m. */
const COORDINATE_DECIMAL_COUNT = 3;

/** A field whose `value` is unknown is left out. */
function renderField(label: string, value: string | false | null): Html | null {
  if (value === null || value === false) {
    return null;
  }
  return html`<div>
    <p class="small">${label}</p>
    <p>${value}</p>
  </div>`;
}

/** 47.269° N, 11.404° E */
function formatCoordinates({ t, formatNumber }: ReportContext, lat: number, lon: number): string {
  const [latitude, longitude] = [lat, lon].map((degrees) =>
    formatNumber(Number(Math.abs(degrees).toFixed(COORDINATE_DECIMAL_COUNT))),
  );
  return [
    t(lat < 0 ? 'report.coordinates.south' : 'report.coordinates.north', { degrees: latitude }),
    t(lon < 0 ? 'report.coordinates.west' : 'report.coordinates.east', { degrees: longitude }),
  ].join(', ');
}

function renderTimeFields(context: ReportContext, bite: BiteDetail): HtmlContent {
  const { t, formatMediumDateTime, formatDuration } = context;
  const biteTime = formatMediumDateTime(getBiteTime(bite));
  if (bite.timeBasis === 'found' && bite.removedAt === bite.bittenAt) {
    return renderField(t('biteForm.foundAndRemoved'), biteTime);
  }
  const removalTime = getRemovalTime(bite);
  const minutes = getAttachmentMinutes(bite);
  return [
    renderField(t(`terms.timeBases.${bite.timeBasis}`), biteTime),
    renderField(t('terms.removed'), removalTime && formatMediumDateTime(removalTime)),
    renderField(t('report.fields.attachment'), minutes !== null && formatDuration(minutes)),
  ];
}

function renderRemovalFields({ t }: ReportContext, bite: BiteDetail): HtmlContent {
  const { removalMethod, tickIntact } = bite;
  return [
    renderField(
      t('biteForm.removalMethod'),
      removalMethod !== 'unknown' && t(`terms.removalMethods.${removalMethod}`),
    ),
    renderField(
      t('report.fields.tickIntact'),
      tickIntact !== null && t(tickIntact ? 'biteForm.yes' : 'biteForm.no'),
    ),
  ];
}

/** A position without a district prints its coordinates. */
function renderPlaceFields(context: ReportContext, bite: BiteDetail): HtmlContent {
  const { t } = context;
  const { lat, lon, riskDistrictId, placeText } = bite;
  const risk = describeStoredRisk(t, bite);
  const hasOnlyPosition = riskDistrictId === null && lat !== null && lon !== null;
  const region = hasOnlyPosition ? formatCoordinates(context, lat, lon) : risk?.title;
  return [
    renderField(t('report.fields.place'), placeText),
    renderField(t('report.risk'), risk && joinParts([region, risk.subtitle])),
  ];
}

export function renderFields(context: ReportContext, bite: BiteDetail): Html {
  const { t, formatMediumDate } = context;
  const fields = [
    renderField(t('biteForm.bodySiteText'), bite.bodySiteText),
    renderTimeFields(context, bite),
    renderRemovalFields(context, bite),
    renderPlaceFields(context, bite),
    bite.analyses.map((analysis) =>
      renderField(
        t('report.fields.analysis'),
        joinParts([formatAnalysisResult(t, analysis), formatMediumDate(analysis)]),
      ),
    ),
  ];
  return html`<div class="fields">${fields}</div>`;
}
