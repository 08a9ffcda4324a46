import { parseISO } from 'date-fns/parseISO';

import type { Person } from '@/lib/domain/entities';
import { RED_RASH_DIAMETER_CM } from '@/lib/domain/level';
import { listSelectedBites } from '@/lib/domain/personReport';
import { getReportMessageGroup } from '@/lib/i18n/messageKeys';

import { renderBiteOverview } from './biteOverview';
import { renderBiteSection } from './biteSection';
import { renderCourse } from './course';
import { renderFindings } from './findings';
import { joinParts } from './fragments';
import { html, quoteCssString, type Html } from './html';
import type { ReportContext } from './reportContext';

/** Born 3 March 2022 · TBE (FSME) vaccination: complete · Last dose 2024 */
function formatPersonDetails({ t, formatDate }: ReportContext, person: Person): string {
  const { birthDate, tbeVaccination, lastDoseYear } = person;
  return joinParts([
    birthDate && t('report.person.birthDate', { date: formatDate(parseISO(birthDate)) }),
    tbeVaccination && t(`report.person.vaccination.${tbeVaccination}`),
    lastDoseYear !== null && t('report.person.lastDose', { year: lastDoseYear }),
  ]);
}

/**
 * Chromium prints these boxes inside the page margin, where they cannot overlap content. WebKit
 * ignores them, so the disclaimer is also in the normal flow.
 */
function renderPageFooter({ t }: ReportContext, pageName: string, personName: string): Html {
  return html`<style>
    @page ${pageName} {
      @bottom-left {
        content: ${quoteCssString(t('report.disclaimer'))};
      }
      @bottom-right {
        content: ${quoteCssString(`${personName} · ${t('report.page')} `)} counter(page) '/'
          counter(pages);
      }
    }
  </style>`;
}

/** The pages of one person: the summary, and then each selected bite. */
export function renderPersonSection(context: ReportContext, personIndex: number): Html {
  const { t, person, bites, generatedAt, formatDate, formatDiameter } = context;
  const pageName = `person-${personIndex}`;
  const personName = person?.name ?? t('report.unnamedPerson');
  const headerParts = [
    t('report.generatedOn', { date: formatDate(generatedAt) }),
    context.hasSeveralSections && t('report.disclaimer'),
  ];
  return html`<section style="page: ${pageName}">
    ${renderPageFooter(context, pageName, personName)}
    <header>
      <h1>${t(`${getReportMessageGroup(bites)}.title`)}</h1>
      <p class="small">${joinParts(headerParts)}</p>
    </header>
    <div class="person">
      <h2 class="${person === null && 'unnamed'}">${personName}</h2>
      <p>${person && formatPersonDetails(context, person)}</p>
    </div>
    ${renderFindings(context)} ${renderBiteOverview(context)} ${renderCourse(context)}
    ${listSelectedBites(bites).map((bite) => renderBiteSection(context, bite))}
    <footer class="small unbreakable">
      <strong>${t('report.origin')}</strong>
      ${t('report.levelRule', { diameter: formatDiameter(RED_RASH_DIAMETER_CM) })}
    </footer>
  </section>`;
}
