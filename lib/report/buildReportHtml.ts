import type { TFunction } from 'i18next';

import { RED_RASH_DIAMETER_CM } from '@/lib/domain/level';
import { groupBitesByPerson } from '@/lib/domain/personGroups';
import { createFormatters } from '@/lib/i18n/createFormatters';
import type { Language } from '@/lib/i18n/language';

import { renderCheckInTable } from './checkInTable';
import { renderFields } from './fields';
import { html, quoteCssString, type Html, type HtmlContent } from './html';
import { renderNotes } from './notes';
import { renderOverview } from './overview';
import { PAGE_STYLES } from './pageStyles';
import { renderPhotos } from './photos';
import type { ReportBite, ReportContext } from './reportData';
import { SECTION_STYLES } from './sectionStyles';
import { renderSummary } from './summary';

interface ReportOptions {
  language: Language;
  t: TFunction;
  generatedAt: Date;
}

/** The overview or one bite. It starts a new page and repeats the report title. */
interface Chapter {
  /** Identifies the chapter in the footer of each of its pages. */
  footerLabel: string;
  content: HtmlContent;
}

function renderBiteHeadline({ t }: ReportContext, bite: ReportBite, position: string | null): Html {
  return html`<div class="headline">
    <h2>${bite.personName ?? t('report.unnamedPerson')}</h2>
    <p class="body-site">
      <span class="secondary">${t('report.biteSite')}</span>
      <strong>${t(`terms.bodySites.${bite.bodySite}`)}</strong>
      ${bite.bodySiteText !== null && `· ${bite.bodySiteText}`}
    </p>
    ${position !== null && html`<p class="bite-position secondary">${position}</p>`}
  </div>`;
}

function buildBiteChapters(context: ReportContext, personBites: ReportBite[]): Chapter[] {
  const total = personBites.length;
  return personBites.map((bite, index) => {
    const position =
      total > 1 ? context.t('report.bitePosition', { number: index + 1, total }) : null;
    return {
      footerLabel: context.formatBiteTitle(bite),
      content: [
        renderBiteHeadline(context, bite, position),
        renderSummary(context, bite),
        renderFields(context, bite),
        renderCheckInTable(context, bite),
        renderPhotos(context, bite),
        renderNotes(context, bite),
      ],
    };
  });
}

/**
 * Chromium prints these boxes inside the page margin, where they cannot overlap content. WebKit
 * ignores them, so `renderChapter` also puts the disclaimer in the normal flow.
 */
function renderPageFooter({ t }: ReportContext, pageName: string, label: string): Html {
  return html`<style>
    @page ${pageName} {
      @bottom-left {
        content: ${quoteCssString(t('report.disclaimer'))};
      }
      @bottom-right {
        content: ${quoteCssString(`${label} · ${t('report.page')} `)} counter(page) '/'
          counter(pages);
      }
    }
  </style>`;
}

function renderChapter(context: ReportContext, chapter: Chapter, index: number): Html {
  const { t, formatDate, formatDiameter, generatedAt } = context;
  const pageName = `chapter-${index}`;
  return html`<section style="page: ${pageName}">
    ${renderPageFooter(context, pageName, chapter.footerLabel)}
    <header>
      <h1>${t('report.title')}</h1>
      <p>
        ${t('report.generatedOn', { date: formatDate(generatedAt) })} · ${t('report.disclaimer')}
      </p>
    </header>
    ${chapter.content}
    <footer class="unbreakable">
      <strong>${t('report.origin')}</strong>
      ${t('report.levelRule', { diameter: formatDiameter(RED_RASH_DIAMETER_CM) })}
    </footer>
  </section>`;
}

/** Returns a self-contained document for `bites` (newest first). The printer sets the page margins. */
export function buildReportHtml(
  bites: ReportBite[],
  { language, t, generatedAt }: ReportOptions,
): string {
  const context: ReportContext = { ...createFormatters(language, t), t, generatedAt };
  const groups = groupBitesByPerson(bites);
  const chapters = groups.flatMap((group) => buildBiteChapters(context, group.bites));
  if (bites.length > 1) {
    chapters.unshift({
      footerLabel: t('report.overview.title'),
      content: renderOverview(context, groups),
    });
  }
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${t('report.title')}</title>
        ${PAGE_STYLES} ${SECTION_STYLES}
      </head>
      <body>
        ${chapters.map((chapter, index) => renderChapter(context, chapter, index))}
      </body>
    </html>`.markup;
}
