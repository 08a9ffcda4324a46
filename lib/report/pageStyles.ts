import { REPORT_COLORS } from '@/constants/reportColors';

import { html } from './html';

const { accent, paper, rule, text, textSecondary } = REPORT_COLORS;
const FONT_STACK = '-apple-system, Roboto, Helvetica, Arial, sans-serif';

/** Pagination, type and tables. The page width is fluid, because WebKit and Chromium scale differently. */
export const PAGE_STYLES = html`<style>
  @page {
    @bottom-left {
      font: 7.5pt ${FONT_STACK};
      color: ${textSecondary};
      vertical-align: top;
      padding-top: 10pt;
    }
    @bottom-right {
      font: 7.5pt ${FONT_STACK};
      color: ${textSecondary};
      vertical-align: top;
      padding-top: 10pt;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    /* Chromium clips a border that touches the edge of the page area. */
    padding: 0 0.75pt;
    font: 9.5pt/1.3 ${FONT_STACK};
    color: ${text};
    background: ${paper};
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  section + section {
    break-before: page;
  }
  .unbreakable,
  tr {
    break-inside: avoid;
  }
  header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 12pt;
    padding-bottom: 5pt;
    border-bottom: 1.5pt solid ${accent};
  }
  header p {
    font-size: 8pt;
    color: ${textSecondary};
    text-align: right;
  }
  footer {
    margin-top: 12pt;
    font-size: 7.5pt;
    color: ${textSecondary};
    break-before: avoid;
  }
  h1 {
    font-size: 12pt;
    color: ${accent};
    white-space: nowrap;
  }
  h2 {
    font-size: 22pt;
    line-height: 1.2;
  }
  h3 {
    margin-top: 12pt;
    padding-bottom: 2pt;
    border-bottom: 0.75pt solid ${text};
    font-size: 11pt;
    break-after: avoid;
  }
  .headline {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    column-gap: 14pt;
    margin-top: 11pt;
  }
  .person-heading {
    margin-top: 20pt;
    font-size: 13pt;
  }
  .heading-note {
    margin-left: 4pt;
    font-size: 9pt;
    font-weight: normal;
    color: ${textSecondary};
    white-space: nowrap;
  }
  .bite-position {
    margin-left: auto;
  }
  .body-site {
    font-size: 12pt;
  }
  .secondary {
    color: ${textSecondary};
  }
  .label,
  th {
    font-size: 8pt;
    font-weight: normal;
    color: ${textSecondary};
  }
  table {
    width: 100%;
    table-layout: fixed;
    border-spacing: 0;
  }
  th,
  td {
    padding: 2.5pt 6pt 2.5pt 0;
    border-bottom: 0.5pt solid ${rule};
    text-align: left;
    vertical-align: top;
  }
  td {
    line-height: 13.5pt;
  }
  .overview td {
    padding-top: 4.5pt;
    padding-bottom: 4.5pt;
  }
  .day-column {
    width: 28pt;
  }
  .date-column {
    width: 102pt;
  }
  .elapsed-column {
    width: 130pt;
  }
  .level-column {
    width: 116pt;
  }
  .diameter-column {
    width: 54pt;
  }
</style>`;
