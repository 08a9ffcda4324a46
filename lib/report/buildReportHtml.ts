import type { PersonReport } from '@/lib/domain/personReport';
import { getReportMessageGroup } from '@/lib/i18n/messageKeys';

import { BITE_STYLES } from './biteStyles';
import { html } from './html';
import { PAGE_STYLES } from './pageStyles';
import { renderPersonSection } from './personSection';
import { createReportContext, type ReportOptions } from './reportContext';
import { SUMMARY_STYLES } from './summaryStyles';

/** Returns a self-contained document. The printer sets the page margins. */
export function buildReportHtml(reports: PersonReport[], options: ReportOptions): string {
  const sections = reports.map((report, index) =>
    renderPersonSection(createReportContext(report, options), index),
  );
  const messageGroup = getReportMessageGroup(reports.flatMap(({ bites }) => bites));
  return html`<!doctype html>
    <html lang="${options.language}">
      <head>
        <meta charset="utf-8" />
        <title>${options.t(`${messageGroup}.title`)}</title>
        ${PAGE_STYLES} ${SUMMARY_STYLES} ${BITE_STYLES}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.markup;
}
