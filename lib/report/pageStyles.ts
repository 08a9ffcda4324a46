import { REPORT_COLORS } from '@/constants/reportColors';

import { html } from './html';

const { accent, green, paper, red, rule, text, textSecondary, yellow, yellowSoft } = REPORT_COLORS;
const FONT_STACK = '-apple-system, Roboto, Helvetica, Arial, sans-serif';

/** Pagination, type, tables and badges. The width is fluid, because WebKit and Chromium scale differently. */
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
    font: 9pt/12pt ${FONT_STACK};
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
  footer {
    margin-top: 14pt;
    break-before: avoid;
  }
  h1 {
    font-size: 11pt;
    color: ${accent};
    white-space: nowrap;
  }
  h2 {
    font-size: 21pt;
    line-height: 1.15;
  }
  h3 {
    font-size: 11.5pt;
    line-height: 15pt;
    break-after: avoid;
  }
  .secondary {
    color: ${textSecondary};
  }
  .small,
  th {
    font-size: 7.5pt;
    font-weight: normal;
    line-height: 10pt;
    color: ${textSecondary};
  }
  .emphasis {
    font-weight: bold;
  }
  .single-line {
    white-space: nowrap;
  }
  .legend {
    margin-top: 4pt;
    break-before: avoid;
  }
  .note {
    white-space: pre-wrap;
  }

  table {
    width: 100%;
    table-layout: fixed;
    border-spacing: 0;
    border-bottom: 0.5pt solid ${rule};
  }
  th,
  td {
    padding: 1.5pt 6pt 1.5pt 0;
    text-align: left;
    vertical-align: top;
  }
  tr > :last-child {
    padding-right: 0;
  }
  th {
    white-space: nowrap;
  }
  td {
    border-top: 0.5pt solid ${rule};
  }
  .level-column {
    width: 101pt;
  }

  .level {
    display: inline-block;
    padding: 0 0.7em 0 0.5em;
    border-radius: 1em;
    font-size: 8pt;
    font-weight: bold;
    vertical-align: top;
    white-space: nowrap;
  }
  .level svg {
    width: 1.05em;
    height: 1.05em;
    vertical-align: -0.17em;
    fill: currentColor;
    fill-rule: evenodd;
  }
  .level-green {
    color: ${green};
  }
  .level-yellow {
    color: ${yellow};
    background: ${yellowSoft};
  }
  .level-red {
    color: ${paper};
    background: ${red};
  }

  .bite-number {
    display: inline-block;
    flex: none;
    min-width: 12pt;
    border: 0.75pt solid ${accent};
    border-radius: 6pt;
    font-size: 7pt;
    font-weight: bold;
    line-height: 10.5pt;
    color: ${paper};
    background: ${accent};
    text-align: center;
    vertical-align: top;
    white-space: nowrap;
  }
  .bite-number.hollow {
    color: ${accent};
    background: ${paper};
  }
</style>`;
