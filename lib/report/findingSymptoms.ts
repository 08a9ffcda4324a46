import type { CheckInDay, DaySymptom } from '@/lib/domain/checkInDays';
import { groupBy } from '@/lib/domain/groupBy';
import type { ReportBite } from '@/lib/domain/personReport';
import { isRashRecord } from '@/lib/domain/rashRecords';

import { renderBiteNumber } from './biteNumbers';
import { joinParts } from './fragments';
import { html, type Html, type HtmlContent } from './html';
import type { ReportContext } from './reportContext';

/** 3 Behind the left knee · Day 14 after the tick was found */
function renderSkinCaption(context: ReportContext, day: CheckInDay, bite: ReportBite): Html {
  const { t, formatBodySite, formatDay } = context;
  const interval = t(`report.findings.afterBite.${bite.timeBasis}`, { day: formatDay(bite, day) });
  return html`${renderBiteNumber(bite)}
  ${joinParts([formatBodySite(bite), bite.bodySiteText, interval])}`;
}

/** Day 14 after the last tick was found. It counts from a rash only when no tick was seen. */
function formatWholeBodyCaption(context: ReportContext, day: CheckInDay): string | null {
  const { t, bites, formatDay } = context;
  const earlierBites = bites.filter(({ bittenAt }) => bittenAt <= day.at);
  const lastBite = earlierBites.findLast((bite) => !isRashRecord(bite)) ?? earlierBites.at(-1);
  if (!lastBite) {
    return null;
  }
  const messageGroup = lastBite.number === 1 ? 'afterBite' : 'afterLastBite';
  return t(`report.findings.${messageGroup}.${lastBite.timeBasis}`, {
    day: formatDay(lastBite, day),
  });
}

function renderLine(context: ReportContext, symptoms: DaySymptom[], caption: HtmlContent): Html {
  return html`<p class="finding">
    <strong>${symptoms.map(context.formatSymptom).join('; ')}</strong>
    <span class="finding-caption">${caption}</span>
  </p>`;
}

/** One line for the whole body and one for each site, with the time since the bite. */
export function renderFindingSymptoms(context: ReportContext, day: CheckInDay): Html[] {
  const symptomsByBite = groupBy(
    day.symptoms,
    ({ bite }) => bite && context.bitesById.get(bite.id),
  );
  return [...symptomsByBite].map(([bite, symptoms]) =>
    renderLine(
      context,
      symptoms,
      bite ? renderSkinCaption(context, day, bite) : formatWholeBodyCaption(context, day),
    ),
  );
}
