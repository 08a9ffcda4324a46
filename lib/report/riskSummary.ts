import { RISK_STATUSES } from '@/lib/domain/entities';
import { groupBy } from '@/lib/domain/groupBy';
import type { ReportBite } from '@/lib/domain/personReport';
import { getDistrict } from '@/lib/domain/risk/districts';
import { describeStoredRisk, formatDistrictName } from '@/lib/i18n/formatRisk';

import { formatBiteNumbers } from './biteNumbers';
import { joinParts, renderLegend } from './fragments';
import { html, type Html } from './html';
import type { ReportContext } from './reportContext';

function renderStatus(context: ReportContext, statusText: string, bites: ReportBite[]): Html {
  const { t } = context;
  const districts = new Set(
    bites.flatMap(({ riskDistrictId }) => getDistrict(riskDistrictId) ?? []),
  );
  const details = joinParts([
    bites.length < context.bites.length &&
      t('report.biteNumbers', { numbers: formatBiteNumbers(bites) }),
    [...districts].map((district) => formatDistrictName(t, district)).join(', '),
  ]);
  const isRisk = bites.some(({ riskStatus }) => riskStatus === 'risk');
  return html`<p class="finding">
    <span class="${isRisk && 'emphasis'}">${statusText}</span>
    <span class="finding-caption">${details}</span>
  </p>`;
}

/** One line for each status, starting with the risk districts. It accounts for every bite. */
export function renderRiskSummary(context: ReportContext): Html {
  const { t, bites } = context;
  const bitesByStatusText = groupBy(
    RISK_STATUSES.flatMap((status) => bites.filter(({ riskStatus }) => riskStatus === status)),
    (bite) => describeStoredRisk(t, bite)?.subtitle ?? t('report.findings.noDistrict'),
  );
  const needsCaveat = bites.some(({ riskStatus }) => riskStatus === 'no_risk');
  return html`${[...bitesByStatusText].map(([text, group]) => renderStatus(context, text, group))}
  ${renderLegend([needsCaveat && t('risk.caveats.no_risk')])}`;
}
