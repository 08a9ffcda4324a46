import type { CheckInDay } from '@/lib/domain/checkInDays';
import type { ReportBite } from '@/lib/domain/personReport';
import { isRashRecord } from '@/lib/domain/rashRecords';

import { formatNumberRanges } from './fragments';
import { html, type Html } from './html';
import type { ReportContext } from './reportContext';

/** Matches the marker of the bite on the body figure. */
export function renderBiteNumber({ number, bodyPin }: ReportBite): Html {
  return html`<span class="bite-number ${bodyPin === null && 'hollow'}">${number}</span>`;
}

/** Bite 3 · Behind the left knee */
export function formatSectionTitle({ t, formatBodySite }: ReportContext, bite: ReportBite): string {
  const titleKey = isRashRecord(bite) ? 'report.rashTitle' : 'report.biteTitle';
  return t(titleKey, { number: bite.number, site: formatBodySite(bite) });
}

export function formatBiteNumbers(bites: ReportBite[]): string {
  return formatNumberRanges(bites.map(({ number }) => number));
}

/** Returns the listed bites that a check-in of `day` covered. */
export function listCheckedBites({ bitesById }: ReportContext, day: CheckInDay): ReportBite[] {
  return day.biteIds.flatMap((biteId) => bitesById.get(biteId) ?? []);
}
